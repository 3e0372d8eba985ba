import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../../../../app/sessionHooks';
import {
  BottomSheet,
  InfoPanel,
  InlineAlert,
  spacing,
  useIsLargeText,
} from '../../../../design-system';
import { getOutcomeResult, getQualificationResult, getTransferResult } from '../../results';
import { AnswerList } from '../AnswerList';

/** The qualification, transfer and outcome. The first opens the answers, which call `onPlay`. */
export function CallResults({ call, onPlay }) {
  const timeZone = useTimeZone();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const panelStyle = isLargeText ? styles.stackedPanel : styles.panel;
  const hasAnswers = call.answers?.length > 0;
  const qualification = getQualificationResult(call);
  const otherResults = [getTransferResult(call), getOutcomeResult(call, timeZone)].filter(Boolean);

  function playAnswer(atSec) {
    setIsSheetOpen(false);
    onPlay(atSec);
  }

  return (
    <>
      {call.failureMessage && <InlineAlert message={call.failureMessage} />}
      {(qualification || otherResults.length > 0) && (
        <View style={styles.results}>
          {qualification && (
            <InfoPanel
              isCompact
              {...qualification}
              onPress={hasAnswers ? () => setIsSheetOpen(true) : undefined}
              style={[panelStyle, !isLargeText && styles.qualificationPanel]}
            />
          )}
          {otherResults.map((result) => (
            <InfoPanel key={result.title} isCompact {...result} style={panelStyle} />
          ))}
        </View>
      )}
      {hasAnswers && (
        <BottomSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title="Answers"
          subtitle={`Score ${call.score}`}
        >
          <AnswerList answers={call.answers} onPlay={onPlay && playAnswer} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  panel: { flexGrow: 1, flexBasis: 140 },
  // Wider, for its chevron.
  qualificationPanel: { flexBasis: 176 },
  stackedPanel: { width: '100%' },
});
