import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import { useOrganisation, useRole } from '../../../app/sessionHooks';
import {
  ActionSheet,
  ConfirmationDialog,
  ToolbarButton,
  useSnackbar,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';
import { useDeleteLeadMutation } from '../api';
import { getLeadTitle } from '../presentation';

/** The header button of Lead Detail, with its menu and the confirmation of a deletion. */
export function LeadMenu({ lead, onBookMeeting }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const canDelete = useRole() !== ROLES.REP;
  const title = getLeadTitle(lead, useOrganisation().country);
  const [deleteLead, deletion] = useDeleteLeadMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const actions = [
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

  const closeConfirmation = () => {
    setIsConfirming(false);
    deletion.reset();
  };

  const confirmDeletion = async () => {
    const { error } = await deleteLead({ leadId: lead.id });
    if (!error) {
      showSnackbar('Lead deleted', { type: 'success' });
      navigation.goBack();
    }
  };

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
      <ConfirmationDialog
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title="Delete this lead?"
        message={`The recordings, transcripts and answers of ${title} are deleted too, and their meetings are cancelled. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        isDestructive
        isLoading={deletion.isLoading}
        error={deletion.error && getErrorMessage(deletion.error)}
      />
    </>
  );
}
