import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { QualificationProgress, StickyFooter } from '../../../../design-system';
import { countQualifyingAnswers } from '../../presentation';
import { AnswerList } from '../AnswerList';

/** The largest share of the window's height that the expanded answers take. */
const MAX_ANSWERS_HEIGHT_RATIO = 0.32;

export function ScoreFooter({ score, answers }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_ANSWERS_HEIGHT_RATIO;

  return (
    <StickyFooter>
      <QualificationProgress
        score={score}
        {...countQualifyingAnswers(answers)}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ScrollView style={{ maxHeight }}>
          <AnswerList answers={answers} />
        </ScrollView>
      )}
    </StickyFooter>
  );
}
