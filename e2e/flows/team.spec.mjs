import {
  addMember,
  createEmail,
  createOrganisation,
  expect,
  getButton,
  getExactButton,
  getLeadRow,
  listMailbox,
  openApp,
  openTab,
  postForm,
  pressButton,
  readStorage,
  signInOnScreen,
  signInUser,
  test,
  waitUntilStored,
} from '../harness/index.mjs';

test('an invited manager signs in and finds the team', async ({ page }) => {
  const { admin } = await createOrganisation();
  const email = createEmail('grant');
  await openApp(page, admin, '/team');
  await getExactButton(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await pressButton(page, 'Send invitation');
  await expect(page.getByRole('button', { name: `${email}, Manager, Invited` })).toBeVisible();
  await expect
    .poll(async () => (await listMailbox(email))[0]?.subject)
    .toBe('Join Brightfield Solar on Leadline');

  await page.goto('/settings');
  await pressButton(page, /^Sign out, /);
  await pressButton(page, 'Yes, sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await signInOnScreen(page, email);
  await openTab(page, 'More');
  await pressButton(page, /^Team/);

  await expect(getButton(page, /^Grant .*, Manager, You/)).toBeVisible();
});

test('removing a representative reassigns their lead', async ({ page }) => {
  const { admin } = await createOrganisation();
  const rep = await addMember(admin, 'rep', 'daniel');
  await rep.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
  await addMember(admin, 'rep', 'priya');
  await openApp(page, admin, '/team');

  await pressButton(page, /^Daniel/);
  await pressButton(page, 'Remove from team');
  await getExactButton(page, 'Remove').click();

  await expect(page.getByText('1 lead reassigned.')).toBeVisible();
  await expect(page.getByText('2 members')).toBeVisible();
});

test('a removed member’s open app loses the organisation and its data', async ({ page }) => {
  const { admin } = await createOrganisation();
  const rep = await addMember(admin, 'rep');
  await rep.api.post('/leads', { name: 'Elena Marsh', phone: '+14155550163' });
  await openApp(page, rep, '/leads');

  await waitUntilStored(page, 'Elena Marsh');

  await admin.api.delete(`/team/${rep.memberships[0].id}`);

  await expect(page.getByText('Set up your organisation')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('Elena Marsh');
});

test('an administrator leaves the team from their own page', async ({ page }) => {
  const { admin } = await createOrganisation();
  const leavingAdmin = await addMember(admin, 'admin');
  await openApp(page, leavingAdmin, `/team/${leavingAdmin.memberships[0].id}`);

  await pressButton(page, 'Leave the team');
  await getExactButton(page, 'Leave').click();

  await expect(page.getByText('Set up your organisation')).toBeVisible();
});

test('a signed-in user joins without signing in again', async ({ page }) => {
  const { admin } = await createOrganisation();
  const user = await signInUser(createEmail('grant'));
  await openApp(page, user);
  await expect(page.getByText('Set up your organisation')).toBeVisible();
  await admin.api.post('/team', { email: user.email, role: 'manager' });

  await pressButton(page, 'Check for an invitation');

  await expect(page.getByText('Brightfield Solar · Whole team')).toBeVisible();
});

/** Opens the Dashboard of Brightfield Solar, with one lead, after an invitation from elsewhere. */
async function openWithSecondOrganisation(page) {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, { name: 'Elena Marsh', phone: '+14155550163' });
  await openApp(page, admin);
  await waitUntilStored(page, organisation.intakeUrl);
  const other = await createOrganisation({ name: 'Harbour Roofing' });
  await other.admin.api.post('/team', { email: admin.email, role: 'rep' });
  await page.reload();
  await waitUntilStored(page, 'Harbour Roofing');
  return { organisation };
}

test('an accepted invitation does not switch the open organisation', async ({ page }) => {
  await openWithSecondOrganisation(page);

  await expect(page.getByText('Brightfield Solar · Whole team')).toBeVisible();
});

test('switching organisation shows its Dashboard and none of the previous data', async ({
  page,
}) => {
  const { organisation } = await openWithSecondOrganisation(page);
  await expect(getButton(page, /^New leads, 1/)).toBeVisible();

  await openTab(page, 'More');
  await pressButton(page, /Switch organisation/);
  await page.getByRole('radio', { name: /^Harbour Roofing/ }).click();

  await expect(page.getByText('Harbour Roofing · Your figures')).toBeVisible();
  await expect(getButton(page, 'New leads, 0')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(organisation.intakeUrl);
});

test('a manager who becomes a representative loses the team’s leads', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  const lead = { name: 'Elena Marsh', phone: '+14155550163' };
  await postForm(organisation, lead);
  const manager = await addMember(admin, 'manager');
  await openApp(page, manager, '/leads');
  await getLeadRow(page, lead).click();
  await waitUntilStored(page, 'timeline');
  await pressButton(page, 'Back');

  await admin.api.patch(`/team/${manager.memberships[0].id}`, { role: 'rep' });

  await expect(page.getByText('No leads assigned yet')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(lead.name);
});
