import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations } from '../design-system';

const ANIMATED_ROW_COUNT = 8;
const ROW_DELAY_MS = 40;
const ENTRY_OFFSET = 8;
const ENTRY_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

/** Fades in the first rows of a list in sequence. It animates on mount only, so recycled rows do not. */
export function StaggeredEntry({ index, isEnabled, children }) {
  const progress = useSharedValue(isEnabled && index < ANIMATED_ROW_COUNT ? 0 : 1);
  const delayMs = Math.min(index, ANIMATED_ROW_COUNT) * ROW_DELAY_MS;

  useEffect(() => {
    if (progress.get() < 1) {
      progress.set(withDelay(delayMs, withTiming(1, ENTRY_TIMING)));
    }
  }, [delayMs, progress]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  return <Animated.View style={entryStyle}>{children}</Animated.View>;
}
