import { fireEvent, render, screen } from '@testing-library/react-native';
import { createAccount, createFakeServices, mockServer, replyNever, TOKEN } from '../../test';
import { App } from './App';

// The store's persistence timer would outlive the tests.
jest.useFakeTimers();

const ACCOUNT_WITHOUT_MEMBERSHIP = createAccount({ memberships: [] });

function renderApp(token) {
  const services = createFakeServices({ token });
  render(<App services={services} />);
  return services;
}

test('without a token, Sign-in replaces the splash screen', async () => {
  const services = renderApp();

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  expect(services.splashScreen.hide).toHaveBeenCalled();
});

test('shows a progress indicator while the account loads for the first time', async () => {
  mockServer.onGet('/auth/session').reply(replyNever);

  renderApp(TOKEN);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('a user without a membership is asked to create an organisation', async () => {
  mockServer.onGet('/auth/session').reply(200, ACCOUNT_WITHOUT_MEMBERSHIP);

  renderApp(TOKEN);

  expect(await screen.findByText('Set up your organisation')).toBeOnTheScreen();
});

test('an account that failed to load can be retried', async () => {
  mockServer.onGet('/auth/session').timeoutOnce();
  mockServer.onGet('/auth/session').reply(200, ACCOUNT_WITHOUT_MEMBERSHIP);
  renderApp(TOKEN);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Set up your organisation')).toBeOnTheScreen();
});

test('an expired token returns to Sign-in', async () => {
  mockServer.onGet('/auth/session').reply(401, { error: 'unauthenticated', message: 'Sign in.' });

  renderApp(TOKEN);

  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
});
