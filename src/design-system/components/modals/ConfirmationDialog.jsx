import { Button } from '../actions/Button';
import { ButtonRow } from '../actions/ButtonRow';
import { InlineAlert } from '../feedback/InlineAlert';
import { Typography } from '../structure/Typography';
import { BottomSheet } from './BottomSheet';

/** Asks before an action. It stays open after `onConfirm`, to show `isLoading` and `error` (a message). */
export function ConfirmationDialog({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading = false,
  error,
}) {
  const footer = (
    <>
      {error ? <InlineAlert tone="red" message={error} /> : null}
      <ButtonRow>
        <Button
          variant="tonal"
          tone={isDestructive ? 'grey' : 'violet'}
          label={cancelLabel}
          onPress={onClose}
          disabled={isLoading}
        />
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          onPress={onConfirm}
          isLoading={isLoading}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} footer={footer}>
      {message ? <Typography color="textSecondary">{message}</Typography> : null}
    </BottomSheet>
  );
}
