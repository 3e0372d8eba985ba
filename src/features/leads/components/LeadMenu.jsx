import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOrganisation, useRole } from '../../../app/sessionHooks';
import { MutationDialog } from '../../../components';
import { ActionSheet, ToolbarButton } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';
import { getContactName } from '../../../utils/names';
import { useDeleteLeadMutation } from '../api';
import { useContactLead } from '../hooks';

/** The header button of Lead Detail, with its menu and the confirmation of a deletion. */
export function LeadMenu({ lead, onBookMeeting }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canDelete = useRole() !== ROLES.REP;
  const title = getContactName(lead, useOrganisation().country);
  const [deleteLead] = useDeleteLeadMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const { openDialler, openEmail } = useContactLead(lead);
  // A cached list row has no `callBlocker`, so it cannot tell whether the number has opted out.
  const canDial = Boolean(lead.timeline) && lead.callBlocker?.code !== 'do_not_call';

  const actions = [
    canDial && { label: 'Call from this phone', icon: 'cellphone', onPress: openDialler },
    lead.email && { label: 'Send an email', icon: 'email-outline', onPress: openEmail },
    {
      label: 'Edit lead',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate(ROUTES.EDIT_LEAD, { leadId: lead.id }),
    },
    { label: 'Book a meeting', icon: 'calendar-plus', onPress: onBookMeeting },
    canDelete && {
      label: 'Delete lead',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ].filter(Boolean);

  return (
    <>
      <ToolbarButton
        icon="dots-horizontal"
        label="More actions"
        disabled={isOffline}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={actions}
      />
      <MutationDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this lead?"
        message={`The recordings, transcripts and answers of ${title} are deleted too, and their meetings are cancelled. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={() => deleteLead({ leadId: lead.id })}
        successMessage="Lead deleted"
        onSuccess={() => navigation.goBack()}
        isDestructive
      />
    </>
  );
}
