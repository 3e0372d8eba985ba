import { StyleSheet, View } from 'react-native';
import {
  Card,
  PANEL_GAP,
  radii,
  Skeleton,
  SkeletonGroup,
  spacing,
} from '../../../../design-system';

const LINE_WIDTHS = ['88%', '62%', '94%', '70%'];

function PlayerShapes() {
  return (
    <Card style={styles.stack}>
      <Skeleton height={46} radius={radii.tile} />
      <Skeleton height={6} />
      <Skeleton height={6} />
      <Skeleton width={52} height={52} radius={radii.full} style={styles.playButton} />
    </Card>
  );
}

export function PlayerSkeleton() {
  return (
    <SkeletonGroup>
      <PlayerShapes />
    </SkeletonGroup>
  );
}

export function CallDetailSkeleton() {
  return (
    <SkeletonGroup style={styles.stack}>
      <PlayerShapes />
      <Skeleton height={50} radius={radii.control} />
      <Card style={styles.transcript}>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.line}>
            <Skeleton width={72} height={10} />
            <Skeleton width={width} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: PANEL_GAP },
  playButton: { alignSelf: 'center' },
  transcript: { gap: spacing[20] },
  line: { gap: spacing[8] },
});
