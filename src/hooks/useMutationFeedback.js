import { useCallback } from 'react';
import { getErrorMessage } from '../api/errors';
import { useSnackbar } from '../design-system';

/**
 * Returns `reportMutation(request, successMessage)`, for mutations outside a form. It awaits the
 * promise of a mutation trigger, shows the outcome in a snackbar and resolves to `{ data, error }`.
 */
export function useMutationFeedback() {
  const showSnackbar = useSnackbar();

  return useCallback(
    async (request, successMessage) => {
      const result = await request;
      if (result.error) {
        showSnackbar(getErrorMessage(result.error), { type: 'error' });
      } else if (successMessage) {
        showSnackbar(successMessage, { type: 'success' });
      }
      return result;
    },
    [showSnackbar],
  );
}
