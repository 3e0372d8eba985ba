import { StyleSheet, View } from 'react-native';
import {
  SCREEN_MARGIN,
  spacing,
  TextLink,
  ToolbarButton,
  Typography,
  WeekStrip,
} from '../../../design-system';
import { formatCount } from '../../../utils/format';
import { buildStripDay, formatDayKey, listWeekDayKeys, shiftDayKey } from '../agenda';
import { useCountMeetingsByDayQuery } from '../api';

/** The week of `selectedKey`, with a dot per meeting and buttons for the adjacent weeks. */
export function WeekNavigator({ selectedKey, todayKey, repId, onSelect }) {
  const dayKeys = listWeekDayKeys(selectedKey);
  const [fromDate, toDate] = [dayKeys[0], dayKeys.at(-1)];
  const { currentData } = useCountMeetingsByDayQuery({ fromDate, toDate, repId });

  const days = dayKeys.map((dayKey) => {
    const count = currentData?.days.find(({ date }) => date === dayKey)?.meetingCount;
    const detail = count === undefined ? 'show meetings' : formatCount(count, 'meeting');
    return { ...buildStripDay(dayKey, detail), markerCount: count ?? 0 };
  });

  const selectWeek = (mondayKey) =>
    onSelect(listWeekDayKeys(mondayKey).includes(todayKey) ? todayKey : mondayKey);

  return (
    <View style={styles.navigator}>
      <WeekStrip days={days} selectedKey={selectedKey} onSelect={onSelect} />
      <View style={styles.controls}>
        <ToolbarButton
          variant="plain"
          icon="chevron-left"
          label="Previous week"
          onPress={() => selectWeek(shiftDayKey(fromDate, -7))}
        />
        <View style={styles.range}>
          <Typography variant="labelMedium" color="textSecondary">
            {formatDayKey(fromDate, 'MMM d')} – {formatDayKey(toDate, 'MMM d')}
          </Typography>
          {selectedKey !== todayKey && (
            <TextLink label="Back to today" onPress={() => onSelect(todayKey)} />
          )}
        </View>
        <ToolbarButton
          variant="plain"
          icon="chevron-right"
          label="Next week"
          onPress={() => selectWeek(shiftDayKey(fromDate, 7))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: SCREEN_MARGIN },
  controls: { flexDirection: 'row', alignItems: 'center' },
  range: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing[12],
  },
});
