import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../../../app/sessionHooks';
import {
  InlineAlert,
  radii,
  Skeleton,
  SkeletonGroup,
  SlotGrid,
  spacing,
  WeekStrip,
} from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { buildStripDay, formatDayKey } from '../agenda';
import { findFreeDay, groupSlotsByPeriod } from '../slots';

/** A strip of working `days` above the free slots of the selected one. At least one has a slot. */
export function DaySlots({ days, selectedDayKey, selectedSlot, title, onSelectDay, onSelectSlot }) {
  const timeZone = useTimeZone();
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
      {day.slots.length === 0 && (
        <InlineAlert
          tone="violet"
          icon="calendar-remove-outline"
          title={`${formatDayKey(day.date, 'EEEE')} is fully booked`}
          actionLabel={`Go to ${formatDayKey(nextFreeDay.date, 'EEE, MMM d')}`}
          onAction={() => onSelectDay(nextFreeDay.date)}
        />
      )}
      {groupSlotsByPeriod(day.slots, timeZone).map((period, index) => (
        <SlotGrid
          key={period.title}
          title={index === 0 ? `${title} on ${dateLabel} · ${period.title}` : period.title}
          slots={period.slots}
          selectedKey={selectedSlot}
          onSelect={onSelectSlot}
        />
      ))}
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
  skeleton: { gap: spacing[12] },
  row: { flexDirection: 'row', gap: spacing[8] },
  cell: { flex: 1 },
});
