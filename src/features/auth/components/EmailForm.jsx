import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import * as yup from 'yup';
import { applyErrorToForm } from '../../../api';
import { selectHasSessionExpired } from '../../../app/sessionSlice';
import { Button, ControlledInput, InlineAlert, spacing, Typography } from '../../../design-system';
import { emailSchema } from '../../../utils/validation';
import { useSendSignInCodeMutation } from '../api';

const resolver = yupResolver(yup.object({ email: emailSchema.required('Enter your work email.') }));

export function EmailForm({ defaultEmail, onCodeSent }) {
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const [sendSignInCode] = useSendSignInCodeMutation();
  const form = useForm({ defaultValues: { email: defaultEmail }, resolver });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ email }) => {
    const { error } = await sendSignInCode({ signInCodeRequest: { email } });
    if (error) {
      applyErrorToForm(form, error);
    } else {
      onCodeSent(email);
    }
  });

  return (
    <View style={styles.form}>
      <View style={styles.heading}>
        <Typography variant="headlineMedium" role="heading">
          Sign in
        </Typography>
        <Typography color="textSecondary">
          {hasSessionExpired
            ? 'Your sign-in has expired. We’ll email you a new 6-digit code.'
            : 'We’ll email you a 6-digit code.'}
        </Typography>
      </View>
      <ControlledInput
        control={form.control}
        name="email"
        label="Work email"
        icon="email-outline"
        placeholder="name@company.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {errors.root && <InlineAlert tone="red" message={errors.root.message} />}
      <Button
        label="Send code"
        trailingIcon="arrow-right"
        onPress={submit}
        isLoading={isSubmitting}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing[16] },
  heading: { gap: spacing[4] },
});
