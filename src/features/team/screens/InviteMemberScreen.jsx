import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { FormScreen } from '../../../components';
import { ControlledInput, FormField, ListCard, OptionItem } from '../../../design-system';
import { ROLES } from '../../../navigation/routes';
import { emailSchema } from '../../../utils/validation';
import { useInviteMemberMutation } from '../api';
import { ROLE_OPTIONS } from '../components/roles';

const resolver = yupResolver(
  yup.object({ email: emailSchema.required('Enter their email address.'), role: yup.string() }),
);

export function InviteMemberScreen() {
  const [inviteMember] = useInviteMemberMutation();
  const form = useForm({ defaultValues: { email: '', role: ROLES.REP }, resolver });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title="Invite a teammate"
      form={form}
      submitLabel="Send invitation"
      successMessage="Invitation sent"
      onSubmit={(invitationRequest) => inviteMember({ invitationRequest }).unwrap()}
    >
      <ControlledInput
        control={form.control}
        name="email"
        label="Email"
        icon="email-outline"
        placeholder="name@company.com"
        hint="They join by signing in to Leadline with this address."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField label="Role">
        <ListCard role="radiogroup">
          {ROLE_OPTIONS.map(({ value, label, description }) => (
            <OptionItem
              key={value}
              label={label}
              description={description}
              isSelected={roleField.value === value}
              onPress={() => roleField.onChange(value)}
            />
          ))}
        </ListCard>
      </FormField>
    </FormScreen>
  );
}
