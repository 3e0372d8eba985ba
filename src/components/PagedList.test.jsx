import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createPage, mockServer, renderScreen, replyNever } from '../../test';
import { probeApi } from '../../test/probeApi';
import { PagedList } from './PagedList';
import { Screen } from './Screen';

const HANA = { id: '1', name: 'Hana Sato' };
const OWEN = { id: '2', name: 'Owen Castillo' };

function ListScreen({ route }) {
  const search = route.params?.search ?? '';
  const query = probeApi.useListProbePagesInfiniteQuery({ search });
  return (
    <Screen title="Rows" query={query}>
      <PagedList
        query={query}
        renderItem={({ item }) => <Text>{item.name}</Text>}
        emptyView={<Text>No rows yet</Text>}
        isFiltered={search !== ''}
      />
    </Screen>
  );
}

const LEAD_CHANGED = { type: 'lead.changed', leadId: '2' };

test('shows placeholders while the first page loads', () => {
  mockServer.onGet('/probes').reply(replyNever);

  renderScreen(ListScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty view without rows', async () => {
  mockServer.onGet('/probes').reply(200, createPage([]));

  renderScreen(ListScreen);

  expect(await screen.findByText('No rows yet')).toBeOnTheScreen();
});

test('shows "No matches" when a filter leaves no rows', async () => {
  mockServer.onGet('/probes', { params: { search: 'zoe' } }).reply(200, createPage([]));

  renderScreen(ListScreen, { params: { search: 'zoe' } });

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('loads the next page with its cursor when the end is in view', async () => {
  mockServer.onGet('/probes', { params: { cursor: 'page-2' } }).reply(200, createPage([OWEN]));
  mockServer.onGet('/probes', { params: {} }).reply(200, createPage([HANA], 'page-2'));

  renderScreen(ListScreen);

  expect(await screen.findByText(OWEN.name)).toBeOnTheScreen();
  expect(screen.getByText(HANA.name)).toBeOnTheScreen();
});

test('"Try again" loads the rows after a timeout', async () => {
  mockServer.onGet('/probes').timeoutOnce();
  mockServer.onGet('/probes').reply(200, createPage([HANA]));
  renderScreen(ListScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(HANA.name)).toBeOnTheScreen();
});

test('a live event refetches the rows', async () => {
  mockServer.onGet('/probes').replyOnce(200, createPage([HANA]));
  mockServer.onGet('/probes').reply(200, createPage([OWEN, HANA]));
  const { emitLiveEvent } = renderScreen(ListScreen);
  await screen.findByText(HANA.name);

  emitLiveEvent(LEAD_CHANGED);

  expect(await screen.findByText(OWEN.name)).toBeOnTheScreen();
});

test('a failed refetch keeps the rows under an alert', async () => {
  mockServer.onGet('/probes').replyOnce(200, createPage([HANA]));
  mockServer.onGet('/probes').reply(500);
  const { emitLiveEvent } = renderScreen(ListScreen);
  await screen.findByText(HANA.name);

  emitLiveEvent(LEAD_CHANGED);

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText(HANA.name)).toBeOnTheScreen();
});

test('an unreachable server keeps the rows under the offline banner', async () => {
  mockServer.onGet('/probes').replyOnce(200, createPage([HANA]));
  mockServer.onGet('/probes').networkError();
  const { emitLiveEvent } = renderScreen(ListScreen);
  await screen.findByText(HANA.name);

  emitLiveEvent(LEAD_CHANGED);

  expect(await screen.findByText(/Showing what was saved/)).toBeOnTheScreen();
  expect(screen.getByText(HANA.name)).toBeOnTheScreen();
});

test('asks for a connection when offline with nothing cached', async () => {
  mockServer.onGet('/probes').networkError();

  renderScreen(ListScreen, { isOffline: true });

  expect(await screen.findByText('Connect to load this')).toBeOnTheScreen();
});

test('a 403 shows who has access', async () => {
  mockServer.onGet('/probes').reply(403, { error: 'forbidden', message: 'Only administrators.' });

  renderScreen(ListScreen);

  expect(await screen.findByText('Only administrators.')).toBeOnTheScreen();
});

test('a 404 replaces the cached rows', async () => {
  mockServer.onGet('/probes').replyOnce(200, createPage([HANA]));
  mockServer.onGet('/probes').reply(404, { error: 'not_found', message: 'Not found.' });
  const { emitLiveEvent } = renderScreen(ListScreen);
  await screen.findByText(HANA.name);

  emitLiveEvent(LEAD_CHANGED);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  expect(screen.queryByText(HANA.name)).toBeNull();
});
