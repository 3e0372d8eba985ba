import { ROUTES } from '../../navigation/routes';
import { AddLeadScreen } from './screens/AddLeadScreen';
import { EditLeadScreen } from './screens/EditLeadScreen';
import { LeadDetailScreen } from './screens/LeadDetailScreen';
import { LeadsScreen } from './screens/LeadsScreen';

export const leadScreens = {
  [ROUTES.LEADS]: LeadsScreen,
  [ROUTES.ADD_LEAD]: AddLeadScreen,
  [ROUTES.LEAD_DETAIL]: LeadDetailScreen,
  [ROUTES.EDIT_LEAD]: EditLeadScreen,
};
