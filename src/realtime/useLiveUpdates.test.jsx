import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { createTestStore, getLatestSocket, mockServer, TOKEN } from '../../test';
import { subscribeToProbe } from '../../test/probeApi';
import { socketChanged } from '../app/connectivitySlice';
import { ServicesContext } from '../app/services';
import { selectToken } from '../app/sessionSlice';
import { CLOSE_CODES, HANDSHAKE_TIMEOUT_MS, MIN_RETRY_DELAY_MS } from './eventSocket';
import { COALESCING_WINDOW_MS } from './listeners';
import { useLiveEvent } from './liveEvents';
import { POLLING_INTERVAL_MS, useLiveUpdates } from './useLiveUpdates';

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const getRequestCount = () => mockServer.history.get.length;

/** Shows probe 1, with a socket that has not connected yet. */
async function renderLiveUpdates(onLine = jest.fn()) {
  mockServer.onGet().reply(200, {});
  const { store, services } = createTestStore();
  store.dispatch(socketChanged(false));
  await subscribeToProbe(store, '1');
  mockServer.resetHistory();

  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  const useSubscriptions = () => {
    useLiveUpdates();
    useLiveEvent('call.line', onLine);
  };
  renderHook(useSubscriptions, { wrapper });
  return { store, services, socket: getLatestSocket(services) };
}

async function renderConnected(onLine) {
  const view = await renderLiveUpdates(onLine);
  act(() => view.socket.receive({ type: 'ready' }));
  await advanceTime(0);
  mockServer.resetHistory();
  return view;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the credentials go in the first message, not in the URL', async () => {
  const { services, socket } = await renderLiveUpdates();

  socket.onopen();

  expect(services.openSocket).toHaveBeenCalledWith('wss://api.leadline.example/events');
  expect(JSON.parse(socket.send.mock.calls[0][0])).toEqual({
    type: 'authenticate',
    token: TOKEN,
    organisationId: 'organisation-1',
  });
});

test('a new connection refetches the data on screen', async () => {
  const { socket } = await renderLiveUpdates();

  act(() => socket.receive({ type: 'ready' }));
  await advanceTime(0);

  expect(getRequestCount()).toBe(1);
});

test('a burst of events causes one refetch', async () => {
  const { socket } = await renderConnected();

  for (let index = 0; index < 20; index += 1) {
    socket.receive({ type: 'lead.changed', leadId: '1' });
    await advanceTime(10);
  }
  await advanceTime(COALESCING_WINDOW_MS);

  expect(getRequestCount()).toBe(1);
});

test('an event during a slow refetch causes another refetch after it', async () => {
  const { socket } = await renderConnected();
  const responseDelayMs = COALESCING_WINDOW_MS * 10;
  mockServer
    .onGet()
    .reply(() => new Promise((resolve) => setTimeout(resolve, responseDelayMs, [200, {}])));
  socket.receive({ type: 'lead.changed', leadId: '1' });
  await advanceTime(COALESCING_WINDOW_MS * 2);

  socket.receive({ type: 'lead.changed', leadId: '1' });
  await advanceTime(responseDelayMs * 2);

  expect(getRequestCount()).toBe(2);
});

test('an event about another record causes no refetch', async () => {
  const { socket } = await renderConnected();

  socket.receive({ type: 'lead.changed', leadId: '2' });
  await advanceTime(COALESCING_WINDOW_MS);

  expect(getRequestCount()).toBe(0);
});

test('a subscriber receives only events of its type', async () => {
  const onLine = jest.fn();
  const { socket } = await renderConnected(onLine);

  socket.receive({ type: 'call.partial', text: 'Hel' });
  socket.receive({ type: 'call.line', text: 'Hello' });

  expect(onLine.mock.calls).toEqual([[{ type: 'call.line', text: 'Hello' }]]);
});

test('a push event is displayed as a notification', async () => {
  const { services, socket } = await renderConnected();
  const message = { kind: 'transfer', title: 'Hana Sato', body: 'Wants a quote', callId: 'call-1' };

  socket.receive({ type: 'push', ...message });

  expect(services.notifications.display).toHaveBeenCalledWith(message);
});

test('polls while the socket is down', async () => {
  const { socket } = await renderConnected();

  act(() => socket.onclose({ code: 1006 }));
  await advanceTime(POLLING_INTERVAL_MS);

  expect(getRequestCount()).toBe(1);
});

test('does not poll while the socket is up', async () => {
  await renderConnected();

  await advanceTime(POLLING_INTERVAL_MS * 5);

  expect(getRequestCount()).toBe(0);
});

test('reconnects after a dropped connection', async () => {
  const { services, socket } = await renderConnected();

  act(() => socket.onclose({ code: 1006 }));
  await advanceTime(MIN_RETRY_DELAY_MS);

  expect(services.openSocket).toHaveBeenCalledTimes(2);
});

test('reconnects after an unanswered handshake', async () => {
  const { services } = await renderLiveUpdates();

  await advanceTime(HANDSHAKE_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(services.openSocket).toHaveBeenCalledTimes(2);
});

test('reconnects on return to the foreground', async () => {
  const { services } = await renderConnected();
  const [, changeAppState] = AppState.addEventListener.mock.calls.at(-1);
  act(() => changeAppState('background'));

  act(() => changeAppState('active'));

  expect(services.openSocket).toHaveBeenCalledTimes(2);
});

test('a revoked token signs out and does not reconnect', async () => {
  const { store, services, socket } = await renderConnected();

  act(() => socket.onclose({ code: CLOSE_CODES.TOKEN_REVOKED }));
  await advanceTime(MIN_RETRY_DELAY_MS);

  expect(selectToken(store.getState())).toBeNull();
  expect(services.openSocket).toHaveBeenCalledTimes(1);
});
