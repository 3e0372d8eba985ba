import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '../../../components';
import { Button, EmptyView, SectionTitle, spacing, Typography } from '../../../design-system';
import { useSyncedForm } from '../../../hooks';
import { useReplaceQuestionsMutation } from '../api';
import { AgentGate } from '../components/AgentGate';
import { QuestionCard } from '../components/QuestionCard';
import { MAX_QUESTION_COUNT, questionnaireSchema } from '../schemas';

const TITLE = 'Questionnaire';

const NEW_QUESTION = {
  text: '',
  answerType: 'yes_no',
  acceptedAnswer: '',
  required: true,
  qualifying: true,
};

// The form hides the accepted answer of a question that is not qualifying, so it is not sent.
const toQuestionRequest = ({ id, text, answerType, acceptedAnswer, required, qualifying }) => ({
  id,
  text,
  answerType,
  acceptedAnswer: qualifying ? acceptedAnswer : '',
  required,
  qualifying,
});

function findRefusedQuestionNumber({ fields = {} }) {
  const match = /^questions\.(\d+)\./.exec(Object.keys(fields)[0]);
  return match && Number(match[1]) + 1;
}

export function QuestionnaireScreen() {
  return <AgentGate title={TITLE}>{(agent) => <QuestionnaireForm agent={agent} />}</AgentGate>;
}

function QuestionnaireForm({ agent }) {
  const form = useSyncedForm({ questions: agent.questions }, questionnaireSchema);
  const { control } = form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'questions' });
  const [replaceQuestions] = useReplaceQuestionsMutation();
  const [isReordering, setIsReordering] = useState(false);
  const isFull = fields.length >= MAX_QUESTION_COUNT;

  const addQuestion = () => {
    setIsReordering(false);
    append(NEW_QUESTION, { focusName: `questions.${fields.length}.text` });
  };

  const saveQuestions = async ({ questions }) => {
    const { error } = await replaceQuestions({
      agentId: agent.id,
      questionnaireRequest: { questions: questions.map(toQuestionRequest) },
    });
    if (error) {
      // The refused question may be scrolled out of view, so the footer names it.
      const questionNumber = findRefusedQuestionNumber(error);
      if (questionNumber) {
        form.setError('root', { message: `Not saved. Check question ${questionNumber}.` });
      }
      throw error;
    }
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={agent.name}
      form={form}
      onSubmit={saveQuestions}
      successMessage="Questionnaire saved"
    >
      {fields.length === 0 ? (
        <EmptyView
          icon="format-list-checks"
          title="No questions yet"
          message="Without qualifying questions, every score stays at zero and no lead qualifies by itself."
          actionLabel="Add question"
          actionIcon="plus"
          actionVariant="tonal"
          onAction={addQuestion}
          style={styles.emptyView}
        />
      ) : (
        <View style={styles.list}>
          <SectionTitle
            title="Asked in this order"
            actionLabel={isReordering ? 'Done' : 'Reorder'}
            onAction={fields.length > 1 ? () => setIsReordering(!isReordering) : undefined}
          />
          {fields.map((field, index) => (
            <QuestionCard
              key={field.id}
              control={control}
              index={index}
              questionCount={fields.length}
              isReordering={isReordering && fields.length > 1}
              onMove={move}
              onRemove={() => remove(index)}
            />
          ))}
          <Button
            variant="tonal"
            icon="plus"
            label="Add question"
            onPress={addQuestion}
            disabled={isFull}
          />
          <Typography variant="bodySmall" color="textTertiary" align="center">
            {isFull
              ? `An agent can have ${MAX_QUESTION_COUNT} questions.`
              : 'Changes apply to new calls. Past answers stay as they are.'}
          </Typography>
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing[8] },
  emptyView: { paddingHorizontal: 0 },
});
