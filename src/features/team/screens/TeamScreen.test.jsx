import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, mockServer, renderScreen, replyNever } from '../../../../test';
import { createMember, createProfile, createTeam } from '../../../../test/builders/team.mjs';
import { ROUTES } from '../../../navigation/routes';
import { TeamScreen } from './TeamScreen';

const mockTeam = (members) => mockServer.onGet('/team').reply(200, createPage(members));
const search = async (text) =>
  fireEvent.changeText(await screen.findByPlaceholderText('Search name or email'), text);

beforeEach(() => {
  mockTeam(createTeam());
});

test('opens a member', async () => {
  const { getCurrentRoute } = renderScreen(TeamScreen);

  fireEvent.press(await screen.findByRole('button', { name: /^Priya Nair, Representative/ }));

  expect(getCurrentRoute()).toEqual({
    name: ROUTES.MEMBER_DETAIL,
    params: { memberId: 'member-3' },
  });
});

test('loads every page of a large team', async () => {
  mockServer
    .onGet('/team')
    .reply(({ params }) => [
      200,
      params.cursor ? createPage([createMember()]) : createPage([createProfile()], 'page-2'),
    ]);

  renderScreen(TeamScreen);

  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});

test('shows a new invitation by its address without a refresh', async () => {
  const { emitLiveEvent } = renderScreen(TeamScreen);
  await screen.findByText('Priya Nair');
  mockTeam([
    ...createTeam(),
    createMember({ id: 'new', email: 'tom@example.com', status: 'invited' }),
  ]);

  emitLiveEvent({ type: 'team.changed' });

  expect(await screen.findByText('tom@example.com')).toBeOnTheScreen();
});

test('searches by email', async () => {
  renderScreen(TeamScreen);

  await search('PRIYA@');

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Reyes')).toBeNull();
});

test('says that a search has no matches', async () => {
  renderScreen(TeamScreen);

  await search('Zebedee');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('asks the only member to invite a teammate', async () => {
  mockTeam([createProfile()]);

  renderScreen(TeamScreen);

  expect(await screen.findByText('Invite your first teammate')).toBeOnTheScreen();
});

test('hides "Invite" from a manager', async () => {
  renderScreen(TeamScreen, { role: 'manager' });
  await screen.findByText('Priya Nair');

  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

test('disables "Invite" while offline', async () => {
  const { setOffline } = renderScreen(TeamScreen);
  await screen.findByText('Priya Nair');

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});

test('shows placeholders while loading', () => {
  mockServer.onGet('/team').reply(replyNever);

  renderScreen(TeamScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  [403, 'You don’t have access'],
  [500, 'Try again'],
])('answers status %i with "%s"', async (status, expectedText) => {
  mockServer.onGet('/team').reply(status, { error: 'refused', message: 'Refused.' });

  renderScreen(TeamScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
