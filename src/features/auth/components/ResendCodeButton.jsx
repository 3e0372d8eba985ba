import { useState } from 'react';
import { Button } from '../../../design-system';
import { useMutationFeedback, useNow } from '../../../hooks';
import { formatDuration } from '../../../utils/format';
import { useSendSignInCodeMutation } from '../api';

export const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }) {
  const reportMutation = useMutationFeedback();
  const [sendSignInCode, { isLoading }] = useSendSignInCodeMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.round((useNow(1000) - sentAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  const resendCode = async () => {
    const request = sendSignInCode({ signInCodeRequest: { email } });
    const { error } = await reportMutation(request, 'We sent you a new code.');
    if (!error) {
      setSentAt(Date.now());
      onResent();
    }
  };

  return (
    <Button
      variant="text"
      size="small"
      label={
        remainingSeconds > 0 ? `Resend code in ${formatDuration(remainingSeconds)}` : 'Resend code'
      }
      onPress={resendCode}
      isLoading={isLoading}
      disabled={remainingSeconds > 0}
    />
  );
}
