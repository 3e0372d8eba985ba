/** A row of GET /leads. */
export function createLeadRow(overrides) {
  return {
    id: 'lead-1',
    name: 'Marcus Bell',
    phone: '+14155550137',
    email: 'marcus.bell@example.com',
    timezone: '',
    source: 'web_form',
    stage: 'contacted',
    score: 50,
    ownerId: 'member-2',
    owner: { id: 'member-2', name: 'Priya Nair' },
    agentId: 'agent-1',
    agent: { id: 'agent-1', name: 'Ava', active: true, maxAttempts: 3 },
    attempts: 1,
    nextCallAt: new Date(Date.now() + 86_400_000).toISOString(),
    followUpPaused: false,
    callbackRequested: false,
    hasConsent: true,
    isTest: false,
    isOnCall: false,
    extraFields: {},
    lastContactAt: '2027-01-05T00:20:00Z',
    createdAt: '2027-01-05T00:15:00Z',
    ...overrides,
  };
}

export function createLeadAnswer(overrides) {
  return {
    questionId: 'question-1',
    question: 'Do you own your home?',
    qualifying: true,
    value: 'Yes',
    isAccepted: true,
    acceptedAnswer: '',
    atSec: 42,
    callId: 'call-1',
    ...overrides,
  };
}

export function createTimelineEntry(overrides) {
  return {
    id: 'entry-1',
    kind: 'created',
    at: '2027-01-05T00:15:00Z',
    actor: null,
    oldValues: {},
    newValues: {},
    consent: null,
    call: null,
    meeting: null,
    ...overrides,
  };
}

export function createCallEntry(callOverrides) {
  const call = {
    canOpen: true,
    direction: 'outbound',
    status: 'completed',
    outcome: '',
    isLive: false,
    agentName: 'Ava',
    durationSec: 108,
    ...callOverrides,
  };
  return createTimelineEntry({ id: 'call-1', kind: 'call', at: '2027-01-05T00:20:00Z', call });
}

/** The response of GET /leads/:id. */
export function createLeadDetail(overrides) {
  return {
    ...createLeadRow(),
    pauseReason: '',
    followUpBlocker: null,
    callBlocker: null,
    answers: [createLeadAnswer()],
    timeline: [createCallEntry(), createTimelineEntry()],
    ...overrides,
  };
}

export function createStageCounts(overrides) {
  return { new: 0, contacted: 0, qualified: 0, meeting_booked: 0, won: 0, lost: 0, ...overrides };
}

export function createLeadCounts(overrides) {
  const stages = createStageCounts({ contacted: 1 });
  return { total: 1, stages, limit: 10_000, addedToday: 0, ...overrides };
}

export function createDoNotCallEntry(overrides) {
  return {
    id: 'entry-1',
    phone: '+14155550137',
    reason: 'opted_out',
    addedBy: null,
    createdAt: '2027-01-05T00:20:00Z',
    ...overrides,
  };
}
