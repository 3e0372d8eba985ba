import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import { BottomSheet, Button, InlineAlert, ListCard, SwitchItem } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useConfirmImportMutation } from '../api';

/** The last question before an import starts. Importing again does not change the answers. */
export function ConsentSheet({ leadImport, isOpen, onClose }) {
  const isOffline = useIsOffline();
  const [confirmImport, { isLoading, error }] = useConfirmImportMutation();
  const [choices, setChoices] = useState({ hasConsent: false, shouldCall: false });

  const importButton = (
    <Button
      label={`Import ${formatCount(leadImport.rowCount, 'row')}`}
      isLoading={isLoading}
      disabled={isOffline}
      onPress={() => confirmImport({ importId: leadImport.id, importConfirmationRequest: choices })}
    />
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Consent and calls"
      subtitle="Applies to the new leads in this file."
      footer={importButton}
    >
      {error && <InlineAlert tone="red" message={getErrorMessage(error)} />}
      <ListCard>
        <SwitchItem
          title="They agreed to an automated call"
          subtitle="Recorded under your name. Rows that say no get no consent."
          value={choices.hasConsent}
          onValueChange={(hasConsent) => setChoices({ hasConsent, shouldCall: false })}
        />
        <SwitchItem
          title="Have the agent call them"
          subtitle={choices.hasConsent ? 'New form leads are called first' : 'Needs their consent'}
          value={choices.shouldCall}
          disabled={!choices.hasConsent}
          onValueChange={(shouldCall) => setChoices({ ...choices, shouldCall })}
        />
      </ListCard>
    </BottomSheet>
  );
}
