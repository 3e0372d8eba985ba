import { Easing } from 'react-native-reanimated';

export const durations = { short: 160, medium: 220, long: 320, pulse: 1400 };

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation under reduced motion. */
export const timings = {
  short: { duration: durations.short, easing },
  medium: { duration: durations.medium, easing },
  long: { duration: durations.long, easing },
};

export const PRESS_SCALE = 0.97;
export const PRESS_SPRING = { damping: 18, stiffness: 320, mass: 1 };
