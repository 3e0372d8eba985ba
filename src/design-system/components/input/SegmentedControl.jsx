import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHaptics } from '../../theme/ThemeProvider';
import { getHitSlop, radii, spacing } from '../../tokens/geometry';
import { timings } from '../../tokens/motion';
import { fontFamilies, LARGE_TEXT_FONT_SCALE } from '../../tokens/typography';
import { Typography } from '../structure/Typography';

const TRACK_PADDING = 3;
const SEGMENT_HEIGHT = 38;

/** @param {{options: {value: unknown, label: string}[]}} props */
export function SegmentedControl({
  options,
  value,
  onChange,
  accessibilityLabel,
  disabled = false,
}) {
  const styles = useStyles();
  const haptics = useHaptics();
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = Math.max(0, trackWidth - TRACK_PADDING * 2) / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);

  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, timings.medium));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * segmentWidth }],
  }));

  function selectOption(option) {
    if (option.value !== value) {
      haptics.triggerSelection();
      onChange(option.value);
    }
  }

  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, disabled && styles.dimmed]}
    >
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.thumb, { width: segmentWidth }, thumbStyle]} />
      )}
      {options.map((option, index) => (
        <Pressable
          key={option.label}
          role="tab"
          aria-selected={index === selectedIndex}
          disabled={disabled}
          hitSlop={{ top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT) }}
          onPress={() => selectOption(option)}
          style={({ pressed }) => [styles.segment, pressed && styles.dimmed]}
        >
          <Typography
            variant="labelMedium"
            color={index === selectedIndex ? 'textPrimary' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            style={index === selectedIndex && styles.selectedLabel}
          >
            {option.label}
          </Typography>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: TRACK_PADDING,
    borderRadius: radii.control - TRACK_PADDING,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0px 1px 3px rgba(23, 16, 41, 0.14)',
  },
  segment: { flex: 1, justifyContent: 'center', minHeight: SEGMENT_HEIGHT, padding: spacing[4] },
  dimmed: { opacity: 0.6 },
  selectedLabel: { fontFamily: fontFamilies.bold },
}));
