import {
  createEmail,
  createOrganisation,
  expect,
  goOffline,
  openApp,
  pressButton,
  readStorage,
  signInOnScreen,
  test,
  waitUntilStored,
} from '../harness/index.mjs';

const getDashboardTab = (page) => page.getByRole('tab', { name: 'Dashboard' });

test('a new user signs in with an emailed code and creates an organisation', async ({ page }) => {
  await signInOnScreen(page, createEmail());

  await page.getByLabel('Organisation name').fill('Harbour Roofing');
  await pressButton(page, 'Create organisation');

  await expect(getDashboardTab(page)).toBeVisible();
});

test('a member goes straight to the Dashboard after signing in', async ({ page }) => {
  const { admin } = await createOrganisation();

  await signInOnScreen(page, admin.email);

  await expect(getDashboardTab(page)).toBeVisible();
});

test('the app opens signed in after a restart without a connection', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await openApp(page, admin);
  await waitUntilStored(page, organisation.intakeUrl);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getDashboardTab(page)).toBeVisible();
});

test('a revoked token returns the open app to Sign-in and clears its data', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await openApp(page, admin);
  await expect(getDashboardTab(page)).toBeVisible();

  await admin.api.delete('/auth/session');

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  expect(await readStorage(page)).not.toContain(organisation.id);
});
