export const CLOSE_CODES = { TOKEN_REVOKED: 4401, MEMBERSHIP_REMOVED: 4403 };

export const HANDSHAKE_TIMEOUT_MS = 10_000;
export const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

function getRetryDelay(failureCount) {
  const delay = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter spreads the reconnections of all phones after a server restart.
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Keeps an authenticated socket to `/events` open, reconnecting with exponential backoff.
 *
 * @param {object} options
 * @param {import('../app/services').Services} options.services
 * @param {string} options.token
 * @param {string} options.organisationId
 * @param {() => void} options.onReady The server accepted the credentials.
 * @param {(event: object) => void} options.onEvent
 * @param {(code?: number) => void} options.onClose A connection ended or could not be made.
 * @returns {() => void} Disconnects for good; no callback runs afterwards.
 */
export function connectEventSocket({ services, token, organisationId, onReady, onEvent, onClose }) {
  const url = `${services.serverUrl.replace(/^http/, 'ws')}/events`;
  let socket;
  let timer;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleClose({ code }) {
    disconnect();
    timer = setTimeout(connect, getRetryDelay(failureCount));
    failureCount += 1;
    onClose(code);
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      clearTimeout(timer);
      failureCount = 0;
      onReady();
    } else {
      onEvent(message);
    }
  }

  function connect() {
    socket = services.openSocket(url);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', token, organisationId }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    timer = setTimeout(() => handleClose({}), HANDSHAKE_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
