import { ROUTES } from '../../navigation/routes';
import { CallScreen } from './screens/CallScreen';
import { CallsScreen } from './screens/CallsScreen';
import { IncomingTransferScreen } from './screens/IncomingTransferScreen';

export const callScreens = {
  [ROUTES.CALLS]: CallsScreen,
  [ROUTES.CALL_DETAIL]: CallScreen,
  [ROUTES.LIVE_CALL]: CallScreen,
  [ROUTES.INCOMING_TRANSFER]: IncomingTransferScreen,
};
