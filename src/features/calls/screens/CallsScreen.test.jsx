import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, mockServer, renderScreen, replyNever } from '../../../../test';
import {
  createCallRow,
  createLiveCall,
  createUnansweredCall,
} from '../../../../test/builders/calls.mjs';
import { ROUTES } from '../../../navigation/routes';
import { CallsScreen } from './CallsScreen';

const findRow = () => screen.findByRole('button', { name: /^Elena Marsh, Outbound call/ });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getLatestParams = () =>
  mockServer.history.get.findLast(({ url, params }) => url === '/calls' && !params.live).params;

function serveCalls(endedCalls, liveCalls = []) {
  mockServer
    .onGet('/calls')
    .reply(({ params }) => [200, createPage(params.live ? liveCalls : endedCalls)]);
}

beforeEach(() => {
  mockServer.onGet('/calls/totals').reply(200, { callCount: 22, answeredCount: 16 });
  mockServer.onGet('/agents').reply(
    200,
    createPage([
      { id: 'agent-1', name: 'Ava' },
      { id: 'agent-2', name: 'Miles' },
    ]),
  );
});

describe('rows', () => {
  it('shows the totals of today', async () => {
    serveCalls([]);
    renderScreen(CallsScreen);

    expect(await screen.findByText('22 today · 16 answered')).toBeOnTheScreen();
  });

  it('reads a row as one sentence, in the organisation’s time zone', async () => {
    serveCalls([createCallRow()]);
    renderScreen(CallsScreen);

    expect(await findRow()).toHaveAccessibleName(
      'Elena Marsh, Outbound call at 11:07 AM, Ava, 3:24, To Daniel, Transferred',
    );
  });

  it.each([
    ['+14155550164', '(415) 555-0164'],
    ['', 'Withheld number'],
  ])('names an unknown caller with the phone "%s" as %s', async (phone, expectedName) => {
    serveCalls([createCallRow({ lead: null, phone })]);
    renderScreen(CallsScreen);

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });

  it('says when an unanswered call is retried', async () => {
    serveCalls([createUnansweredCall({ nextAttemptAt: '2099-03-12T20:00:00Z' })]);
    renderScreen(CallsScreen);

    expect(await screen.findByText('Ava · Retry Mar 12, 2099')).toBeOnTheScreen();
  });

  it('opens Call Detail from a row', async () => {
    serveCalls([createCallRow()]);
    const { getCurrentRoute } = renderScreen(CallsScreen);

    fireEvent.press(await findRow());

    expect(getCurrentRoute()).toEqual({ name: ROUTES.CALL_DETAIL, params: { callId: 'call-1' } });
  });

  it('does not make a transfer that the representative missed a button', async () => {
    serveCalls([createCallRow({ canOpen: false })]);
    renderScreen(CallsScreen, { role: 'rep' });

    await screen.findByText('Ava · Transfer not taken');

    expect(screen.queryByRole('button', { name: /^Elena Marsh/ })).toBeNull();
  });
});

it('loads the next page at the end of the list', async () => {
  const nextCall = createCallRow({ id: 'call-2', lead: null });
  mockServer.onGet('/calls').reply(({ params: { live, cursor } }) => {
    const page = cursor ? createPage([nextCall]) : createPage([createCallRow()], 'page-2');
    return [200, live ? createPage([]) : page];
  });

  renderScreen(CallsScreen);

  expect(await screen.findByText('(415) 555-0164')).toBeOnTheScreen();
});

describe('live calls', () => {
  it('opens the live call from its pinned card', async () => {
    serveCalls([], [createLiveCall()]);
    const { getCurrentRoute } = renderScreen(CallsScreen);

    fireEvent.press(
      await screen.findByRole('button', { name: /^Live call with Elena Marsh, In progress/ }),
    );

    expect(getCurrentRoute()).toEqual({ name: ROUTES.LIVE_CALL, params: { callId: 'call-1' } });
  });

  it('shows each streamed line on the card', async () => {
    serveCalls([], [createLiveCall()]);
    const { emitLiveEvent } = renderScreen(CallsScreen);
    await screen.findByText('“Yes, we bought it three years ago.”');

    emitLiveEvent({ type: 'call.line', callId: 'call-1', position: 12, text: 'And the roof?' });

    expect(await screen.findByText('“And the roof?”')).toBeOnTheScreen();
  });

  it('unpins live calls while offline', async () => {
    serveCalls([], [createLiveCall()]);
    const { setOffline } = renderScreen(CallsScreen);
    await screen.findByText('In progress');

    setOffline(true);

    expect(screen.queryByText('In progress')).toBeNull();
  });
});

describe('filters', () => {
  beforeEach(() => serveCalls([createCallRow()]));

  it('sends a quick toggle to the server', async () => {
    renderScreen(CallsScreen);
    await findRow();

    pressButton('Inbound');

    await waitFor(() => expect(getLatestParams()).toEqual({ direction: 'inbound', live: false }));
  });

  it('sends the search text to the server', async () => {
    renderScreen(CallsScreen);
    pressButton('Search calls');

    fireEvent.changeText(screen.getByRole('searchbox'), ' elena ');

    await waitFor(() => expect(getLatestParams()).toEqual({ search: 'elena', live: false }));
  });

  it('ends the search when a dashboard counter sets the filters', async () => {
    const { navigation, getCurrentRoute } = renderScreen(CallsScreen);
    pressButton('Search calls');
    fireEvent.changeText(screen.getByRole('searchbox'), 'elena');
    await waitFor(() => expect(getLatestParams().search).toBe('elena'));

    act(() => navigation.navigate(getCurrentRoute().name, { range: '7d' }));

    await waitFor(() => expect(getLatestParams()).toEqual({ range: '7d', live: false }));
  });

  it('applies an agent from the filter sheet', async () => {
    renderScreen(CallsScreen);
    await findRow();
    pressButton('Filters');

    fireEvent.press(await screen.findByRole('button', { name: 'Miles' }));
    pressButton('Apply');

    await waitFor(() => expect(getLatestParams()).toEqual({ agentId: 'agent-2', live: false }));
  });

  it('removes one filter of a dashboard counter and keeps the others', async () => {
    renderScreen(CallsScreen, { params: { range: '7d', answered: 'true' } });
    await findRow();

    pressButton('Remove filter Last 7 days');

    await waitFor(() => expect(getLatestParams()).toEqual({ answered: 'true', live: false }));
  });
});

describe('states', () => {
  it('shows placeholders while loading', () => {
    mockServer.onGet('/calls').reply(replyNever);
    renderScreen(CallsScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['admin', /^Every call your agent makes/],
    ['rep', 'Calls transferred to you appear here.'],
  ])('explains an empty list to the role %s', async (role, expectedMessage) => {
    serveCalls([]);
    renderScreen(CallsScreen, { role });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('clears the filters from "No matches"', async () => {
    serveCalls([]);
    renderScreen(CallsScreen, { params: { status: 'failed' } });

    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });

  it('loads on retry after a timeout', async () => {
    mockServer.onGet('/calls').timeout();
    renderScreen(CallsScreen);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    serveCalls([createCallRow()]);

    fireEvent.press(retryButton);

    expect(await findRow()).toBeOnTheScreen();
  });

  it('keeps its rows under the offline banner', async () => {
    serveCalls([createCallRow()]);
    const { setOffline } = renderScreen(CallsScreen);
    await findRow();

    setOffline(true);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(await findRow()).toBeOnTheScreen();
  });

  it('asks for a connection when nothing is cached', async () => {
    mockServer.onGet('/calls').networkError();
    renderScreen(CallsScreen, { isOffline: true });

    expect(await screen.findByText('Connect to load this')).toBeOnTheScreen();
  });
});
