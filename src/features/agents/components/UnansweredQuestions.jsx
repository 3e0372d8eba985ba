import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import { useTimeZone } from '../../../app/sessionHooks';
import {
  InlineAlert,
  ListCard,
  MenuItem,
  SectionTitle,
  spacing,
  ToolbarButton,
  Typography,
} from '../../../design-system';
import { useIsOffline, useMutationFeedback } from '../../../hooks';
import { formatTimeOrDate } from '../../../utils/dates';
import { useDismissUnansweredQuestionMutation } from '../api';

const describeAskCount = (count) => (count === 1 ? 'Asked once' : `Asked ${count} times`);

/** The latest questions that the agent's files did not answer. Renders nothing without any. */
export function UnansweredQuestions({ agent, query }) {
  const timeZone = useTimeZone();
  const isOffline = useIsOffline();
  const reportMutation = useMutationFeedback();
  const [dismissQuestion] = useDismissUnansweredQuestionMutation();

  if (!query.data && query.error && !isOffline) {
    return (
      <InlineAlert
        title="Unanswered questions didn’t load"
        message={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={query.refetch}
      />
    );
  }
  const questions = query.data?.results ?? [];
  if (questions.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View>
        <SectionTitle
          title="Unanswered questions"
          detail={query.data.next ? `Latest ${questions.length}` : undefined}
        />
        <Typography variant="bodySmall" color="textSecondary" style={styles.explanation}>
          Customers asked these. Upload a file that answers them.
        </Typography>
      </View>
      <ListCard>
        {questions.map(({ id, text, askCount, lastAskedAt }) => (
          <MenuItem
            key={id}
            title={text}
            subtitle={`${describeAskCount(askCount)} · ${formatTimeOrDate(lastAskedAt, timeZone)}`}
            style={styles.row}
            trailing={
              <ToolbarButton
                variant="plain"
                icon="close"
                label={`Dismiss “${text}”`}
                disabled={isOffline}
                onPress={() =>
                  reportMutation(dismissQuestion({ agentId: agent.id, questionId: id }))
                }
              />
            }
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing[8], marginTop: spacing[4] },
  explanation: { paddingHorizontal: 2 },
  row: { paddingEnd: spacing[4] },
});
