import { useState } from 'react';
import { getErrorMessage } from '../api';
import { ConfirmationDialog, useSnackbar } from '../design-system';

/**
 * A ConfirmationDialog that runs a mutation. It stays open to show a refusal, and closes on
 * success. Other props go to `ConfirmationDialog`.
 *
 * @param {object} props
 * @param {() => Promise<{ data?: unknown, error?: object }>} props.onConfirm Returns the promise of
 *   a mutation trigger.
 * @param {string} [props.successMessage]
 * @param {(data: unknown) => void} [props.onSuccess]
 */
export function MutationDialog({ onConfirm, successMessage, onSuccess, onClose, ...dialogProps }) {
  const showSnackbar = useSnackbar();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState();

  const closeDialog = () => {
    setErrorMessage(undefined);
    onClose();
  };

  const runMutation = async () => {
    setErrorMessage(undefined);
    setIsLoading(true);
    const { data, error } = await onConfirm();
    setIsLoading(false);
    if (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    if (successMessage) {
      showSnackbar(successMessage, { type: 'success' });
    }
    onClose();
    onSuccess?.(data);
  };

  return (
    <ConfirmationDialog
      {...dialogProps}
      isLoading={isLoading}
      error={errorMessage}
      onConfirm={runMutation}
      onClose={closeDialog}
    />
  );
}
