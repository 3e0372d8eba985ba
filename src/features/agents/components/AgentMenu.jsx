import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MutationDialog } from '../../../components';
import { ActionSheet, ToolbarButton } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { useArchiveAgentMutation } from '../api';

/** The editor's header menu, with its confirmation of archiving. */
export function AgentMenu({ agent }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [archiveAgent] = useArchiveAgentMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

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
      <MutationDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Archive ${agent.name}?`}
        message="Its past calls stay, and its waiting leads go to another active agent if you have one. You can’t undo this."
        confirmLabel="Archive"
        onConfirm={() => archiveAgent({ agentId: agent.id })}
        successMessage={`${agent.name} was archived`}
        onSuccess={() => navigation.goBack()}
        isDestructive
      />
    </>
  );
}
