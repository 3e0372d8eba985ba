import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, PANEL_PADDING, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableRow } from '../structure/PressableRow';
import { Typography } from '../structure/Typography';

const ICON_SIZE = 18;

/** The separator inset that aligns with the question. */
export const ANSWER_ITEM_INSET = PANEL_PADDING + ICON_SIZE + spacing[8];

/** A question and its answer, as a ListCard row. `onPress` plays the answer in the recording. */
export function AnswerItem({ question, answer, onPress }) {
  const styles = useStyles();
  const answerText = answer || 'Not answered';

  return (
    <PressableRow
      accessible
      aria-label={`${question} ${answerText}`}
      accessibilityHint={onPress && 'Plays this answer in the recording'}
      onPress={onPress}
      style={[styles.row, onPress && styles.pressableRow]}
    >
      <Icon
        name={answer ? 'check-circle' : 'circle-outline'}
        size={ICON_SIZE}
        color="outlineStrong"
        style={answer ? styles.answeredIcon : undefined}
      />
      <Typography variant="bodySmall" color="textSecondary" style={styles.question}>
        {question}
      </Typography>
      <Typography
        variant={answer ? 'labelMedium' : 'bodySmall'}
        color={answer ? 'textPrimary' : 'textTertiary'}
        align="right"
        style={styles.answer}
      >
        {answerText}
      </Typography>
      {onPress && <Icon name="play-circle-outline" size={ICON_SIZE} tone="violet" />}
    </PressableRow>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    minHeight: 36,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing[8],
  },
  pressableRow: { minHeight: MIN_TARGET_SIZE },
  answeredIcon: { color: tones.teal.graphic },
  question: { flex: 1 },
  answer: { maxWidth: '45%' },
}));
