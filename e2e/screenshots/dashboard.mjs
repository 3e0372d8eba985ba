import { createCounters, createLiveCallSummary } from '../../test/builders/dashboard.mjs';
import {
  addMember,
  createOrganisation,
  defineScene,
  expect,
  expectText,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  transformResponse,
} from '../harness/index.mjs';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Vega';

async function openDashboard(page, user) {
  await openApp(page, user ?? (await getDemoUser('manager')));
  await expect(page.getByRole('button', { name: /^New leads/ })).toBeVisible();
}

const changeDashboard = (page, getChanges) =>
  transformResponse(page, '/dashboard', (dashboard) => ({
    ...dashboard,
    ...getChanges(dashboard),
  }));

defineScene(
  'overview',
  async (page) => {
    await changeDashboard(page, () => ({
      liveCallCount: 1,
      latestLiveCall: createLiveCallSummary(),
    }));
    await openDashboard(page);
  },
  { isMainScreen: true },
);

defineScene(
  'scrolled',
  async (page) => {
    await openDashboard(page);
    await page.getByRole('button', { name: / won$/ }).last().scrollIntoViewIfNeeded();
  },
  { isMainScreen: true },
);

defineScene(
  'thirty-days',
  async (page) => {
    await openDashboard(page);
    await page.getByRole('tab', { name: '30 days' }).click();
    await page.getByRole('img', { name: /last 30 days/ }).scrollIntoViewIfNeeded();
  },
  { isMainScreen: true },
);

defineScene('representative', async (page) => openDashboard(page, await getDemoUser('rep')));

defineScene('representative-first-run', async (page) => {
  const { admin } = await createOrganisation();
  await openDashboard(page, await addMember(admin, 'rep'));
  await expectText(page, 'Add your transfer number');
});

defineScene('first-run', async (page) => openDashboard(page, (await createOrganisation()).admin), {
  isMainScreen: true,
});

defineScene('setup-in-progress', async (page) => {
  const { admin } = await createOrganisation();
  await admin.api.post('/agents', { name: 'Ava', active: true });
  await openDashboard(page, admin);
});

defineScene('long-text', async (page) => {
  await changeDashboard(page, () => ({
    counters: createCounters({
      newLeads: 41_250,
      calls: 128_400,
      answeredRate: 100,
      dealsWon: 912,
    }),
    liveCallCount: 20,
    latestLiveCall: createLiveCallSummary({ leadName: LONG_NAME }),
  }));
  await openDashboard(page, (await createOrganisation({ name: `${LONG_NAME} & Partners` })).admin);
});

defineScene('loading', async (page) => {
  await stubPending(page, '/dashboard');
  await openApp(page, await getDemoUser());
  await expect(page.getByText(/Whole team/)).toBeVisible();
});

defineScene('error', async (page) => {
  await stubFailure(page, '/dashboard');
  await openApp(page, await getDemoUser());
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

defineScene('offline', async (page) => {
  await openDashboard(page);
  await goOffline(page);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

defineScene('offline-range', async (page) => {
  await openDashboard(page);
  await goOffline(page);
  await page.getByRole('tab', { name: '30 days' }).click();
  await expect(page.getByText('Connect to load this')).toBeVisible();
});
