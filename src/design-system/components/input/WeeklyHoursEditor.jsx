import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDeviceServices, useTheme } from '../../theme/ThemeProvider';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { MIN_TARGET_SIZE, PANEL_PADDING, spacing } from '../../tokens/geometry';
import { ListCard } from '../structure/Card';
import { Typography } from '../structure/Typography';
import { FieldError } from './FormField';
import { SwitchIndicator } from './SwitchIndicator';

const DAY_NAMES = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};
const DEFAULT_HOURS = ['09:00', '17:00'];
const START_OF_DAY = '00:00';
const END_OF_DAY = '24:00';
const MIN_SINGLE_LINE_WIDTH = 375;

/**
 * Edits one opening interval per weekday.
 *
 * @param {object} props
 * @param {Record<string, [string, string]>} props.value `HH:mm` times by day; a missing day is closed.
 * @param {Record<string, string>} [props.errors] Messages by day.
 */
export function WeeklyHoursEditor({ value, onChange, errors = {}, closedLabel = 'Closed' }) {
  function changeDay(day, hours) {
    const nextValue = { ...value, [day]: hours };
    if (!hours) {
      delete nextValue[day];
    }
    onChange(nextValue);
  }

  return (
    <ListCard>
      {Object.entries(DAY_NAMES).map(([day, dayName]) => (
        <DayRow
          key={day}
          dayName={dayName}
          hours={value[day]}
          initialHours={Object.values(value)[0] ?? DEFAULT_HOURS}
          error={errors[day]}
          closedLabel={closedLabel}
          onChange={(hours) => changeDay(day, hours)}
        />
      ))}
    </ListCard>
  );
}

function DayRow({ dayName, hours, initialHours, error, closedLabel, onChange }) {
  const { haptics } = useDeviceServices();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH;
  const isStacked = isLargeText || isNarrow;
  const isOpen = Boolean(hours);

  function toggleDay() {
    haptics.triggerSelection();
    onChange(isOpen ? undefined : initialHours);
  }

  return (
    <View style={styles.day}>
      <View style={!(isStacked && isOpen) && styles.line}>
        <Pressable
          role="switch"
          aria-label={dayName}
          aria-checked={isOpen}
          onPress={toggleDay}
          style={styles.toggle}
        >
          <SwitchIndicator isOn={isOpen} />
          <Typography variant="titleSmall">{isStacked ? dayName : dayName.slice(0, 3)}</Typography>
        </Pressable>
        {isOpen ? (
          <TimeRange dayName={dayName} hours={hours} onChange={onChange} />
        ) : (
          <Typography color="textTertiary">{closedLabel}</Typography>
        )}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

// A time picker has no 24:00, so midnight as the end time stands for the end of the day.
function TimeRange({ dayName, hours: [startTime, endTime], onChange }) {
  const { TimePicker } = useDeviceServices();
  const { isDark } = useTheme();

  return (
    <View style={styles.times}>
      <TimePicker
        accessibilityLabel={`${dayName} start time`}
        value={startTime}
        onChange={(time) => onChange([time, endTime])}
        isDark={isDark}
      />
      <Typography aria-hidden color="textTertiary">
        –
      </Typography>
      <TimePicker
        accessibilityLabel={`${dayName} end time`}
        value={endTime === END_OF_DAY ? START_OF_DAY : endTime}
        onChange={(time) => onChange([startTime, time === START_OF_DAY ? END_OF_DAY : time])}
        isDark={isDark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: PANEL_PADDING, paddingVertical: spacing[4] },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[4],
  },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TARGET_SIZE },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing[4],
    paddingVertical: spacing[4],
  },
  error: { paddingBottom: spacing[8] },
});
