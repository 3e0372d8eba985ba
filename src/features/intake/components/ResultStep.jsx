import { Button, ButtonRow, ScreenScrollView, StickyFooter } from '../../../design-system';
import { useOpenTab } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { ImportStepScreen } from './ImportStepScreen';
import { ImportSummary } from './ImportSummary';
import { SkippedRowList } from './SkippedRowList';

export function ResultStep({ query, leadImport, onRestart }) {
  const openTab = useOpenTab();
  const isRunning = leadImport.status === 'running';
  const summary = <ImportSummary leadImport={leadImport} />;
  const filters = leadImport.createdCount > 0 ? { source: 'import' } : {};

  const footer = (
    <StickyFooter note={isRunning ? 'You can leave. The import carries on.' : undefined}>
      <ButtonRow>
        <Button variant="tonal" label="Import another" onPress={onRestart} />
        <Button label="View leads" onPress={() => openTab(ROUTES.LEADS, filters)} />
      </ButtonRow>
    </StickyFooter>
  );

  return (
    <ImportStepScreen step={3} footer={footer} query={query}>
      {leadImport.skipCounts.length > 0 ? (
        <SkippedRowList leadImport={leadImport} summary={summary} />
      ) : (
        <ScreenScrollView>{summary}</ScreenScrollView>
      )}
    </ImportStepScreen>
  );
}
