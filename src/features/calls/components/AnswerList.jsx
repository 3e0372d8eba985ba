import { ANSWER_ITEM_INSET, AnswerItem, ListCard } from '../../../design-system';

function describeAnswer({ value, isAccepted, acceptedAnswer }) {
  return isAccepted === false && acceptedAnswer ? `${value} (needs ${acceptedAnswer})` : value;
}

/** Every question of a call. With `onPlay(atSec)`, the answers given in this call are buttons. */
export function AnswerList({ answers, onPlay }) {
  return (
    <ListCard separatorInset={ANSWER_ITEM_INSET}>
      {answers.map((answer) => (
        <AnswerItem
          key={answer.questionId}
          question={answer.questionText}
          answer={describeAnswer(answer)}
          onPress={onPlay && answer.atSec !== null ? () => onPlay(answer.atSec) : undefined}
        />
      ))}
    </ListCard>
  );
}
