import { agentScreens } from '../features/agents/routes';
import { callScreens } from '../features/calls/routes';
import { dashboardScreens } from '../features/dashboard/routes';
import { doNotCallScreens } from '../features/do-not-call/routes';
import { intakeScreens } from '../features/intake/routes';
import { leadScreens } from '../features/leads/routes';
import { meetingScreens } from '../features/meetings/routes';
import { moreScreens } from '../features/more/routes';
import { settingsScreens } from '../features/settings/routes';
import { teamScreens } from '../features/team/routes';

/** The component of each route that needs a membership, by route name. */
export const MEMBER_SCREENS = {
  ...agentScreens,
  ...callScreens,
  ...dashboardScreens,
  ...doNotCallScreens,
  ...intakeScreens,
  ...leadScreens,
  ...meetingScreens,
  ...moreScreens,
  ...settingsScreens,
  ...teamScreens,
};
