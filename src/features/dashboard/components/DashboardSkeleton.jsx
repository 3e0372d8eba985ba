import { StyleSheet, View } from 'react-native';
import { Card, PANEL_GAP, radii, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

const BAR_HEIGHTS = [56, 28, 16, 72, 64, 84, 48];

export function DashboardSkeleton() {
  const renderTileRow = () => (
    <View style={styles.tiles}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.tile}>
          <Skeleton width="75%" height={10} />
          <Skeleton width="45%" height={22} />
        </Card>
      ))}
    </View>
  );

  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={44} radius={radii.control} />
      {renderTileRow()}
      {renderTileRow()}
      <Card style={styles.group}>
        <Skeleton width="35%" />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width={26} height={height} radius={6} />
          ))}
        </View>
      </Card>
      <Card style={styles.group}>
        <Skeleton width="25%" />
        <Skeleton height={18} />
        <Skeleton width="70%" height={10} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: PANEL_GAP },
  tiles: { flexDirection: 'row', gap: spacing[8] },
  tile: { flex: 1, gap: 10 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
