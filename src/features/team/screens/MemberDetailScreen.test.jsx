import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, getRequestBodies, mockServer, renderScreen } from '../../../../test';
import { createMember, createProfile, createTeam } from '../../../../test/builders/team.mjs';
import { ROUTES } from '../../../navigation/routes';
import { MemberAvailabilityScreen } from './MemberAvailabilityScreen';
import { MemberDetailScreen } from './MemberDetailScreen';

const URL = '/team/member-2';

const renderMember = (memberId = 'member-2', options = {}) =>
  renderScreen(MemberDetailScreen, { params: { memberId }, ...options });
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => {
  mockServer.onGet('/team').reply(200, createPage(createTeam()));
  mockServer.onPatch(URL).reply(200, createMember());
});

test('changes the role', async () => {
  renderMember();
  await press('button', /^Representative/);

  await press('radio', /^Manager/);

  await screen.findByText('Role changed to Manager');
  expect(getRequestBodies('patch', URL)).toEqual([{ role: 'manager' }]);
});

test('saves the member’s transfer number', async () => {
  renderMember('member-2', { screens: { [ROUTES.MEMBER_AVAILABILITY]: MemberAvailabilityScreen } });
  await press('button', /^Transfer number/);
  fireEvent.changeText(await screen.findByDisplayValue('(415) 555-0142'), '415 555 0199');

  await press('button', 'Save');

  await screen.findByText('Availability saved');
  expect(getRequestBodies('patch', URL)[0].transferPhone).toBe('415 555 0199');
});

test('reports what a confirmed removal reassigned', async () => {
  const removal = { reassignedLeadCount: 12, movedMeetingCount: 0, flaggedMeetingCount: 1 };
  mockServer.onDelete(URL).reply(200, removal);
  const { getCurrentRoute } = renderMember();
  await press('button', 'Remove from team');

  await press('button', 'Remove');

  await screen.findByText(
    'Daniel Reyes was removed. 12 leads reassigned. 1 meeting needs a representative.',
  );
  expect(getCurrentRoute().name).toBe(ROUTES.TABS);
});

test('shows a refused removal in the dialog', async () => {
  mockServer.onDelete(URL).reply(409, { error: 'last_admin', message: 'Refused.' });
  renderMember();
  await press('button', 'Remove from team');

  await press('button', 'Remove');

  expect(await screen.findByText('Refused.')).toBeOnTheScreen();
});

test('sends an invitation again', async () => {
  const invitee = createMember({ status: 'invited' });
  mockServer.onGet('/team').reply(200, createPage([invitee, createProfile()]));
  mockServer.onPost('/team').reply(201, invitee);
  renderMember();

  fireEvent.press(await screen.findByText('Send the invitation again'));

  await screen.findByText('Invitation sent again');
  expect(getRequestBodies('post', '/team')).toEqual([{ email: invitee.email, role: 'rep' }]);
});

test('disables the last administrator’s demotion and removal, with the reason', async () => {
  renderMember('member-1');

  const rows = await screen.findAllByRole('button', { name: /only administrator/, disabled: true });

  expect(rows).toHaveLength(2);
});

test('lets a manager only read', async () => {
  renderMember('member-2', { role: 'manager' });
  await screen.findByText('Mon–Fri · 9 AM – 5 PM');

  expect(screen.queryByRole('button', { name: /^(Representative|Transfer|Remove)/ })).toBeNull();
});

test('disables removal while offline', async () => {
  const { setOffline } = renderMember();
  await screen.findByText('Daniel Reyes');

  setOffline(true);

  expect(screen.getByRole('button', { name: /^Remove from team, Reconnect/ })).toBeDisabled();
});

test('says that a removed member is gone', async () => {
  renderMember('member-9');

  expect(await screen.findByText('No longer on the team')).toBeOnTheScreen();
});
