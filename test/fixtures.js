export const TOKEN = 'test-token';

export function createOrganisation(overrides) {
  return {
    id: 'organisation-1',
    name: 'Brightfield Solar',
    timezone: 'America/Los_Angeles',
    country: 'US',
    businessHours: Object.fromEntries(
      ['mon', 'tue', 'wed', 'thu', 'fri'].map((dayKey) => [dayKey, ['09:00', '17:00']]),
    ),
    stageLabels: {
      new: 'New',
      contacted: 'Contacted',
      qualified: 'Qualified',
      meeting_booked: 'Meeting booked',
      won: 'Won',
      lost: 'Lost',
    },
    intakeUrl: 'https://api.leadline.example/intake/organisation-1',
    intakeSecret: 'test-intake-secret',
    createdAt: '2027-01-04T17:00:00Z',
    ...overrides,
  };
}

export function createMembership(overrides) {
  return {
    id: 'member-1',
    orgId: 'organisation-1',
    organisationName: 'Brightfield Solar',
    name: 'Maya Okafor',
    role: 'admin',
    ...overrides,
  };
}

export function createAccount(overrides) {
  return { email: 'maya@brightfield.example', memberships: [createMembership()], ...overrides };
}
