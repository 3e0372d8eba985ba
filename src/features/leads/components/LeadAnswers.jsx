import { useNavigation } from '@react-navigation/native';
import {
  ANSWER_ITEM_INSET,
  AnswerItem,
  Card,
  InlineAlert,
  ListCard,
  SectionTitle,
  Typography,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';

export function LeadAnswers({ lead: { answers, lastContactAt } }) {
  const navigation = useNavigation();
  const qualifyingItems = answers.filter((item) => item.qualifying);
  const answeredCount = qualifyingItems.filter((item) => item.value).length;
  const missedItems = qualifyingItems.filter((item) => item.isAccepted === false);

  if (!answers.some((item) => item.value)) {
    return (
      <>
        <SectionTitle title="Answers" />
        <Card>
          <Typography variant="bodySmall" color="textSecondary">
            {lastContactAt
              ? 'No questions have been answered yet.'
              : 'Answers appear after the first call.'}
          </Typography>
        </Card>
      </>
    );
  }

  const playAnswer = ({ callId, atSec }) =>
    navigation.navigate(ROUTES.CALL_DETAIL, { callId, atSec: String(atSec) });

  return (
    <>
      <SectionTitle
        title="Answers"
        detail={
          qualifyingItems.length > 0 && `${answeredCount} of ${qualifyingItems.length} qualifying`
        }
      />
      <ListCard separatorInset={ANSWER_ITEM_INSET}>
        {answers.map((item) => (
          <AnswerItem
            key={item.questionId}
            question={item.question}
            answer={item.value}
            onPress={item.callId ? () => playAnswer(item) : undefined}
          />
        ))}
      </ListCard>
      {missedItems.map(({ questionId, question, value, acceptedAnswer }) => (
        <InlineAlert
          key={questionId}
          title="This answer doesn’t qualify"
          message={`${question} They said “${value}”, and you accept “${acceptedAnswer}”.`}
        />
      ))}
    </>
  );
}
