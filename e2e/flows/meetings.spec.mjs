import {
  addMember,
  createEmail,
  createOrganisation,
  expect,
  expectInvitation,
  getButton,
  getExactButton,
  openApp,
  pressButton,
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

test('a manager books a lead, and both participants get an invitation', async ({ page }) => {
  const { admin, rep, lead } = await createSalesTeam();
  await openApp(page, admin, `/leads/${lead.id}`);

  await page.getByText('Book a meeting').last().click();
  await page
    .getByRole('button', { name: /6 free times/ })
    .nth(1)
    .click();
  await page.getByRole('radio', { name: '10:30 AM' }).click();
  await pressButton(page, /^Book .* at 10:30 AM$/);

  await expect(getButton(page, 'Stage, Meeting booked')).toBeVisible();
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

  await expect(getButton(page, /9:00 AM, Elena Marsh with/)).toBeVisible();
  await pressButton(page, 'Notification: Meeting confirmed');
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

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await pressButton(page, /^Move to .* at 10:00 AM$/);
  await expect(page.getByText('That time was just taken.')).toBeVisible();
  await pressButton(page, /^Move to .* at 10:30 AM$/);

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

  await pressButton(page, /Elena Marsh with/);
  await pressButton(page, 'Cancel meeting');
  await pressButton(page, 'Yes, cancel');
  await expect(page.getByRole('heading', { name: 'Cancellations' })).toBeVisible();
  await getExactButton(page, 'Back').click();

  await expect(getButton(page, /Elena Marsh with .*, Cancelled/)).toBeVisible();
  await expectInvitation(lead.email, 'METHOD:CANCEL');
});
