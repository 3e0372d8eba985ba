import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../tokens/geometry';
import { timings } from '../../tokens/motion';

const BAR_HEIGHT = 6;

/** @param {{progress: number}} props `progress` runs from 0 to 1. */
export function ProgressBar({ progress, accessibilityLabel = 'Progress', style }) {
  const styles = useStyles();
  // `progress` is NaN for 0 of 0, and the native `aria-valuenow` takes integers only.
  const percentage = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const animatedPercentage = useDerivedValue(() => withTiming(percentage, timings.medium));
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

/** One segment per step. Screen readers skip it, so state the counts in text beside it. */
export function SegmentedProgress({
  completedCount,
  totalCount,
  tone = 'teal',
  isOnGradient = false,
  style,
}) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const completedColor = isOnGradient ? colors.onPrimary : tones[tone].graphic;
  const remainingColor = isOnGradient ? colors.onGradientContainer : colors.surfaceMuted;

  return (
    <View aria-hidden style={[styles.segments, style]}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? completedColor : remainingColor },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: tones.violet.graphic },
  segments: { flexDirection: 'row', gap: spacing[4] },
  segment: { flex: 1, height: BAR_HEIGHT, borderRadius: radii.full },
}));
