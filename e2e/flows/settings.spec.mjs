import {
  createOrganisation,
  expect,
  getButton,
  getExactButton,
  goOffline,
  openApp,
  openTab,
  pressButton,
  readStorage,
  test,
  waitUntilStored,
} from '../harness/index.mjs';

/** Opens Settings after a lead was saved for offline use. Returns the signed-in administrator. */
async function openSettingsWithSavedLead(page) {
  const { admin } = await createOrganisation();
  await admin.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
  await openApp(page, admin, '/leads');
  await waitUntilStored(page, 'Elena Marsh');
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  return admin;
}

async function signOut(page) {
  await pressButton(page, /^Sign out, /);
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
}

test('signing out offline leaves nothing on the phone', async ({ page }) => {
  const admin = await openSettingsWithSavedLead(page);
  await goOffline(page);

  await signOut(page);

  await page.reload();
  await expect(page.getByLabel('Work email')).toBeVisible();
  const storage = await readStorage(page);
  for (const text of ['Elena Marsh', 'Brightfield Solar', admin.email, admin.token]) {
    expect(storage).not.toContain(text);
  }
});

test('signing out revokes the token', async ({ page }) => {
  const admin = await openSettingsWithSavedLead(page);

  await signOut(page);

  await expect.poll(() => admin.api.get('/me').catch(String)).toContain('401');
});

test('a renamed stage appears in Leads', async ({ page }) => {
  await openSettingsWithSavedLead(page);

  await pressButton(page, /^Stage names/);
  await page.getByRole('textbox', { name: 'Not reached yet' }).fill('Enquiry');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await getExactButton(page, 'Back').click();
  await openTab(page, 'Leads');

  await expect(getButton(page, /Elena Marsh.*Enquiry/)).toBeVisible();
});

test('Settings shows a saved transfer number and day off', async ({ page }) => {
  const { admin } = await createOrganisation();
  await openApp(page, admin, '/settings');

  await pressButton(page, /^Weekly hours/);
  await page.getByRole('textbox', { name: /^Transfer number/ }).fill('415.555.0142');
  await page.getByRole('switch', { name: /^Sunday/ }).click();
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Transfer number, (415) 555-0142')).toBeVisible();
  await expect(getButton(page, 'Weekly hours, Mon–Sat · All day')).toBeVisible();
});
