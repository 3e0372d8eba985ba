import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Platform } from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  PressableScale,
  radii,
  spacing,
  Typography,
} from '../design-system';

const TIME_FORMAT = 'HH:mm';
/** A day on which no time zone changes its offset, so that every time of day exists. */
const REFERENCE_DATE = new Date(2025, 0, 15);

/**
 * The system time picker: the compact control on iOS, and a button that opens the dialog on Android.
 *
 * @param {import('../app/services').TimePickerProps} props
 */
export function TimePicker({ value, onChange, accessibilityLabel, isDark }) {
  const styles = useStyles();
  const date = parse(value, TIME_FORMAT, REFERENCE_DATE);
  const pickerProps = {
    mode: 'time',
    value: date,
    onValueChange: (_event, selectedDate) => onChange(format(selectedDate, TIME_FORMAT)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const timeLabel = format(date, 'h:mm a');
  return (
    <PressableScale
      aria-label={`${accessibilityLabel}, ${timeLabel}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={styles.button}
    >
      <Typography variant="metricSmall">{timeLabel}</Typography>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 88,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing[8],
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
