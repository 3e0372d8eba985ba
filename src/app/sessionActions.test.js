import { waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createFakeServices,
  createMembership,
  createTestStore,
  mockServer,
  TOKEN,
} from '../../test';
import { fetchProbe, getCachedProbe } from '../../test/probeApi';
import { appearanceChanged, selectAppearance } from './preferencesSlice';
import { loadAccount, restoreSession, signIn, signOut, switchOrganisation } from './sessionActions';
import { selectOrganisationId, selectToken } from './sessionSlice';

// The store's persistence timer would outlive the tests.
jest.useFakeTimers();

const HANA = { id: '1', name: 'Hana Sato' };
const SESSION_DATA_PATTERN = /Hana|Brightfield|maya@|test-token|test-intake-secret/;

const getStoredText = (services) => [...services.storage.values.values()].join();

/** Returns a session with a stored lead and a cached recording. */
async function createUsedSession() {
  mockServer.onGet('/probes/1').reply(200, HANA);
  const services = createFakeServices({ token: TOKEN });
  const { store, startPersistence } = createTestStore({ services });
  await startPersistence();
  await fetchProbe(store, '1');
  await services.audioCache.download('call-1', 'https://api.leadline.example/audio');
  await waitFor(() => expect(getStoredText(services)).toContain(HANA.name));
  return { store, services };
}

/** Starts a request and returns a function that delivers its response. */
async function startLateRequest(store) {
  const { request, resolveReply } = await new Promise((resolveStart) => {
    mockServer
      .onGet('/probes/2')
      .reply(() => new Promise((resolve) => resolveStart({ request, resolveReply: resolve })));
    const request = fetchProbe(store, '2');
  });
  return async (...reply) => {
    resolveReply(reply);
    await request;
    // The request's promise settles on sign-out, before the response has been handled.
    await jest.advanceTimersByTimeAsync(0);
  };
}

async function expectNoSessionData({ store, services }) {
  expect(JSON.stringify(store.getState())).not.toMatch(SESSION_DATA_PATTERN);
  expect(getStoredText(services)).not.toMatch(SESSION_DATA_PATTERN);
  expect(await services.keychain.getToken()).toBeNull();
  expect(services.audioCache.uris.size).toBe(0);
  expect(services.notifications.cancelAll).toHaveBeenCalled();
}

beforeEach(() => mockServer.onDelete('/auth/session').networkError());

test('the token is never written to storage', async () => {
  const { services } = await createUsedSession();

  expect(getStoredText(services)).not.toContain(TOKEN);
});

describe('signing out', () => {
  test('offline leaves nothing on the phone', async () => {
    const session = await createUsedSession();

    await session.store.dispatch(signOut());

    await expectNoSessionData(session);
  });

  test('after a 401 leaves nothing on the phone', async () => {
    const session = await createUsedSession();
    mockServer.onGet('/probes/2').reply(401, { error: 'unauthenticated', message: 'Sign in.' });

    await fetchProbe(session.store, '2');

    await waitFor(() => expectNoSessionData(session));
  });

  test('asks the server to revoke the token', async () => {
    const { store } = createTestStore();

    await store.dispatch(signOut());

    await waitFor(() =>
      expect(mockServer.history.delete[0].headers.Authorization).toBe(`Bearer ${TOKEN}`),
    );
  });

  test('continues when a step fails', async () => {
    const { store, services } = await createUsedSession();
    services.audioCache.clear.mockRejectedValue(new Error('The disk is read-only.'));

    await store.dispatch(signOut());

    expect(await services.keychain.getToken()).toBeNull();
    expect(getStoredText(services)).not.toMatch(SESSION_DATA_PATTERN);
  });

  test('keeps the appearance', async () => {
    const { store } = createTestStore();
    store.dispatch(appearanceChanged('dark'));

    await store.dispatch(signOut());

    expect(selectAppearance(store.getState())).toBe('dark');
  });
});

describe('a late response to the previous user', () => {
  test('does not reach the next user’s cache', async () => {
    const { store } = createTestStore();
    const deliverResponse = await startLateRequest(store);
    await store.dispatch(signOut());
    await store.dispatch(signIn('next-token'));

    await deliverResponse(200, HANA);

    expect(JSON.stringify(store.getState())).not.toMatch(SESSION_DATA_PATTERN);
  });

  test('does not sign the next user out', async () => {
    const { store } = createTestStore();
    const deliverResponse = await startLateRequest(store);
    await store.dispatch(signOut());
    await store.dispatch(signIn('next-token'));

    await deliverResponse(401, { error: 'unauthenticated', message: 'Sign in.' });

    expect(selectToken(store.getState())).toBe('next-token');
  });
});

test('a launch without a token removes the stored data', async () => {
  const session = await createUsedSession();
  await session.services.keychain.clearToken();

  await session.store.dispatch(restoreSession());

  await expectNoSessionData(session);
});

describe('organisations', () => {
  const otherMembership = createMembership({ id: 'member-2', orgId: 'organisation-2' });

  test('switching discards the previous organisation’s data', async () => {
    const { store, services } = await createUsedSession();

    await store.dispatch(switchOrganisation('organisation-2'));

    expect(getCachedProbe(store, '1')).toBeUndefined();
    expect(services.audioCache.uris.size).toBe(0);
  });

  test('a new membership does not switch the organisation', async () => {
    const memberships = [otherMembership, createMembership()];
    mockServer.onGet('/auth/session').reply(200, createAccount({ memberships }));
    const { store } = createTestStore();

    await store.dispatch(loadAccount());

    expect(selectOrganisationId(store.getState())).toBe('organisation-1');
  });

  test('a removed member moves to their other organisation', async () => {
    mockServer.onGet('/auth/session').reply(200, createAccount({ memberships: [otherMembership] }));
    const { store } = createTestStore();

    store.dispatch(loadAccount());

    await waitFor(() => expect(selectOrganisationId(store.getState())).toBe('organisation-2'));
  });
});
