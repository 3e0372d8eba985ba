export const stageTones = {
  new: 'blue',
  contacted: 'amber',
  qualified: 'teal',
  meeting_booked: 'violet',
  won: 'green',
  lost: 'grey',
};

export const callStatusTones = {
  queued: 'grey',
  ringing: 'blue',
  in_progress: 'green',
  transferred: 'violet',
  completed: 'teal',
  no_answer: 'amber',
  failed: 'red',
};

export const meetingStatusTones = { confirmed: 'green', completed: 'teal', cancelled: 'grey' };

export const speakerTones = { agent: 'violet', customer: 'teal', rep: 'amber' };
