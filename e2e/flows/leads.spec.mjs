import {
  addMember,
  createEmail,
  createOrganisation,
  expect,
  goOffline,
  listMailbox,
  openApp,
  postForm,
  signInOnScreen,
  test,
} from '../harness/index.mjs';

const ARRIVAL_TIMEOUT_MS = 5000;
const CALL_TIMEOUT_MS = 60_000;
const HANA = { name: 'Hana Sato', phone: '+15550100200' };
const OWEN = { name: 'Owen Castillo', phone: '+15550100201' };

const getButton = (page, name) => page.getByRole('button', { name });
const getRow = (page, { name }) => getButton(page, new RegExp(`^${name}, .*score`));
const getCallButton = (page) => getButton(page, 'Call now with agent');
const getOfflineBanner = (page) =>
  page.getByText('Offline', { exact: true }).filter({ visible: true }).last();

async function createActiveAgent({ api }, { followUpDelayMin = 60, questions = [] } = {}) {
  const agent = await api.post('/agents', { name: 'Ava', followUpDelayMin });
  const { results: phoneNumbers } = await api.get('/phone-numbers');
  await api.put(`/agents/${agent.id}/questions`, { questions });
  await api.patch(`/agents/${agent.id}`, { phoneNumber: phoneNumbers[0].number, active: true });
}

async function waitUntilCached(page, text) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

test('a form post becomes a call, a qualified lead and a booked meeting, live', async ({
  page,
}) => {
  test.slow();
  const { admin, organisation } = await createOrganisation();
  const questions = [
    { text: 'Do you own your home?', required: true, qualifying: true, answerType: 'yes_no' },
    { text: 'What is your monthly bill?', required: true, qualifying: true, answerType: 'number' },
  ];
  await createActiveAgent(admin, { followUpDelayMin: 0, questions });
  const email = createEmail('hana');
  await signInOnScreen(page, admin.email);
  await page.getByRole('tab', { name: 'Leads' }).click();
  await expect(page.getByText('Your leads will land here')).toBeVisible();

  await postForm(organisation, { ...HANA, email });

  await getRow(page, HANA).click({ timeout: ARRIVAL_TIMEOUT_MS });
  await expect(getButton(page, 'Stage, Meeting booked')).toBeVisible({ timeout: CALL_TIMEOUT_MS });
  await expect(page.getByText('2 of 2 qualifying')).toBeVisible();
  await expect(page.getByLabel('Do you own your home? Yes')).toBeVisible();
  await expect
    .poll(async () => (await listMailbox(email))[0]?.calendar ?? '')
    .toContain('METHOD:REQUEST');
});

test('a posted lead appears within 5 s as new, with its first call planned', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin);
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
  await getRow(page, { name: 'Lead 29' }).hover();
  await page.mouse.wheel(0, 600);
  await expect(getRow(page, { name: 'Lead 29' })).not.toBeInViewport();

  await postForm(organisation, HANA);
  await page.getByRole('button', { name: 'New leads', exact: true }).click();

  await expect(getRow(page, HANA)).toBeInViewport();
});

test('a representative lists only their own leads', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, OWEN);
  const rep = await addMember(admin, 'rep');
  await postForm(organisation, HANA);

  await openApp(page, rep, '/leads');

  await expect(getRow(page, HANA)).toBeVisible();
  await expect(getRow(page, OWEN)).toHaveCount(0);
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
  await createActiveAgent(admin);
  const { leadId } = await postForm(organisation, HANA);
  await openApp(page, admin, `/leads/${leadId}`);
  await expect(getCallButton(page)).toBeEnabled();
  await waitUntilCached(page, 'timeline');

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Sent your web form')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getCallButton(page)).toBeDisabled();
});

test('a lead never opened renders offline from its list row after a restart', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin);
  await postForm(organisation, HANA);
  await openApp(page, admin, '/leads');
  await waitUntilCached(page, HANA.name);
  await goOffline(page);
  await page.reload();

  await getRow(page, HANA).click();

  await expect(page.getByRole('heading', { name: HANA.name })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getCallButton(page)).toBeDisabled();
});

test('an added lead can be edited, and the list shows the change', async ({ page }) => {
  const { admin } = await createOrganisation();
  await openApp(page, admin, '/leads');
  await expect(page.getByText('Your leads will land here')).toBeVisible();
  await getButton(page, 'Add lead').click();
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('(415) 555-0137');
  await getButton(page, 'Save').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit lead').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(HANA.name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: HANA.name })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getRow(page, HANA)).toBeVisible();
});

test('a deleted lead leaves the list', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, HANA);
  await openApp(page, admin, '/leads');
  await getRow(page, HANA).click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete lead').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Your leads will land here')).toBeVisible();
});

test('a number on the do-not-call list cannot be called', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin);
  const { leadId } = await postForm(organisation, HANA);
  await openApp(page, admin, '/do-not-call');

  await getButton(page, 'Add number').click();
  await page.getByLabel('Phone number').fill(HANA.phone);
  await getButton(page, 'Add to the list').click();
  await expect(page.getByText('Number added')).toBeVisible();
  await page.goto(`/leads/${leadId}`);

  await expect(page.getByText('Do not call', { exact: true })).toBeVisible();
  await expect(getCallButton(page)).toBeDisabled();
});
