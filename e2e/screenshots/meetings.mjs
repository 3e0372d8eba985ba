import {
  createFreeSlots,
  createMeeting,
  createMeetingDetail,
  MEETINGS_NOW,
  toInstant,
} from '../../test/builders/meetings.mjs';
import {
  createOrganisation,
  defineScene,
  expect,
  expectLoading,
  expectText,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  stubResponse,
} from '../harness/index.mjs';

const DETAIL_PATH = '/meetings/meeting-1';
const LONG_NAMES = {
  lead: {
    name: 'Maria del Carmen Featherstonehaugh-Villanueva de la Cruz',
    email: 'maria.del.carmen.featherstonehaugh@international-holdings.example.com',
  },
  rep: { name: 'Bartholomew Alexander Oyelaran-Whitaker' },
};

// The agenda depends on the hour, so these scenes fix the clock and stub the meetings.
const AGENDA = [
  [14, '10:00', 'Nora Feld', 'Daniel Reyes', 'completed'],
  [14, '15:30', 'Grace Adeyemi', 'Priya Nair', 'confirmed'],
  [14, '16:30', 'Samir Haddad', 'Tom Whitaker', 'confirmed'],
  [15, '10:30', 'Elena Marsh', 'Daniel Reyes', 'confirmed'],
  [15, '13:00', 'Colin Abara', 'Priya Nair', 'cancelled'],
  [15, '14:00', 'Wendy Osei', 'Daniel Reyes', 'confirmed'],
].map(([dayOfMonth, time, leadName, repName, status], index) =>
  createMeeting({
    id: `meeting-${index}`,
    startsAt: toInstant(dayOfMonth, time),
    lead: { name: leadName },
    rep: { name: repName },
    status,
  }),
);
const DAY_COUNTS = [3, 2, 4, 3, 2, 0, 0].map((meetingCount, index) => ({
  date: `2027-01-${11 + index}`,
  meetingCount,
}));
const TIMES = ['09:30', '10:00', '11:00', '11:30', '13:00', '13:30', '14:30', '15:00', '15:30'];
const FREE_SLOTS = createFreeSlots({
  14: ['16:00'],
  15: [...TIMES, '16:00', '16:30'],
  18: [],
  ...Object.fromEntries([19, 20, 21, 22, 25].map((dayOfMonth) => [dayOfMonth, TIMES])),
});

let owner;

async function openPath(page, path) {
  owner ??= (await createOrganisation()).admin;
  // Playwright's Date cannot be subclassed, so the app shows every time in the browser's zone,
  // which is also the organisation's.
  await page.clock.setFixedTime(MEETINGS_NOW);
  await openApp(page, owner, path);
}

async function openAgenda(page, meetings, query = '') {
  await stubResponse(page, '/meetings', { results: meetings, next: null });
  await stubResponse(page, '/meetings/days', { days: DAY_COUNTS });
  if (!meetings.some((meeting) => meeting.needsRep)) {
    await page.route(/\/meetings\?.*needsRep/, (route) => route.continue());
  }
  await openPath(page, `/meetings${query}`);
  await expect(page.getByRole('button', { name: /Confirmed/ }).first()).toBeVisible();
}

async function openDetail(page, overrides) {
  await stubResponse(page, DETAIL_PATH, createMeetingDetail(overrides));
  await openPath(page, DETAIL_PATH);
  await expect(page.getByText('Participants')).toBeVisible();
}

async function openReschedule(page, slots = FREE_SLOTS) {
  if (slots) {
    await stubResponse(page, '/meetings/slots', slots);
  }
  await openDetail(page);
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await expect(page.getByText(/currently Fri/)).toBeInViewport();
}

defineScene('agenda', (page) => openAgenda(page, AGENDA), { isMainScreen: true });

defineScene('agenda-bookings', (page) => openAgenda(page, AGENDA, '?range=7d'), {
  isMainScreen: true,
});

defineScene('agenda-long-text', (page) =>
  openAgenda(page, [
    createMeeting({ ...LONG_NAMES, startsAt: toInstant(14, '15:00') }),
    createMeeting({ id: 'meeting-2', lead: { name: '' }, needsRep: true }),
  ]),
);

defineScene('agenda-filter', async (page) => {
  await openAgenda(page, AGENDA);
  await page.getByRole('button', { name: 'Filter by representative' }).click();
  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeInViewport();
});

defineScene('agenda-offline', async (page) => {
  await openAgenda(page, AGENDA);
  await goOffline(page);
  await expectText(page, 'Offline');
});

defineScene('agenda-loading', async (page) => {
  await stubPending(page, '/meetings');
  await openPath(page, '/meetings');
  await expectText(page, 'January 2027');
  await expectLoading(page);
});

defineScene(
  'agenda-empty',
  async (page) => {
    await openPath(page, '/meetings');
    await expectText(page, 'No meetings booked');
  },
  { isMainScreen: true },
);

defineScene('agenda-no-matches', async (page) => {
  await openPath(page, '/meetings?range=today');
  await expectText(page, 'No matches');
});

defineScene('agenda-error', async (page) => {
  await stubFailure(page, '/meetings');
  await openPath(page, '/meetings');
  await expectText(page, 'Try again');
});

defineScene('detail', (page) => openDetail(page), { isMainScreen: true });

defineScene('detail-long-text', (page) =>
  openDetail(page, {
    ...LONG_NAMES,
    needsRep: true,
    clientNotice: { channel: 'email', state: 'retrying' },
    repNotice: null,
  }),
);

defineScene('detail-cancelled', (page) =>
  openDetail(page, {
    status: 'cancelled',
    lead: { email: '' },
    answers: [],
    clientNotice: { channel: 'sms', state: 'failed', failureReason: 'do_not_call' },
  }),
);

defineScene('detail-offline', async (page) => {
  await openDetail(page);
  await goOffline(page);
  await expectText(page, 'Reconnect to make changes.');
});

defineScene('detail-loading', async (page) => {
  await stubPending(page, DETAIL_PATH);
  await openPath(page, DETAIL_PATH);
  await expect(page.getByRole('heading', { name: 'Meeting', exact: true })).toBeVisible();
  await expectLoading(page);
});

defineScene('detail-error', async (page) => {
  await stubFailure(page, DETAIL_PATH);
  await openPath(page, DETAIL_PATH);
  await expectText(page, 'Try again');
});

defineScene('detail-deleted', async (page) => {
  await openPath(page, `/meetings/${crypto.randomUUID()}`);
  await expectText(page, 'This meeting is no longer here');
});

defineScene('cancel', async (page) => {
  await openDetail(page);
  await page.getByRole('button', { name: 'Cancel meeting' }).click();
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeInViewport();
});

defineScene(
  'reschedule',
  async (page) => {
    await openReschedule(page);
    await page.getByRole('radio', { name: '11:30 AM' }).click();
  },
  { isMainScreen: true, hasSheet: true },
);

defineScene('reschedule-conflict', async (page) => {
  const refusal = {
    error: 'slot_taken',
    message: 'That time was just taken.',
    nextFreeSlot: toInstant(15, '13:00'),
  };
  await stubResponse(page, `${DETAIL_PATH}/reschedule`, refusal, { status: 409, method: 'POST' });
  await openReschedule(page);
  await page.getByRole('radio', { name: '11:30 AM' }).click();
  await page.getByRole('button', { name: /^Move to/ }).click();
  await expectText(page, refusal.message);
});

defineScene('reschedule-full-day', async (page) => {
  await openReschedule(page);
  await page.getByRole('button', { name: /January 18/ }).click();
  await expectText(page, 'Monday is fully booked');
});

defineScene('reschedule-no-times', async (page) => {
  await openReschedule(page, { days: [] });
  await expectText(page, 'No free times');
});

defineScene('reschedule-loading', async (page) => {
  await stubPending(page, '/meetings/slots');
  await openReschedule(page, null);
  await expectLoading(page);
});

defineScene('reschedule-error', async (page) => {
  await stubFailure(page, '/meetings/slots');
  await openReschedule(page, null);
  await expectText(page, 'Free times didn’t load');
});

defineScene(
  'book',
  async (page) => {
    const { admin } = await createOrganisation();
    await admin.api.patch('/me', { name: 'Maya Okafor' });
    const lead = await admin.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
    await openApp(page, admin, `/leads/${lead.id}`);
    await page.getByText('Book a meeting').last().click();
    await page
      .getByRole('button', { name: /48 free times/ })
      .first()
      .click();
    await page.getByRole('radio', { name: '10:30 AM' }).click();
  },
  { isMainScreen: true, hasSheet: true },
);
