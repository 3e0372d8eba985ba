import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPage,
  getRequestBodies,
  mockServer,
  renderScreen,
  replyNever,
} from '../../../../test';
import {
  createFreeSlots,
  createMeeting,
  createMeetingDetail,
  MEETINGS_NOW,
  toInstant,
} from '../../../../test/builders/meetings.mjs';
import { createTeam } from '../../../../test/builders/team.mjs';
import { ROUTES } from '../../../navigation/routes';
import { MeetingDetailScreen } from './MeetingDetailScreen';
import { MeetingsScreen } from './MeetingsScreen';

const URL = '/meetings/meeting-1';

const mockMeeting = (overrides) => mockServer.onGet(URL).reply(200, createMeetingDetail(overrides));
const renderDetail = (options) =>
  renderScreen(MeetingDetailScreen, { params: { meetingId: 'meeting-1' }, ...options });
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => {
  jest.useFakeTimers({ now: MEETINGS_NOW, advanceTimers: true });
  mockMeeting();
  mockServer.onGet('/team').reply(200, createPage(createTeam()));
  mockServer.onGet('/meetings/slots').reply(200, createFreeSlots({ 15: ['10:30', '11:30'] }));
});

afterEach(() => jest.useRealTimers());

test('opens the client’s lead', async () => {
  const { getCurrentRoute } = renderDetail();

  await press('button', /^Elena Marsh/);

  expect(getCurrentRoute()).toEqual({ name: ROUTES.LEAD_DETAIL, params: { leadId: 'lead-1' } });
});

test('shows the answers without a link when a colleague owns the lead', async () => {
  mockMeeting({ canOpenLead: false });

  renderDetail({ role: 'rep' });

  expect(await screen.findByText('$210')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Elena Marsh/ })).toBeNull();
});

test('says why a confirmation was not sent', async () => {
  mockMeeting({ clientNotice: { channel: 'sms', state: 'failed', failureReason: 'do_not_call' } });

  renderDetail();

  expect(await screen.findByText('The number is on the do-not-call list.')).toBeOnTheScreen();
});

test.each([
  ['is cancelled', { status: 'cancelled' }],
  ['has ended', { startsAt: toInstant(14, '14:00') }],
  ['belongs to a colleague', { canChange: false }],
])('offers no action when the meeting %s', async (_description, overrides) => {
  mockMeeting(overrides);
  renderDetail();
  await screen.findByText('Participants');

  expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
});

test('cancels after a confirmation', async () => {
  mockServer.onPost(`${URL}/cancel`).reply(200, createMeetingDetail({ status: 'cancelled' }));
  renderDetail();
  await press('button', 'Cancel meeting');
  mockMeeting({ status: 'cancelled' });

  await press('button', 'Yes, cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('shows a failed cancellation in the dialog', async () => {
  mockServer.onPost(`${URL}/cancel`).timeout();
  renderDetail();
  await press('button', 'Cancel meeting');

  await press('button', 'Yes, cancel');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});

test('moves the meeting to the chosen slot', async () => {
  mockServer.onPost(`${URL}/reschedule`).reply(200, createMeetingDetail());
  renderDetail();
  await press('button', 'Reschedule');
  await press('radio', '11:30 AM');

  await press('button', 'Move to Fri, Jan 15 at 11:30 AM');

  await screen.findByText('Meeting moved');
  expect(getRequestBodies('post', `${URL}/reschedule`)).toEqual([
    { repId: 'member-2', startsAt: toInstant(15, '11:30') },
  ]);
});

test('does not offer the time that the meeting already has', async () => {
  renderDetail();

  await press('button', 'Reschedule');

  await screen.findByRole('radio', { name: '11:30 AM' });
  expect(screen.queryByRole('radio', { name: '10:30 AM' })).toBeNull();
});

test('offers the same time with the new representative of a flagged meeting', async () => {
  mockMeeting({ needsRep: true });
  renderDetail();
  await press('button', 'Reschedule');
  await press('button', 'With, Choose a representative');

  await press('radio', /^Priya Nair/);

  expect(await screen.findByRole('radio', { name: '10:30 AM' })).toBeOnTheScreen();
});

test('disables both actions while offline, with the reason', async () => {
  const { setOffline } = renderDetail();
  await screen.findByText('Participants');

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel meeting' })).toBeDisabled();
  expect(screen.getByText('Reconnect to make changes.')).toBeOnTheScreen();
});

test('renders from the agenda’s row when the server is unreachable', async () => {
  mockServer.onGet('/meetings').reply(200, createPage([createMeeting()]));
  mockServer.onGet('/meetings/days').reply(200, { days: [] });
  mockServer.onGet(URL).networkError();
  const screens = { [ROUTES.MEETING_DETAIL]: MeetingDetailScreen };
  renderScreen(MeetingsScreen, { role: 'rep', screens });

  await press('button', /Elena Marsh/);

  expect(await screen.findByText('Participants')).toBeOnTheScreen();
});

test('shows placeholders while loading', () => {
  mockServer.onGet(URL).reply(replyNever);

  renderDetail();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [404, 'This meeting is no longer here'],
  [500, 'Try again'],
])('answers status %i with "%s"', async (status, expectedText) => {
  mockServer.onGet(URL).reply(status, { error: 'refused', message: 'Refused.' });

  renderDetail();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
