import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  createFakeServices,
  createOrganisation,
  getRequestBodies,
  mockServer,
  renderScreen,
  replyNever,
} from '../../../../test';
import { createProfile } from '../../../../test/builders/team.mjs';
import { selectAppearance } from '../../../app/preferencesSlice';
import { useMember } from '../../../app/sessionHooks';
import { SettingsScreen } from './SettingsScreen';

const ORGANISATION_TITLES = ['Stage names', 'Details and business hours', 'Intake address'];

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const findSwitch = (name) => screen.findByRole('switch', { name, disabled: false });

/** Unmounts on sign-out, as the app's navigator does. */
const GuardedSettingsScreen = (props) => (useMember() ? <SettingsScreen {...props} /> : null);

function renderWithPermission(permission) {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  return renderScreen(SettingsScreen, { services });
}

beforeEach(() => {
  mockServer.onGet('/me').reply(200, createProfile());
});

test.each([
  ['admin', ORGANISATION_TITLES],
  ['manager', ['Stage names']],
  ['rep', []],
])('shows the organisation settings of the role %s', async (role, expectedTitles) => {
  renderScreen(SettingsScreen, { role });
  await findSwitch('Away');

  expect(ORGANISATION_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

test.each([
  ['Away', { away: true }],
  ['Notify me', { notificationsEnabled: false }],
])('saves the switch "%s" at once', async (name, expectedBody) => {
  mockServer.onPatch('/me').reply(200, createProfile());
  renderScreen(SettingsScreen);

  fireEvent.press(await findSwitch(name));

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([expectedBody]));
});

test('turns a switch on before the server answers', async () => {
  mockServer.onPatch('/me').reply(replyNever);
  renderScreen(SettingsScreen);

  fireEvent.press(await findSwitch('Away'));

  expect(await screen.findByRole('switch', { name: 'Away', checked: true })).toBeOnTheScreen();
});

test('turns a switch back when saving fails', async () => {
  mockServer.onPatch('/me').timeout();
  renderScreen(SettingsScreen);

  fireEvent.press(await findSwitch('Away'));

  await screen.findByText(/took too long/);
  expect(await screen.findByRole('switch', { name: 'Away', checked: false })).toBeOnTheScreen();
});

test('copies the secret while it stays masked', async () => {
  const { services } = renderScreen(SettingsScreen);

  await press('button', 'Copy Secret');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('test-intake-secret');
  expect(screen.queryByText('test-intake-secret')).toBeNull();
});

test('replaces the secret after a confirmation', async () => {
  mockServer.onPost('/organisation/intake-secret').reply(200, createOrganisation());
  renderScreen(SettingsScreen);
  await press('button', /^Replace the secret/);

  await press('button', 'Replace');

  expect(await screen.findByText(/^Secret replaced/)).toBeOnTheScreen();
});

test('opens the phone’s settings when notifications are denied', async () => {
  const { services } = renderWithPermission('denied');

  fireEvent.press(await screen.findByText('Open settings'));

  expect(services.notifications.openSettings).toHaveBeenCalled();
});

test('hides the notification banner after the user allows them in the phone’s settings', async () => {
  AppState.addEventListener.mockClear();
  const { services } = renderWithPermission('denied');
  await screen.findByText('Open settings');
  services.notifications.getPermission.mockResolvedValue('granted');

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });

  expect(screen.queryByText('Open settings')).toBeNull();
});

test('changes the appearance', async () => {
  const { store } = renderScreen(SettingsScreen);

  await press('tab', 'Dark');

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('offers a retry when the profile does not load', async () => {
  mockServer.onGet('/me').reply(500);

  renderScreen(SettingsScreen);

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});

test('disables the switches while offline', async () => {
  const { setOffline } = renderScreen(SettingsScreen);
  await findSwitch('Away');

  setOffline(true);

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(2);
});

test('signs out while offline', async () => {
  mockServer.reset();
  mockServer.onAny().networkError();
  const { services } = renderScreen(GuardedSettingsScreen, { isOffline: true });
  await press('button', /^Sign out, /);

  await press('button', 'Yes, sign out');

  await waitFor(() => expect(services.keychain.clearToken).toHaveBeenCalled());
});
