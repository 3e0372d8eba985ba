import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { ControlledInput } from '../../../design-system';
import { formatPhone } from '../../../utils/phone';
import { useLiftDoNotCallEntryMutation } from '../api';
import { SheetForm } from './SheetForm';

const resolver = yupResolver(
  yup.object({
    consentWording: yup
      .string()
      .trim()
      .required('Say how they agreed to be called again.')
      .max(500, 'Use 500 characters or fewer.'),
  }),
);

/** Confirms the removal of `entry`, and records the new consent that permits it. */
export function RemoveNumberSheet({ entry, onClose }) {
  const { country } = useOrganisation();
  const [liftEntry] = useLiftDoNotCallEntryMutation();
  const form = useForm({ defaultValues: { consentWording: '' }, resolver });

  return (
    <SheetForm
      title={`Allow calls to ${formatPhone(entry.phone, country)}?`}
      subtitle="Only do this if they have agreed to automated calls again."
      form={form}
      onSubmit={(values) => liftEntry({ entryId: entry.id, doNotCallLiftRequest: values }).unwrap()}
      onClose={onClose}
      submitLabel="Remove from the list"
      successMessage="Number removed"
    >
      {(submit) => (
        <ControlledInput
          control={form.control}
          name="consentWording"
          label="How did they agree?"
          placeholder="Asked for a call by email today"
          hint="Kept as their consent record, with your name."
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
    </SheetForm>
  );
}
