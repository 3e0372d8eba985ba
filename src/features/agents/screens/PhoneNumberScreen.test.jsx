import { screen } from '@testing-library/react-native';
import {
  createPage,
  getRequestBodies,
  mockServer,
  pressButton,
  pressControl,
} from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { createPhoneNumber } from '../../../../test/builders/agents.mjs';
import { PhoneNumberScreen } from './PhoneNumberScreen';

const TAKEN_NUMBER = createPhoneNumber({ agentId: 'agent-2', agentName: 'Max' });

function renderForm(numbers, phoneNumber = null) {
  mockServer.onGet('/phone-numbers').reply(200, createPage(numbers));
  return renderAgentScreen(PhoneNumberScreen, { agent: { phoneNumber } });
}

async function saveChoice(name) {
  await pressControl('radio', name);
  await pressButton('Save');
  await screen.findByText('Phone number saved');
  return getRequestBodies('patch', AGENT_PATH);
}

test('explains how to get a number', async () => {
  renderForm([]);

  expect(await screen.findByText(/^Ask whoever runs Leadline/)).toBeOnTheScreen();
});

test('assigns a free number', async () => {
  renderForm([createPhoneNumber()]);

  expect(await saveChoice(/Available/)).toEqual([{ phoneNumber: '+14155550110' }]);
});

test('frees the agent’s number', async () => {
  renderForm([createPhoneNumber({ agentId: 'agent-1', agentName: 'Ava' })], '+14155550110');

  expect(await saveChoice(/^No number/)).toEqual([{ phoneNumber: null }]);
});

test('disables the number of another agent', async () => {
  renderForm([TAKEN_NUMBER]);

  expect(await screen.findByRole('radio', { name: /Used by Max/ })).toBeDisabled();
});

test('says when every number is in use', async () => {
  renderForm([TAKEN_NUMBER]);

  expect(await screen.findByText('Every number is in use.')).toBeOnTheScreen();
});
