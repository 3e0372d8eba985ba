import { StyleSheet, View } from 'react-native';
import { PANEL_GAP, radii, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

export function LeadDetailSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.summary}>
        <Skeleton width={60} height={60} radius={radii.full} />
        <View style={styles.text}>
          <Skeleton width="55%" height={20} />
          <Skeleton width="80%" height={10} />
          <Skeleton width="65%" height={10} />
        </View>
      </View>
      <Skeleton height={58} radius={radii.panel} />
      <Skeleton height={62} radius={radii.panel} />
      <Skeleton width="25%" />
      <Skeleton height={144} radius={radii.panel} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: PANEL_GAP, paddingTop: spacing[8] },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  text: { flex: 1, gap: spacing[8] },
});
