// The administrator's working day is in agents.spec.mjs.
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
  getVisibleText,
  openTab,
  postForm,
  pressButton,
  setNextScenario,
  signInOnScreen,
  test,
} from '../harness/index.mjs';

const HANA = { name: 'Hana Sato', phone: '+15550100200' };
const OWEN = { name: 'Owen Castillo', phone: '+15550100201' };

const goBack = (page) => getExactButton(page, 'Back').click();
const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

async function createSalesTeam() {
  const { admin, organisation } = await createOrganisation();
  await createActiveAgent(admin);
  return { admin, organisation, rep: await addMember(admin, 'rep', 'daniel') };
}

/** Submits the first slot of a later day, which cannot pass while the test runs. */
async function submitLaterSlot(page, submitName) {
  await getButton(page, /free times?$/)
    .nth(2)
    .click();
  await page
    .getByRole('radio', { name: /[AP]M$/ })
    .first()
    .click();
  await pressButton(page, submitName);
}

async function markAsWon(page) {
  await pressButton(page, /^Stage, /);
  await chooseOption(page, /^Won/);
  await expect(getButton(page, 'Stage, Won')).toBeVisible();
}

test('a manager’s working day: from a live call to a won deal', async ({ page }) => {
  const { admin, organisation } = await createSalesTeam();
  const manager = await addMember(admin, 'manager', 'grant');
  const email = createEmail('owen');
  await signInOnScreen(page, manager.email);
  await expect(getButton(page, 'New leads, 0')).toBeVisible();

  await test.step('watches the agent qualify a new lead', async () => {
    await postForm(organisation, { ...OWEN, email });
    await getButton(page, /^Ava is .*Owen Castillo/).click(CALL_TIMEOUT);
    await expect(getVisibleText(page, /^Answer saved/)).toBeVisible(CALL_TIMEOUT);
    await expect(getButton(page, /^Qualifying, 2 of 2 answered, score 100/)).toBeVisible(
      CALL_TIMEOUT,
    );
  });

  await test.step('plays the recording when the call ends', async () => {
    await expect(getExactButton(page, 'Play')).toBeEnabled(CALL_TIMEOUT);
    await expect(getVisibleText(page, 'Meeting booked')).toBeVisible();
    await getExactButton(page, 'Play').click();
    await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
    await goBack(page);
  });

  await test.step('finds the call behind its counter', async () => {
    await pressButton(page, /^Calls, 1/);
    await expect(
      getButton(page, /^Owen Castillo, Outbound call.*Booked, Completed$/),
    ).toBeVisible();
  });

  await addMember(admin, 'rep', 'priya');

  await test.step('gives the meeting to another representative', async () => {
    await openTab(page, 'Dashboard');
    await pressButton(page, /^Owen Castillo, .* with Daniel/);
    await pressButton(page, 'Reschedule');
    await pressButton(page, /^With, Daniel/);
    await chooseOption(page, /^Priya/);
    await submitLaterSlot(page, /^Move to/);
    await expect(page.getByText('Meeting moved')).toBeVisible();
    await expectInvitation(email, 'SEQUENCE:1');
  });

  await test.step('reassigns the lead and closes the deal', async () => {
    await pressButton(page, /^Owen Castillo/);
    await pressButton(page, /^Owner, Daniel/);
    await chooseOption(page, /^Priya/);
    await expect(getButton(page, /^Owner, Priya/)).toBeVisible();
    await markAsWon(page);
    await goBack(page);
    await goBack(page);
  });

  await test.step('sees who won it, and opens their leads', async () => {
    await expect(getButton(page, /^Deals won, 1/)).toBeVisible();
    await pressButton(page, /^Priya .*1 won$/);
    await expect(getButton(page, 'Remove from team')).toHaveCount(0);
    await pressButton(page, /^Leads/);
    await expect(getLeadRow(page, OWEN)).toBeVisible();
  });
});

test('a representative’s working day: from a transfer to going away', async ({ page }) => {
  const { organisation, rep } = await createSalesTeam();
  await signInOnScreen(page, rep.email);

  await test.step('adds the number that transfers ring', async () => {
    await pressButton(page, /Add your transfer number/);
    await page.getByRole('textbox', { name: /^Transfer number/ }).fill('(415) 555-0101');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Transfers, 0')).toBeVisible();
    await expect(getButton(page, /Add your transfer number/)).toHaveCount(0);
  });

  await test.step('reads the summary of an incoming transfer', async () => {
    await setNextScenario(organisation, 'asks_for_person');
    await postForm(organisation, OWEN);
    await getButton(page, 'Notification: Incoming transfer: Owen Castillo').click(CALL_TIMEOUT);
    await expect(page.getByRole('heading', { name: OWEN.name })).toBeVisible();
    await expect(getVisibleText(page, 'Asked for a person')).toBeVisible();
    await expect(getVisibleText(page, '2 of 2 · Score 100')).toBeVisible();
  });

  await test.step('reviews the call afterwards', async () => {
    await pressButton(page, /^(Read transcript|Open call)$/);
    await expect(getExactButton(page, 'Play')).toBeEnabled(CALL_TIMEOUT);
    await expect(getButton(page, /^Owen at .*speak to a person/)).toBeAttached();
  });

  await test.step('books a meeting and wins the deal', async () => {
    await pressButton(page, 'Open lead');
    await getButton(page, 'Book a meeting').first().click();
    await submitLaterSlot(page, /^Book .* at /);
    await expect(getButton(page, 'Stage, Meeting booked')).toBeVisible();
    await expectInvitation(rep.email, 'SUMMARY:Meeting with Owen Castillo');
    await markAsWon(page);
  });

  await test.step('adds a lead of their own', async () => {
    await page.goto('/leads');
    await expect(getLeadRow(page, OWEN)).toBeVisible();
    await pressButton(page, 'Add lead');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill(HANA.name);
    await page.getByRole('textbox', { name: 'Phone', exact: true }).fill(HANA.phone);
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, 'Consent needed')).toBeVisible();
    await goBack(page);
  });

  await test.step('checks their figures', async () => {
    await openTab(page, 'Dashboard');
    for (const counter of ['New leads, 2', 'Transfers, 1', 'Meetings, 1', 'Deals won, 1']) {
      await expect(getButton(page, counter)).toBeVisible();
    }
  });

  await test.step('stops transfers for the evening', async () => {
    await pressButton(page, 'Settings');
    await page.getByRole('switch', { name: /^Away/ }).click();
    await goBack(page);
    await expect(getButton(page, /You’re away/)).toBeVisible();
  });
});
