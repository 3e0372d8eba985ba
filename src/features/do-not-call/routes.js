import { ROUTES } from '../../navigation/routes';
import { DoNotCallScreen } from './screens/DoNotCallScreen';

export const doNotCallScreens = {
  [ROUTES.DO_NOT_CALL]: DoNotCallScreen,
};
