import { createOrganisation, expect, goOffline, openApp, test } from '../harness/index.mjs';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Opens Settings after a lead was saved for offline use. Returns the signed-in administrator. */
async function openSettingsWithSavedLead(page) {
  const { admin } = await createOrganisation();
  await admin.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
  await openApp(page, admin, '/leads');
  await expect.poll(() => readStorage(page)).toContain('Elena Marsh');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  return admin;
}

async function signOut(page) {
  await page.getByRole('button', { name: /^Sign out, / }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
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

  await page.getByRole('button', { name: /^Stage names/ }).click();
  await page.getByRole('textbox', { name: 'Not reached yet' }).fill('Enquiry');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Leads' }).click();

  await expect(page.getByRole('button', { name: /Elena Marsh.*Enquiry/ })).toBeVisible();
});

test('Settings shows a saved transfer number and day off', async ({ page }) => {
  const { admin } = await createOrganisation();
  await openApp(page, admin, '/settings');

  await page.getByRole('button', { name: /^Weekly hours/ }).click();
  await page.getByRole('textbox', { name: /^Transfer number/ }).fill('415.555.0142');
  await page.getByRole('switch', { name: /^Sunday/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Transfer number, (415) 555-0142' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Weekly hours, Mon–Sat · All day' })).toBeVisible();
});
