import { test as baseTest, expect } from '@playwright/test';
import { getServerUrl } from './server.mjs';

// Chromium itself logs every refused or failed request, including those that a test expects.
const NETWORK_LOG_PATTERN = /^Failed to load resource: (?!.* status of 5)|^WebSocket connection to/;

/** Playwright's `test`, which also fails on any console error or warning from the app. */
export const test = baseTest.extend({
  baseURL: ({ browserName: _browserName }, provide) => provide(process.env.E2E_PREVIEW_URL),
  context: async ({ context }, provide) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !isExpectedLog(message)) {
        problems.push(`${message.text()} (${message.location().url})`);
      }
    });
    await provide(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

const stubbedUrls = new Set();

function isExpectedLog(message) {
  const text = message.text();
  return (
    NETWORK_LOG_PATTERN.test(text) ||
    stubbedUrls.has(message.location().url) ||
    // Reanimated's notice that the screenshots' reduced-motion setting is on.
    text.includes('Reduced motion setting is enabled')
  );
}

/** Opens the app at `path`, signed in as `user` (a result of `signInUser`) and nobody else. */
export async function openApp(page, user, path = '/') {
  // Any same-origin document gives access to the preview's storage.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate((token) => {
    localStorage.clear();
    localStorage.setItem('keychain:token', token);
  }, user.token);
  await page.goto(path);
}

/** Like `context.setOffline`, but the preview's own files stay loadable, so a reload works. */
export async function goOffline(page) {
  await page.route(`${getServerUrl()}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  const disconnect = () => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    window.dispatchEvent(new Event('offline'));
  };
  await page.addInitScript(disconnect);
  await page.evaluate(disconnect);
}

function routeApi(page, path, handler, method) {
  const matchesPath = (pathname) =>
    path instanceof RegExp ? path.test(pathname) : pathname === path;
  return page.route(
    (url) => url.origin === getServerUrl() && matchesPath(url.pathname),
    (route) => (route.request().method() === method ? handler(route) : route.fallback()),
  );
}

/** Answers requests to the API's `path` (a string or RegExp; the query is ignored) with `json`. */
export function stubResponse(page, path, json, { status = 200, method = 'GET' } = {}) {
  const fulfill = (route) => {
    stubbedUrls.add(route.request().url());
    return route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
  };
  return routeApi(page, path, fulfill, method);
}

/** Answers requests to `path` with a server error. */
export function stubFailure(page, path, { method } = {}) {
  const body = { error: 'server_error', message: 'Something went wrong on our side.' };
  return stubResponse(page, path, body, { status: 500, method });
}

/** Leaves requests to `path` unanswered, for loading states. */
export function stubPending(page, path, { method = 'GET' } = {}) {
  return routeApi(page, path, () => {}, method);
}

/** Answers GET requests to `path` with `transform(body)` of the real response. */
export function transformResponse(page, path, transform) {
  const fulfill = async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  };
  // A refetch can still be in flight when the test ends and the page closes.
  const fulfillWhileOpen = (route) => fulfill(route).catch(() => route.abort().catch(() => {}));
  return routeApi(page, path, fulfillWhileOpen, 'GET');
}
