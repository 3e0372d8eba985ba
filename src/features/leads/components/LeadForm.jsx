import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { FormScreen } from '../../../components';
import {
  ControlledInput,
  ControlledPhoneInput,
  ControlledSwitch,
  InlineAlert,
  ListCard,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { createPhoneSchema, emailSchema } from '../../../utils/validation';

const createSchema = (country) =>
  yup.object({
    name: yup.string().trim().max(200, 'Use 200 characters or fewer.'),
    phone: createPhoneSchema(country).required('Enter their phone number.'),
    email: emailSchema,
    hasConsent: yup.boolean(),
  });

/** The screen that adds or edits a lead. Other props go to `FormScreen`. */
export function LeadForm({ defaultValues, onSubmit, ...screenProps }) {
  const navigation = useNavigation();
  const { country } = useOrganisation();
  const form = useForm({ defaultValues, resolver: yupResolver(createSchema(country)) });
  const [duplicateLeadId, setDuplicateLeadId] = useState(null);

  const saveLead = async (values) => {
    setDuplicateLeadId(null);
    try {
      return await onSubmit(values);
    } catch (error) {
      if (error.code !== 'duplicate_lead') {
        throw error;
      }
      setDuplicateLeadId(error.data.leadId);
      throw { ...error, fields: { phone: error.message } };
    }
  };

  return (
    <FormScreen form={form} onSubmit={saveLead} {...screenProps}>
      <ControlledInput
        control={form.control}
        name="name"
        label="Name"
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <ControlledPhoneInput
        control={form.control}
        name="phone"
        label="Phone"
        hint="For another country, start with + and its code."
        autoComplete="off"
        onSubmitEditing={() => form.setFocus('email')}
      />
      {duplicateLeadId && (
        <InlineAlert
          tone="violet"
          icon="account-search-outline"
          message="This person is already in your leads."
          actionLabel="Open that lead"
          onAction={() => navigation.push(ROUTES.LEAD_DETAIL, { leadId: duplicateLeadId })}
        />
      )}
      <ControlledInput
        control={form.control}
        name="email"
        label="Email"
        icon="email-outline"
        isOptional
        hint="Meeting invitations go here. Without it, they get a text."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ListCard>
        <ControlledSwitch
          control={form.control}
          name="hasConsent"
          icon="shield-check-outline"
          title="Agreed to an automated call"
          subtitle="Your agent only calls people who have agreed."
        />
      </ListCard>
    </FormScreen>
  );
}
