import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import {
  ActionSheet,
  ConfirmationDialog,
  ToolbarButton,
  useSnackbar,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { useArchiveAgentMutation } from '../api';

/** The editor's header menu, with its confirmation of archiving. */
export function AgentMenu({ agent }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const [archiveAgent, { error, isLoading, reset }] = useArchiveAgentMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const closeConfirmation = () => {
    setIsConfirming(false);
    reset();
  };

  const confirmArchiving = async () => {
    const result = await archiveAgent({ agentId: agent.id });
    if (!result.error) {
      showSnackbar(`${agent.name} was archived`, { type: 'success' });
      navigation.goBack();
    }
  };

  const archiveAction = {
    label: 'Archive agent',
    description: 'Stops its calls and frees its number',
    icon: 'archive-outline',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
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
        title={agent.name}
        actions={[archiveAction]}
      />
      <ConfirmationDialog
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={`Archive ${agent.name}?`}
        message="Its past calls stay, and its waiting leads go to another active agent if you have one. You can’t undo this."
        confirmLabel="Archive"
        onConfirm={confirmArchiving}
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        isDestructive
      />
    </>
  );
}
