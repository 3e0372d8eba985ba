import { StyleSheet, View } from 'react-native';
import {
  Button,
  joinLabelParts,
  MENU_ITEM_INSET,
  MenuItem,
  PANEL_PADDING,
  ProgressBar,
  spacing,
  StatusBadge,
  Typography,
  useIsLargeText,
} from '../../../design-system';
import { formatFileSize } from '../../../utils/format';
import { getExtension } from '../files';

const STATUS_BADGES = {
  uploading: { label: 'Uploading', tone: 'violet' },
  uploaded: { label: 'Queued', tone: 'blue' },
  processing: { label: 'Processing', tone: 'blue', isPulsing: true },
  ready: { label: 'Ready', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

export function describeFile({ fileName, sizeBytes }) {
  const type = getExtension(fileName).toUpperCase();
  return sizeBytes ? `${type} · ${formatFileSize(sizeBytes)}` : type;
}

/** A stored or uploading file. A failed one shows its reason, "Retry" and "Remove". */
export function FileItem({ file, onPress, onRetry, onRemove, disabled }) {
  const isLargeText = useIsLargeText();
  const badge = STATUS_BADGES[file.status];
  const isFailed = file.status === 'failed';

  return (
    <View>
      <MenuItem
        icon="file-document-outline"
        tone={isFailed ? 'red' : 'violet'}
        title={file.fileName}
        subtitle={describeFile(file)}
        trailing={!isLargeText && <StatusBadge {...badge} />}
        accessibilityLabel={joinLabelParts(file.fileName, describeFile(file), badge.label)}
        hasChevron={false}
        onPress={isFailed || disabled ? undefined : onPress}
      />
      {isLargeText && (
        <View style={[styles.details, styles.badgeRow]}>
          <StatusBadge {...badge} />
        </View>
      )}
      {file.status === 'uploading' && (
        <View style={styles.details}>
          <ProgressBar progress={file.progress} accessibilityLabel={`Uploading ${file.fileName}`} />
        </View>
      )}
      {isFailed && (
        <View style={styles.details}>
          <Typography variant="bodySmall" tone="red">
            {file.error}
          </Typography>
          <View style={styles.actions}>
            <Button
              variant="tonal"
              size="small"
              icon="refresh"
              label="Retry"
              accessibilityLabel={`Retry ${file.fileName}`}
              onPress={onRetry}
              disabled={disabled}
            />
            <Button
              variant="text"
              size="small"
              tone="grey"
              label="Remove"
              accessibilityLabel={`Remove ${file.fileName}`}
              onPress={onRemove}
              disabled={disabled}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing[8],
    marginTop: -spacing[4],
    paddingStart: MENU_ITEM_INSET,
    paddingEnd: PANEL_PADDING,
    paddingBottom: spacing[12],
  },
  badgeRow: { flexDirection: 'row' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
});
