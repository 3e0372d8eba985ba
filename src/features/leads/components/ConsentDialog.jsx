import { getErrorMessage } from '../../../api';
import { useOrganisation } from '../../../app/sessionHooks';
import { ConfirmationDialog } from '../../../design-system';
import { useUpdateLeadMutation } from '../api';
import { getLeadTitle } from '../presentation';

/** Asks whether `lead` agreed to an automated call, and records it. It is closed without a lead. */
export function ConsentDialog({ lead, confirmLabel, onRecorded, onClose }) {
  const { country } = useOrganisation();
  const [updateLead, { error, isLoading, reset }] = useUpdateLeadMutation();

  const closeDialog = () => {
    reset();
    onClose();
  };

  const recordConsent = async () => {
    const request = { leadId: lead.id, patchedLeadChangesRequest: { hasConsent: true } };
    const { data: updatedLead } = await updateLead(request);
    if (updatedLead) {
      onClose();
      onRecorded?.(updatedLead);
    }
  };

  return (
    <ConfirmationDialog
      isOpen={Boolean(lead)}
      onClose={closeDialog}
      title="Did they agree to a call?"
      message={
        lead &&
        `Your agent can only call ${getLeadTitle(lead, country)} if they agreed to an automated call. Your confirmation is kept as the record.`
      }
      confirmLabel={confirmLabel}
      onConfirm={recordConsent}
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
    />
  );
}
