import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createOrganisation,
  getRequestBodies,
  mockServer,
  renderScreen,
} from '../../../../test';
import { selectOrganisationId } from '../../../app/sessionSlice';
import { getDeviceTimeZone } from '../../../utils/timeZones';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';

function renderNamedForm() {
  const account = createAccount({ memberships: [] });
  const view = renderScreen(CreateOrganisationScreen, { account });
  fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Harbour Roofing');
  return view;
}

function mockCreation() {
  mockServer.onPost('/organisations').reply(201, createOrganisation());
  mockServer.onGet('/auth/session').reply(200, createAccount());
}

const submitForm = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Create organisation' }));

const waitForOrganisation = (store) =>
  waitFor(() => expect(selectOrganisationId(store.getState())).toBe('organisation-1'));

test('sends the device’s time zone and weekdays from 9 to 5 by default', async () => {
  mockCreation();
  const { store } = renderNamedForm();

  submitForm();

  await waitForOrganisation(store);
  expect(getRequestBodies('post', '/organisations')).toEqual([
    {
      name: 'Harbour Roofing',
      timezone: getDeviceTimeZone(),
      businessHours: createOrganisation().businessHours,
    },
  ]);
});

test('sends a time zone found by searching for a city', async () => {
  mockCreation();
  const { store } = renderNamedForm();
  fireEvent.press(screen.getByRole('button', { name: /Time zone/ }));
  fireEvent.changeText(screen.getByPlaceholderText(/Search/), 'Calgary');
  fireEvent.press(screen.getByRole('radio', { name: /Edmonton/ }));

  submitForm();

  await waitForOrganisation(store);
  expect(getRequestBodies('post', '/organisations')[0].timezone).toBe('America/Edmonton');
});

test('refuses a blank name without a request', async () => {
  renderNamedForm();
  fireEvent.changeText(screen.getByLabelText('Organisation name'), '  ');

  submitForm();

  expect(await screen.findByText('Enter your organisation’s name.')).toBeOnTheScreen();
  expect(mockServer.history.post).toEqual([]);
});

test('refuses a day that closes before it opens', async () => {
  renderNamedForm();
  fireEvent.changeText(screen.getAllByDisplayValue('17:00')[0], '08:00');

  submitForm();

  expect(await screen.findByText('The end time must be after the start time.')).toBeOnTheScreen();
  expect(mockServer.history.post).toEqual([]);
});

test('a connection failure is shown and keeps the name', async () => {
  mockServer.onPost('/organisations').networkError();
  renderNamedForm();

  submitForm();

  expect(await screen.findByText(/can’t reach Leadline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Organisation name')).toHaveDisplayValue('Harbour Roofing');
});

test('a retry after the account failed to load creates no second organisation', async () => {
  mockServer.onGet('/auth/session').timeoutOnce();
  mockCreation();
  const { store } = renderNamedForm();
  submitForm();
  await screen.findByText(/took too long/);

  submitForm();

  await waitForOrganisation(store);
  expect(getRequestBodies('post', '/organisations')).toHaveLength(1);
});

test('"Sign out" clears the keychain', async () => {
  mockServer.onDelete('/auth/session').reply(204);
  const { services } = renderNamedForm();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(services.keychain.clearToken).toHaveBeenCalled());
});

test('checking for an invitation opens the organisation that sent it', async () => {
  mockServer.onGet('/auth/session').reply(200, createAccount());
  const { store } = renderNamedForm();

  fireEvent.press(screen.getByRole('button', { name: 'Check for an invitation' }));

  await waitForOrganisation(store);
});

test('checking says so when there is no invitation', async () => {
  mockServer.onGet('/auth/session').reply(200, createAccount({ memberships: [] }));
  renderNamedForm();

  fireEvent.press(screen.getByRole('button', { name: 'Check for an invitation' }));

  expect(await screen.findByText('No invitation has arrived yet.')).toBeOnTheScreen();
});
