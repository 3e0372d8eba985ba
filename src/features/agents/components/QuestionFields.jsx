import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ControlledInput,
  ControlledSwitch,
  FormField,
  PANEL_PADDING,
  SegmentedControl,
  Separator,
  spacing,
} from '../../../design-system';

export const ANSWER_TYPES = [
  { value: 'yes_no', label: 'Yes or no' },
  { value: 'number', label: 'Number' },
  { value: 'text', label: 'Text' },
];

const YES_NO_OPTIONS = [
  { value: '', label: 'Either' },
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
];

const ACCEPTED_ANSWER_PROPS = {
  number: {
    placeholder: 'at least 100',
    hint: 'Or “under 20”, or “between 5 and 50”. Any other answer stops the lead from qualifying.',
  },
  text: {
    placeholder: 'solar, battery',
    hint: 'Words to listen for, separated by commas. An answer with none of them stops the lead from qualifying.',
  },
};

/** The fields of `question`, which is the form's value at `path`. */
export function QuestionFields({ control, path, question, onRemove }) {
  const answerType = useController({ control, name: `${path}.answerType` });
  const acceptedAnswer = useController({ control, name: `${path}.acceptedAnswer` });

  // A condition on one type of answer means nothing for another.
  const changeAnswerType = (value) => {
    answerType.field.onChange(value);
    acceptedAnswer.field.onChange('');
  };

  const renderAcceptedAnswer = () =>
    question.answerType === 'yes_no' ? (
      <FormField
        label="Accepted answer"
        hint="Any other answer stops the lead from qualifying."
        error={acceptedAnswer.fieldState.error?.message}
      >
        <SegmentedControl
          accessibilityLabel="Accepted answer"
          options={YES_NO_OPTIONS}
          value={question.acceptedAnswer.toLowerCase()}
          onChange={acceptedAnswer.field.onChange}
        />
      </FormField>
    ) : (
      <ControlledInput
        control={control}
        name={`${path}.acceptedAnswer`}
        label="Accepted answer"
        isOptional
        autoCapitalize="none"
        returnKeyType="done"
        {...ACCEPTED_ANSWER_PROPS[question.answerType]}
      />
    );

  return (
    <>
      <Separator />
      <View style={styles.fields}>
        <ControlledInput
          control={control}
          name={`${path}.text`}
          label="Question"
          placeholder="Do you own your home?"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          inputStyle={styles.textInput}
        />
        <FormField label="Answer type">
          <SegmentedControl
            accessibilityLabel="Answer type"
            options={ANSWER_TYPES}
            value={question.answerType}
            onChange={changeAnswerType}
          />
        </FormField>
      </View>
      <ControlledSwitch
        control={control}
        name={`${path}.required`}
        title="Required"
        subtitle="Off lets the customer skip it"
      />
      <ControlledSwitch
        control={control}
        name={`${path}.qualifying`}
        title="Qualifying"
        subtitle="Counts towards the lead’s score"
      />
      {question.qualifying && <View style={styles.fields}>{renderAcceptedAnswer()}</View>}
      <Separator />
      <Button
        variant="text"
        tone="red"
        size="small"
        icon="trash-can-outline"
        label="Remove question"
        onPress={onRemove}
        style={styles.remove}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing[16], paddingHorizontal: PANEL_PADDING, paddingVertical: spacing[12] },
  textInput: { minHeight: 72 },
  remove: { margin: spacing[4] },
});
