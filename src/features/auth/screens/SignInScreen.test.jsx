import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRequestBodies, mockServer, renderScreen, replyNever } from '../../../../test';
import { signedOut } from '../../../app/sessionSlice';
import { RESEND_DELAY_SECONDS } from '../components/ResendCodeButton';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'maya@brightfield.example';

const renderSignIn = () => renderScreen(SignInScreen, { account: null });

function submitEmail(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function renderCodeStep() {
  mockServer.onPost('/auth/code').reply(200, { email: EMAIL });
  const view = renderSignIn();
  submitEmail();
  await screen.findByText('Check your email');
  return view;
}

const enterCode = (code) => fireEvent.changeText(screen.getByLabelText('6-digit code'), code);

afterEach(() => jest.useRealTimers());

describe('email step', () => {
  test('requests a code for the address without surrounding spaces', async () => {
    mockServer.onPost('/auth/code').reply(200, { email: EMAIL });
    renderSignIn();

    submitEmail(` ${EMAIL} `);

    await screen.findByText('Check your email');
    expect(getRequestBodies('post', '/auth/code')).toEqual([{ email: EMAIL }]);
  });

  test('refuses an incomplete address without a request', async () => {
    renderSignIn();

    submitEmail('maya@brightfield');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(mockServer.history.post).toEqual([]);
  });

  test('marks the button busy while the request runs', async () => {
    mockServer.onPost('/auth/code').reply(replyNever);
    renderSignIn();

    submitEmail();

    expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeOnTheScreen();
  });

  test('shows the server’s refusal and keeps the address', async () => {
    mockServer.onPost('/auth/code').reply(429, { error: 'rate_limited', message: 'Wait a bit.' });
    renderSignIn();

    submitEmail();

    expect(await screen.findByText('Wait a bit.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
  });

  test('can be submitted again after a connection failure', async () => {
    mockServer.onPost('/auth/code').networkErrorOnce();
    mockServer.onPost('/auth/code').reply(200, { email: EMAIL });
    renderSignIn();
    submitEmail();
    await screen.findByText(/can’t reach Leadline/);

    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('explains an expired sign-in', () => {
    const { store } = renderSignIn();

    act(() => {
      store.dispatch(signedOut({ hasExpired: true }));
    });

    expect(screen.getByText(/Your sign-in has expired/)).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('the sixth digit signs in and stores the token in the keychain', async () => {
    mockServer
      .onPost('/auth/verify', { email: EMAIL, code: '123456' })
      .reply(200, { token: 'abc' });
    const { services } = await renderCodeStep();

    enterCode('123456');

    await waitFor(() => expect(services.keychain.setToken).toHaveBeenCalledWith('abc'));
  });

  test('a wrong code shows the reason and empties the boxes', async () => {
    mockServer.onPost('/auth/verify').reply(400, { error: 'invalid_code', message: 'Wrong code.' });
    const { services } = await renderCodeStep();

    enterCode('000000');

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(services.keychain.setToken).not.toHaveBeenCalled();
  });

  test('a timeout keeps the code for another attempt', async () => {
    mockServer.onPost('/auth/verify').timeout();
    await renderCodeStep();

    enterCode('123456');

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('"Change" returns to the address that was entered', async () => {
    await renderCodeStep();

    fireEvent.press(screen.getByRole('button', { name: 'Change email' }));

    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
  });

  test('resending is disabled during the countdown', async () => {
    await renderCodeStep();

    expect(screen.getByRole('button', { name: /Resend code in 0:/ })).toBeDisabled();
  });

  test('resending after the countdown requests another code', async () => {
    jest.useFakeTimers();
    await renderCodeStep();
    act(() => jest.advanceTimersByTime(RESEND_DELAY_SECONDS * 1000));

    fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

    await screen.findByText('We sent you a new code.');
    expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
  });
});
