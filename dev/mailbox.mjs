// Shared by the preview's demo accounts and the Playwright flows.

const POLLING_INTERVAL_MS = 100;
const DELIVERY_TIMEOUT_MS = 30_000;

async function requestJson(url, body) {
  const response = await fetch(
    url,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Returns `[{ email, name, role }]`. */
export function listDemoAccounts(serverUrl) {
  return requestJson(`${serverUrl}/dev/accounts`);
}

/** Returns the messages sent to `recipient` as `[{ to, subject, text }]`, newest first. */
export function listMessages(serverUrl, recipient) {
  return requestJson(`${serverUrl}/dev/mailbox?${new URLSearchParams({ to: recipient })}`);
}

async function listSignInCodes(serverUrl, email) {
  const messages = await listMessages(serverUrl, email);
  return messages
    .filter(({ subject }) => /code/i.test(subject))
    .flatMap(({ text }) => text.match(/\b\d{6}\b/)?.[0] ?? []);
}

/** Calls `requestCode`, then returns the sign-in code that arrives for `email`. */
export async function receiveSignInCode(serverUrl, email, requestCode) {
  const [previousCode] = await listSignInCodes(serverUrl, email);
  await requestCode();

  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const [code] = await listSignInCodes(serverUrl, email);
    if (code !== previousCode) {
      return code;
    }
    await new Promise((resolve) => setTimeout(resolve, POLLING_INTERVAL_MS));
  }
  throw new Error(`No sign-in code reached ${email} within ${DELIVERY_TIMEOUT_MS} ms.`);
}

/** Signs `email` in with a real code from the mailbox. Returns `{ token, memberships }`. */
export async function createSession(serverUrl, email) {
  const code = await receiveSignInCode(serverUrl, email, () =>
    requestJson(`${serverUrl}/auth/code`, { email }),
  );
  return requestJson(`${serverUrl}/auth/verify`, { email, code });
}
