import { useState } from 'react';
import { useOrganisation, useRole, useTimeZone } from '../../../app/sessionHooks';
import { BottomSheet, useSnackbar } from '../../../design-system';
import { ROLES } from '../../../navigation/routes';
import { formatInZone, getDayKey } from '../../../utils/dates';
import { getContactName } from '../../../utils/names';
import { useRescheduleMeetingMutation } from '../api';
import { describeClientChannel } from '../presentation';
import { RepField } from './RepField';
import { SlotForm } from './SlotForm';

export function RescheduleSheet({ isOpen, meeting, onClose }) {
  const { timezone, country } = useOrganisation();
  const currentTime = formatInZone(meeting.startsAt, timezone, "EEE, MMM d 'at' h:mm a");

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Reschedule"
      subtitle={`${getContactName(meeting.lead, country)} · currently ${currentTime}`}
    >
      <RescheduleForm meeting={meeting} onMoved={onClose} />
    </BottomSheet>
  );
}

function RescheduleForm({ meeting, onMoved }) {
  const timeZone = useTimeZone();
  const isRep = useRole() === ROLES.REP;
  const showSnackbar = useSnackbar();
  const [rescheduleMeeting] = useRescheduleMeetingMutation();
  const [rep, setRep] = useState(meeting.needsRep ? undefined : meeting.rep);

  const submitMove = async (startsAt) => {
    const rescheduleRequest = { repId: rep.id, startsAt };
    await rescheduleMeeting({ meetingId: meeting.id, rescheduleRequest }).unwrap();
    showSnackbar('Meeting moved', { type: 'success' });
    onMoved();
  };

  return (
    <>
      {!isRep && <RepField rep={rep} onChange={setRep} />}
      {rep && (
        <SlotForm
          key={rep.id}
          subject={{ meetingId: meeting.id }}
          rep={rep}
          initialDayKey={getDayKey(meeting.startsAt, timeZone)}
          excludedSlot={rep.id === meeting.repId ? meeting.startsAt : undefined}
          note={describeClientChannel(meeting.lead, 'a new confirmation')}
          submitVerb="Move to"
          onSubmit={submitMove}
        />
      )}
    </>
  );
}
