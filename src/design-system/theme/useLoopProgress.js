import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../tokens/motion';

/**
 * Returns a shared value that runs from 0 to 1 once per pulse, indefinitely, on the UI thread.
 * It stays at 0 when `isEnabled` is false or the system requests reduced motion.
 */
export function useLoopProgress(isEnabled = true) {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isEnabled || isMotionReduced) {
      return undefined;
    }
    progress.set(
      withRepeat(withTiming(1, { duration: durations.pulse, easing: Easing.linear }), -1),
    );
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [isEnabled, isMotionReduced, progress]);

  return progress;
}
