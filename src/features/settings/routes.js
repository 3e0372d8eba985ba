import { ROUTES } from '../../navigation/routes';
import { AvailabilityScreen } from './screens/AvailabilityScreen';
import { OrganisationSettingsScreen } from './screens/OrganisationSettingsScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StageLabelsScreen } from './screens/StageLabelsScreen';

export const settingsScreens = {
  [ROUTES.SETTINGS]: SettingsScreen,
  [ROUTES.PROFILE]: ProfileScreen,
  [ROUTES.AVAILABILITY]: AvailabilityScreen,
  [ROUTES.ORGANISATION_SETTINGS]: OrganisationSettingsScreen,
  [ROUTES.STAGE_LABELS]: StageLabelsScreen,
};
