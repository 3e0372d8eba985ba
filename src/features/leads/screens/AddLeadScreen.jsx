import { ROUTES } from '../../../navigation/routes';
import { useCreateLeadMutation } from '../api';
import { LeadForm } from '../components/LeadForm';

const DEFAULT_VALUES = { name: '', phone: '', email: '', hasConsent: false };

export function AddLeadScreen({ navigation }) {
  const [createLead] = useCreateLeadMutation();

  return (
    <LeadForm
      title="Add lead"
      defaultValues={DEFAULT_VALUES}
      onSubmit={(newLeadRequest) => createLead({ newLeadRequest }).unwrap()}
      onSaved={(lead) => navigation.replace(ROUTES.LEAD_DETAIL, { leadId: lead.id })}
      successMessage="Lead added"
    />
  );
}
