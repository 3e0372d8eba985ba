import { useState } from 'react';
import { ListCard, MenuItem, OptionPicker } from '../../../design-system';
import { useMutationFeedback } from '../../../hooks';
import { useUpdateMemberMutation } from '../api';
import { ROLE_DETAILS, ROLE_OPTIONS } from './roles';

/** The member's role, which a press changes when `canEdit`. `disabledReason` disables that. */
export function MemberRole({ member, canEdit, disabledReason }) {
  const reportMutation = useMutationFeedback();
  const [updateMember] = useUpdateMemberMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, tone, description } = ROLE_DETAILS[member.role];

  const changeRole = (role) => {
    if (role !== member.role) {
      const request = updateMember({ memberId: member.id, patchedMemberChangeRequest: { role } });
      reportMutation(request, `Role changed to ${ROLE_DETAILS[role].label}`);
    }
  };

  return (
    <>
      <ListCard>
        <MenuItem
          icon="shield-account-outline"
          tone={tone}
          title={label}
          subtitle={(canEdit && disabledReason) || description}
          disabled={canEdit && Boolean(disabledReason)}
          onPress={canEdit ? () => setIsPickerOpen(true) : undefined}
        />
      </ListCard>
      <OptionPicker
        isOpen={isPickerOpen}
        title="Role"
        subtitle={member.name}
        options={ROLE_OPTIONS}
        value={member.role}
        onSelect={changeRole}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
