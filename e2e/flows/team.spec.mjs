import {
  addMember,
  createEmail,
  createOrganisation,
  expect,
  listMailbox,
  openApp,
  signInOnScreen,
  test,
} from '../harness/index.mjs';

test('an invited manager signs in and finds the team', async ({ page }) => {
  const { admin } = await createOrganisation();
  const email = createEmail('grant');
  await openApp(page, admin, '/team');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('button', { name: `${email}, Manager, Invited` })).toBeVisible();
  await expect
    .poll(async () => (await listMailbox(email))[0]?.subject)
    .toBe('Join Brightfield Solar on Leadline');

  await page.goto('/settings');
  await page.getByRole('button', { name: /^Sign out, / }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByLabel('Work email')).toBeVisible();
  await signInOnScreen(page, email);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Team/ }).click();

  await expect(page.getByRole('button', { name: /^Grant .*, Manager, You/ })).toBeVisible();
});

test('removing a representative reassigns their lead', async ({ page }) => {
  const { admin } = await createOrganisation();
  const rep = await addMember(admin, 'rep', 'daniel');
  await rep.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
  await addMember(admin, 'rep', 'priya');
  await openApp(page, admin, '/team');

  await page.getByRole('button', { name: /^Daniel/ }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('1 lead reassigned.')).toBeVisible();
  await expect(page.getByText('2 members')).toBeVisible();
});

test('a removed member’s open app loses the organisation and its data', async ({ page }) => {
  const { admin } = await createOrganisation();
  const rep = await addMember(admin, 'rep');
  await rep.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
  await openApp(page, rep, '/leads');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Elena Marsh');

  await admin.api.delete(`/team/${rep.memberships[0].id}`);

  await expect(page.getByText('Set up your organisation')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Elena Marsh');
});

test('an administrator leaves the team from their own page', async ({ page }) => {
  const { admin } = await createOrganisation();
  const leavingAdmin = await addMember(admin, 'admin');
  await openApp(page, leavingAdmin, `/team/${leavingAdmin.memberships[0].id}`);

  await page.getByRole('button', { name: 'Leave the team' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('Set up your organisation')).toBeVisible();
});
