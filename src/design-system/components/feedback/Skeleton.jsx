import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { useLoopProgress } from '../../theme/useLoopProgress';
import { PANEL_PADDING, radii, spacing } from '../../tokens/geometry';
import { Card, ListCard } from '../structure/Card';

const TITLE_WIDTHS = ['52%', '64%', '44%'];

/** A placeholder shape. It shimmers inside a SkeletonGroup. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.outline }, style]}
    />
  );
}

/** Animates its Skeletons together and presents them to screen readers as one "Loading" element. */
export function SkeletonGroup({ style, children }) {
  const progress = useLoopProgress();
  const shimmerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.55, 1]),
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[style, shimmerStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Placeholder rows, as separate `cards` or `grouped` in one card. */
export function SkeletonList({ rowCount = 6, variant = 'cards', style }) {
  const isGrouped = variant === 'grouped';
  const Row = isGrouped ? View : Card;
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} style={styles.row}>
      <Skeleton width={44} height={44} radius={radii.full} />
      <View style={styles.text}>
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
        <Skeleton width="78%" height={10} />
      </View>
    </Row>
  ));

  return (
    <SkeletonGroup style={[styles.list, style]}>
      {isGrouped ? <ListCard>{rows}</ListCard> : rows}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing[8] },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12], padding: PANEL_PADDING },
  text: { flex: 1, gap: 10 },
});
