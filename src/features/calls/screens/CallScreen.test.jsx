import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, mockServer, renderScreen, replyNever } from '../../../../test';
import {
  createCallAnswers,
  createCallDetail,
  createCallLead,
  createCallRow,
  createMissingRecording,
  createTransfer,
  createUnansweredCall,
} from '../../../../test/builders/calls.mjs';
import { ROUTES } from '../../../navigation/routes';
import { CallScreen } from './CallScreen';
import { CallsScreen } from './CallsScreen';

const CALL_URL = '/calls/call-1';
const params = { callId: 'call-1' };

function renderCall(call) {
  mockServer.onGet(CALL_URL).reply(200, call);
  return renderScreen(CallScreen, { params });
}

describe('results', () => {
  it('shows the qualification, the transfer target and the highlights', async () => {
    renderCall(createCallDetail());

    expect(await screen.findByText('4 of 4 answered')).toBeOnTheScreen();
    expect(screen.getByText('Daniel Reyes')).toBeOnTheScreen();
    expect(screen.getByText('Pays about $240 a month for power')).toBeOnTheScreen();
  });

  it('says which answer blocked the qualification', async () => {
    const answer = {
      ...createCallAnswers()[0],
      value: 'No',
      isAccepted: false,
      acceptedAnswer: 'yes',
    };
    renderCall(createCallDetail({ qualified: false, answers: [answer] }));

    fireEvent.press(await screen.findByText('Not qualified'));

    expect(await screen.findByText('No (needs yes)')).toBeOnTheScreen();
  });

  it('shows a transfer that was missed', async () => {
    renderCall(
      createCallDetail({ status: 'completed', transfer: createTransfer({ status: 'missed' }) }),
    );

    expect(await screen.findByText('Transfer missed')).toBeOnTheScreen();
  });

  it('opens the lead from the header', async () => {
    const { getCurrentRoute } = renderCall(createCallDetail());

    fireEvent.press(await screen.findByRole('button', { name: 'Open lead' }));

    expect(getCurrentRoute()).toEqual({ name: ROUTES.LEAD_DETAIL, params: { leadId: 'lead-1' } });
  });

  it('hides the link to a lead that the member may not open', async () => {
    renderCall(createCallDetail({ lead: createCallLead({ canOpen: false }) }));

    await screen.findByText('Highlights');

    expect(screen.queryByRole('button', { name: 'Open lead' })).toBeNull();
  });
});

describe('recording and transcript', () => {
  it('says that the transcript is processing', async () => {
    renderCall(createCallDetail({ transcriptStatus: 'pending' }));

    expect(await screen.findByText('Transcript is processing')).toBeOnTheScreen();
  });

  it('keeps the recording playable when the transcript failed', async () => {
    renderCall(createCallDetail({ transcriptStatus: 'failed', lines: [] }));

    expect(await screen.findByText('The transcript couldn’t be made')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled());
  });

  it.each([
    ['pending', 'Saving the recording'],
    ['failed', 'Recording unavailable'],
    ['discarded', 'Recording discarded'],
  ])('replaces the player of a %s recording with "%s"', async (recordingStatus, expectedTitle) => {
    renderCall(createCallDetail(createMissingRecording(recordingStatus)));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });

  it('shows only the outcome and the next attempt of an unanswered call', async () => {
    renderCall(createUnansweredCall({ nextAttemptAt: '2099-03-12T20:00:00Z' }));

    expect(await screen.findByText(/Mar 12, 2099/)).toBeOnTheScreen();
    expect(screen.getByText('No answer')).toBeOnTheScreen();
    expect(screen.queryByText('Transcript')).toBeNull();
  });

  it('says why a call did not connect', async () => {
    renderCall(createUnansweredCall({ status: 'failed', failureMessage: 'Number rejected.' }));

    expect(await screen.findByText('Number rejected.')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows placeholders while loading', () => {
    mockServer.onGet(CALL_URL).reply(replyNever);
    renderScreen(CallScreen, { params });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on retry after a timeout', async () => {
    mockServer.onGet(CALL_URL).timeoutOnce().onGet(CALL_URL).reply(200, createCallDetail());
    renderScreen(CallScreen, { params });

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Highlights')).toBeOnTheScreen();
  });

  it('drops the name and the cached audio of a call whose lead is deleted', async () => {
    const { emitLiveEvent, services } = renderCall(createCallDetail());
    await screen.findByText('Highlights');
    mockServer.onGet(CALL_URL).reply(404, { error: 'not_found', message: 'Not found.' });

    emitLiveEvent({ type: 'lead.deleted', leadId: 'lead-1' });

    expect(await screen.findByText('This call isn’t available')).toBeOnTheScreen();
    expect(screen.queryByText('Elena Marsh')).toBeNull();
    await waitFor(() => expect(services.audioCache.remove).toHaveBeenCalledWith('call-1'));
  });

  it('renders from the list row when it is first opened offline', async () => {
    mockServer
      .onGet('/calls')
      .reply(({ params: { live } }) => [200, createPage(live ? [] : [createCallRow()])]);
    mockServer.onGet('/calls/totals').reply(replyNever);
    mockServer.onGet(CALL_URL).networkError();
    const { setOffline } = renderScreen(CallsScreen, {
      role: 'rep',
      screens: { [ROUTES.CALL_DETAIL]: CallScreen },
    });
    const row = await screen.findByRole('button', { name: /^Elena Marsh/ });
    setOffline(true);

    fireEvent.press(row);

    expect(await screen.findByText('Connect to load this')).toBeOnTheScreen();
    expect(screen.getByText('Score 100')).toBeOnTheScreen();
  });
});
