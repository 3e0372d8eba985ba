import { createDoNotCallEntry } from '../../test/builders/leads.mjs';
import {
  defineScene,
  expect,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  stubResponse,
} from '../harness/index.mjs';

const PATH = '/do-not-call';
const ENTRIES = [
  createDoNotCallEntry(),
  createDoNotCallEntry({ id: 'entry-2', phone: '+15105550164', reason: 'wrong_number' }),
  createDoNotCallEntry({
    id: 'entry-3',
    phone: '+442079460958',
    reason: 'manual',
    addedBy: { id: 'member-2', name: 'Bartholomew Oluwaseun Adebayo-Richardson' },
  }),
  createDoNotCallEntry({ id: 'entry-4', phone: '+16505550119', reason: 'import' }),
];

const stubEntries = (page, results) => stubResponse(page, PATH, { results, next: null });

async function openScreen(page, expectedText, role = 'admin') {
  await openApp(page, await getDemoUser(role), PATH);
  await expect(page.getByText(expectedText)).toBeVisible();
}

async function openList(page, role) {
  await stubEntries(page, ENTRIES);
  await openScreen(page, '(415) 555-0137', role);
}

defineScene('list', (page) => openList(page), { isMainScreen: true });

defineScene('list-manager', (page) => openList(page, 'manager'));

defineScene('add', async (page) => {
  await openList(page);
  await page.getByRole('button', { name: 'Add number' }).click();
  await page.getByRole('button', { name: 'Add to the list' }).click();
  await expect(page.getByText('Enter a phone number.')).toBeVisible();
});

defineScene('remove', async (page) => {
  await openList(page);
  await page.getByRole('button', { name: 'Remove (415) 555-0137' }).click();
  await expect(page.getByLabel('How did they agree?')).toBeVisible();
});

defineScene('empty', async (page) => {
  await stubEntries(page, []);
  await openScreen(page, 'Nobody has opted out');
});

defineScene('no-matches', async (page) => {
  await openList(page);
  await stubEntries(page, []);
  await page.getByPlaceholder('Search numbers').fill('999');
  await expect(page.getByText('No matches')).toBeVisible();
});

defineScene('loading', async (page) => {
  await stubPending(page, PATH);
  await openScreen(page, 'Add number');
});

defineScene('error', async (page) => {
  await stubFailure(page, PATH);
  await openScreen(page, 'Try again');
});

defineScene('offline', async (page) => {
  await openList(page);
  await goOffline(page);
  await expect(page.getByText('Reconnect to make changes.')).toBeVisible();
});

defineScene('no-permission', (page) => openScreen(page, 'Only administrators and managers', 'rep'));
