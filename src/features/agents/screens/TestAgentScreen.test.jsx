import { screen, waitFor } from '@testing-library/react-native';
import {
  getRequestBodies,
  mockServer,
  pressButton,
  pressControl,
  replyNever,
  typeText,
} from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import { createTestTurn } from '../../../../test/builders/agents.mjs';
import { TestAgentScreen } from './TestAgentScreen';

const START_PATH = `${AGENT_PATH}/test-conversations`;
const MESSAGES_PATH = '/test-conversations/conversation-1/messages';
const REPLY = 'Do you own your home?';
const ANSWER_EVENT = { type: 'answer_saved', questionLabel: 'Owns the home', value: 'Yes' };

function renderConversation() {
  mockServer.onPost(START_PATH).reply(201, createTestTurn());
  return renderAgentScreen(TestAgentScreen);
}

const mockReply = (overrides) =>
  mockServer.onPost(MESSAGES_PATH).reply(200, createTestTurn({ reply: REPLY, ...overrides }));

async function sendSuggestion() {
  renderConversation();
  await pressButton('Yes, sure');
}

test('shows typing dots until the greeting arrives', async () => {
  mockServer.onPost(START_PATH).reply(replyNever);

  renderAgentScreen(TestAgentScreen);

  expect(await screen.findByRole('progressbar', { name: 'Ava is typing' })).toBeOnTheScreen();
});

test('starts again after a failed start', async () => {
  mockServer.onPost(START_PATH).timeoutOnce();
  renderConversation();

  await pressButton('Try again');

  expect(await screen.findByText(/Is now a good time/)).toBeOnTheScreen();
});

test('starts an inbound call', async () => {
  renderConversation();

  await pressControl('tab', 'Answering a call');

  await screen.findByRole('tab', { name: 'Answering a call', selected: true });
  expect(getRequestBodies('post', START_PATH).at(-1)).toEqual({ direction: 'inbound' });
});

test('sends a typed message', async () => {
  mockReply();
  renderConversation();
  await typeText('Reply as a customer', ' Go ahead ');

  await pressButton('Send');

  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
  expect(getRequestBodies('post', MESSAGES_PATH)).toEqual([{ text: 'Go ahead' }]);
});

test('sends nothing more until the reply arrives', async () => {
  mockServer.onPost(MESSAGES_PATH).reply(replyNever);

  await sendSuggestion();

  expect(await screen.findByRole('button', { name: 'Yes, sure' })).toBeDisabled();
});

test.each([
  [{ ...ANSWER_EVENT, isAccepted: true }, 'Answer captured · Owns the home: Yes'],
  [{ ...ANSWER_EVENT, isAccepted: false }, 'Doesn’t qualify · Owns the home: Yes'],
  [{ type: 'knowledge_cited', fileName: 'Warranty.pdf' }, 'Warranty.pdf'],
  [{ type: 'transfer_requested' }, 'Ava would transfer the call here'],
  [{ type: 'meeting_booked', time: 'Friday at 2 PM' }, 'Ava would book Friday at 2 PM'],
  [{ type: 'callback_scheduled', time: 'Friday at 2 PM' }, 'Ava would call back Friday at 2 PM'],
  [{ type: 'opted_out' }, 'This number would join the do-not-call list'],
  [{ type: 'call_ended' }, 'The call would end here'],
])('shows %j as “%s”', async (event, label) => {
  mockReply({ events: [event] });

  await sendSuggestion();

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('updates the qualification', async () => {
  mockReply({
    qualification: { score: 100, isQualified: true, answeredCount: 2, questionCount: 2 },
  });

  await sendSuggestion();

  expect(await screen.findByLabelText('Qualified, 2 of 2 answered, score 100')).toBeOnTheScreen();
});

test('retries a failed message', async () => {
  mockServer.onPost(MESSAGES_PATH).timeoutOnce();
  mockReply();
  await sendSuggestion();

  await pressButton('Retry');

  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
});

test('offers a new start when the conversation has expired', async () => {
  mockServer.onPost(MESSAGES_PATH).reply(404, { error: 'not_found', message: 'Not found.' });

  await sendSuggestion();

  expect(await screen.findByRole('button', { name: 'Start again' })).toBeOnTheScreen();
});

test('replaces the composer when the call ends', async () => {
  mockReply({ ended: true });

  await sendSuggestion();

  await screen.findByRole('button', { name: 'Start again' });
  expect(screen.queryByLabelText('Reply as a customer')).toBeNull();
});

test('clears the conversation on restart', async () => {
  mockReply();
  await sendSuggestion();
  await screen.findByText(REPLY);

  await pressButton('Restart');

  await waitFor(() => expect(getRequestBodies('post', START_PATH)).toHaveLength(2));
  expect(screen.queryByText(REPLY)).toBeNull();
});
