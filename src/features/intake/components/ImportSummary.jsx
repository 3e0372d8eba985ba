import { StyleSheet, View } from 'react-native';
import {
  Card,
  GradientFill,
  Icon,
  InfoPanel,
  InlineAlert,
  PANEL_GAP,
  PANEL_PADDING,
  ProgressBar,
  spacing,
  Typography,
} from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/format';
import { describeCalling, describeImportResult } from '../presentation';

const STATUS_ICONS = {
  running: 'progress-upload',
  completed: 'check-circle',
  failed: 'alert-circle',
};

function Counter({ label, count, tone }) {
  return (
    <View accessible aria-label={`${label}: ${formatNumber(count)}`} style={styles.counter}>
      <Typography variant="metricMedium" tone={count > 0 ? tone : undefined} isTabular>
        {formatNumber(count)}
      </Typography>
      <Typography variant="bodySmall" color="textSecondary">
        {label}
      </Typography>
    </View>
  );
}

/** The progress or the result of a confirmed import. */
export function ImportSummary({ leadImport }) {
  const { status, rowCount, processedCount, createdCount, doNotCallCount } = leadImport;
  const isRunning = status === 'running';
  const rows = formatCount(rowCount, 'row');

  return (
    <View style={styles.column}>
      <Card isPadded={false}>
        <View style={styles.heading}>
          <GradientFill />
          <View style={styles.headingText}>
            <Typography
              role="heading"
              aria-live="polite"
              variant="headlineMedium"
              color="onPrimary"
            >
              {isRunning ? 'Importing your leads' : describeImportResult(leadImport)}
            </Typography>
            <Typography variant="bodySmall" color="onGradientSecondary" numberOfLines={2}>
              {status === 'completed' ? rows : `${formatNumber(processedCount)} of ${rows}`} ·{' '}
              {leadImport.fileName}
            </Typography>
          </View>
          <Icon name={STATUS_ICONS[status]} size={32} color="onPrimary" />
        </View>
        {isRunning && (
          <ProgressBar
            progress={processedCount / rowCount}
            accessibilityLabel="Import"
            style={styles.progress}
          />
        )}
        <View style={styles.counters}>
          <Counter label="New" count={createdCount} tone="green" />
          <Counter label="Filled in" count={leadImport.updatedCount} tone="blue" />
          <Counter label="Skipped" count={leadImport.skippedCount} tone="amber" />
        </View>
      </Card>
      {status === 'failed' && (
        <InlineAlert
          tone="red"
          title="Something went wrong on our side."
          message="The leads so far are saved. Import the file again to add the rest; nobody is added twice."
        />
      )}
      {createdCount > 0 && (
        <InfoPanel
          icon={leadImport.shouldCall ? 'phone-outgoing-outline' : 'phone-off-outline'}
          title={leadImport.shouldCall ? 'Calls are planned' : 'No calls planned'}
          subtitle={describeCalling(leadImport)}
        />
      )}
      {doNotCallCount > 0 && (
        <InfoPanel
          tone="grey"
          icon="phone-cancel-outline"
          title={`${formatCount(doNotCallCount, 'row')} marked do not call`}
          subtitle="Now on your do-not-call list."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: PANEL_GAP },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing[12], padding: spacing[16] },
  headingText: { flex: 1, gap: spacing[4] },
  progress: { marginHorizontal: PANEL_PADDING, marginTop: spacing[16] },
  counters: { flexDirection: 'row', padding: PANEL_PADDING },
  counter: { flex: 1, alignItems: 'center' },
});
