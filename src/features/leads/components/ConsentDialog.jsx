import { useOrganisation } from '../../../app/sessionHooks';
import { MutationDialog } from '../../../components';
import { getContactName } from '../../../utils/names';
import { useUpdateLeadMutation } from '../api';

/** Asks whether `lead` agreed to an automated call, and records it. It is closed without a lead. */
export function ConsentDialog({ lead, confirmLabel, onRecorded, onClose }) {
  const { country } = useOrganisation();
  const [updateLead] = useUpdateLeadMutation();

  return (
    <MutationDialog
      isOpen={Boolean(lead)}
      onClose={onClose}
      title="Did they agree to a call?"
      message={
        lead &&
        `Your agent can only call ${getContactName(lead, country)} if they agreed to an automated call. Your confirmation is kept as the record.`
      }
      confirmLabel={confirmLabel}
      onConfirm={() =>
        updateLead({ leadId: lead.id, patchedLeadChangesRequest: { hasConsent: true } })
      }
      onSuccess={onRecorded}
    />
  );
}
