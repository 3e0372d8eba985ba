import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../tokens/geometry';
import { timings } from '../../tokens/motion';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - TRACK_PADDING * 2;

/** The track and thumb of a switch. The row around it takes the press and the `switch` role. */
export function SwitchIndicator({ isOn, disabled = false }) {
  const styles = useStyles();
  const { outlineStrong, primary } = useTheme().colors;
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, timings.short));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [outlineStrong, primary]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <Animated.View style={[styles.track, disabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
  disabled: { opacity: 0.4 },
}));
