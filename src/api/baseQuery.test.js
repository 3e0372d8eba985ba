import { createTestStore, mockServer, TOKEN } from '../../test';
import { fetchProbe, probeApi } from '../../test/probeApi';
import { selectIsOffline } from '../app/connectivitySlice';
import { selectToken } from '../app/sessionSlice';
import { getErrorMessage } from './errors';

const createProbe = (store) => store.dispatch(probeApi.endpoints.createProbe.initiate({ a: 1 }));
const getIdempotencyKeys = () =>
  mockServer.history.post.map(({ headers }) => headers['Idempotency-Key']);

test('a request carries the token, the organisation and a 15-second timeout', async () => {
  mockServer.onGet().reply(200, {});
  const { store } = createTestStore();

  await fetchProbe(store, '1');

  expect(mockServer.history.get[0]).toMatchObject({
    headers: { Authorization: `Bearer ${TOKEN}`, 'X-Organisation-Id': 'organisation-1' },
    timeout: 15_000,
  });
});

test('a refusal keeps its code and additional data', async () => {
  mockServer.onPost().reply(409, { error: 'slot_taken', message: 'Taken.', nextFreeSlot: '10:30' });
  const { store } = createTestStore();

  const { error } = await createProbe(store);

  expect(error).toMatchObject({ status: 409, code: 'slot_taken', data: { nextFreeSlot: '10:30' } });
});

test('an HTML error page is not shown to the user', async () => {
  mockServer.onGet().reply(500, '<h1>Server Error</h1>');
  const { store } = createTestStore();

  const { error } = await fetchProbe(store, '1');

  expect(getErrorMessage(error)).toMatch(/^Something went wrong/);
});

test('a 403 does not sign out', async () => {
  mockServer.onGet().reply(403, { error: 'forbidden', message: 'No.' });
  const { store } = createTestStore();

  await fetchProbe(store, '1');

  expect(selectToken(store.getState())).toBe(TOKEN);
});

test('a proxy’s 502 counts as offline', async () => {
  mockServer.onGet().reply(502, 'Bad Gateway');
  const { store } = createTestStore();

  await fetchProbe(store, '1');

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a response after a connection failure counts as online', async () => {
  mockServer.onGet().networkErrorOnce();
  mockServer.onGet().reply(200, {});
  const { store } = createTestStore();
  await fetchProbe(store, '1');

  await fetchProbe(store, '1');

  expect(selectIsOffline(store.getState())).toBe(false);
});

test('a retry after a timeout repeats the idempotency key', async () => {
  mockServer.onPost().timeout();
  const { store } = createTestStore();
  await createProbe(store);

  await createProbe(store);

  const [firstKey, secondKey] = getIdempotencyKeys();
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('the same request after a success has a new idempotency key', async () => {
  mockServer.onPost().reply(201, {});
  const { store } = createTestStore();
  await createProbe(store);

  await createProbe(store);

  const [firstKey, secondKey] = getIdempotencyKeys();
  expect(secondKey).not.toBe(firstKey);
});
