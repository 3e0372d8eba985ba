import { ROUTES } from '../../navigation/routes';
import { MoreScreen } from './screens/MoreScreen';

export const moreScreens = {
  [ROUTES.MORE]: MoreScreen,
};
