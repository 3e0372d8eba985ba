import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

/** The API of the current test: `mockServer.onGet('/leads').reply(200, body)`. */
export const mockServer = new MockAdapter(axios.create(), { onNoMatch: 'throwException' });

const sendToMockServer = mockServer.adapter();

/** An axios adapter that fails the test on a request that `mockServer` does not expect. */
export function httpAdapter(config) {
  return sendToMockServer(config).catch((error) => {
    if (error.isCouldNotFindMockError) {
      // eslint-disable-next-line no-console
      console.error(`mockServer has no handler for ${config.method.toUpperCase()} ${config.url}`);
    }
    throw error;
  });
}

/** A reply that never arrives, for loading states: `.reply(replyNever)`. */
export const replyNever = () => new Promise(() => {});

/** The body of a cursor list. */
export const createPage = (results, next = null) => ({ results, next });

/** Returns the parsed JSON bodies that the app sent to `url` with `method`. */
export function getRequestBodies(method, url) {
  return mockServer.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}

beforeEach(() => mockServer.reset());
