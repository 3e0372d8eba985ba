import { callStatusTones, meetingStatusTones, stageTones } from '../../design-system';
import { ROUTES } from '../../navigation/routes';
import { formatDayAndTime } from '../../utils/dates';
import { formatDuration, joinDetails } from '../../utils/format';
import { formatPhone } from '../../utils/phone';
import { lowerRelativeDay } from './presentation';

const CREATION_BY_SOURCE = {
  web_form: { icon: 'web', title: 'Sent your web form' },
  manual: { icon: 'account-plus-outline', title: 'Added manually' },
  inbound_call: { icon: 'phone-incoming-outline', title: 'Called your number' },
  import: { icon: 'file-import-outline', title: 'Imported from a file' },
};

const CONSENT_TITLES = {
  callback_request: 'Asked for a callback',
  manual: 'Consent recorded',
  import: 'Consent recorded',
};

const CALL_TITLES_BY_STATUS = {
  queued: 'Call queued',
  ringing: 'Ringing',
  in_progress: 'Call in progress',
  transferred: 'Call transferred',
  completed: 'Call completed',
  no_answer: 'No answer',
  failed: 'Call failed',
};

const CALL_TITLES_BY_OUTCOME = {
  not_qualified: 'Call completed, not qualified',
  not_interested: 'Said they aren’t interested',
  opted_out: 'Asked not to be called',
  wrong_number: 'Wrong number',
  voicemail: 'Reached voicemail',
  callback: 'Call ended with a callback request',
  incomplete: 'Call ended early',
};

const MEETING_TITLES = { confirmed: 'Meeting', completed: 'Met', cancelled: 'Cancelled meeting' };

const FIELD_LABELS = { name: 'Name', phone: 'Phone', email: 'Email', timezone: 'Time zone' };

function describeOldValues(oldValues, country) {
  return Object.entries(oldValues)
    .map(([key, value]) => {
      const text = key === 'phone' ? formatPhone(value, country) : value;
      return `${FIELD_LABELS[key]} ${text ? `was ${text}` : 'added'}`;
    })
    .join(' · ');
}

function getCallIcon({ status, direction }) {
  if (status === 'no_answer' || status === 'failed') {
    return 'phone-missed-outline';
  }
  return direction === 'inbound' ? 'phone-incoming-outline' : 'phone-outgoing-outline';
}

function describeCall({ id, call }) {
  const outcomeTitle = call.status === 'failed' ? undefined : CALL_TITLES_BY_OUTCOME[call.outcome];
  return {
    icon: getCallIcon(call),
    tone: callStatusTones[call.status],
    title: outcomeTitle ?? CALL_TITLES_BY_STATUS[call.status],
    details: [call.agentName, call.durationSec > 0 && formatDuration(call.durationSec)],
    route: call.canOpen && [call.isLive ? ROUTES.LIVE_CALL : ROUTES.CALL_DETAIL, { callId: id }],
  };
}

function describeMeeting({ id, meeting }, timeZone) {
  const time = lowerRelativeDay(formatDayAndTime(meeting.startsAt, timeZone));
  return {
    icon: meeting.status === 'cancelled' ? 'calendar-remove-outline' : 'calendar-check-outline',
    tone: meetingStatusTones[meeting.status],
    title: `${MEETING_TITLES[meeting.status]} with ${meeting.rep.name}`,
    note: `Booked for ${time}`,
    route: [ROUTES.MEETING_DETAIL, { meetingId: id }],
  };
}

function describeKind(entry, source, { country, stageLabels, timezone }) {
  const { oldValues, newValues, consent } = entry;
  switch (entry.kind) {
    case 'created':
      return { ...CREATION_BY_SOURCE[source], tone: 'blue' };
    case 'resubmitted':
      return {
        icon: 'web',
        tone: 'blue',
        title: 'Sent your web form again',
        note: describeOldValues(oldValues, country),
      };
    case 'edited':
      return {
        icon: 'pencil-outline',
        title: 'Details edited',
        note: describeOldValues(oldValues, country),
      };
    case 'consent_recorded':
      return {
        icon: 'shield-check-outline',
        tone: 'teal',
        title: CONSENT_TITLES[consent.source] ?? 'Agreed to be called',
        note: consent.wording && `“${consent.wording}”`,
      };
    case 'consent_withdrawn':
      return { icon: 'shield-off-outline', tone: 'amber', title: 'Consent withdrawn' };
    case 'stage_changed':
      return {
        icon: 'flag-outline',
        tone: stageTones[newValues.stage],
        title: `Moved to ${stageLabels[newValues.stage]}`,
      };
    case 'owner_changed':
      return {
        icon: 'account-switch-outline',
        title: newValues.owner ? `Assigned to ${newValues.owner}` : 'Left unassigned',
      };
    case 'paused':
      return { icon: 'pause', tone: 'amber', title: 'Follow-up paused' };
    case 'resumed':
      return { icon: 'play', title: 'Follow-up resumed' };
    case 'call':
      return describeCall(entry);
    default:
      return describeMeeting(entry, timezone);
  }
}

/** Returns `{ icon, tone, title, subtitle, route }`; `route` holds the arguments of `navigate`. */
export function describeTimelineEntry(entry, source, organisation) {
  const { details = [], note, tone = 'grey', ...item } = describeKind(entry, source, organisation);
  const time = formatDayAndTime(entry.at, organisation.timezone);
  const byline = joinDetails(time, entry.actor?.name, ...details);
  return { ...item, tone, subtitle: note ? `${byline}\n${note}` : byline };
}
