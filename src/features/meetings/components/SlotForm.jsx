import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import { useTimeZone } from '../../../app/sessionHooks';
import { Button, Icon, InlineAlert, spacing, Typography, useHaptics } from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { formatInZone, getDayKey } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { useListFreeSlotsQuery } from '../api';
import { findFreeDay, resolveSlot } from '../slots';
import { DaySlots, DaySlotsSkeleton } from './DaySlots';

const SEARCHED_WEEK_COUNT = 6;

/**
 * Chooses one of the free slots of `rep` and submits it.
 *
 * @param {object} props
 * @param {{leadId: string} | {meetingId: string}} props.subject What the slot is for.
 * @param {{id: string, name: string}} [props.rep] Without one, the slots are anyone's.
 * @param {string} [props.initialDayKey]
 * @param {string} [props.excludedSlot] The time that the meeting already has.
 * @param {{icon: string, text: string}} props.note Says how the client is told.
 * @param {string} props.submitVerb Precedes the chosen time on the button.
 * @param {(startsAt: string) => Promise<unknown>} props.onSubmit Rejects with an `ApiError`.
 */
export function SlotForm({
  subject,
  rep,
  initialDayKey,
  excludedSlot,
  note,
  submitVerb,
  onSubmit,
}) {
  const timeZone = useTimeZone();
  const haptics = useHaptics();
  const isOffline = useIsOffline();
  const query = useListFreeSlotsQuery({
    ...subject,
    repId: rep?.id,
    dayCount: SEARCHED_WEEK_COUNT * 7,
  });
  const [choice, setChoice] = useState({});
  const [isSubmitting, setIsSubmitting] = useState(false);

  const days = query.currentData?.days.map(({ date, slots }) => ({
    date,
    slots: slots.filter((startsAt) => startsAt !== excludedSlot),
  }));
  // The user's own booking removes its slot too, which is not a conflict.
  const { slot, isTaken } = isSubmitting
    ? { slot: choice.slot }
    : resolveSlot(days ?? [], choice.slot);
  const errorMessage = choice.errorMessage ?? (isTaken && 'That time was just taken.');

  const submit = async () => {
    setChoice({ slot });
    setIsSubmitting(true);
    try {
      await onSubmit(slot);
    } catch (error) {
      haptics.triggerNotification('error');
      setChoice({ slot: error.data?.nextFreeSlot ?? slot, errorMessage: getErrorMessage(error) });
      setIsSubmitting(false);
    }
  };

  if (!days) {
    return <SlotsPlaceholder query={query} isOffline={isOffline} />;
  }
  const initialDay = findFreeDay(days, initialDayKey);
  if (!initialDay) {
    return (
      <InlineAlert
        icon="calendar-remove-outline"
        title={`No free times in the next ${SEARCHED_WEEK_COUNT} weeks`}
        message="Meetings can only be booked within a member’s weekly availability."
      />
    );
  }

  return (
    <>
      <DaySlots
        days={days}
        title={rep ? `${getFirstName(rep.name)}’s free times` : 'Free times'}
        selectedDayKey={slot ? getDayKey(slot, timeZone) : (choice.dayKey ?? initialDay.date)}
        selectedSlot={slot}
        onSelectDay={(dayKey) => setChoice({ dayKey })}
        onSelectSlot={(startsAt) => setChoice({ slot: startsAt })}
      />
      {errorMessage ? (
        <InlineAlert tone="red" message={errorMessage} />
      ) : (
        <View style={styles.note}>
          <Icon
            name={isOffline ? 'cloud-off-outline' : note.icon}
            size={18}
            color="textSecondary"
          />
          <Typography variant="bodySmall" color="textSecondary" style={styles.noteText}>
            {isOffline ? OFFLINE_REASON : note.text}
          </Typography>
        </View>
      )}
      <Button
        label={
          slot
            ? `${submitVerb} ${formatInZone(slot, timeZone, "EEE, MMM d 'at' h:mm a")}`
            : 'Choose a time'
        }
        disabled={!slot || isOffline}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

function SlotsPlaceholder({ query, isOffline }) {
  if (!isOffline && (!query.error || query.isFetching)) {
    return <DaySlotsSkeleton />;
  }
  return (
    <InlineAlert
      tone={isOffline ? 'amber' : 'red'}
      title={isOffline ? 'Connect to load free times' : 'Free times didn’t load'}
      message={isOffline ? undefined : getErrorMessage(query.error)}
      actionLabel="Try again"
      onAction={() => query.refetch()}
    />
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  noteText: { flex: 1 },
});
