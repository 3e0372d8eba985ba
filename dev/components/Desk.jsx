import { useEffect, useState } from 'react';
import { createSession, listDemoAccounts } from '../mailbox.mjs';
import { browserServices } from '../services';

const RETRY_INTERVAL_MS = 2_000;
const ROLE_LABELS = { admin: 'Administrator', manager: 'Manager', rep: 'Representative' };

const { keychain, serverUrl } = browserServices;

function useDemoAccounts() {
  const [accounts, setAccounts] = useState(null);

  // The preview can be up before the server.
  useEffect(() => {
    let timer;
    const loadAccounts = () =>
      listDemoAccounts(serverUrl).then(setAccounts, () => {
        timer = setTimeout(loadAccounts, RETRY_INTERVAL_MS);
      });
    loadAccounts();
    return () => clearTimeout(timer);
  }, []);

  return accounts;
}

/** The app in a phone-sized frame, beside one-click sign-in for the demo accounts. */
export function Desk() {
  const accounts = useDemoAccounts();
  const [frameUrl, setFrameUrl] = useState(window.location.href);
  const [status, setStatus] = useState('');

  const signInAs = async ({ email, name }) => {
    setStatus(`Signing in as ${name}…`);
    setFrameUrl('about:blank');
    try {
      const { token } = await createSession(serverUrl, email);
      localStorage.clear();
      await keychain.setToken(token);
      setStatus(`Signed in as ${name}.`);
    } catch (error) {
      setStatus(error.message);
    }
    setFrameUrl('/');
  };

  return (
    <main className="desk">
      <iframe title="Leadline" src={frameUrl} allow="clipboard-write" />
      <aside>
        <h1>Demo accounts</h1>
        <p>Choose one to sign in with a code from the development mailbox.</p>
        {accounts?.map((account) => (
          <button key={account.email} type="button" onClick={() => signInAs(account)}>
            <strong>
              {account.name} · {ROLE_LABELS[account.role]}
            </strong>
            {account.email}
          </button>
        ))}
        <p role="status">{accounts ? status : 'Waiting for the server…'}</p>
        <a href={`${serverUrl}/dev`} target="_blank" rel="noreferrer">
          Open the simulator and mailbox
        </a>
      </aside>
    </main>
  );
}
