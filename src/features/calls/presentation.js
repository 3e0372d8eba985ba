import { formatDate, formatDay, formatTime, getDayOffset } from '../../utils/dates';
import { formatDuration } from '../../utils/format';
import { getContactName, getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { CALL_OUTCOME_LABELS } from './components/callLabels';

export function getCallerName(call, country) {
  return getContactName({ name: call.lead?.name, phone: call.phone }, country);
}

/** Returns the formatted number, or an empty string when it already serves as the caller's name. */
export function getSecondaryPhone(call, country) {
  return call.lead?.name ? formatPhone(call.phone, country) : '';
}

/** Returns the short name of each speaker, keyed by the API's `speaker` value. */
export function getSpeakerNames({ agent, lead, rep }) {
  return {
    agent: agent.name,
    customer: getFirstName(lead?.name) || 'Caller',
    rep: getFirstName(rep?.name) || 'Team',
  };
}

/** True when no conversation took place. A call that failed after its answer has content. */
export function isUnanswered({ status, answeredAt }) {
  return status === 'no_answer' || (status === 'failed' && !answeredAt);
}

export function countQualifyingAnswers(answers) {
  const qualifyingAnswers = answers.filter((answer) => answer.qualifying);
  return {
    answeredCount: qualifyingAnswers.filter((answer) => answer.value !== null).length,
    totalCount: qualifyingAnswers.length,
  };
}

/** `Today, 9:15 AM` or `Mar 12, 9:15 AM`: without a weekday, it fits a header. */
export function formatStart(instant, timeZone) {
  const formatDayPart = getDayOffset(instant, timeZone) >= -1 ? formatDay : formatDate;
  return `${formatDayPart(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

function describeRetry(instant, timeZone) {
  const dayOffset = getDayOffset(instant, timeZone);
  if (dayOffset <= 0) {
    return `Retry at ${formatTime(instant, timeZone)}`;
  }
  return `Retry ${dayOffset === 1 ? 'tomorrow' : formatDate(instant, timeZone)}`;
}

function describeUnansweredResult({ outcome, status, nextAttemptAt }, timeZone) {
  if (outcome === 'voicemail') {
    return CALL_OUTCOME_LABELS.voicemail;
  }
  if (status === 'failed') {
    return 'Didn’t connect';
  }
  return nextAttemptAt && describeRetry(nextAttemptAt, timeZone);
}

function describeAnsweredResult({ outcome, rep }) {
  if (outcome === 'transferred') {
    return rep && `To ${getFirstName(rep.name)}`;
  }
  return outcome === 'meeting_booked' ? 'Booked' : CALL_OUTCOME_LABELS[outcome];
}

/** Returns the parts of a finished call's second line in the list. */
export function listRowDetails(call, timeZone) {
  if (!call.canOpen) {
    return [call.agent.name, 'Transfer not taken'];
  }
  if (isUnanswered(call)) {
    return [call.agent.name, describeUnansweredResult(call, timeZone)];
  }
  return [call.agent.name, formatDuration(call.durationSec), describeAnsweredResult(call)];
}
