import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPage,
  getRequestBodies,
  mockServer,
  pressButton,
  renderScreen,
  replyNever,
} from '../../../../test';
import { createDoNotCallEntry } from '../../../../test/builders/leads.mjs';
import { DoNotCallScreen } from './DoNotCallScreen';

const PATH = '/do-not-call';
const LIFT_PATH = '/do-not-call/entry-1/lift';
const REMOVE_LABEL = 'Remove (415) 555-0137';

async function renderList(options) {
  mockServer.onGet(PATH).reply(200, createPage([createDoNotCallEntry()]));
  const view = renderScreen(DoNotCallScreen, options);
  await screen.findByText(/^Asked not to be called/);
  return view;
}

test('shows placeholders while loading', () => {
  mockServer.onGet(PATH).reply(replyNever);

  renderScreen(DoNotCallScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('explains the empty list', async () => {
  mockServer.onGet(PATH).reply(200, createPage([]));

  renderScreen(DoNotCallScreen);

  expect(await screen.findByText('Nobody has opted out')).toBeOnTheScreen();
});

test('a search without results shows "No matches"', async () => {
  mockServer.onGet(PATH, { params: { search: '999' } }).reply(200, createPage([]));

  renderScreen(DoNotCallScreen, { params: { search: '999' } });

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('offers a retry after a timeout', async () => {
  mockServer.onGet(PATH).timeout();

  renderScreen(DoNotCallScreen);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('adds a number', async () => {
  mockServer.onPost(PATH).reply(201, createDoNotCallEntry());
  await renderList();

  await pressButton('Add number');
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '510 555 0164');
  await pressButton('Add to the list');

  await screen.findByText('Number added');
  expect(getRequestBodies('post', PATH)).toEqual([{ phone: '510 555 0164' }]);
});

test('removing a number records the new consent', async () => {
  mockServer.onPost(LIFT_PATH).reply(204);
  await renderList();

  await pressButton(REMOVE_LABEL);
  fireEvent.changeText(await screen.findByLabelText('How did they agree?'), 'By email');
  await pressButton('Remove from the list');

  await screen.findByText('Number removed');
  expect(getRequestBodies('post', LIFT_PATH)).toEqual([{ consentWording: 'By email' }]);
});

test('a number is not removed without new consent', async () => {
  await renderList();

  await pressButton(REMOVE_LABEL);
  await pressButton('Remove from the list');

  expect(await screen.findByText('Say how they agreed to be called again.')).toBeOnTheScreen();
  expect(getRequestBodies('post', LIFT_PATH)).toEqual([]);
});

test('a manager cannot remove a number', async () => {
  await renderList({ role: 'manager' });

  expect(screen.queryByRole('button', { name: REMOVE_LABEL })).toBeNull();
});

test('offline, changes are disabled', async () => {
  const { setOffline } = await renderList();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Add number' })).toBeDisabled();
  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeDisabled();
});
