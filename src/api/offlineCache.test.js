import { renderHook, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Provider } from 'react-redux';
import { createPage, createTestStore, mockServer, replyNever } from '../../test';
import { fetchProbe, getCachedProbe, probeApi, subscribeToProbe } from '../../test/probeApi';
import { useCachedListRow } from './cursorList';
import {
  getPersistedApiState,
  MAX_CACHED_QUERY_COUNT,
  MAX_PERSISTED_LENGTH,
  MAX_PERSISTED_PAGE_COUNT,
} from './offlineCache';
import { TAGS } from './tags';

// The store's persistence timer would outlive the tests.
jest.useFakeTimers();

const HANA = { id: '1', name: 'Hana Sato' };

const invalidateLeads = (store) => store.dispatch(probeApi.util.invalidateTags([TAGS.LEAD]));
const listPersistedQueries = (store) =>
  Object.values(getPersistedApiState(store.getState().api).queries);

test('a result survives a restart', async () => {
  mockServer.onGet().reply(200, HANA);
  const { store, services, startPersistence } = createTestStore();
  await startPersistence();
  await fetchProbe(store, '1');
  await waitFor(() => expect([...services.storage.values.values()].join()).toContain(HANA.name));

  const restarted = createTestStore({ services });
  await restarted.startPersistence();

  expect(getCachedProbe(restarted.store, '1')).toEqual(HANA);
});

test('a result that no screen shows survives its invalidation', async () => {
  mockServer.onGet().reply(200, HANA);
  const { store } = createTestStore();
  await fetchProbe(store, '1');

  invalidateLeads(store);

  expect(getCachedProbe(store, '1')).toEqual(HANA);
});

test('invalidation evicts unused results beyond the limit', async () => {
  mockServer.onGet().reply(200, HANA);
  const { store } = createTestStore();
  for (let index = 0; index < MAX_CACHED_QUERY_COUNT + 5; index += 1) {
    await fetchProbe(store, String(index));
  }

  invalidateLeads(store);

  expect(Object.keys(store.getState().api.queries)).toHaveLength(MAX_CACHED_QUERY_COUNT);
});

test('a result is stored while its refetch is pending', async () => {
  mockServer.onGet().replyOnce(200, HANA);
  mockServer.onGet().reply(replyNever);
  const { store } = createTestStore();
  await subscribeToProbe(store, '1');

  invalidateLeads(store);

  expect(listPersistedQueries(store)).toMatchObject([{ status: 'fulfilled', data: HANA }]);
});

test('a record that the server reports deleted is not stored', async () => {
  mockServer.onGet().replyOnce(200, HANA);
  mockServer.onGet().reply(404, { error: 'not_found', message: 'Not found.' });
  const { store } = createTestStore();
  const subscription = subscribeToProbe(store, '1');
  await subscription;

  await subscription.refetch();

  expect(listPersistedQueries(store)).toEqual([]);
});

test('an oversized result is left out without displacing the others', async () => {
  mockServer.onGet('/probes/1').reply(200, HANA);
  mockServer.onGet('/probes/2').reply(200, { text: 'x'.repeat(MAX_PERSISTED_LENGTH) });
  const { store } = createTestStore();

  await fetchProbe(store, '1');
  await fetchProbe(store, '2');

  expect(listPersistedQueries(store)).toMatchObject([{ data: HANA }]);
});

test('only the first pages of a list are stored', async () => {
  mockServer.onGet().reply(200, createPage([HANA], 'next-cursor'));
  const { store } = createTestStore();
  const { initiate } = probeApi.endpoints.listProbePages;

  for (let index = 0; index <= MAX_PERSISTED_PAGE_COUNT; index += 1) {
    await store.dispatch(initiate({}, { direction: 'forward' }));
  }

  expect(listPersistedQueries(store)[0].data.pages).toHaveLength(MAX_PERSISTED_PAGE_COUNT);
});

test('a record that was never opened is found in a cached list', async () => {
  mockServer.onGet().reply(200, createPage([HANA]));
  const { store } = createTestStore();
  await store.dispatch(probeApi.endpoints.listProbePages.initiate({ stage: 'new' }));
  const wrapper = ({ children }) => createElement(Provider, { store }, children);

  const { result } = renderHook(() => useCachedListRow('listProbePages', '1'), { wrapper });

  expect(result.current).toEqual(HANA);
});
