import { receiveSignInCode } from '../../dev/mailbox.mjs';
import { getServerUrl } from './server.mjs';

/** Enters `email` on the Sign-in screen. Returns the code that reaches the mailbox. */
export async function requestCodeOnScreen(page, email) {
  await page.getByLabel('Work email').fill(email);
  return receiveSignInCode(getServerUrl(), email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
}

/** Opens the app and signs in through its screens, as a user does. */
export async function signInOnScreen(page, email) {
  await page.goto('/');
  const code = await requestCodeOnScreen(page, email);
  await page.getByLabel('6-digit code').fill(code);
}
