import { formatDayAndTime } from '../../utils/dates';
import { lowerRelativeDay } from './presentation';

export const FOLLOW_UP_ACTIONS = {
  BOOK_MEETING: 'Book a meeting',
  CHANGE_HOURS: 'Change business hours',
  DIAL: 'Call from this phone',
  EDIT_NUMBER: 'Correct the number',
  OPEN_AGENT: 'Open the agent',
  OPEN_AGENTS: 'Set up an agent',
  OPEN_CALL: 'Watch the call',
  OPEN_DO_NOT_CALL: 'Open the do-not-call list',
  RECORD_CONSENT: 'Record consent',
  REOPEN: 'Reopen this lead',
  SCHEDULE_CALL: 'Schedule a call',
};

const { BOOK_MEETING, EDIT_NUMBER, OPEN_AGENT, REOPEN, SCHEDULE_CALL } = FOLLOW_UP_ACTIONS;

const WAITING = { tone: 'violet', icon: 'clock-outline', title: 'Waiting to call' };
const NOT_CALLED = { tone: 'grey', icon: 'phone-off-outline', title: 'No call planned' };
const AGENT_NEEDED = { tone: 'amber', icon: 'robot-off-outline', title: 'Waiting for an agent' };

// By the `code` of the server's `followUpBlocker`, whose `message` becomes the subtitle.
const BLOCKER_PANELS = {
  do_not_call: {
    tone: 'red',
    icon: 'phone-cancel-outline',
    title: 'Do not call',
    action: FOLLOW_UP_ACTIONS.OPEN_DO_NOT_CALL,
  },
  no_consent: {
    tone: 'amber',
    icon: 'shield-alert-outline',
    title: 'Consent needed',
    action: FOLLOW_UP_ACTIONS.RECORD_CONSENT,
  },
  call_in_progress: {
    tone: 'green',
    icon: 'phone-in-talk-outline',
    title: 'On a call now',
    action: FOLLOW_UP_ACTIONS.OPEN_CALL,
  },
  no_agent: { ...AGENT_NEEDED, action: FOLLOW_UP_ACTIONS.OPEN_AGENTS },
  agent_inactive: { ...AGENT_NEEDED, action: OPEN_AGENT },
  no_phone_number: { ...AGENT_NEEDED, action: OPEN_AGENT },
  paused: { tone: 'amber', icon: 'pause-circle-outline', title: 'Follow-up paused' },
  attempts_exhausted: { ...NOT_CALLED, action: SCHEDULE_CALL },
  not_scheduled: { ...NOT_CALLED, action: SCHEDULE_CALL },
  no_common_hours: { ...NOT_CALLED, tone: 'amber', action: FOLLOW_UP_ACTIONS.CHANGE_HOURS },
  outside_calling_window: WAITING,
  outside_business_hours: WAITING,
  number_limit: WAITING,
  concurrency_limit: WAITING,
  daily_limit: WAITING,
};

const FOLLOW_UP_STAGES = ['new', 'contacted'];

const CLOSED_STAGE_PANELS = {
  qualified: {
    tone: 'teal',
    icon: 'check-decagram-outline',
    title: 'Ready for your team',
    subtitle: 'Qualified leads get no more follow-up calls.',
    action: BOOK_MEETING,
  },
  meeting_booked: {
    ...NOT_CALLED,
    subtitle: 'No meeting is coming up. Update the stage, or book another.',
    action: BOOK_MEETING,
  },
  won: {
    tone: 'green',
    icon: 'trophy-outline',
    title: 'Deal won',
    subtitle: 'Won leads get no follow-up calls.',
  },
  lost: { ...NOT_CALLED, subtitle: 'Lost leads get no follow-up calls.', action: REOPEN },
};

function describeAttempts({ agent, attempts, callbackRequested }) {
  if (callbackRequested) {
    return `They asked ${agent.name} to call back`;
  }
  return attempts === 0
    ? `${agent.name} will try ${agent.maxAttempts === 1 ? 'once' : `up to ${agent.maxAttempts} times`}`
    : `${agent.name} has used ${attempts} of ${agent.maxAttempts} attempts`;
}

function describePlannedCall(lead, timeZone, now) {
  const time = lowerRelativeDay(formatDayAndTime(lead.nextCallAt, timeZone, now));
  return {
    ...WAITING,
    title: Date.parse(lead.nextCallAt) > now ? `Next call ${time}` : 'Next call any moment now',
    subtitle: describeAttempts(lead),
  };
}

function describeClosedStage(lead, timeZone, now) {
  const meetingEntry = lead.timeline.find((entry) => entry.meeting?.status === 'confirmed');
  if (meetingEntry) {
    const { startsAt, rep } = meetingEntry.meeting;
    return {
      tone: 'violet',
      icon: 'calendar-check-outline',
      title: formatDayAndTime(startsAt, timeZone, now),
      subtitle: `Meeting with ${rep.name}`,
      meetingId: meetingEntry.id,
    };
  }
  return CLOSED_STAGE_PANELS[lead.stage] ?? NOT_CALLED;
}

/**
 * Returns `{ tone, icon, title, subtitle?, action?, meetingId? }` for the follow-up panel, where
 * `action` is one of `FOLLOW_UP_ACTIONS`. `lead` is a detail, or a list row, which has no blocker.
 */
export function describeFollowUp(lead, timeZone, now = Date.now()) {
  const blocker = lead.followUpBlocker;
  if (!blocker) {
    if (lead.followUpPaused) {
      return BLOCKER_PANELS.paused;
    }
    return lead.nextCallAt ? describePlannedCall(lead, timeZone, now) : NOT_CALLED;
  }
  // Consent would not start follow-up at a closed stage, so it is not what the lead needs.
  const isStageClosed = !FOLLOW_UP_STAGES.includes(lead.stage) && !lead.callbackRequested;
  if (blocker.code === 'stage_closed' || (blocker.code === 'no_consent' && isStageClosed)) {
    return describeClosedStage(lead, timeZone, now);
  }

  const panel = { ...(BLOCKER_PANELS[blocker.code] ?? NOT_CALLED), subtitle: blocker.message };
  if (panel.title === WAITING.title && Date.parse(lead.nextCallAt) > now) {
    return { ...panel, title: describePlannedCall(lead, timeZone, now).title };
  }
  if (blocker.code === 'paused') {
    return lead.pauseReason === 'user'
      ? { ...panel, subtitle: 'No automatic calls until you resume it.' }
      : { ...panel, action: lead.pauseReason === 'number_rejected' ? EDIT_NUMBER : undefined };
  }
  if (blocker.code === 'not_scheduled' && lead.callbackRequested) {
    return {
      ...panel,
      tone: 'amber',
      icon: 'phone-return-outline',
      title: 'Call them back',
      action: FOLLOW_UP_ACTIONS.DIAL,
    };
  }
  return panel;
}
