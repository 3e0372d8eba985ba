import { formatDayAndTime } from '../../utils/dates';
import { CALL_OUTCOME_LABELS } from './components/callLabels';
import { countQualifyingAnswers } from './presentation';

// Each function returns the props of an InfoPanel, or null when the call has no such result.

const OUTCOME_APPEARANCES = {
  meeting_booked: { icon: 'calendar-check', tone: 'green' },
  callback: { icon: 'phone-clock', tone: 'blue' },
  not_interested: { icon: 'thumb-down-outline', tone: 'grey' },
  opted_out: { icon: 'phone-cancel', tone: 'red', subtitle: 'Added to do-not-call' },
  wrong_number: { icon: 'phone-remove', tone: 'red', subtitle: 'Added to do-not-call' },
  incomplete: { icon: 'phone-hangup', tone: 'amber' },
};

export function getQualificationResult({ qualified, score, answers }) {
  const counts = answers && countQualifyingAnswers(answers);
  if (answers ? answers.length === 0 : typeof qualified !== 'boolean') {
    return null;
  }
  if (counts?.totalCount === 0) {
    return { icon: 'format-list-checks', tone: 'grey', title: 'Answers', subtitle: 'Not scored' };
  }
  const hasRejectedAnswer = answers?.some(
    (answer) => answer.qualifying && answer.isAccepted === false,
  );
  const progress = counts
    ? `${counts.answeredCount} of ${counts.totalCount} answered`
    : `Score ${score}`;

  return qualified
    ? { icon: 'check-decagram', tone: 'teal', title: 'Qualified', subtitle: progress }
    : {
        icon: 'minus-circle-outline',
        tone: 'grey',
        title: 'Not qualified',
        subtitle: hasRejectedAnswer ? 'Criteria not met' : progress,
      };
}

export function getTransferResult({ status, rep, transfer }) {
  if (status === 'transferred') {
    return { icon: 'phone-forward', tone: 'violet', title: 'Transferred', subtitle: rep?.name };
  }
  if (!transfer) {
    return null;
  }
  const title = transfer.status === 'cancelled' ? 'Hung up on hold' : 'Transfer missed';
  return { icon: 'phone-missed', tone: 'amber', title, subtitle: transfer.rep.name };
}

/** Omits the outcomes that the qualification and transfer results already state. */
export function getOutcomeResult({ outcome, nextAttemptAt }, timeZone) {
  if (!OUTCOME_APPEARANCES[outcome]) {
    return null;
  }
  return {
    title: CALL_OUTCOME_LABELS[outcome],
    subtitle: nextAttemptAt && `Next call: ${formatDayAndTime(nextAttemptAt, timeZone)}`,
    ...OUTCOME_APPEARANCES[outcome],
  };
}
