import { screen } from '@testing-library/react-native';
import { getRequestBodies, mockServer, pressButton, typeText } from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { createAgent } from '../../../../test/builders/agents.mjs';
import { IdentityScreen } from './IdentityScreen';

function renameElsewhere({ emitLiveEvent }, name) {
  mockServer.onGet(AGENT_PATH).reply(200, createAgent({ name }));
  emitLiveEvent({ type: 'agent.changed', agentId: 'agent-1' });
}

test('saves only the name and the voice', async () => {
  renderAgentScreen(IdentityScreen);
  await typeText('Name', 'Max');

  await pressButton('Save');

  await screen.findByText('Identity saved');
  expect(getRequestBodies('patch', AGENT_PATH)).toEqual([{ name: 'Max', voice: 'slt' }]);
});

test('asks before discarding a change', async () => {
  renderAgentScreen(IdentityScreen);
  await typeText('Name', 'Max');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('follows a change from elsewhere while unedited', async () => {
  const view = renderAgentScreen(IdentityScreen);
  await screen.findByDisplayValue('Ava');

  renameElsewhere(view, 'Nora');

  expect(await screen.findByDisplayValue('Nora')).toBeOnTheScreen();
});

test('keeps typed text when the agent changes elsewhere', async () => {
  const view = renderAgentScreen(IdentityScreen);
  await typeText('Name', 'Max');

  renameElsewhere(view, 'Nora');

  await screen.findByText('Nora');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Max');
});
