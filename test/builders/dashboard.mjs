import { createStageCounts } from './leads.mjs';

export function createCounters(overrides) {
  return {
    newLeads: 0,
    calls: 0,
    answeredCalls: 0,
    answeredRate: 0,
    qualifiedLeads: 0,
    meetingsBooked: 0,
    dealsWon: 0,
    medianTimeToFirstCallSec: null,
    ...overrides,
  };
}

export function createLiveCallSummary(overrides) {
  return {
    id: 'call-1',
    status: 'in_progress',
    agentName: 'Ava',
    leadName: 'Owen Castillo',
    phone: '+14155550121',
    answeredAt: new Date(Date.now() - 72_000).toISOString(),
    ...overrides,
  };
}

/** The response of GET /dashboard for an organisation without activity. */
export function createDashboard(overrides) {
  return {
    range: '7d',
    counters: createCounters(),
    previousCounters: createCounters(),
    callsPerDay: [1, 2, 3, 4, 5, 6, 7].map((day) => ({
      date: `2027-01-0${day}`,
      total: 0,
      answered: 0,
    })),
    funnel: createStageCounts(),
    liveCallCount: 0,
    latestLiveCall: null,
    nextMeetings: [],
    teamActivity: [],
    checklist: null,
    ...overrides,
  };
}
