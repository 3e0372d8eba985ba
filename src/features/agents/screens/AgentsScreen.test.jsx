import { screen } from '@testing-library/react-native';
import { createPage, mockServer, pressButton, renderScreen, replyNever } from '../../../../test';
import { AGENT_PARAMS, AGENT_PATH, mockVoices } from '../../../../test/agentScreens';
import { createAgentSummary } from '../../../../test/builders/agents.mjs';
import { ROUTES } from '../../../navigation/routes';
import { AgentEditorScreen } from './AgentEditorScreen';
import { AgentsScreen } from './AgentsScreen';

function renderList(agents, options) {
  mockServer.onGet('/agents').reply(200, createPage(agents));
  return renderScreen(AgentsScreen, options);
}

test('shows placeholders while loading', () => {
  mockServer.onGet('/agents').reply(replyNever);

  renderScreen(AgentsScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('loads again after a timeout', async () => {
  mockServer.onGet('/agents').timeoutOnce();
  renderList([]);

  await pressButton('Try again');

  expect(await screen.findByText('Create your first agent')).toBeOnTheScreen();
});

test('leads from the empty list to a new agent', async () => {
  const { getCurrentRoute } = renderList([]);

  await pressButton('New agent');

  expect(getCurrentRoute().name).toBe(ROUTES.NEW_AGENT);
});

test('reads a row as one sentence', async () => {
  renderList([createAgentSummary({ fileCount: 5, readyFileCount: 3 })]);

  const name = 'Ava, Active, Clara’s voice, (415) 555-0110, 3 of 5 files ready';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('opens the editor from a row', async () => {
  const { getCurrentRoute } = renderList([createAgentSummary()]);

  await pressButton(/^Ava/);

  expect(getCurrentRoute()).toEqual({ name: ROUTES.AGENT_EDITOR, params: AGENT_PARAMS });
});

test('cannot add an agent while offline', async () => {
  const { setOffline } = renderList([createAgentSummary()]);
  await screen.findByText('Ava');

  setOffline(true);

  expect(screen.getByRole('button', { name: 'New agent' })).toBeDisabled();
});

test('renders the editor from the list row when the agent cannot be loaded', async () => {
  mockVoices();
  mockServer.onGet(AGENT_PATH).networkError();
  renderList([createAgentSummary()], { screens: { [ROUTES.AGENT_EDITOR]: AgentEditorScreen } });

  await pressButton(/^Ava/);

  expect(await screen.findByRole('switch', { name: 'Active' })).toBeDisabled();
});
