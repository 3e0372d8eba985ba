import { useNavigation } from '@react-navigation/native';
import { ToolbarButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';

/** Renders nothing when the call has no `lead` or the member may not open it. */
export function OpenLeadButton({ lead, variant }) {
  const navigation = useNavigation();
  if (!lead?.canOpen) {
    return null;
  }
  return (
    <ToolbarButton
      icon="account-outline"
      label="Open lead"
      variant={variant}
      onPress={() => navigation.navigate(ROUTES.LEAD_DETAIL, { leadId: lead.id }, { pop: true })}
    />
  );
}
