import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { speakerTones, useTheme } from '../../../../design-system';

const UNPLAYED_OPACITY = 0.42;
const BAR_WIDTH_RATIO = 0.62;
const MIN_BAR_HEIGHT = 4;

/**
 * Bars coloured by speaker, at full opacity up to `offset`, a shared value in points. The played
 * copy is clipped by two opposite translations, so progress needs no layout pass.
 */
export function Waveform({ bars, width, height, offset }) {
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() - width }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - offset.get() }],
  }));

  return (
    <View style={[styles.frame, { height }]}>
      <View style={[StyleSheet.absoluteFill, styles.unplayed]}>
        <Bars bars={bars} width={width} height={height} />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.frame, clipStyle]}>
        <Animated.View style={contentStyle}>
          <Bars bars={bars} width={width} height={height} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const Bars = memo(function Bars({ bars, width, height }) {
  const { tones } = useTheme();
  const barPitch = width / bars.length;
  const barWidth = barPitch * BAR_WIDTH_RATIO;

  return (
    <Svg width={width} height={height}>
      {bars.map(({ peak, speaker }, index) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, peak * height);
        return (
          <Rect
            key={index}
            x={index * barPitch + (barPitch - barWidth) / 2}
            y={(height - barHeight) / 2}
            width={barWidth}
            height={barHeight}
            rx={barWidth / 2}
            fill={tones[speakerTones[speaker]].graphic}
          />
        );
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  unplayed: { opacity: UNPLAYED_OPACITY },
});
