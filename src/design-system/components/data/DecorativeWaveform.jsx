import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useForegroundColor } from '../../theme/ThemeProvider';
import { useLoopProgress } from '../../theme/useLoopProgress';
import { radii } from '../../tokens/geometry';

const AMPLITUDES = [
  0.35, 0.45, 0.35, 0.6, 0.75, 0.55, 0.3, 0.65, 1, 0.5, 0.3, 0.5, 0.8, 0.45, 0.6, 0.9, 0.4,
];
const PHASE_STEP_RADIANS = 1.9;

/**
 * Bars that suggest speech; they do not depict real audio.
 *
 * @param {object} props
 * @param {number[]} [props.amplitudes] Bar heights from 0 to 1, repeated to fill `barCount`.
 */
export function DecorativeWaveform({
  barCount = 14,
  height = 24,
  barWidth = 3,
  barGap = 2.5,
  amplitudes = AMPLITUDES,
  color = 'onPrimary',
  tone,
  isAnimated = false,
}) {
  const backgroundColor = useForegroundColor({ color, tone });
  const progress = useLoopProgress(isAnimated);

  return (
    <View aria-hidden style={[styles.row, { height, gap: barGap }]}>
      {Array.from({ length: barCount }, (_, index) => {
        const barStyle = [
          styles.bar,
          {
            width: barWidth,
            height: height * amplitudes[index % amplitudes.length],
            backgroundColor,
          },
        ];
        return isAnimated ? (
          <AnimatedBar key={index} index={index} progress={progress} style={barStyle} />
        ) : (
          <View key={index} style={barStyle} />
        );
      })}
    </View>
  );
}

function AnimatedBar({ index, progress, style }) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: 0.78 + 0.22 * Math.sin(progress.get() * 4 * Math.PI + index * PHASE_STEP_RADIANS) },
    ],
  }));
  return <Animated.View style={[style, scaleStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: radii.full },
});
