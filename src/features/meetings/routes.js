import { ROUTES } from '../../navigation/routes';
import { MeetingsScreen } from './screens/MeetingsScreen';

export const meetingScreens = {
  [ROUTES.MEETINGS]: MeetingsScreen,
};
