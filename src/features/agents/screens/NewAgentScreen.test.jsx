import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getRequestBodies,
  mockServer,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
} from '../../../../test';
import { AGENT_PARAMS, mockVoices } from '../../../../test/agentScreens';
import { createAgent } from '../../../../test/builders/agents.mjs';
import { ROUTES } from '../../../navigation/routes';
import { NewAgentScreen } from './NewAgentScreen';

function renderForm() {
  mockVoices();
  mockServer.onPost('/agents').reply(201, createAgent());
  return renderScreen(NewAgentScreen);
}

test('creates the agent and opens its editor', async () => {
  const { getCurrentRoute } = renderForm();
  await typeText('Name', ' Ava ');
  await pressControl('radio', /^Alasdair/);

  await pressButton('Create agent');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: ROUTES.AGENT_EDITOR, params: AGENT_PARAMS }),
  );
  expect(getRequestBodies('post', '/agents')).toEqual([{ name: 'Ava', voice: 'awb' }]);
});

test('requires a name', async () => {
  renderForm();

  await pressButton('Create agent');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/agents')).toEqual([]);
});

test('preselects the first voice', async () => {
  renderForm();

  expect(await screen.findByRole('radio', { name: /^Clara/ })).toBeChecked();
});

test('loads the voices again after a timeout', async () => {
  mockServer.onGet('/voices').timeoutOnce();
  renderForm();

  await pressButton('Try again');

  expect(await screen.findByText('Clara')).toBeOnTheScreen();
});

test('plays one voice at a time', async () => {
  renderForm();
  await pressButton('Play Clara');

  await pressButton('Play Alasdair');

  expect(screen.getByTestId('audio')).toHaveProp('uri', expect.stringContaining('/voices/awb/'));
});

test('says when a preview cannot be played', async () => {
  renderForm();
  await pressButton('Play Clara');

  fireEvent(screen.getByTestId('audio'), 'error');

  expect(screen.getByText('Preview unavailable')).toBeOnTheScreen();
});
