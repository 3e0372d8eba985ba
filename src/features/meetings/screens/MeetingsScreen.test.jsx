import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, mockServer, renderScreen, replyNever } from '../../../../test';
import { createMeeting, MEETINGS_NOW, toInstant } from '../../../../test/builders/meetings.mjs';
import { createTeam } from '../../../../test/builders/team.mjs';
import { ROUTES } from '../../../navigation/routes';
import { CLOCK_INTERVAL_MS } from '../presentation';
import { MeetingsScreen } from './MeetingsScreen';

const ROW_NAME = 'Tomorrow, 10:30 AM, Elena Marsh with Daniel Reyes, Confirmed';

/** `replyToList` answers the agenda's request; the alert's request gets `flaggedMeetings`. */
function mockMeetings(replyToList, flaggedMeetings = []) {
  mockServer
    .onGet('/meetings')
    .reply((request) =>
      request.params.needsRep === true ? [200, createPage(flaggedMeetings)] : replyToList(request),
    );
}

const replyWith = (meetings) => () => [200, createPage(meetings)];
const findRow = () => screen.findByRole('button', { name: ROW_NAME });
const expectListRequest = (params) =>
  waitFor(() =>
    expect(mockServer.history.get).toContainEqual(
      expect.objectContaining({ url: '/meetings', params }),
    ),
  );

beforeEach(() => {
  jest.useFakeTimers({ now: MEETINGS_NOW, advanceTimers: true });
  mockServer.onGet('/team').reply(200, createPage(createTeam()));
  mockServer
    .onGet('/meetings/days')
    .reply(200, { days: [{ date: '2027-01-15', meetingCount: 2 }] });
  mockMeetings(replyWith([createMeeting()]));
});

afterEach(() => jest.useRealTimers());

test('opens a meeting from its row', async () => {
  const { getCurrentRoute } = renderScreen(MeetingsScreen);

  fireEvent.press(await findRow());

  expect(getCurrentRoute()).toEqual({
    name: ROUTES.MEETING_DETAIL,
    params: { meetingId: 'meeting-1' },
  });
});

test('lists from the day that is chosen on the week strip', async () => {
  renderScreen(MeetingsScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Friday, January 15, 2 meetings' }));

  await expectListRequest({ fromDate: '2027-01-15' });
});

test('starts the next week on its Monday', async () => {
  renderScreen(MeetingsScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  await expectListRequest({ fromDate: '2027-01-18' });
});

test('filters by representative on the server', async () => {
  renderScreen(MeetingsScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Filter by representative' }));

  fireEvent.press(await screen.findByRole('radio', { name: /^Priya Nair/ }));

  await expectListRequest({ fromDate: 'today', repId: 'member-3' });
});

test('offers a representative no filter', async () => {
  renderScreen(MeetingsScreen, { role: 'rep' });
  await findRow();

  expect(screen.queryByRole('button', { name: 'Filter by representative' })).toBeNull();
});

test('lists the bookings of a dashboard range by their day of booking', async () => {
  renderScreen(MeetingsScreen, { params: { range: '7d' } });

  expect(await screen.findByText('Booked today')).toBeOnTheScreen();
  await expectListRequest({ range: '7d' });
});

test('leads a manager to the meetings that need a representative', async () => {
  mockMeetings(replyWith([]), [createMeeting({ needsRep: true })]);
  renderScreen(MeetingsScreen);

  fireEvent.press(await screen.findByText('A meeting needs a representative'));

  await expectListRequest({ needsRep: 'true' });
});

test('shows a meeting that is booked while the screen is open', async () => {
  mockMeetings(replyWith([]));
  const { emitLiveEvent } = renderScreen(MeetingsScreen);
  await screen.findByText('No meetings booked');
  mockMeetings(replyWith([createMeeting()]));

  emitLiveEvent({ type: 'meeting.changed', meetingId: 'meeting-1' });

  expect(await findRow()).toBeOnTheScreen();
});

test('shows placeholders while loading', () => {
  mockMeetings(replyNever);

  renderScreen(MeetingsScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('clears a filter that has no matches', async () => {
  mockMeetings(({ params }) => [200, createPage(params.range ? [] : [createMeeting()])]);
  renderScreen(MeetingsScreen, { params: { range: 'today' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await findRow()).toBeOnTheScreen();
});

test('loads again after an error', async () => {
  mockMeetings(() => [500]);
  renderScreen(MeetingsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockMeetings(replyWith([createMeeting()]));

  fireEvent.press(retryButton);

  expect(await findRow()).toBeOnTheScreen();
});

test('keeps the agenda while offline', async () => {
  const { setOffline } = renderScreen(MeetingsScreen);
  await findRow();

  setOffline(true);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(await findRow()).toBeOnTheScreen();
});

test('offline the next morning, the saved agenda starts at the new day', async () => {
  const earlierMeeting = createMeeting({ id: 'meeting-0', startsAt: toInstant(14, '16:00') });
  mockMeetings(replyWith([earlierMeeting, createMeeting()]));
  const { setOffline } = renderScreen(MeetingsScreen);
  await findRow();
  mockServer.reset();
  mockServer.onGet().networkError();
  setOffline(true);

  jest.setSystemTime(Date.parse(toInstant(15, '08:00')));
  await act(() => jest.advanceTimersByTimeAsync(CLOCK_INTERVAL_MS));

  expect(screen.getByText('1 still to come')).toBeOnTheScreen();
  expect(screen.queryByText('Yesterday')).toBeNull();
});
