import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../tokens/geometry';
import { Typography } from './Typography';

/** The white logo tile, for use on the gradient. */
export function Logo({ size = 44, hasWordmark = false }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Leadline" style={styles.row}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={colors.onPrimary} />
        <Path
          d="M10 21v6M17 13v22M24 18v12M31 24h7"
          fill="none"
          stroke={colors.gradientStart}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      {hasWordmark && (
        <Typography variant="headlineMedium" color="onPrimary">
          Leadline
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
});
