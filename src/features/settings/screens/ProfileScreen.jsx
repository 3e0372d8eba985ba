import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as yup from 'yup';
import { useAccount, useMember } from '../../../app/sessionHooks';
import { FormScreen } from '../../../components';
import { Avatar, ControlledInput, FormInput, spacing } from '../../../design-system';
import { useUpdateProfileMutation } from '../api';

const resolver = yupResolver(
  yup.object({
    name: yup.string().trim().required('Enter your name.').max(120, 'Use 120 characters or fewer.'),
  }),
);

export function ProfileScreen() {
  const { email } = useAccount();
  const member = useMember();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({ defaultValues: { name: member.name }, resolver });
  const name = useWatch({ control: form.control, name: 'name' });

  return (
    <FormScreen
      title="Profile"
      form={form}
      successMessage="Profile saved"
      onSubmit={(values) => updateProfile({ patchedProfileChangeRequest: values }).unwrap()}
    >
      {(submit) => (
        <>
          <Avatar name={name} size={88} style={styles.avatar} />
          <ControlledInput
            control={form.control}
            name="name"
            label="Name"
            icon="account-outline"
            hint="Clients see it in their meeting confirmations."
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          <FormInput
            label="Email"
            icon="email-outline"
            hint="You sign in with this address."
            value={email}
            disabled
          />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginVertical: spacing[8] },
});
