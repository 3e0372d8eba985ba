import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createPage,
  findButton,
  getRequestBodies,
  mockServer,
  pressButton,
  renderScreen,
  replyNever,
} from '../../../../test';
import {
  createCallEntry,
  createLeadAnswer,
  createLeadCounts,
  createLeadDetail,
  createLeadRow,
} from '../../../../test/builders/leads.mjs';
import { ROUTES } from '../../../navigation/routes';
import { LeadDetailScreen } from './LeadDetailScreen';
import { LeadsScreen } from './LeadsScreen';

const PATH = '/leads/lead-1';
const PARAMS = { leadId: 'lead-1' };
const NO_CONSENT = { code: 'no_consent', message: 'They haven’t agreed to an automated call.' };
const NO_AGENT = { code: 'no_agent', message: 'There is no active agent to make the call.' };

async function renderLead(overrides, options) {
  mockServer.onGet(PATH).reply(200, createLeadDetail(overrides));
  mockServer.onPatch(PATH).reply(200, createLeadDetail());
  mockServer.onPost('/calls').reply(201, { id: 'call-2' });
  const view = renderScreen(LeadDetailScreen, { params: PARAMS, ...options });
  await screen.findByText('Timeline');
  return view;
}

const expectChanges = (changes) =>
  waitFor(() => expect(getRequestBodies('patch', PATH)).toEqual([changes]));

describe('states', () => {
  test('shows placeholders while loading', () => {
    mockServer.onGet(PATH).reply(replyNever);

    renderScreen(LeadDetailScreen, { params: PARAMS });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers a retry after a timeout', async () => {
    mockServer.onGet(PATH).timeout();

    renderScreen(LeadDetailScreen, { params: PARAMS });

    expect(await findButton('Try again')).toBeOnTheScreen();
  });

  test('a lead deleted while open loses its content and actions', async () => {
    const { emitLiveEvent } = await renderLead();
    mockServer.onGet(PATH).reply(404, { error: 'not_found', message: 'Not found.' });

    emitLiveEvent({ type: 'lead.deleted', leadId: 'lead-1' });

    expect(await screen.findByText('This lead is no longer here')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call now with agent' })).toBeNull();
  });

  test('offline, calling is disabled with the reason', async () => {
    const { setOffline } = await renderLead();

    setOffline(true);

    expect(await findButton('Call now with agent')).toBeDisabled();
    expect(screen.getByText('Reconnect to start a call or make changes.')).toBeOnTheScreen();
  });

  test('offline, a lead never opened renders from its list row', async () => {
    mockServer.onGet('/leads').reply(200, createPage([createLeadRow()]));
    mockServer.onGet('/leads/counts').reply(200, createLeadCounts());
    mockServer.onGet(PATH).networkError();
    const { navigation, setOffline } = renderScreen(LeadsScreen, {
      role: 'rep',
      screens: { [ROUTES.LEAD_DETAIL]: LeadDetailScreen },
    });
    await screen.findByText('Marcus Bell');
    setOffline(true);

    await act(async () => navigation.navigate(ROUTES.LEAD_DETAIL, PARAMS));

    expect(await screen.findByText('marcus.bell@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Ava has used 1 of 3 attempts')).toBeOnTheScreen();
  });
});

describe('answers and timeline', () => {
  test('says when answers will appear', async () => {
    await renderLead({ answers: [], lastContactAt: null });

    expect(screen.getByText('Answers appear after the first call.')).toBeOnTheScreen();
  });

  test('a lead who was reached but answered nothing is not promised a first call', async () => {
    await renderLead({ answers: [], lastContactAt: '2027-01-12T17:00:00Z' });

    expect(screen.getByText('No questions have been answered yet.')).toBeOnTheScreen();
  });

  test('an answer opens its second in the recording', async () => {
    const { getCurrentRoute } = await renderLead();

    await pressButton('Do you own your home? Yes');

    expect(getCurrentRoute().params).toEqual({ callId: 'call-1', atSec: '42' });
  });

  test('an answer that blocks qualification says why', async () => {
    await renderLead({
      answers: [createLeadAnswer({ value: 'No', isAccepted: false, acceptedAnswer: 'yes' })],
    });

    expect(screen.getByText(/They said “No”, and you accept “yes”/)).toBeOnTheScreen();
  });

  test('a call that the member may not open is not a button', async () => {
    await renderLead({ timeline: [createCallEntry({ canOpen: false })] });

    expect(screen.getByText('Call completed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Call completed/ })).toBeNull();
  });

  test('shows the form’s extra fields', async () => {
    await renderLead({ extraFields: { 'Roof type': 'Flat' } });

    expect(screen.getByText('Flat')).toBeOnTheScreen();
  });
});

describe('calling', () => {
  test('"Call now" opens the live call', async () => {
    const { getCurrentRoute } = await renderLead();

    await pressButton('Call now with agent');

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: ROUTES.LIVE_CALL, params: { callId: 'call-2' } }),
    );
  });

  test('a representative only reads that the call started', async () => {
    const { getCurrentRoute } = await renderLead({}, { role: 'rep' });

    await pressButton('Call now with agent');

    expect(await screen.findByText('Call started')).toBeOnTheScreen();
    expect(getCurrentRoute().name).not.toBe(ROUTES.LIVE_CALL);
  });

  test('"Call now" records missing consent before it dials', async () => {
    await renderLead({ hasConsent: false, followUpBlocker: NO_CONSENT, callBlocker: NO_CONSENT });

    await pressButton('Call now with agent');
    await pressButton('Yes, call now');

    await waitFor(() => expect(getRequestBodies('post', '/calls')).toEqual([PARAMS]));
    await expectChanges({ hasConsent: true });
  });

  test('a refused call shows the reason', async () => {
    await renderLead();
    mockServer.onPost('/calls').reply(409, { error: 'daily_limit', message: 'Limit reached.' });

    await pressButton('Call now with agent');

    expect(await screen.findByText('Limit reached.')).toBeOnTheScreen();
  });

  test('without an agent, calling is disabled and an administrator can set one up', async () => {
    await renderLead({ followUpBlocker: NO_AGENT, callBlocker: NO_AGENT });

    expect(await findButton('Call now with agent')).toBeDisabled();
    expect(await findButton('Set up an agent')).toBeOnTheScreen();
  });

  test('"Schedule a call" restarts follow-up', async () => {
    mockServer.onPost(`${PATH}/follow-up`).reply(200, createLeadDetail());
    await renderLead({ followUpBlocker: { code: 'not_scheduled', message: 'None is planned.' } });

    await pressButton('Schedule a call');

    expect(await screen.findByText('Call scheduled')).toBeOnTheScreen();
  });
});

describe('changes', () => {
  test('the stage picker saves the stage', async () => {
    await renderLead();

    await pressButton('Stage, Contacted');
    fireEvent.press(await screen.findByRole('radio', { name: /^Won/ }));

    await expectChanges({ stage: 'won' });
  });

  test('the owner picker can leave the lead unassigned', async () => {
    mockServer.onGet('/team').reply(200, createPage([]));
    await renderLead();

    await pressButton('Owner, Priya Nair');
    fireEvent.press(await screen.findByRole('radio', { name: 'Unassigned' }));

    await expectChanges({ ownerId: null });
  });

  test('a paused lead can be resumed', async () => {
    await renderLead({ followUpPaused: true });

    await pressButton('Resume follow-up');

    await expectChanges({ followUpPaused: false });
  });

  test('a confirmed deletion goes back', async () => {
    mockServer.onDelete(PATH).reply(204);
    const { getCurrentRoute } = await renderLead();

    await pressButton('More actions');
    await pressButton('Delete lead');
    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
  });

  test('a representative can neither reassign nor delete', async () => {
    await renderLead({}, { role: 'rep' });

    await pressButton('More actions');

    await findButton('Edit lead');
    expect(screen.queryByRole('button', { name: /^Owner|Delete lead/ })).toBeNull();
  });
});

describe('contacting the lead', () => {
  test.each([
    ['Call from this phone', 'tel:+14155550137'],
    ['Send an email', 'mailto:marcus%2Bsolar@example.com'],
  ])('"%s" opens %s', async (label, url) => {
    Linking.openURL.mockResolvedValueOnce();
    await renderLead({ phone: '+14155550137', email: 'marcus+solar@example.com' });

    await pressButton('More actions');
    await pressButton(label);

    await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith(url));
  });

  test('a number on the do-not-call list is not offered to the dialler', async () => {
    await renderLead({ callBlocker: { code: 'do_not_call', message: 'They opted out.' } });

    await pressButton('More actions');

    await findButton('Edit lead');
    expect(screen.queryByText('Call from this phone')).toBeNull();
  });
});
