import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { useLoopProgress } from '../../theme/useLoopProgress';
import { radii } from '../../tokens/geometry';

/** Marks something live. `color` is a colour value, green by default. */
export function PulsingDot({ color, size = 8, style }) {
  const { tones } = useTheme();
  const progress = useLoopProgress();
  const haloStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0.3, 0.12, 0.3]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.5, 1], [1.7, 2.3, 1.7]) }],
  }));
  const circleStyle = { width: size, height: size, backgroundColor: color ?? tones.green.graphic };

  return (
    <View aria-hidden style={style}>
      <Animated.View style={[styles.circle, styles.halo, circleStyle, haloStyle]} />
      <View style={[styles.circle, circleStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full },
  halo: { position: 'absolute' },
});
