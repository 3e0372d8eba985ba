import {
  createEmail,
  createOrganisation,
  expect,
  getButton,
  openApp,
  postForm,
  pressButton,
  signInOnScreen,
  test,
} from '../harness/index.mjs';

test('a new organisation’s Dashboard shows zeros and the setup checklist', async ({ page }) => {
  await signInOnScreen(page, createEmail());
  await page.getByLabel('Organisation name').fill('Harbour Roofing');

  await pressButton(page, 'Create organisation');

  for (const step of ['Create an agent', 'Add a phone number', 'Connect your web form']) {
    await expect(getButton(page, step)).toBeVisible();
  }
  for (const label of ['New leads', 'Calls', 'Answered', 'Qualified', 'Meetings', 'Deals won']) {
    await expect(getButton(page, new RegExp(`^${label}, 0%?$`))).toBeVisible();
  }
});

test('a counter rises live when a form is posted', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await openApp(page, admin);
  await expect(getButton(page, 'New leads, 0')).toBeVisible();

  await postForm(organisation, { phone: '+15550100200' });

  await expect(getButton(page, 'New leads, 1')).toBeVisible();
});

test('a counter opens the list of exactly what it counts', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, { name: 'Owen Castillo', phone: '+15550100201' });
  const { leadId } = await postForm(organisation, { name: 'Hana Sato', phone: '+15550100200' });
  await admin.api.patch(`/leads/${leadId}`, { stage: 'won' });
  await openApp(page, admin);

  await pressButton(page, 'Deals won, 1');

  await expect(getButton(page, 'Remove filter Won · Last 7 days')).toBeVisible();
  await expect(getButton(page, /, score \d+$/)).toHaveText([/Hana Sato/]);
});
