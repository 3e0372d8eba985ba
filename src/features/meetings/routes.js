import { ROUTES } from '../../navigation/routes';
import { MeetingDetailScreen } from './screens/MeetingDetailScreen';
import { MeetingsScreen } from './screens/MeetingsScreen';

export const meetingScreens = {
  [ROUTES.MEETINGS]: MeetingsScreen,
  [ROUTES.MEETING_DETAIL]: MeetingDetailScreen,
};
