import { useFormState } from 'react-hook-form';
import { applyErrorToForm } from '../../../api';
import { BottomSheet, Button, InlineAlert, useSnackbar } from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';

/**
 * An open sheet around a short form. `onSubmit` rejects with an `ApiError`; on success the sheet
 * closes. `children` is a function that receives `submit`, for a field's return key.
 */
export function SheetForm({
  form,
  onSubmit,
  submitLabel,
  successMessage,
  children,
  ...sheetProps
}) {
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      showSnackbar(successMessage, { type: 'success' });
      sheetProps.onClose();
    } catch (error) {
      applyErrorToForm(form, error);
    }
  });

  const footer = (
    <Button label={submitLabel} onPress={submit} isLoading={isSubmitting} disabled={isOffline} />
  );

  return (
    <BottomSheet isOpen footer={footer} {...sheetProps}>
      {children(submit)}
      {errors.root && <InlineAlert tone="red" message={errors.root.message} />}
      {isOffline && <InlineAlert message={OFFLINE_REASON} />}
    </BottomSheet>
  );
}
