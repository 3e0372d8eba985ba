import { useState } from 'react';
import {
  Button,
  Card,
  IconTile,
  InlineAlert,
  ScreenScrollView,
  StickyFooter,
  Typography,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { ColumnList } from './ColumnList';
import { ConsentSheet } from './ConsentSheet';
import { DetailRow } from './DetailRow';
import { ImportStepScreen } from './ImportStepScreen';
import { PreviewRows } from './PreviewRows';

export function ReviewStep({ query, leadImport, onRestart }) {
  const isOffline = useIsOffline();
  const [isSavingColumns, setIsSavingColumns] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { columns, fileName, rowCount } = leadImport;
  const hasPhoneColumn = columns.some(({ leadField }) => leadField === 'phone');

  const footer = (
    <StickyFooter note={isOffline ? OFFLINE_REASON : undefined}>
      <Button
        label="Continue"
        trailingIcon="arrow-right"
        disabled={isOffline || isSavingColumns || !hasPhoneColumn}
        onPress={() => setIsSheetOpen(true)}
      />
    </StickyFooter>
  );

  return (
    <ImportStepScreen step={2} footer={footer} query={query}>
      <ScreenScrollView>
        <Card isPadded={false}>
          <DetailRow
            leading={<IconTile icon="file-table-outline" />}
            title={fileName}
            subtitle={`${formatCount(rowCount, 'row')} · ${formatCount(columns.length, 'column')}`}
            trailing={
              <Typography variant="labelMedium" tone="violet">
                Change
              </Typography>
            }
            accessibilityHint="Chooses another file"
            onPress={onRestart}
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
      </ScreenScrollView>
      <ConsentSheet
        leadImport={leadImport}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </ImportStepScreen>
  );
}
