import { fireEvent, screen } from '@testing-library/react-native';
import { mockServer, renderScreen, replyNever } from '../../../../test';
import {
  createCallDetail,
  createRingingTransfer,
  createTransfer,
} from '../../../../test/builders/calls.mjs';
import { ROUTES } from '../../../navigation/routes';
import { IncomingTransferScreen } from './IncomingTransferScreen';

const CALL_URL = '/calls/call-1';
const params = {
  callId: 'call-1',
  callerName: 'Elena Marsh',
  reason: 'Asked for a person',
};

const renderNotice = (options) =>
  renderScreen(IncomingTransferScreen, { params, role: 'rep', ...options });
const serveCall = (call) => mockServer.onGet(CALL_URL).reply(200, call);

it('shows the reason, the customer’s words, the key points and the score', async () => {
  serveCall(createRingingTransfer());
  renderNotice();

  expect(await screen.findByText('Asked about financing')).toBeOnTheScreen();
  expect(screen.getByText(/Can I talk to someone about financing/)).toBeOnTheScreen();
  expect(screen.getByText('Comparing two other quotes')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 · Score 75')).toBeOnTheScreen();
});

it('shows the notification’s text while loading', () => {
  mockServer.onGet(CALL_URL).reply(replyNever);
  renderNotice();

  expect(screen.getByRole('heading', { name: 'Elena Marsh' })).toBeOnTheScreen();
  expect(screen.getByText('Asked for a person')).toBeOnTheScreen();
});

it('shows the notification’s text while offline', async () => {
  mockServer.onGet(CALL_URL).networkError();
  renderNotice({ isOffline: true });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Asked for a person')).toBeOnTheScreen();
});

it('loads the details on retry after a timeout', async () => {
  mockServer.onGet(CALL_URL).timeoutOnce();
  serveCall(createRingingTransfer());
  renderNotice();

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Answers so far')).toBeOnTheScreen();
});

it.each([
  ['Your phone is about to ring', createRingingTransfer()],
  [
    'Ringing Priya Nair',
    createRingingTransfer({
      transfer: createTransfer({ status: 'ringing', rep: { id: 'member-2', name: 'Priya Nair' } }),
    }),
  ],
  ['You’re on this call', createRingingTransfer({ transfer: createTransfer() })],
  ['This call has ended', createCallDetail()],
  [
    'The caller hung up first',
    createCallDetail({ transfer: createTransfer({ status: 'cancelled' }) }),
  ],
])('states "%s"', async (expectedStatus, call) => {
  serveCall(call);
  renderNotice();

  await screen.findByText('Asked about financing');

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it('says that a missed transfer has ended, without a link to the call', async () => {
  mockServer.onGet(CALL_URL).reply(404, { error: 'not_found', message: 'Not found.' });
  renderNotice();

  expect(await screen.findByText('This transfer has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Read transcript|Open call/ })).toBeNull();
});

it.each([
  ['Read transcript', ROUTES.LIVE_CALL, createRingingTransfer()],
  ['Open call', ROUTES.CALL_DETAIL, createCallDetail()],
])('follows "%s" to %s', async (name, expectedRouteName, call) => {
  serveCall(call);
  const { getCurrentRoute } = renderNotice();

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toEqual({ name: expectedRouteName, params: { callId: 'call-1' } });
});

it('closes on "Got it"', () => {
  mockServer.onGet(CALL_URL).reply(replyNever);
  const { getCurrentRoute } = renderNotice();

  fireEvent.press(screen.getByRole('button', { name: 'Got it' }));

  expect(getCurrentRoute().name).toBe(ROUTES.TABS);
});
