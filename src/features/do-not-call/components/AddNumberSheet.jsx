import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { ControlledPhoneInput } from '../../../design-system';
import { createPhoneSchema } from '../../../utils/validation';
import { useAddDoNotCallEntryMutation } from '../api';
import { SheetForm } from './SheetForm';

export function AddNumberSheet({ onClose }) {
  const { country } = useOrganisation();
  const [addEntry] = useAddDoNotCallEntryMutation();
  const form = useForm({
    defaultValues: { phone: '' },
    resolver: yupResolver(
      yup.object({ phone: createPhoneSchema(country).required('Enter a phone number.') }),
    ),
  });

  return (
    <SheetForm
      title="Add a number"
      subtitle="It gets no more calls or texts, but can still call you."
      form={form}
      onSubmit={(values) => addEntry({ newDoNotCallEntryRequest: values }).unwrap()}
      onClose={onClose}
      submitLabel="Add to the list"
      successMessage="Number added"
    >
      {(submit) => (
        <ControlledPhoneInput
          control={form.control}
          name="phone"
          label="Phone number"
          onSubmitEditing={submit}
        />
      )}
    </SheetForm>
  );
}
