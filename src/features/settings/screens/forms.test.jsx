import { fireEvent, screen } from '@testing-library/react-native';
import {
  createOrganisation,
  getRequestBodies,
  mockServer,
  renderScreen,
  replyNever,
} from '../../../../test';
import { createProfile } from '../../../../test/builders/team.mjs';
import { AvailabilityScreen } from './AvailabilityScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { StageLabelsScreen } from './StageLabelsScreen';

const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
const replaceText = async (currentText, text) =>
  fireEvent.changeText(await screen.findByDisplayValue(currentText), text);

beforeEach(() => {
  mockServer.onGet('/me').reply(200, createProfile());
  mockServer.onPatch('/me').reply(200, createProfile());
});

describe('Profile', () => {
  test('saves the name', async () => {
    renderScreen(ProfileScreen);
    await replaceText('Maya Okafor', 'Maya O.');

    save();

    await screen.findByText('Profile saved');
    expect(getRequestBodies('patch', '/me')).toEqual([{ name: 'Maya O.' }]);
  });

  test('refuses an empty name', async () => {
    renderScreen(ProfileScreen);
    await replaceText('Maya Okafor', ' ');

    save();

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });
});

describe('Availability', () => {
  test('saves a day off', async () => {
    renderScreen(AvailabilityScreen);
    fireEvent.press(await screen.findByRole('switch', { name: /^Friday/ }));

    save();

    await screen.findByText('Availability saved');
    const [{ availability }] = getRequestBodies('patch', '/me');
    expect(Object.keys(availability).sort()).toEqual(['mon', 'thu', 'tue', 'wed']);
  });

  test('refuses an incomplete transfer number', async () => {
    renderScreen(AvailabilityScreen);
    await replaceText('(415) 555-0142', '555');

    save();

    expect(await screen.findByText(/^Enter a full phone number/)).toBeOnTheScreen();
  });

  test('shows placeholders while loading', () => {
    mockServer.onGet('/me').reply(replyNever);

    renderScreen(AvailabilityScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('asks for a connection when nothing is saved', async () => {
    mockServer.onGet('/me').networkError();

    renderScreen(AvailabilityScreen, { isOffline: true });

    expect(await screen.findByText('Connect to load this')).toBeOnTheScreen();
  });
});

describe('Organisation', () => {
  test('saves a country that was found by its name', async () => {
    mockServer.onPatch('/organisation').reply(200, createOrganisation());
    renderScreen(OrganisationSettingsScreen);
    fireEvent.press(screen.getByRole('button', { name: 'Country, United States' }));
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'kingdom');
    fireEvent.press(screen.getByRole('radio', { name: /^United Kingdom/ }));

    save();

    await screen.findByText('Organisation saved');
    expect(getRequestBodies('patch', '/organisation')[0].country).toBe('GB');
  });
});

describe('Stage names', () => {
  const url = '/organisation/stage-labels';

  test('saves a renamed stage under its key', async () => {
    mockServer.onPatch(url).reply(200, createOrganisation());
    renderScreen(StageLabelsScreen);
    await replaceText('Won', 'Signed');

    save();

    await screen.findByText('Stage names saved');
    expect(getRequestBodies('patch', url)[0].won).toBe('Signed');
  });

  test('shows the server’s refusal of a repeated name', async () => {
    const message = 'Each stage needs its own name.';
    mockServer.onPatch(url).reply(400, { error: 'invalid', message, fields: { won: message } });
    renderScreen(StageLabelsScreen);
    await replaceText('Won', 'New');

    save();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
