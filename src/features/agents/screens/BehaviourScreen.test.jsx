import { screen } from '@testing-library/react-native';
import { getRequestBodies, mockServer, pressButton, typeText } from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { BehaviourScreen } from './BehaviourScreen';

const MODEL_NOTICE = 'Instructions need a language model.';
const FREE_FORM_RULE = {
  line: 'If they sound upset',
  kind: 'needs_model',
  description: 'Needs a language model.',
};

const renderForm = (agent) => renderAgentScreen(BehaviourScreen, { agent });

test('saves an example that was chosen', async () => {
  renderForm();
  await pressButton('Use the example for Greeting');

  await pressButton('Save');

  await screen.findByText('Behaviour saved');
  expect(getRequestBodies('patch', AGENT_PATH)).toEqual([
    { greeting: expect.stringMatching(/^Thanks for/), instructions: '', transferRules: '' },
  ]);
});

test('refuses a greeting over 300 characters', async () => {
  renderForm();
  await typeText('Greeting', 'a'.repeat(301));

  await pressButton('Save');

  expect(await screen.findByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  expect(getRequestBodies('patch', AGENT_PATH)).toEqual([]);
});

test('shows how a typed rule is understood', async () => {
  mockServer.onPost('/transfer-rule-previews').reply(200, { rules: [FREE_FORM_RULE] });
  renderForm();

  await typeText('Transfer rules', FREE_FORM_RULE.line);

  expect(await screen.findByText(FREE_FORM_RULE.description)).toBeOnTheScreen();
});

test('says when typed rules cannot be checked', async () => {
  mockServer.onPost('/transfer-rule-previews').timeout();
  renderForm();

  await typeText('Transfer rules', 'When qualified');

  expect(await screen.findByText('We couldn’t check these rules.')).toBeOnTheScreen();
});

test('says that a configured model applies a free-form rule', async () => {
  renderForm({
    hasLanguageModel: true,
    transferRules: FREE_FORM_RULE.line,
    parsedTransferRules: [FREE_FORM_RULE],
  });

  expect(await screen.findByText('The language model applies this rule.')).toBeOnTheScreen();
});

test('says that instructions need a language model when there is none', async () => {
  renderForm();

  expect(await screen.findByText(MODEL_NOTICE)).toBeOnTheScreen();
});

test('omits the language model notice when one is configured', async () => {
  renderForm({ hasLanguageModel: true });

  await screen.findByLabelText('Instructions');
  expect(screen.queryByText(MODEL_NOTICE)).toBeNull();
});
