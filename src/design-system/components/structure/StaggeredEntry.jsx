import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { STAGGER_DELAY_MS, STAGGER_ROW_COUNT, timings } from '../../tokens/motion';

const ENTRY_OFFSET = 8;

/** Fades in the first rows of a list in sequence. It animates on mount only, so recycled rows do not. */
export function StaggeredEntry({ index, isEnabled = true, style, children }) {
  const progress = useSharedValue(isEnabled && index < STAGGER_ROW_COUNT ? 0 : 1);

  useEffect(() => {
    if (progress.get() < 1) {
      const delay = Math.min(index, STAGGER_ROW_COUNT) * STAGGER_DELAY_MS;
      progress.set(withDelay(delay, withTiming(1, timings.medium)));
    }
  }, [index, progress]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
