import { ROUTES } from '../../navigation/routes';
import { CallsScreen } from './screens/CallsScreen';

export const callScreens = {
  [ROUTES.CALLS]: CallsScreen,
};
