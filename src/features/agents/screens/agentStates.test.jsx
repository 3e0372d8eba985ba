import { screen } from '@testing-library/react-native';
import { createPage, mockServer, pressButton, renderScreen, replyNever } from '../../../../test';
import {
  AGENT_PARAMS,
  AGENT_PATH,
  mockVoices,
  renderAgentScreen,
} from '../../../../test/agentScreens';
import {
  createAgent,
  createPhoneNumber,
  createTestTurn,
} from '../../../../test/builders/agents.mjs';
import { ROUTES } from '../../../navigation/routes';
import { agentScreens } from '../routes';

// Each screen of one agent, with the action that needs a connection.
const SCREENS = [
  [ROUTES.AGENT_EDITOR, 'Test Ava'],
  [ROUTES.AGENT_IDENTITY, 'Save'],
  [ROUTES.AGENT_BEHAVIOUR, 'Save'],
  [ROUTES.AGENT_KNOWLEDGE, 'Upload a file'],
  [ROUTES.AGENT_QUESTIONNAIRE, 'Save'],
  [ROUTES.AGENT_PHONE_NUMBER, 'Save'],
  [ROUTES.AGENT_FOLLOW_UP, 'Save'],
  [ROUTES.TEST_AGENT, 'Yes, sure'],
];

beforeEach(() => {
  mockVoices();
  mockServer.onGet(/\/(files|unanswered-questions)$/).reply(200, createPage([]));
  mockServer.onGet('/phone-numbers').reply(200, createPage([createPhoneNumber()]));
  mockServer.onPost(`${AGENT_PATH}/test-conversations`).reply(201, createTestTurn());
});

describe.each(SCREENS)('%s', (routeName, actionLabel) => {
  const renderRoute = (options) =>
    renderScreen(agentScreens[routeName], { params: AGENT_PARAMS, ...options });

  test('shows placeholders while loading', async () => {
    mockServer.onGet(AGENT_PATH).reply(replyNever);

    renderRoute();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads again after a timeout', async () => {
    mockServer.onGet(AGENT_PATH).timeoutOnce().onGet(AGENT_PATH).reply(200, createAgent());
    renderRoute();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: actionLabel })).toBeOnTheScreen();
  });

  test('says that the agent was archived', async () => {
    mockServer.onGet(AGENT_PATH).reply(404, { error: 'not_found', message: 'Not found.' });

    renderRoute();

    expect(await screen.findByText('This agent is no longer here')).toBeOnTheScreen();
  });

  test('shows a refusal of access', async () => {
    mockServer
      .onGet(AGENT_PATH)
      .reply(403, { error: 'forbidden', message: 'Ask an administrator.' });

    renderRoute();

    expect(await screen.findByText('Ask an administrator.')).toBeOnTheScreen();
  });

  test('asks for a connection when nothing is cached', async () => {
    mockServer.onGet(AGENT_PATH).networkError();

    renderRoute({ isOffline: true });

    expect(await screen.findByText('Connect to load this')).toBeOnTheScreen();
  });

  test('disables its action while offline', async () => {
    const { setOffline } = renderAgentScreen(agentScreens[routeName]);
    await screen.findByRole('button', { name: actionLabel });

    setOffline(true);

    expect(await screen.findByRole('button', { name: actionLabel })).toBeDisabled();
  });
});
