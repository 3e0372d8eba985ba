import { StyleSheet } from 'react-native';
import { Screen } from '../../../components';
import { SCREEN_MARGIN, SegmentedProgress, spacing } from '../../../design-system';

const STEP_TITLES = ['Choose a file', 'Check the columns', 'Import'];

/** The frame of the three steps. `step` starts at 1. */
export function ImportStepScreen({ step, children, ...screenProps }) {
  return (
    <Screen
      title="Import leads"
      subtitle={`Step ${step} of ${STEP_TITLES.length} · ${STEP_TITLES[step - 1]}`}
      {...screenProps}
    >
      <SegmentedProgress
        completedCount={step}
        totalCount={STEP_TITLES.length}
        tone="violet"
        style={styles.progress}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing[12] },
});
