import { ROUTES } from '../../navigation/routes';
import { ConnectFormScreen } from './screens/ConnectFormScreen';
import { ImportLeadsScreen } from './screens/ImportLeadsScreen';

export const intakeScreens = {
  [ROUTES.CONNECT_FORM]: ConnectFormScreen,
  [ROUTES.IMPORT_LEADS]: ImportLeadsScreen,
};
