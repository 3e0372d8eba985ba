import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { mockServer, renderScreen } from '../../../../../test';
import { createCallDetail, createLiveCall } from '../../../../../test/builders/calls.mjs';
import { socketChanged } from '../../../../app/connectivitySlice';
import { CallScreen } from '../../screens/CallScreen';

const CALL_URL = '/calls/call-1';
const TEXT = 'How old is the roof?';
const PARTIAL_EVENT = { type: 'call.partial', callId: 'call-1', speaker: 'agent', text: 'How old' };
const LINE_EVENT = { ...PARTIAL_EVENT, type: 'call.line', position: 12, atSec: 56, text: TEXT };

async function renderLiveCall(overrides) {
  mockServer.onGet(CALL_URL).reply(200, createLiveCall(overrides));
  const result = renderScreen(CallScreen, { params: { callId: 'call-1' } });
  await screen.findByText('Qualifying');
  return result;
}

function scrollTo(y) {
  fireEvent.scroll(screen.getByLabelText('Live transcript'), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 1000 },
      layoutMeasurement: { height: 400 },
    },
  });
}

it.each([
  ['queued', 'Queued'],
  ['ringing', 'Ringing'],
])('shows a %s call as "%s"', async (status, name) => {
  await renderLiveCall({ status, answeredAt: null, lines: [], markers: [] });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('shows the unfinished words of a speaker', async () => {
  const { emitLiveEvent } = await renderLiveCall();

  emitLiveEvent(PARTIAL_EVENT);

  expect(await screen.findByText('speaking')).toBeOnTheScreen();
});

it('replaces the unfinished words with the finished line', async () => {
  const { emitLiveEvent } = await renderLiveCall();
  emitLiveEvent(PARTIAL_EVENT);

  emitLiveEvent(LINE_EVENT);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('speaking')).toBeNull();
});

it('ignores the lines of another call', async () => {
  const { emitLiveEvent } = await renderLiveCall();

  emitLiveEvent({ ...LINE_EVENT, callId: 'call-2' });

  expect(screen.queryByText(TEXT)).toBeNull();
});

it('keeps a streamed line that a later response lacks', async () => {
  const { emitLiveEvent } = await renderLiveCall();
  mockServer.onGet(CALL_URL).reply(200, createLiveCall({ score: 75 }));
  emitLiveEvent(LINE_EVENT);

  emitLiveEvent({ type: 'call.changed', callId: 'call-1' });

  await screen.findByRole('button', { name: /score 75/ });
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

it('shows a streamed marker', async () => {
  const { emitLiveEvent } = await renderLiveCall();

  emitLiveEvent({
    type: 'call.marker',
    callId: 'call-1',
    position: 12,
    atSec: 56,
    markerType: 'meeting_booked',
    detail: 'Friday at 10 AM',
  });

  expect(await screen.findByText('Meeting booked · Friday at 10 AM')).toBeOnTheScreen();
});

it('announces finished lines only', async () => {
  const { emitLiveEvent } = await renderLiveCall();
  AccessibilityInfo.announceForAccessibility.mockClear();

  emitLiveEvent(PARTIAL_EVENT);
  emitLiveEvent(LINE_EVENT);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[`Ava: ${TEXT}`]]),
  );
});

it('expands the score to the answers', async () => {
  await renderLiveCall();

  fireEvent.press(screen.getByRole('button', { name: 'Qualifying, 2 of 4 answered, score 50' }));

  expect(screen.getByLabelText('How old is your roof? Not answered')).toBeOnTheScreen();
});

it('offers "Jump to latest" after scrolling up', async () => {
  await renderLiveCall();
  scrollTo(600);

  scrollTo(200);

  expect(screen.getByRole('button', { name: 'Jump to latest' })).toBeOnTheScreen();
});

it('keeps following while it scrolls down to a new line', async () => {
  await renderLiveCall();

  scrollTo(200);

  expect(screen.queryByRole('button', { name: 'Jump to latest' })).toBeNull();
});

it('keeps the text and shows "Reconnecting" when the socket closes', async () => {
  const { store } = await renderLiveCall();

  act(() => {
    store.dispatch(socketChanged(false));
  });

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  expect(screen.getByText('Sure, I have a few minutes.')).toBeOnTheScreen();
});

it('does not claim that the call is in progress while offline', async () => {
  const { setOffline } = await renderLiveCall();

  setOffline(true);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText('In progress')).toBeNull();
});

it('switches to Call Detail when the call ends', async () => {
  const { emitLiveEvent } = await renderLiveCall();
  mockServer.onGet(CALL_URL).reply(200, createCallDetail());

  emitLiveEvent({ type: 'call.changed', callId: 'call-1' });

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
