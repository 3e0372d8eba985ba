import { ROUTES } from '../../navigation/routes';
import { formatCount } from '../../utils/format';

const MAX_LABEL_NAME_LENGTH = 14;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** `5 minutes`, `2 hours` or `1 day`. */
export function formatDelay(minutes) {
  if (minutes % MINUTES_PER_DAY === 0) {
    return formatCount(minutes / MINUTES_PER_DAY, 'day');
  }
  if (minutes % MINUTES_PER_HOUR === 0) {
    return formatCount(minutes / MINUTES_PER_HOUR, 'hour');
  }
  return formatCount(minutes, 'minute');
}

export const getTestLabel = ({ name }) =>
  `Test ${name.length <= MAX_LABEL_NAME_LENGTH ? name : 'your agent'}`;

export const describeVoice = ({ voiceName }) => `${voiceName}’s voice`;

export function describeFiles({ fileCount, readyFileCount }) {
  return fileCount === 0
    ? 'No files yet'
    : `${readyFileCount} of ${formatCount(fileCount, 'file')} ready`;
}

export function describeQuestions(questions) {
  if (questions.length === 0) {
    return 'No questions yet';
  }
  const qualifyingCount = questions.filter((question) => question.qualifying).length;
  return `${formatCount(questions.length, 'question')} · ${qualifyingCount} qualifying`;
}

export function summariseFollowUp({ followUpDelayMin, maxAttempts }) {
  const start = followUpDelayMin === 0 ? 'At once' : `After ${formatDelay(followUpDelayMin)}`;
  return `${start} · ${maxAttempts === 1 ? '1 attempt' : `up to ${maxAttempts} attempts`}`;
}

/** States the whole follow-up policy in plain sentences. */
export function describeFollowUp({ name, followUpDelayMin, maxAttempts, callWindowRespect }) {
  const delay = followUpDelayMin === 0 ? 'as soon as' : `${formatDelay(followUpDelayMin)} after`;
  const hours = callWindowRespect ? 'during business hours' : 'even outside business hours';
  const retries =
    maxAttempts === 1
      ? 'If nobody answers, the lead is marked as lost.'
      : `If nobody answers, ${name} tries again a day later. After ${maxAttempts} attempts the lead is marked as lost.`;
  return `${name} calls each new lead ${delay} it arrives, ${hours}. ${retries}`;
}

export function describeActivity({ active, phoneNumber, waitingLeadCount }) {
  if (active) {
    return phoneNumber ? 'Placing and answering calls' : 'On, but needs a phone number';
  }
  return waitingLeadCount > 0
    ? `Switch on to call ${formatCount(waitingLeadCount, 'waiting lead')}`
    : 'Not placing or answering calls';
}

/** Returns the step that brings an inactive `agent` closest to its first call, or null. */
export function getNextStep({ active, name, phoneNumber, questions }) {
  if (active || !questions) {
    return null;
  }
  if (!phoneNumber) {
    return {
      icon: 'phone-plus-outline',
      title: 'Next: choose a phone number',
      subtitle: `${name} needs one to place and answer calls.`,
      routeName: ROUTES.AGENT_PHONE_NUMBER,
    };
  }
  if (questions.length === 0) {
    return {
      icon: 'playlist-plus',
      title: 'Next: add your questions',
      subtitle: `${name} asks them to qualify each lead.`,
      routeName: ROUTES.AGENT_QUESTIONNAIRE,
    };
  }
  return {
    icon: 'forum-outline',
    title: 'Next: try a test conversation',
    subtitle: 'Then use the Active switch to go live.',
    routeName: ROUTES.TEST_AGENT,
  };
}
