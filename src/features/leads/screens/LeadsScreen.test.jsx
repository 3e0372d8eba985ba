import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPage,
  findButton,
  getRequestBodies,
  mockServer,
  renderScreen,
  replyNever,
} from '../../../../test';
import {
  createLeadCounts,
  createLeadDetail,
  createLeadRow,
} from '../../../../test/builders/leads.mjs';
import { ROUTES } from '../../../navigation/routes';
import { LeadsScreen } from './LeadsScreen';

const MARCUS = createLeadRow();
const HANA = createLeadRow({ id: 'lead-2', name: 'Hana Sato', createdAt: '2027-01-06T00:00:00Z' });

const replyWithRows = (params, rows) =>
  mockServer.onGet('/leads', { params }).reply(200, createPage(rows));

beforeEach(() => {
  const priya = { id: 'member-2', name: 'Priya Nair', role: 'rep', status: 'active' };
  mockServer.onGet('/team').reply(200, createPage([priya]));
  mockServer.onGet('/leads/counts').reply(200, createLeadCounts());
});

test('shows placeholders while loading', async () => {
  mockServer.onGet('/leads').reply(replyNever);

  renderScreen(LeadsScreen);

  await screen.findByText('1 lead');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a row opens its lead', async () => {
  replyWithRows({}, [MARCUS]);
  const { getCurrentRoute } = renderScreen(LeadsScreen);

  fireEvent.press(await findButton(/^Marcus Bell, Contacted, .*, score 50$/));

  expect(getCurrentRoute()).toEqual({ name: ROUTES.LEAD_DETAIL, params: { leadId: 'lead-1' } });
});

test('a lead without a name shows its number', async () => {
  replyWithRows({}, [createLeadRow({ name: '' })]);

  renderScreen(LeadsScreen);

  expect(await screen.findByText('(415) 555-0137')).toBeOnTheScreen();
});

test('a total at the limit is marked as capped', async () => {
  mockServer.onGet('/leads/counts').reply(200, createLeadCounts({ total: 10_000, addedToday: 7 }));
  replyWithRows({}, [MARCUS]);

  renderScreen(LeadsScreen);

  expect(await screen.findByText('10,000+ leads · 7 added today')).toBeOnTheScreen();
});

test('the empty list offers the intake address to copy', async () => {
  replyWithRows({}, []);
  const { services } = renderScreen(LeadsScreen);

  fireEvent.press(await findButton('Copy Form intake address'));

  await screen.findByText('Form intake address copied');
  expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('/intake/'));
});

test('a representative’s empty list says that nothing is assigned', async () => {
  replyWithRows({}, []);

  renderScreen(LeadsScreen, { role: 'rep' });

  expect(await screen.findByText('No leads assigned yet')).toBeOnTheScreen();
});

test('searching asks the server', async () => {
  replyWithRows({}, [MARCUS]);
  replyWithRows({ search: 'hana' }, [HANA]);
  renderScreen(LeadsScreen);

  fireEvent.changeText(screen.getByPlaceholderText('Search name, phone or email'), 'hana');

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
});

test('a stage toggle filters the list', async () => {
  replyWithRows({}, [MARCUS]);
  replyWithRows({ stage: 'new' }, [HANA]);
  renderScreen(LeadsScreen);

  fireEvent.press(await findButton('New, 0'));

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
});

test('the filter sheet filters by owner', async () => {
  replyWithRows({}, [MARCUS]);
  replyWithRows({ ownerId: 'member-2' }, [HANA]);
  renderScreen(LeadsScreen);

  fireEvent.press(await findButton('Filters'));
  fireEvent.press(await findButton('Priya Nair'));
  fireEvent.press(await findButton('Apply'));

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
});

test('a dashboard counter replaces the current filters', async () => {
  replyWithRows({ stage: 'new' }, [MARCUS]);
  replyWithRows({ range: '7d', milestone: 'won' }, [HANA]);
  const { navigation } = renderScreen(LeadsScreen, { params: { stage: 'new' } });
  await screen.findByText('Marcus Bell');

  act(() =>
    navigation.navigate(navigation.getCurrentRoute().name, { range: '7d', milestone: 'won' }),
  );

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
  expect(await findButton('Remove filter Won · Last 7 days')).toBeOnTheScreen();
});

test('"Clear filters" leaves "No matches"', async () => {
  replyWithRows({ source: 'import' }, []);
  replyWithRows({}, [MARCUS]);
  renderScreen(LeadsScreen, { params: { source: 'import' } });

  fireEvent.press(await findButton('Clear filters'));

  expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
});

test('"Try again" loads the rows after a timeout', async () => {
  mockServer.onGet('/leads').timeoutOnce();
  mockServer.onGet('/leads').reply(200, createPage([MARCUS]));
  renderScreen(LeadsScreen);

  fireEvent.press(await findButton('Try again'));

  expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
});

test('a new lead appears without a refresh', async () => {
  mockServer.onGet('/leads').replyOnce(200, createPage([MARCUS]));
  mockServer.onGet('/leads').reply(200, createPage([HANA, MARCUS]));
  const { emitLiveEvent } = renderScreen(LeadsScreen);
  await screen.findByText('Marcus Bell');

  emitLiveEvent({ type: 'lead.changed', leadId: HANA.id });

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
});

test('offline, the rows stay and adding is disabled', async () => {
  replyWithRows({}, [MARCUS]);
  const { setOffline } = renderScreen(LeadsScreen);
  await screen.findByText('Marcus Bell');

  setOffline(true);

  expect(screen.getByText('Marcus Bell')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add lead' })).toBeDisabled();
});

test('the row’s "Pause" action pauses follow-up', async () => {
  replyWithRows({}, [MARCUS]);
  mockServer.onPatch('/leads/lead-1').reply(200, createLeadDetail());
  renderScreen(LeadsScreen);

  fireEvent(await findButton(/^Marcus Bell/), 'accessibilityAction', {
    nativeEvent: { actionName: 'Pause' },
  });

  await waitFor(() =>
    expect(getRequestBodies('patch', '/leads/lead-1')).toEqual([{ followUpPaused: true }]),
  );
});
