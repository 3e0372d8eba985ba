import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHaptics } from '../../theme/ThemeProvider';
import { radii } from '../../tokens/geometry';
import { LARGE_TEXT_FONT_SCALE } from '../../tokens/typography';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';

const DAYS_PER_WEEK = 7;
/** A fraction, so that a partly visible day shows that the strip scrolls. */
const SCROLLING_VISIBLE_DAY_COUNT = 6.5;
const MAX_MARKER_COUNT = 3;
const STRIP_PADDING = 5;

/**
 * A row of selectable days. With more than seven it scrolls, and keeps the selected day in view.
 *
 * @param {object} props
 * @param {{key: string, weekday: string, dayOfMonth: string | number, accessibilityLabel?: string, markerCount?: number, disabled?: boolean}[]} props.days
 * @param {'card' | 'muted'} [props.variant] `muted` is for use inside a sheet.
 */
export function WeekStrip({ days, selectedKey, onSelect, variant = 'card' }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const isScrollable = days.length > DAYS_PER_WEEK;
  const dayWidth = viewportWidth / SCROLLING_VISIBLE_DAY_COUNT;
  const selectedIndex = days.findIndex((day) => day.key === selectedKey);

  useEffect(() => {
    const centeredOffset = (selectedIndex + 0.5) * dayWidth - viewportWidth / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: !isMotionReduced });
  }, [selectedIndex, dayWidth, viewportWidth, isMotionReduced]);

  function selectDay(day) {
    haptics.triggerSelection();
    onSelect(day.key);
  }

  const dayButtons = days.map((day) => (
    <DayButton
      key={day.key}
      day={day}
      isSelected={day.key === selectedKey}
      onPress={() => selectDay(day)}
      style={isScrollable ? { width: dayWidth } : styles.equalWidth}
    />
  ));

  return (
    <View style={[styles.strip, styles[variant]]}>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          contentContainerStyle={styles.days}
        >
          {dayButtons}
        </ScrollView>
      ) : (
        <View style={styles.days}>{dayButtons}</View>
      )}
    </View>
  );
}

function DayButton({ day, isSelected, onPress, style }) {
  const styles = useStyles();
  const { weekday, dayOfMonth, markerCount, disabled = false } = day;

  return (
    <PressableScale
      aria-label={day.accessibilityLabel ?? `${weekday} ${dayOfMonth}`}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay, disabled && styles.disabledDay, style]}
    >
      <Typography
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      >
        {weekday}
      </Typography>
      <Typography
        variant="metricMedium"
        color={isSelected ? 'onPrimary' : 'textPrimary'}
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      >
        {dayOfMonth}
      </Typography>
      {markerCount !== undefined && (
        <View style={styles.markers}>
          {Array.from({ length: Math.min(markerCount, MAX_MARKER_COUNT) }, (_, index) => (
            <View key={index} style={[styles.marker, isSelected && styles.selectedMarker]} />
          ))}
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tones, elevation }) => ({
  strip: { overflow: 'hidden', borderRadius: radii.panel },
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    ...elevation.level1,
  },
  muted: { backgroundColor: colors.background },
  days: { flexDirection: 'row', padding: STRIP_PADDING },
  equalWidth: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: 0.4 },
  markers: { flexDirection: 'row', gap: 3, height: 4, marginTop: 4, marginBottom: 2 },
  marker: { width: 4, height: 4, borderRadius: radii.full, backgroundColor: tones.violet.graphic },
  selectedMarker: { backgroundColor: colors.onPrimary },
}));
