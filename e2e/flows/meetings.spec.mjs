import {
  addMember,
  createEmail,
  createOrganisation,
  expect,
  listMailbox,
  openApp,
  test,
} from '../harness/index.mjs';

const MORNING_HOURS = Object.fromEntries(
  ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((dayKey) => [dayKey, ['09:00', '12:00']]),
);

/** Returns an organisation with a representative, a lead, and the slots of a later day. */
async function createSalesTeam() {
  const { admin } = await createOrganisation({ businessHours: MORNING_HOURS });
  const rep = await addMember(admin, 'rep', 'daniel');
  const lead = await admin.api.post('/leads', {
    name: 'Elena Marsh',
    phone: '+14155550163',
    email: createEmail('elena'),
  });
  const { days } = await admin.api.get('/meetings/slots');
  return { admin, rep, lead, slots: days[1].slots };
}

const bookLead = (admin, lead, startsAt) =>
  admin.api.post('/meetings', { leadId: lead.id, startsAt });

const expectInvitation = (email, line) =>
  expect
    .poll(async () => (await listMailbox(email)).map(({ calendar }) => calendar).join())
    .toContain(line);

test('a manager books a lead, and both participants get an invitation', async ({ page }) => {
  const { admin, rep, lead } = await createSalesTeam();
  await openApp(page, admin, `/leads/${lead.id}`);

  await page.getByText('Book a meeting').last().click();
  await page
    .getByRole('button', { name: /6 free times/ })
    .nth(1)
    .click();
  await page.getByRole('radio', { name: '10:30 AM' }).click();
  await page.getByRole('button', { name: /^Book .* at 10:30 AM$/ }).click();

  await expect(page.getByRole('button', { name: 'Stage, Meeting booked' })).toBeVisible();
  await expectInvitation(lead.email, 'METHOD:REQUEST');
  await expectInvitation(rep.email, 'SUMMARY:Meeting with Elena Marsh');
});

test('a representative sees a new meeting at once and opens it from its notification', async ({
  page,
}) => {
  const { admin, rep, lead, slots } = await createSalesTeam();
  const socketReady = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, rep, '/meetings');
  await expect(page.getByText('No meetings booked')).toBeVisible();
  await socketReady;

  await bookLead(admin, lead, slots[0]);

  await expect(page.getByRole('button', { name: /9:00 AM, Elena Marsh with/ })).toBeVisible();
  await page.getByRole('button', { name: 'Notification: Meeting confirmed' }).click();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
});

test('a reschedule that loses its slot offers the next one', async ({ page }) => {
  const { admin, lead, slots } = await createSalesTeam();
  const meeting = await bookLead(admin, lead, slots[0]);
  const otherLead = await admin.api.post('/leads', { name: 'Colin Abara', phone: '+14155550164' });
  const takeSlotFirst = async (route) => {
    await bookLead(admin, otherLead, route.request().postDataJSON().startsAt);
    await route.continue();
  };
  await page.route('**/reschedule', takeSlotFirst, { times: 1 });
  await openApp(page, admin, `/meetings/${meeting.id}`);

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await page.getByRole('button', { name: /^Move to .* at 10:00 AM$/ }).click();
  await expect(page.getByText('That time was just taken.')).toBeVisible();
  await page.getByRole('button', { name: /^Move to .* at 10:30 AM$/ }).click();

  await expect(page.getByRole('heading', { name: '10:30 AM' })).toBeVisible();
  await expectInvitation(lead.email, 'SEQUENCE:1');
});

test('a representative cancels a meeting, which leaves the client’s calendar', async ({ page }) => {
  const { admin, rep, lead, slots } = await createSalesTeam();
  const meeting = await bookLead(admin, lead, slots[0]);
  await expect
    .poll(() => admin.api.get(`/meetings/${meeting.id}`))
    .toMatchObject({ repNotice: { state: 'sent' } });
  await openApp(page, rep, '/meetings');

  await page.getByRole('button', { name: /Elena Marsh with/ }).click();
  await page.getByRole('button', { name: 'Cancel meeting' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await expect(page.getByRole('heading', { name: 'Cancellations' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /Elena Marsh with .*, Cancelled/ })).toBeVisible();
  await expectInvitation(lead.email, 'METHOD:CANCEL');
});
