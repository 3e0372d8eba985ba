import { ROUTES } from '../../navigation/routes';
import { LeadsScreen } from './screens/LeadsScreen';

export const leadScreens = {
  [ROUTES.LEADS]: LeadsScreen,
};
