import { StyleSheet, View } from 'react-native';
import { radii, Skeleton, SkeletonGroup, spacing } from '../../../design-system';

/** Placeholders for a form: one labelled field for each of `heights`. */
export function FieldsSkeleton({ heights }) {
  return (
    <SkeletonGroup style={styles.form}>
      {heights.map((height, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="30%" />
          <Skeleton height={height} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing[24], paddingTop: spacing[8] },
  field: { gap: spacing[8] },
});
