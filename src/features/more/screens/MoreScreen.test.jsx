import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount, createMembership, renderScreen } from '../../../../test';
import { ROUTES } from '../../../navigation/routes';
import { MoreScreen } from './MoreScreen';

const TITLES = ['Agents', 'Team', 'Import leads', 'Do-not-call list', 'Settings'];
const account = createAccount({
  memberships: [
    createMembership(),
    createMembership({
      id: 'member-9',
      orgId: 'organisation-2',
      organisationName: 'Harbour Roofing',
    }),
  ],
});

test.each([
  ['admin', TITLES],
  ['manager', TITLES.slice(1)],
  ['rep', ['Settings']],
])('lists only what the role %s can open', (role, expectedTitles) => {
  renderScreen(MoreScreen, { role });

  expect(TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

test('opens Settings while offline', () => {
  const { getCurrentRoute } = renderScreen(MoreScreen, { isOffline: true });

  fireEvent.press(screen.getByRole('button', { name: /^Settings/ }));

  expect(getCurrentRoute().name).toBe(ROUTES.SETTINGS);
});

test('switches to another organisation', async () => {
  renderScreen(MoreScreen, { account });
  fireEvent.press(screen.getByRole('button', { name: /Switch organisation/ }));

  fireEvent.press(screen.getByRole('radio', { name: /^Harbour Roofing/ }));

  expect(await screen.findByRole('button', { name: /^Harbour Roofing/ })).toBeOnTheScreen();
});

test('does not switch organisation while offline, which would discard the saved data', () => {
  renderScreen(MoreScreen, { account, isOffline: true });

  expect(screen.queryByRole('button', { name: /^Brightfield Solar/ })).toBeNull();
  expect(screen.getByText('Reconnect to switch organisation')).toBeOnTheScreen();
});
