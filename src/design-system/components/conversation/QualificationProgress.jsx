import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../tokens/geometry';
import { SegmentedProgress } from '../data/ProgressBar';
import { ScoreRing } from '../data/ScoreRing';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

/** The score, with one segment per qualifying question. With `onToggle`, a disclosure button. */
export function QualificationProgress({
  score,
  answeredCount,
  totalCount,
  title = 'Qualifying',
  isExpanded = false,
  onToggle,
}) {
  const summary =
    totalCount > 0 ? `${answeredCount} of ${totalCount} answered` : 'No qualifying questions';
  const Container = onToggle ? Pressable : View;
  const toggleProps = onToggle && {
    role: 'button',
    'aria-expanded': isExpanded,
    onPress: onToggle,
  };

  return (
    <Container
      accessible
      aria-label={`${title}, ${summary}, score ${score}`}
      style={styles.row}
      {...toggleProps}
    >
      <ScoreRing score={score} size={onToggle ? 46 : 40} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Typography variant={onToggle ? 'titleSmallBold' : 'labelMedium'}>{title}</Typography>
          <Typography variant="bodySmall" color="textSecondary">
            {summary}
          </Typography>
        </View>
        {totalCount > 0 && (
          <SegmentedProgress completedCount={answeredCount} totalCount={totalCount} />
        )}
      </View>
      {onToggle && <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={22} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12], minHeight: MIN_TARGET_SIZE },
  body: { flex: 1, gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[8],
  },
});
