import { ROUTES } from '../../navigation/routes';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberAvailabilityScreen } from './screens/MemberAvailabilityScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { TeamScreen } from './screens/TeamScreen';

export const teamScreens = {
  [ROUTES.TEAM]: TeamScreen,
  [ROUTES.INVITE_MEMBER]: InviteMemberScreen,
  [ROUTES.MEMBER_DETAIL]: MemberDetailScreen,
  [ROUTES.MEMBER_AVAILABILITY]: MemberAvailabilityScreen,
};
