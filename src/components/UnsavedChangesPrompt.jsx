import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmationDialog } from '../design-system';

/** While `hasChanges`, asks before the back button, Android back or a swipe closes the screen. */
export function UnsavedChangesPrompt({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      message="You haven’t saved them yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      isDestructive
    />
  );
}
