import { screen } from '@testing-library/react-native';
import { getRequestBodies, pressButton, pressControl } from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { FollowUpScreen } from './FollowUpScreen';

test('saves the policy', async () => {
  renderAgentScreen(FollowUpScreen);
  await pressButton(/^First call/);
  await pressControl('radio', 'After 1 hour');
  await pressButton('Increase Attempts');
  await pressControl('switch', 'Only in business hours');

  await pressButton('Save');

  await screen.findByText('Follow-up policy saved');
  expect(getRequestBodies('patch', AGENT_PATH)).toEqual([
    { followUpDelayMin: 60, maxAttempts: 4, callWindowRespect: false },
  ]);
});

test('updates the summary before saving', async () => {
  renderAgentScreen(FollowUpScreen);

  await pressButton('Decrease Attempts');

  expect(await screen.findByText(/After 2 attempts/)).toBeOnTheScreen();
});

test('allows at most five attempts', async () => {
  renderAgentScreen(FollowUpScreen, { agent: { maxAttempts: 5 } });

  expect(await screen.findByRole('button', { name: 'Increase Attempts' })).toBeDisabled();
});

test('shows a saved delay that is not a preset', async () => {
  renderAgentScreen(FollowUpScreen, { agent: { followUpDelayMin: 7 } });

  expect(await screen.findByText('After 7 minutes')).toBeOnTheScreen();
});
