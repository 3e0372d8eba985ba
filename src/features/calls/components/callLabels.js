export const DIRECTION_LABELS = { inbound: 'Inbound', outbound: 'Outbound' };

export const CALL_STATUS_LABELS = {
  queued: 'Queued',
  ringing: 'Ringing',
  in_progress: 'In progress',
  transferred: 'Transferred',
  completed: 'Completed',
  no_answer: 'No answer',
  failed: 'Failed',
};

export const CALL_OUTCOME_LABELS = {
  qualified: 'Qualified',
  not_qualified: 'Not qualified',
  meeting_booked: 'Meeting booked',
  transferred: 'Transferred',
  callback: 'Callback',
  not_interested: 'Not interested',
  opted_out: 'Opted out',
  wrong_number: 'Wrong number',
  voicemail: 'Voicemail',
  incomplete: 'Incomplete',
};
