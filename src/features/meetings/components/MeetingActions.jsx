import { useState } from 'react';
import { MutationDialog } from '../../../components';
import { Button, ButtonRow, StickyFooter } from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { useCancelMeetingMutation } from '../api';
import { describeClientChannel } from '../presentation';
import { RescheduleSheet } from './RescheduleSheet';

/** The footer of a meeting that can still change, with the sheets that it opens. */
export function MeetingActions({ meeting }) {
  const isOffline = useIsOffline();
  const [cancelMeeting] = useCancelMeetingMutation();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <StickyFooter note={isOffline ? OFFLINE_REASON : undefined}>
        <ButtonRow>
          <Button
            variant="tonal"
            tone="red"
            label="Cancel meeting"
            disabled={isOffline}
            onPress={() => setOpenSheet('cancel')}
          />
          <Button
            label="Reschedule"
            disabled={isOffline}
            onPress={() => setOpenSheet('reschedule')}
          />
        </ButtonRow>
      </StickyFooter>
      <RescheduleSheet isOpen={openSheet === 'reschedule'} meeting={meeting} onClose={closeSheet} />
      <MutationDialog
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
        title="Cancel this meeting?"
        message={`${describeClientChannel(meeting.lead, 'a cancellation').text} The time becomes free to book again.`}
        cancelLabel="Keep it"
        confirmLabel="Yes, cancel"
        isDestructive
        onConfirm={() => cancelMeeting({ meetingId: meeting.id })}
        successMessage="Meeting cancelled"
      />
    </>
  );
}
