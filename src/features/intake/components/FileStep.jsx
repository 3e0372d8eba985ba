import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CLIENT_ERROR_CODES, getErrorMessage } from '../../../api';
import { useServices } from '../../../app/services';
import {
  Button,
  Card,
  EmptyView,
  InlineAlert,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  PANEL_PADDING,
  ProgressBar,
  ScreenScrollView,
  spacing,
  StickyFooter,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { PICKER_REJECTION, findSizeRejection } from '../../../utils/files';
import { useUploadImportMutation } from '../api';
import { IMPORT_LIMITS, MAX_FILE_BYTES } from '../presentation';
import { ImportStepScreen } from './ImportStepScreen';
import { RecentImports } from './RecentImports';

const INTRODUCTION = (
  <ListCard separatorInset={MENU_ITEM_INSET}>
    <MenuItem
      icon="table-check"
      tone="blue"
      title="You check the columns first"
      subtitle="Only a phone number is required"
    />
    <MenuItem
      icon="account-multiple-check-outline"
      tone="teal"
      title="No duplicates"
      subtitle="Importing a file twice is safe"
    />
    <MenuItem
      icon="phone-check-outline"
      tone="amber"
      title="No surprise calls"
      subtitle="Your agent calls only if you say so"
    />
  </ListCard>
);

export function FileStep({ onUploaded }) {
  const { documentPicker } = useServices();
  const isOffline = useIsOffline();
  const [uploadImport] = useUploadImportMutation();
  const [upload, setUpload] = useState(null);
  const [problem, setProblem] = useState(null);
  const requestRef = useRef(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  const uploadDocument = async (document) => {
    const onProgress = (progress) => setUpload({ name: document.name, progress });
    onProgress(0);
    requestRef.current = uploadImport({ document, onProgress });
    const { data, error } = await requestRef.current;
    setUpload(null);
    if (data) {
      onUploaded(data.id);
    } else if (error.code !== CLIENT_ERROR_CODES.CANCELLED) {
      setProblem({ title: `${document.name} wasn’t imported.`, message: getErrorMessage(error) });
    }
  };

  const chooseFile = async () => {
    const document = await documentPicker
      .pickDocument({ extensions: ['csv', 'xlsx', 'txt'] })
      .catch(() => setProblem(PICKER_REJECTION));
    if (!document) {
      return;
    }
    const sizeRejection = findSizeRejection(document, MAX_FILE_BYTES);
    setProblem(sizeRejection);
    if (!sizeRejection) {
      await uploadDocument(document);
    }
  };

  const footer = (
    <StickyFooter note={isOffline ? OFFLINE_REASON : IMPORT_LIMITS}>
      <Button
        icon="tray-arrow-up"
        label="Choose a file"
        isLoading={upload !== null}
        disabled={isOffline}
        onPress={chooseFile}
      />
    </StickyFooter>
  );

  return (
    <ImportStepScreen step={1} footer={footer}>
      <ScreenScrollView>
        {problem && <InlineAlert tone="red" {...problem} onDismiss={() => setProblem(null)} />}
        {upload && (
          <Card isPadded={false}>
            <MenuItem
              icon="file-table-outline"
              title={upload.name}
              subtitle={upload.progress < 1 ? 'Uploading' : 'Reading the rows'}
            />
            <ProgressBar
              progress={upload.progress}
              accessibilityLabel="Upload"
              style={styles.uploadProgress}
            />
          </Card>
        )}
        <EmptyView
          icon="file-table-outline"
          title="Bring in your list"
          message="Use any spreadsheet, or an export from HubSpot, Salesforce, Pipedrive, Google or Facebook."
          style={styles.introduction}
        />
        <RecentImports fallback={INTRODUCTION} />
      </ScreenScrollView>
    </ImportStepScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: spacing[12] },
  uploadProgress: { marginHorizontal: PANEL_PADDING, marginBottom: PANEL_PADDING },
});
