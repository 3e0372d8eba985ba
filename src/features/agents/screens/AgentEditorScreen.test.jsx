import { screen, waitFor } from '@testing-library/react-native';
import { getRequestBodies, mockServer, pressButton, pressControl } from '../../../../test';
import { AGENT_PARAMS, AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { createFilesWarning } from '../../../../test/builders/agents.mjs';
import { ROUTES } from '../../../navigation/routes';
import { AgentEditorScreen } from './AgentEditorScreen';

const renderEditor = (agent) => renderAgentScreen(AgentEditorScreen, { agent });

async function archiveAgent() {
  await pressButton('More actions');
  await pressButton(/^Archive agent/);
  await pressButton('Archive');
}

test.each([
  ['Identity, Ava · Clara’s voice', ROUTES.AGENT_IDENTITY],
  ['Behaviour, Greeting, instructions, transfer rules', ROUTES.AGENT_BEHAVIOUR],
  ['Knowledge, 3 of 5 files ready, 1 failed', ROUTES.AGENT_KNOWLEDGE],
  ['Questionnaire, 2 questions · 2 qualifying', ROUTES.AGENT_QUESTIONNAIRE],
  ['Phone number, (415) 555-0110', ROUTES.AGENT_PHONE_NUMBER],
  ['Follow-up policy, After 5 minutes · up to 3 attempts', ROUTES.AGENT_FOLLOW_UP],
  ['Test Ava', ROUTES.TEST_AGENT],
])('“%s” opens %s', async (label, routeName) => {
  const { getCurrentRoute } = renderEditor({ fileCount: 5, readyFileCount: 3, failedFileCount: 1 });

  await pressButton(label);

  expect(getCurrentRoute()).toEqual({ name: routeName, params: AGENT_PARAMS });
});

test('plays the agent’s voice', async () => {
  renderEditor({ voice: 'awb' });
  await screen.findByText('Male, Scottish, warm');

  await pressButton('Play the voice preview');

  expect(screen.getByTestId('audio')).toHaveProp('uri', expect.stringContaining('/voices/awb/'));
});

test('stops the voice when a section opens', async () => {
  renderEditor();
  await screen.findByText('Female, American, calm');
  await pressButton('Play the voice preview');

  await pressButton(/^Behaviour/);

  expect(screen.queryByTestId('audio', { includeHiddenElements: true })).toBeNull();
});

test('switches on at once when no lead waits', async () => {
  renderEditor({ active: false });

  await pressControl('switch', 'Active');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('says how many leads will be called before it switches on', async () => {
  renderEditor({ active: false, waitingLeadCount: 12 });

  await pressControl('switch', 'Active');

  expect(await screen.findByText(/^Ava will start calling 12 waiting leads/)).toBeOnTheScreen();
  expect(getRequestBodies('patch', AGENT_PATH)).toEqual([]);
});

test('switches on despite files that are not ready', async () => {
  renderEditor({ active: false, warnings: [createFilesWarning()] });
  await pressControl('switch', 'Active');

  await pressButton('Switch on');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('stays on and says why when switching off fails', async () => {
  renderEditor();
  mockServer.onPatch(AGENT_PATH).timeout();

  await pressControl('switch', 'Active');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Active' })).toBeChecked();
});

test('leaves the editor after archiving', async () => {
  mockServer.onDelete(AGENT_PATH).reply(204);
  const { getCurrentRoute } = renderEditor();

  await archiveAgent();

  await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
});

test('shows a failure to archive in the confirmation', async () => {
  mockServer.onDelete(AGENT_PATH).timeout();
  renderEditor();

  await archiveAgent();

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});
