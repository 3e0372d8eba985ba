import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

/**
 * Returns a form over `savedValues`. A screen opens with cached data, so the form follows a
 * change to `savedValues` until the user edits it.
 */
export function useSyncedForm(savedValues, schema) {
  const form = useForm({ defaultValues: savedValues, resolver: schema && yupResolver(schema) });
  const { isDirty } = form.formState;
  const serializedValues = JSON.stringify(savedValues);

  const applySavedValues = useEffectEvent(() => {
    if (!isDirty && serializedValues !== JSON.stringify(form.getValues())) {
      form.reset(savedValues);
    }
  });
  useEffect(() => {
    applySavedValues();
  }, [serializedValues]);

  return form;
}
