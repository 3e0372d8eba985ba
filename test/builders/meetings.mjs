const HALF_HOUR_MS = 30 * 60_000;

/** Thursday, January 14, 2:41 PM in Los Angeles. */
export const MEETINGS_NOW = Date.parse('2027-01-14T14:41:00-08:00');

/** Returns the API's instant for `time` on a day of January 2027 in Los Angeles. */
export const toInstant = (dayOfMonth, time) =>
  new Date(`2027-01-${dayOfMonth}T${time}:00-08:00`).toISOString().replace('.000', '');

/** A list row: tomorrow at 10:30 AM. */
export function createMeeting({ startsAt = toInstant(15, '10:30'), lead, rep, ...overrides } = {}) {
  return {
    id: 'meeting-1',
    leadId: 'lead-1',
    repId: 'member-2',
    lead: {
      id: 'lead-1',
      name: 'Elena Marsh',
      phone: '+14155550163',
      email: 'elena.marsh@example.com',
      stage: 'meeting_booked',
      score: 100,
      ...lead,
    },
    rep: { id: 'member-2', name: 'Daniel Reyes', ...rep },
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + HALF_HOUR_MS).toISOString(),
    status: 'confirmed',
    createdBy: 'agent',
    createdAt: toInstant(14, '11:07'),
    needsRep: false,
    ...overrides,
  };
}

export function createMeetingDetail(overrides) {
  const notice = { channel: 'email', state: 'sent', failureReason: null };
  return createMeeting({
    clientNotice: notice,
    repNotice: notice,
    answers: [
      { questionText: 'Do you own your home?', value: 'Yes' },
      { questionText: 'What is your monthly power bill?', value: '$210' },
    ],
    canChange: true,
    canOpenLead: true,
    ...overrides,
  });
}

/** The body of GET /meetings/slots for `timesByDay`, such as `{ 15: ['09:30'] }`. */
export function createFreeSlots(timesByDay) {
  return {
    days: Object.entries(timesByDay).map(([dayOfMonth, times]) => ({
      date: `2027-01-${dayOfMonth}`,
      slots: times.map((time) => toInstant(dayOfMonth, time)),
    })),
  };
}
