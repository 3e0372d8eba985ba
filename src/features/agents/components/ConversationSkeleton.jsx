import { StyleSheet } from 'react-native';
import { PANEL_GAP, radii, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.column}>
      <Skeleton height={62} radius={radii.panel} />
      <Skeleton height={44} radius={radii.control} />
      <Skeleton width="82%" height={132} radius={radii.panel} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: PANEL_GAP, paddingTop: spacing[4] },
});
