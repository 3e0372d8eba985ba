import { useState } from 'react';
import {
  Button,
  Card,
  InlineAlert,
  ListCard,
  MenuItem,
  ScreenScrollView,
  SectionTitle,
  StickyFooter,
  SwitchItem,
  TextLink,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline, useMutationFeedback } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useConfirmImportMutation } from '../api';
import { ColumnList } from './ColumnList';
import { ImportStepScreen } from './ImportStepScreen';
import { PreviewRows } from './PreviewRows';

export function ReviewStep({ query, leadImport, onRestart }) {
  const isOffline = useIsOffline();
  const reportMutation = useMutationFeedback();
  const [confirmImport, { isLoading: isConfirming }] = useConfirmImportMutation();
  const [isSavingColumns, setIsSavingColumns] = useState(false);
  const [choices, setChoices] = useState({ hasConsent: false, shouldCall: false });
  const { columns, fileName, rowCount } = leadImport;
  const hasPhoneColumn = columns.some(({ leadField }) => leadField === 'phone');

  const startImport = () =>
    reportMutation(confirmImport({ importId: leadImport.id, importConfirmationRequest: choices }));

  const callingNote = choices.shouldCall
    ? 'Your agent will call these leads'
    : 'Nobody will be called';
  const footer = (
    <StickyFooter note={isOffline ? OFFLINE_REASON : callingNote}>
      <Button
        label={`Import ${formatCount(rowCount, 'row')}`}
        isLoading={isConfirming}
        disabled={isOffline || isSavingColumns || !hasPhoneColumn}
        onPress={startImport}
      />
    </StickyFooter>
  );

  return (
    <ImportStepScreen step={2} footer={footer} query={query}>
      <ScreenScrollView>
        <Card isPadded={false}>
          <MenuItem
            icon="file-table-outline"
            title={fileName}
            subtitle={`${formatCount(rowCount, 'row')} · ${formatCount(columns.length, 'column')}`}
            trailing={<TextLink label="Change" onPress={onRestart} />}
          />
        </Card>
        {!hasPhoneColumn && (
          <InlineAlert
            title="Which column has the phone numbers?"
            message="Tap it below and choose Phone."
          />
        )}
        <ColumnList leadImport={leadImport} onSavingChange={setIsSavingColumns} />
        {hasPhoneColumn && <PreviewRows rows={leadImport.rows} />}
        <SectionTitle title="Consent and calls" />
        <ListCard>
          <SwitchItem
            title="They agreed to an automated call"
            subtitle="Recorded under your name. Rows that say no get no consent."
            value={choices.hasConsent}
            onValueChange={(hasConsent) => setChoices({ hasConsent, shouldCall: false })}
          />
          <SwitchItem
            title="Have the agent call them"
            subtitle={
              choices.hasConsent ? 'New form leads are always called first' : 'Needs their consent'
            }
            value={choices.shouldCall}
            disabled={!choices.hasConsent}
            onValueChange={(shouldCall) => setChoices({ ...choices, shouldCall })}
          />
        </ListCard>
      </ScreenScrollView>
    </ImportStepScreen>
  );
}
