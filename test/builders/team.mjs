export function createMember(overrides) {
  return {
    id: 'member-2',
    name: 'Daniel Reyes',
    email: 'daniel@brightfield.example',
    role: 'rep',
    status: 'active',
    transferPhone: '+14155550142',
    availability: Object.fromEntries(
      ['mon', 'tue', 'wed', 'thu', 'fri'].map((dayKey) => [dayKey, ['09:00', '17:00']]),
    ),
    away: false,
    notificationsEnabled: true,
    joinedAt: '2027-01-04T17:00:00Z',
    ...overrides,
  };
}

/** The signed-in administrator of a rendered screen. */
export function createProfile(overrides) {
  return createMember({
    id: 'member-1',
    name: 'Maya Okafor',
    email: 'maya@brightfield.example',
    role: 'admin',
    ...overrides,
  });
}

/** The administrator and two representatives. */
export function createTeam() {
  return [
    createMember(),
    createProfile(),
    createMember({ id: 'member-3', name: 'Priya Nair', email: 'priya@brightfield.example' }),
  ];
}
