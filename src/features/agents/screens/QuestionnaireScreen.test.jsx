import { fireEvent, screen } from '@testing-library/react-native';
import {
  getRequestBodies,
  mockServer,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { createAgent } from '../../../../test/builders/agents.mjs';
import { QuestionnaireScreen } from './QuestionnaireScreen';

const QUESTIONS_PATH = `${AGENT_PATH}/questions`;

function renderForm(agent) {
  mockServer.onPut(QUESTIONS_PATH).reply(200, createAgent());
  return renderAgentScreen(QuestionnaireScreen, { agent });
}

async function saveQuestions() {
  await pressButton('Save');
  await screen.findByText('Questionnaire saved');
  return getRequestBodies('put', QUESTIONS_PATH)[0].questions;
}

test('explains that scores stay zero without questions', async () => {
  renderForm({ questions: [] });

  expect(await screen.findByText(/every score stays at zero/)).toBeOnTheScreen();
});

test('adds a question', async () => {
  renderForm({ questions: [] });

  await pressButton('Add question');
  await typeText('Question', 'How old is the roof?');
  await pressControl('tab', 'Number');
  await typeText('Accepted answer', 'under 20');
  await pressControl('switch', 'Required');

  expect(await saveQuestions()).toEqual([
    {
      text: 'How old is the roof?',
      answerType: 'number',
      acceptedAnswer: 'under 20',
      required: false,
      qualifying: true,
    },
  ]);
});

test('refuses a blank question', async () => {
  renderForm();
  await pressButton('Add question');

  await pressButton('Save');

  expect(await screen.findByText('Enter the question, or remove it.')).toBeOnTheScreen();
  expect(getRequestBodies('put', QUESTIONS_PATH)).toEqual([]);
});

test('removes a question', async () => {
  renderForm();
  await pressButton(/^Question 1/);

  await pressButton('Remove question');

  expect(screen.getByRole('button', { name: /^Question 1, Roughly/ })).toBeOnTheScreen();
  expect(await saveQuestions()).toMatchObject([{ id: 'question-2', answerType: 'number' }]);
});

test('reorders with the arrows', async () => {
  renderForm();
  await pressButton('Reorder');

  await pressButton('Move down: Do you own your home?');

  expect(await saveQuestions()).toMatchObject([{ id: 'question-2' }, { id: 'question-1' }]);
});

test('reorders with an accessibility action', async () => {
  renderForm();
  const row = await screen.findByRole('button', { name: /^Question 2/ });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } });

  expect(await screen.findByRole('button', { name: /^Question 1, Roughly/ })).toBeOnTheScreen();
});

test('clears the accepted answer when the answer type changes', async () => {
  renderForm();
  await pressButton(/^Question 2/);

  await pressControl('tab', 'Text');

  expect(screen.getByLabelText('Accepted answer')).toHaveDisplayValue('');
});

test('sends no accepted answer for a question that is not qualifying', async () => {
  renderForm();
  await pressButton(/^Question 1/);

  await pressControl('switch', 'Qualifying');

  expect((await saveQuestions())[0]).toMatchObject({ qualifying: false, acceptedAnswer: '' });
});

test('expands and names the question that the server refused', async () => {
  renderForm();
  const fields = { 'questions.1.acceptedAnswer': 'Enter a condition.' };
  mockServer.onPut(QUESTIONS_PATH).reply(400, { error: 'invalid', message: 'Invalid.', fields });

  await pressButton('Save');

  expect(await screen.findByText('Enter a condition.')).toBeOnTheScreen();
  expect(screen.getByText('Not saved. Check question 2.')).toBeOnTheScreen();
});

test('asks before discarding a new order', async () => {
  renderForm();
  await pressButton('Reorder');
  await pressButton('Move down: Do you own your home?');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not count expanding a question as a change', async () => {
  renderForm();
  await pressButton(/^Question 1/);

  await pressButton('Back');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
