import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { Typography } from '../structure/Typography';

const MAX_SCORE = 100;

/** A score from 0 to 100 inside a ring, which turns teal when full. */
export function ScoreRing({ score, size = 40 }) {
  const { colors, tones } = useTheme();
  const strokeWidth = size * 0.09;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score}`}
      style={[styles.frame, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.surfaceMuted} />
          {score > 0 && (
            <Circle
              {...circleProps}
              stroke={tones[score >= MAX_SCORE ? 'teal' : 'violet'].graphic}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
            />
          )}
        </Svg>
      </View>
      <Typography
        variant="metricTiny"
        allowFontScaling={false}
        style={{ fontSize: size * 0.325, lineHeight: size * 0.45 }}
      >
        {score}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
