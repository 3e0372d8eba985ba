import { ROUTES } from '../../navigation/routes';
import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardScreens = {
  [ROUTES.DASHBOARD]: DashboardScreen,
};
