import { useState } from 'react';
import { useOrganisation } from '../../../app/sessionHooks';
import { QueryGate } from '../../../components';
import { formatPhone } from '../../../utils/phone';
import { useUpdateLeadMutation } from '../api';
import { LeadForm } from '../components/LeadForm';
import { useLead } from '../hooks';
import { LEAD_NOT_FOUND_PROPS } from '../presentation';

const TITLE = 'Edit lead';

export function EditLeadScreen({ route }) {
  const { query, lead } = useLead(route.params.leadId);

  return (
    <QueryGate title={TITLE} query={query} fallbackData={lead} {...LEAD_NOT_FOUND_PROPS}>
      {() => <EditLeadForm lead={lead} />}
    </QueryGate>
  );
}

function EditLeadForm({ lead }) {
  const { country } = useOrganisation();
  const [updateLead] = useUpdateLeadMutation();
  const [initialValues] = useState({
    name: lead.name,
    phone: formatPhone(lead.phone, country),
    email: lead.email ?? '',
    hasConsent: lead.hasConsent,
  });

  // Sending only the edited fields keeps a teammate's simultaneous change to the others.
  const saveChanges = (values) => {
    const changes = Object.entries(values).filter(([key, value]) => value !== initialValues[key]);
    return updateLead({
      leadId: lead.id,
      patchedLeadChangesRequest: Object.fromEntries(changes),
    }).unwrap();
  };

  return (
    <LeadForm
      title={TITLE}
      defaultValues={initialValues}
      onSubmit={saveChanges}
      successMessage="Lead saved"
    />
  );
}
