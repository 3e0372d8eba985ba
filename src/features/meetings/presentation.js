import { meetingStatusTones } from '../../design-system';
import { getFirstName } from '../../utils/names';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_COUNTDOWN_MINUTES = 60;

const STATUS_LABELS = { confirmed: 'Confirmed', completed: 'Completed', cancelled: 'Cancelled' };

const FAILURE_TEXTS = {
  rejected: 'It was refused. Check the contact details.',
  expired: 'We tried for three days without success.',
  superseded: 'A newer notice replaced it.',
  do_not_call: 'The number is on the do-not-call list.',
  no_sender: 'Your organisation has no number to text from.',
};

export const CLOCK_INTERVAL_MS = 15_000;

export const getDurationMinutes = ({ startsAt, endsAt }) =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / MILLISECONDS_PER_MINUTE;

export const isUpcoming = (meeting, now) =>
  meeting.status === 'confirmed' && Date.parse(meeting.endsAt) > now;

/** Returns the `label` and `tone` of the meeting's StatusBadge. */
export function getStatusBadge({ status, needsRep }) {
  return needsRep
    ? { label: 'Needs a rep', tone: 'amber' }
    : { label: STATUS_LABELS[status], tone: meetingStatusTones[status] };
}

/** Returns `In 49 min` within an hour of the start, `Now` until the end, otherwise undefined. */
export function formatCountdown(meeting, now) {
  const minutes = Math.ceil((Date.parse(meeting.startsAt) - now) / MILLISECONDS_PER_MINUTE);
  if (!isUpcoming(meeting, now) || minutes > MAX_COUNTDOWN_MINUTES) {
    return undefined;
  }
  return minutes > 0 ? `In ${minutes} min` : 'Now';
}

/** Returns the `label`, `tone` and `text` that state how far a notice has got. */
export function describeNotice({ channel, state, failureReason }) {
  const medium = channel === 'sms' ? 'Text message' : 'Email with a calendar invitation';
  return {
    pending: { label: 'Sending', tone: 'blue', text: medium },
    retrying: { label: 'Retrying', tone: 'amber', text: 'Not delivered yet. We keep trying.' },
    sent: { label: 'Sent', tone: 'green', text: medium },
    failed: { label: 'Not sent', tone: 'red', text: FAILURE_TEXTS[failureReason] },
  }[state];
}

/** Returns the `icon` and `text` that say how `lead` receives the `notice`. */
export function describeClientChannel(lead, notice) {
  const recipient = lead.name ? getFirstName(lead.name) : 'The client';
  return lead.email
    ? { icon: 'email-outline', text: `${recipient} gets ${notice} by email.` }
    : { icon: 'message-text-outline', text: `${recipient} gets ${notice} by text message.` };
}
