import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimeZone } from '../../../app/sessionHooks';
import {
  InlineAlert,
  radii,
  Skeleton,
  SkeletonGroup,
  SlotGrid,
  spacing,
  useIsLargeText,
  WeekStrip,
} from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { buildStripDay, formatDayKey } from '../agenda';
import { findFreeDay, groupSlotsByPeriod } from '../slots';

// What the sheet needs besides the slots. A long day scrolls, so that the button stays in view.
const SHEET_CONTROLS_HEIGHT = 400;
const MIN_SLOTS_HEIGHT = 140;

/** Undefined with large text, where the controls alone fill the sheet and all of it scrolls. */
function useMaxSlotsHeight() {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const maxHeight = Math.max(MIN_SLOTS_HEIGHT, height - top - bottom - SHEET_CONTROLS_HEIGHT);
  return useIsLargeText() ? undefined : maxHeight;
}

/** A strip of working `days` above the free slots of the selected one. At least one has a slot. */
export function DaySlots({ days, selectedDayKey, selectedSlot, title, onSelectDay, onSelectSlot }) {
  const timeZone = useTimeZone();
  const maxHeight = useMaxSlotsHeight();
  const day = days.find(({ date }) => date === selectedDayKey) ?? findFreeDay(days);
  const nextFreeDay = findFreeDay(days, day.date);
  const dateLabel = formatDayKey(day.date, 'MMM d');

  return (
    <>
      <WeekStrip
        variant="muted"
        days={days.map(({ date, slots }) =>
          buildStripDay(date, formatCount(slots.length, 'free time')),
        )}
        selectedKey={day.date}
        onSelect={onSelectDay}
      />
      {day.slots.length === 0 ? (
        <InlineAlert
          tone="violet"
          icon="calendar-remove-outline"
          title={`${formatDayKey(day.date, 'EEEE')} is fully booked`}
          actionLabel={`Go to ${formatDayKey(nextFreeDay.date, 'EEE, MMM d')}`}
          onAction={() => onSelectDay(nextFreeDay.date)}
        />
      ) : (
        <ScrollView
          key={day.date}
          nestedScrollEnabled
          scrollEnabled={maxHeight !== undefined}
          style={{ maxHeight }}
          contentContainerStyle={styles.periods}
        >
          {groupSlotsByPeriod(day.slots, timeZone).map((period, index) => (
            <SlotGrid
              key={period.title}
              title={index === 0 ? `${title} on ${dateLabel} · ${period.title}` : period.title}
              slots={period.slots}
              selectedKey={selectedSlot}
              onSelect={onSelectSlot}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

export function DaySlotsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={64} radius={radii.panel} />
      <Skeleton width={180} height={16} />
      {[0, 1, 2, 3].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {[0, 1, 2, 3].map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <Skeleton height={44} radius={radii.control} />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  periods: { gap: spacing[16] },
  skeleton: { gap: spacing[12] },
  row: { flexDirection: 'row', gap: spacing[8] },
  cell: { flex: 1 },
});
