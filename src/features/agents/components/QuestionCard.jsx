import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';
import {
  Card,
  createThemedStyles,
  FieldError,
  getAccessibilityActionProps,
  Icon,
  joinLabelParts,
  PANEL_PADDING,
  PressableRow,
  radii,
  spacing,
  StatusBadge,
  ToolbarButton,
  Typography,
} from '../../../design-system';
import { ANSWER_TYPES, QuestionFields } from './QuestionFields';

function describeQuestion({ answerType, required }) {
  const { label } = ANSWER_TYPES.find(({ value }) => value === answerType);
  return `${label} · ${required ? 'Required' : 'Optional'}`;
}

function describeQualification({ qualifying, acceptedAnswer }) {
  if (!qualifying) {
    return null;
  }
  return acceptedAnswer ? `Qualifies if ${acceptedAnswer}` : 'Qualifying';
}

/** One question of the form. It expands to its fields, or shows arrows while `isReordering`. */
export function QuestionCard({ control, index, questionCount, isReordering, onMove, onRemove }) {
  const styles = useStyles();
  const path = `questions.${index}`;
  const question = useWatch({ control, name: path });
  const errors = useFormState({ control, name: path }).errors.questions?.[index];
  const [isOpen, setIsOpen] = useState(!question.text);
  if (errors && !isOpen) {
    setIsOpen(true);
  }

  const isExpanded = Boolean(errors) || (isOpen && !isReordering);
  const title = question.text || 'New question';
  const qualification = describeQualification(question);

  const createMove = (label, icon, targetIndex) => ({
    label,
    icon,
    disabled: targetIndex < 0 || targetIndex >= questionCount,
    onPress() {
      onMove(index, targetIndex);
      AccessibilityInfo.announceForAccessibility(`Moved to ${targetIndex + 1} of ${questionCount}`);
    },
  });
  const moves = [
    createMove('Move up', 'arrow-up', index - 1),
    createMove('Move down', 'arrow-down', index + 1),
  ];

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <PressableRow
          accessible
          aria-label={joinLabelParts(
            `Question ${index + 1}`,
            title,
            describeQuestion(question),
            qualification,
          )}
          aria-expanded={isReordering ? undefined : isExpanded}
          onPress={isReordering ? undefined : () => setIsOpen(!isOpen)}
          style={styles.summary}
          {...getAccessibilityActionProps(moves.filter((move) => !move.disabled))}
        >
          <View style={styles.number}>
            <Typography variant="metricTiny" tone="violet" allowFontScaling={false}>
              {index + 1}
            </Typography>
          </View>
          <View style={styles.text}>
            <Typography variant="titleSmall" numberOfLines={isExpanded ? 1 : 3}>
              {title}
            </Typography>
            {!isExpanded && !isReordering && (
              <View style={styles.details}>
                <Typography variant="bodySmall" color="textSecondary">
                  {describeQuestion(question)}
                </Typography>
                {qualification && <StatusBadge label={qualification} tone="teal" icon="check" />}
              </View>
            )}
          </View>
          {!isReordering && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textTertiary" />
          )}
        </PressableRow>
        {isReordering && (
          <View style={styles.moves}>
            {moves.map((move) => (
              <ToolbarButton key={move.icon} {...move} label={`${move.label}: ${title}`} />
            ))}
          </View>
        )}
      </View>
      <FieldError message={errors?.id?.message} style={styles.error} />
      {isExpanded && (
        <QuestionFields control={control} path={path} question={question} onRemove={onRemove} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    padding: PANEL_PADDING,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.violet.container,
  },
  text: { flex: 1, gap: spacing[4] },
  details: { alignItems: 'flex-start', gap: 6 },
  moves: { flexDirection: 'row', gap: spacing[4], paddingVertical: 10, paddingEnd: 10 },
  error: { paddingHorizontal: PANEL_PADDING, paddingBottom: spacing[12] },
}));
