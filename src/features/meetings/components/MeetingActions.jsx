import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import {
  Button,
  ButtonRow,
  ConfirmationDialog,
  StickyFooter,
  useSnackbar,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { useCancelMeetingMutation } from '../api';
import { describeClientChannel } from '../presentation';
import { RescheduleSheet } from './RescheduleSheet';

/** The footer of a meeting that can still change, with the sheets that it opens. */
export function MeetingActions({ meeting }) {
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const [cancelMeeting, cancellation] = useCancelMeetingMutation();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => {
    setOpenSheet(null);
    cancellation.reset();
  };

  const confirmCancellation = async () => {
    const { error } = await cancelMeeting({ meetingId: meeting.id });
    if (!error) {
      showSnackbar('Meeting cancelled', { type: 'success' });
      closeSheet();
    }
  };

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
      <ConfirmationDialog
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
        title="Cancel this meeting?"
        message={`${describeClientChannel(meeting.lead, 'a cancellation').text} The time becomes free to book again.`}
        cancelLabel="Keep it"
        confirmLabel="Yes, cancel"
        isDestructive
        isLoading={cancellation.isLoading}
        error={cancellation.error && getErrorMessage(cancellation.error)}
        onConfirm={confirmCancellation}
      />
    </>
  );
}
