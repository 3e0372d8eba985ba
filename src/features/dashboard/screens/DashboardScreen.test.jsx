import { fireEvent, screen } from '@testing-library/react-native';
import { findButton, mockServer, renderScreen, replyNever } from '../../../../test';
import {
  createCounters,
  createDashboard,
  createLiveCallSummary,
} from '../../../../test/builders/dashboard.mjs';
import { ROUTES } from '../../../navigation/routes';
import { DashboardScreen } from './DashboardScreen';

const EMPTY_CHECKLIST = {
  agentId: null,
  hasActiveAgent: false,
  hasPhoneNumber: false,
  hasFormLead: false,
};

function renderDashboard(overrides, { profile, ...options } = {}) {
  mockServer.onGet('/me').reply(200, { transferPhone: '+14155550101', away: false, ...profile });
  mockServer
    .onGet('/dashboard', { params: { range: '7d' } })
    .reply(200, createDashboard(overrides));
  return renderScreen(DashboardScreen, options);
}

test('shows placeholders while loading', () => {
  mockServer.onGet('/dashboard').reply(replyNever);

  renderScreen(DashboardScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('"Try again" loads the figures after a timeout', async () => {
  mockServer.onGet('/dashboard').timeoutOnce();
  mockServer.onGet('/dashboard').reply(200, createDashboard());
  renderScreen(DashboardScreen);

  fireEvent.press(await findButton('Try again'));

  expect(await findButton('New leads, 0')).toBeOnTheScreen();
});

test('asks for a connection when offline with nothing cached', async () => {
  mockServer.onGet('/dashboard').networkError();

  renderScreen(DashboardScreen, { isOffline: true });

  expect(await screen.findByText('Connect to load this')).toBeOnTheScreen();
});

test('a counter states its change from the previous period', async () => {
  renderDashboard({
    counters: createCounters({ calls: 25, answeredRate: 72 }),
    previousCounters: createCounters({ calls: 50, answeredRate: 74 }),
  });

  expect(await findButton('Answered, 72%, down 2 on the previous period')).toBeOnTheScreen();
});

test('the answered rate is not compared with a period without calls', async () => {
  renderDashboard({ counters: createCounters({ calls: 1, answeredRate: 100 }) });

  expect(await findButton('Answered, 100%')).toBeOnTheScreen();
});

test.each([
  ['admin', 'New leads', ROUTES.LEADS, {}],
  ['admin', 'Calls', ROUTES.CALLS, {}],
  ['admin', 'Answered', ROUTES.CALLS, { answered: 'true', direction: 'outbound' }],
  ['admin', 'Qualified', ROUTES.LEADS, { milestone: 'qualified' }],
  ['admin', 'Meetings', ROUTES.MEETINGS, {}],
  ['admin', 'Deals won', ROUTES.LEADS, { milestone: 'won' }],
  ['rep', 'Transfers', ROUTES.CALLS, { includeMissed: 'true' }],
  ['rep', 'Accepted', ROUTES.CALLS, { answered: 'true' }],
])('the %s’s "%s" counter opens its filtered list', async (role, label, tabName, filters) => {
  const { getCurrentRoute } = renderDashboard({}, { role });

  fireEvent.press(await findButton(new RegExp(`^${label}, 0`)));

  expect(getCurrentRoute().params).toEqual({
    screen: tabName,
    params: { range: '7d', ...filters },
  });
});

test('choosing a range shows its figures', async () => {
  const today = createDashboard({ range: 'today', counters: createCounters({ newLeads: 7 }) });
  mockServer.onGet('/dashboard', { params: { range: 'today' } }).reply(200, today);
  renderDashboard();

  fireEvent.press(await screen.findByRole('tab', { name: 'Today' }));

  expect(await findButton(/^New leads, 7/)).toBeOnTheScreen();
});

test('a range that fails to load does not show another range’s figures', async () => {
  mockServer.onGet('/dashboard', { params: { range: 'today' } }).reply(500);
  renderDashboard();

  fireEvent.press(await screen.findByRole('tab', { name: 'Today' }));

  await findButton('Try again');
  expect(screen.queryByRole('button', { name: /^New leads/ })).toBeNull();
});

test('a live event updates the counters', async () => {
  mockServer.onGet('/dashboard').replyOnce(200, createDashboard());
  const { emitLiveEvent } = renderDashboard({ counters: createCounters({ newLeads: 1 }) });
  await findButton('New leads, 0');

  emitLiveEvent({ type: 'lead.changed', leadId: 'lead-1' });

  expect(await findButton(/^New leads, 1/)).toBeOnTheScreen();
});

test('the checklist starts with creating an agent', async () => {
  const { getCurrentRoute } = renderDashboard({ checklist: EMPTY_CHECKLIST });

  fireEvent.press(await findButton(/^Create an agent/));

  expect(getCurrentRoute().name).toBe(ROUTES.NEW_AGENT);
});

test('creating an agent completes the first step of the checklist', async () => {
  renderDashboard({ checklist: { ...EMPTY_CHECKLIST, agentId: 'agent-1' } });

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('the checklist asks to switch on an inactive agent that has a number', async () => {
  const { getCurrentRoute } = renderDashboard({
    checklist: { ...EMPTY_CHECKLIST, agentId: 'agent-1', hasPhoneNumber: true },
  });

  fireEvent.press(await findButton(/^Switch your agent on/));

  expect(getCurrentRoute()).toEqual({ name: ROUTES.AGENT_EDITOR, params: { agentId: 'agent-1' } });
});

test('a completed checklist is hidden', async () => {
  renderDashboard({
    checklist: {
      agentId: 'agent-1',
      hasActiveAgent: true,
      hasPhoneNumber: true,
      hasFormLead: true,
    },
  });

  await findButton('New leads, 0');
  expect(screen.queryByText('Get your first call')).toBeNull();
});

test('the live call strip opens the call', async () => {
  const { getCurrentRoute } = renderDashboard({
    liveCallCount: 1,
    latestLiveCall: createLiveCallSummary(),
  });

  fireEvent.press(await findButton('Ava is on a call, Owen Castillo'));

  expect(getCurrentRoute()).toEqual({ name: ROUTES.LIVE_CALL, params: { callId: 'call-1' } });
});

test('the chart has a summary for screen readers', async () => {
  renderDashboard({
    callsPerDay: [
      { date: '2027-01-06', total: 5, answered: 3 },
      { date: '2027-01-07', total: 2, answered: 1 },
    ],
  });

  expect(await screen.findByLabelText('7 calls in the last 2 days, 4 answered')).toBeOnTheScreen();
});

test('a representative sees their own figures without team activity', async () => {
  renderDashboard({ teamActivity: null }, { role: 'rep' });

  await findButton('New leads, 0');
  expect(screen.getByText('Brightfield Solar · Your figures')).toBeOnTheScreen();
  expect(screen.queryByText('Team activity')).toBeNull();
});

test.each([
  [
    'without a transfer number',
    { transferPhone: '' },
    /Add your transfer number/,
    ROUTES.AVAILABILITY,
  ],
  ['who is away', { away: true }, /You’re away/, ROUTES.SETTINGS],
])('a representative %s is told why no transfers come', async (_case, profile, name, routeName) => {
  const { getCurrentRoute } = renderDashboard({}, { role: 'rep', profile });

  fireEvent.press(await findButton(name));

  expect(getCurrentRoute().name).toBe(routeName);
});
