import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { applyErrorToForm } from '../api/errors';
import {
  Button,
  FormScrollView,
  InlineAlert,
  StickyFooter,
  useHaptics,
  useSnackbar,
} from '../design-system';
import { OFFLINE_REASON, useIsOffline } from '../hooks/useIsOffline';
import { Screen } from './Screen';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';

/**
 * A screen that edits a react-hook-form `form` above a sticky submit button. It shows the server's
 * refusals, asks before discarding changes, and cannot submit while offline. Other props go to
 * `Screen`.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => Promise<unknown>} props.onSubmit Rejects with an `ApiError`, as a
 *   mutation's `unwrap()` does.
 * @param {(result: unknown) => void} [props.onSaved] Goes back by default.
 * @param {string} [props.submitLabel]
 * @param {string} [props.successMessage]
 * @param {import('react').ReactNode | ((submit: () => void) => import('react').ReactNode)}
 *   props.children The fields. A function receives `submit`, for a field's return key.
 */
export function FormScreen({
  form,
  onSubmit,
  onSaved,
  submitLabel = 'Save',
  successMessage,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const haptics = useHaptics();
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [submission, setSubmission] = useState(null);

  // Navigation waits for the render that turns the unsaved-changes prompt off.
  const finishSubmission = useEffectEvent(({ result }) => {
    form.reset(form.getValues());
    setSubmission(null);
    if (onSaved) {
      onSaved(result);
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (submission) {
      finishSubmission(submission);
    }
  }, [submission]);

  const saveValues = async (values) => {
    try {
      setSubmission({ result: await onSubmit(values) });
      if (successMessage) {
        showSnackbar(successMessage, { type: 'success' });
      }
    } catch (error) {
      haptics.triggerNotification('error');
      applyErrorToForm(form, error);
    }
  };

  const submit = () => {
    if (!isOffline && !isSubmitting) {
      form.handleSubmit(saveValues, () => haptics.triggerNotification('error'))();
    }
  };

  const footer = (
    <StickyFooter note={isOffline ? OFFLINE_REASON : undefined}>
      {errors.root && <InlineAlert tone="red" message={errors.root.message} />}
      <Button label={submitLabel} onPress={submit} isLoading={isSubmitting} disabled={isOffline} />
    </StickyFooter>
  );

  return (
    <Screen footer={footer} {...screenProps}>
      <FormScrollView>
        {typeof children === 'function' ? children(submit) : children}
      </FormScrollView>
      <UnsavedChangesPrompt hasChanges={isDirty && !submission} />
    </Screen>
  );
}
