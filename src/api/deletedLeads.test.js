import { waitFor } from '@testing-library/react-native';
import { createPage, createTestStore, mockServer } from '../../test';
import { fetchProbe, getCachedProbe, probeApi } from '../../test/probeApi';
import { socketChanged } from '../app/connectivitySlice';
import { liveEventReceived } from '../realtime/liveEvents';
import { getListRows } from './cursorList';
import { getPersistedApiState } from './offlineCache';

// The listener's coalescing timer would outlive the tests.
jest.useFakeTimers({ advanceTimers: true });

const DELETED_CALL = { id: 'call-1', lead: { id: 'lead-1', name: 'Hana Sato' } };
const OTHER_CALL = { id: 'call-2', lead: { id: 'lead-10', name: 'Owen Castillo' } };
const { listProbePages } = probeApi.endpoints;

/** Caches both calls with their recordings, then reports the deletion of the first one's lead. */
async function deleteCachedLead() {
  const { store, services } = createTestStore();
  mockServer.onGet('/probes').reply(200, createPage([DELETED_CALL, OTHER_CALL]));
  await store.dispatch(listProbePages.initiate({}, { subscribe: false }));
  for (const call of [DELETED_CALL, OTHER_CALL]) {
    mockServer.onGet(`/probes/${call.id}`).reply(200, call);
    await fetchProbe(store, call.id);
    await services.audioCache.download(call.id);
  }
  store.dispatch(liveEventReceived({ type: 'lead.deleted', leadId: 'lead-1' }));
  return { store, services };
}

test('nothing of a deleted lead remains in the stored cache', async () => {
  const { store } = await deleteCachedLead();

  const persistedState = getPersistedApiState(store.getState()[probeApi.reducerPath]);

  expect(JSON.stringify(persistedState)).not.toContain('Hana Sato');
});

test('the details and rows of other leads stay cached', async () => {
  const { store } = await deleteCachedLead();

  expect(getCachedProbe(store, 'call-2')).toEqual(OTHER_CALL);
  expect(getListRows(listProbePages.select({})(store.getState()).data)).toEqual([OTHER_CALL]);
});

test('only the deleted lead’s recording is removed', async () => {
  const { services } = await deleteCachedLead();

  expect([...services.audioCache.uris.keys()]).toEqual(['call-2']);
});

test('the first connection removes the recording of a lead deleted while the app was closed', async () => {
  const { store, services } = createTestStore({ isOffline: true });
  for (const call of [OTHER_CALL, DELETED_CALL]) {
    mockServer.onGet(`/calls/${call.id}`).reply(200, call);
    await store.dispatch(
      probeApi.endpoints.getCall.initiate({ callId: call.id }, { subscribe: false }),
    );
    await services.audioCache.download(call.id);
  }
  mockServer.onGet('/calls/call-1').reply(404, { error: 'not_found', message: 'Not found.' });

  store.dispatch(socketChanged(true));

  await waitFor(() => expect([...services.audioCache.uris.keys()]).toEqual(['call-2']));
});
