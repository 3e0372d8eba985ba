import { useState } from 'react';
import { MutationDialog } from '../../../components';
import { ListCard, MenuItem, useSnackbar } from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { useRemoveMemberMutation } from '../api';

function getWording({ name, email, status }, isCurrentUser) {
  if (status === 'invited') {
    return {
      action: 'Withdraw invitation',
      title: 'Withdraw this invitation?',
      message: `${email} will no longer be able to join.`,
      confirmLabel: 'Withdraw',
      result: 'Invitation withdrawn.',
    };
  }
  if (isCurrentUser) {
    return {
      action: 'Leave the team',
      title: 'Leave the team?',
      message: 'You lose access at once. Your leads and meetings go to your colleagues.',
      confirmLabel: 'Leave',
      result: 'You left the team.',
    };
  }
  return {
    action: 'Remove from team',
    title: `Remove ${name}?`,
    message:
      'They lose access at once. Their leads are shared among the representatives, and their meetings go to whoever is free.',
    confirmLabel: 'Remove',
    result: `${name} was removed.`,
  };
}

function describeRemoval({ reassignedLeadCount, movedMeetingCount, flaggedMeetingCount }) {
  return [
    reassignedLeadCount > 0 && `${formatCount(reassignedLeadCount, 'lead')} reassigned.`,
    movedMeetingCount > 0 && `${formatCount(movedMeetingCount, 'meeting')} moved.`,
    flaggedMeetingCount > 0 &&
      `${formatCount(flaggedMeetingCount, 'meeting needs', 'meetings need')} a representative.`,
  ].filter(Boolean);
}

/** The row that removes `member` after a confirmation. `disabledReason` disables it. */
export function MemberRemoval({ member, isCurrentUser, disabledReason, onRemoved }) {
  const showSnackbar = useSnackbar();
  const [removeMember] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { action, result, ...dialogTexts } = getWording(member, isCurrentUser);

  const reportRemoval = (counts) => {
    showSnackbar([result, ...describeRemoval(counts)].join(' '), { type: 'success' });
    onRemoved();
  };

  return (
    <>
      <ListCard>
        <MenuItem
          icon="account-remove-outline"
          title={action}
          subtitle={disabledReason}
          isDestructive
          disabled={Boolean(disabledReason)}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <MutationDialog
        {...dialogTexts}
        isOpen={isConfirming}
        isDestructive
        onConfirm={() => removeMember({ memberId: member.id })}
        onSuccess={reportRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
