import { useState } from 'react';
import { SelectCard } from '../../../design-system';
import { MemberPicker } from '../../team/components/MemberPicker';

/** Chooses who takes a meeting. With `noneLabel`, the user can leave that to the server. */
export function RepField({ rep, noneLabel, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectCard
        label="With"
        valueLabel={rep?.name ?? noneLabel ?? 'Choose a representative'}
        onPress={() => setIsPickerOpen(true)}
      />
      <MemberPicker
        isOpen={isPickerOpen}
        title="Who takes the meeting?"
        noneLabel={noneLabel}
        value={rep?.id}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
