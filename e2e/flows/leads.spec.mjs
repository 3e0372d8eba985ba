import {
  addMember,
  CALL_TIMEOUT,
  createActiveAgent,
  createEmail,
  createOrganisation,
  expect,
  expectInvitation,
  getButton,
  getExactButton,
  getLeadRow,
  goOffline,
  openApp,
  openTab,
  postForm,
  pressButton,
  readStorage,
  signInOnScreen,
  test,
  waitUntilStored,
} from '../harness/index.mjs';

const ARRIVAL_TIMEOUT_MS = 5000;

const HANA = { name: 'Hana Sato', phone: '+15550100200' };
const OWEN = { name: 'Owen Castillo', phone: '+15550100201' };

const getCallButton = (page) => getButton(page, 'Call now with agent');
const getOfflineBanner = (page) =>
  page.getByText('Offline', { exact: true }).filter({ visible: true }).last();

test('a form post becomes a call, a qualified lead and a booked meeting, live', async ({
  page,
}) => {
  const { admin, organisation } = await createOrganisation();

  await createActiveAgent(admin);
  const email = createEmail('hana');
  await signInOnScreen(page, admin.email);
  await openTab(page, 'Leads');
  await expect(page.getByText('Your leads will land here')).toBeVisible();

  await postForm(organisation, { ...HANA, email });

  await getLeadRow(page, HANA).click({ timeout: ARRIVAL_TIMEOUT_MS });
  await expect(getButton(page, 'Stage, Meeting booked')).toBeVisible(CALL_TIMEOUT);
  await expect(page.getByText('2 of 2 qualifying')).toBeVisible();
  await expect(page.getByLabel('Do you own your home? Yes')).toBeVisible();
  await expectInvitation(email, 'METHOD:REQUEST');
});

test('a posted lead appears within 5 s as new, with its first call planned', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin, { followUpDelayMin: 60 });
  await openApp(page, admin, '/leads');
  await expect(page.getByText('Your leads will land here')).toBeVisible();

  await postForm(organisation, HANA);

  await expect(getButton(page, /^Hana Sato, New, First call/)).toBeVisible({
    timeout: ARRIVAL_TIMEOUT_MS,
  });
});

test('an arrival while the list is scrolled offers "New leads"', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  for (let index = 10; index < 30; index += 1) {
    await postForm(organisation, { name: `Lead ${index}`, phone: `+155501003${index}` });
  }
  await openApp(page, admin, '/leads');
  await getLeadRow(page, { name: 'Lead 29' }).hover();
  await page.mouse.wheel(0, 600);
  await expect(getLeadRow(page, { name: 'Lead 29' })).not.toBeInViewport();

  await postForm(organisation, HANA);
  await getExactButton(page, 'New leads').click();

  await expect(getLeadRow(page, HANA)).toBeInViewport();
});

test('a representative lists only their own leads', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, OWEN);
  const rep = await addMember(admin, 'rep');
  await postForm(organisation, HANA);

  await openApp(page, rep, '/leads');

  await expect(getLeadRow(page, HANA)).toBeVisible();
  await expect(getLeadRow(page, OWEN)).toHaveCount(0);
});

test('a representative’s More tab hides Agents', async ({ page }) => {
  const { admin } = await createOrganisation();

  await openApp(page, await addMember(admin, 'rep'), '/more');

  await expect(getButton(page, /^Settings/).last()).toBeVisible();
  await expect(getButton(page, /^Agents/)).toHaveCount(0);
});

test('a representative is denied the Agents route', async ({ page }) => {
  const { admin } = await createOrganisation();

  await openApp(page, await addMember(admin, 'rep'), '/agents');

  await expect(page.getByText('Only administrators can open this.')).toBeVisible();
});

test('an opened lead is readable offline after a restart, with calling disabled', async ({
  page,
}) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin, { followUpDelayMin: 60 });
  const { leadId } = await postForm(organisation, HANA);
  await openApp(page, admin, `/leads/${leadId}`);
  await expect(getCallButton(page)).toBeEnabled();
  await waitUntilStored(page, 'timeline');

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Sent your web form')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getCallButton(page)).toBeDisabled();
});

test('a lead never opened renders offline from its list row after a restart', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin, { followUpDelayMin: 60 });
  await postForm(organisation, HANA);
  await openApp(page, admin, '/leads');
  await waitUntilStored(page, HANA.name);
  await goOffline(page);
  await page.reload();

  await getLeadRow(page, HANA).click();

  await expect(page.getByRole('heading', { name: HANA.name })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getCallButton(page)).toBeDisabled();
});

test('an added lead can be edited, and the list shows the change', async ({ page }) => {
  const { admin } = await createOrganisation();
  await openApp(page, admin, '/leads');
  await expect(page.getByText('Your leads will land here')).toBeVisible();
  await pressButton(page, 'Add lead');
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('(415) 555-0137');
  await pressButton(page, 'Save');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit lead');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(HANA.name);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: HANA.name })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getLeadRow(page, HANA)).toBeVisible();
});

test('a deleted lead leaves the list', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, HANA);
  await openApp(page, admin, '/leads');
  await getLeadRow(page, HANA).click();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete lead');
  await getExactButton(page, 'Delete').click();

  await expect(page.getByText('Your leads will land here')).toBeVisible();
});

test('a number on the do-not-call list cannot be called', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin, { followUpDelayMin: 60 });
  const { leadId } = await postForm(organisation, HANA);
  await openApp(page, admin, '/do-not-call');

  await pressButton(page, 'Add number');
  await page.getByLabel('Phone number').fill(HANA.phone);
  await pressButton(page, 'Add to the list');
  await expect(page.getByText('Number added')).toBeVisible();
  await page.goto(`/leads/${leadId}`);

  await expect(page.getByText('Do not call', { exact: true })).toBeVisible();
  await expect(getCallButton(page)).toBeDisabled();
});

test('a lead that a teammate deletes leaves the phone’s storage', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, OWEN);
  const { leadId } = await postForm(organisation, HANA);
  await openApp(page, admin, '/leads');
  await getLeadRow(page, HANA).click();
  await waitUntilStored(page, 'timeline');
  await pressButton(page, 'Back');

  await admin.api.delete(`/leads/${leadId}`);

  await expect(getLeadRow(page, HANA)).toHaveCount(0);
  await expect.poll(() => readStorage(page)).not.toContain(HANA.name);
});

test('a list that missed changes offline catches up when the connection returns', async ({
  page,
}) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, OWEN);
  await openApp(page, admin, '/leads');
  await expect(getLeadRow(page, OWEN)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await postForm(organisation, HANA);

  await page.context().setOffline(false);

  await expect(getLeadRow(page, HANA)).toBeVisible();
  await expect(getOfflineBanner(page)).toHaveCount(0);
});
