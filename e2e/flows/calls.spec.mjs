import { findRecordedCall } from '../harness/calls.mjs';
import {
  addMember,
  createApiClient,
  createOrganisation,
  expect,
  getDemoUser,
  goOffline,
  openApp,
  postForm,
  test,
} from '../harness/index.mjs';

const CALL_TIMEOUT = { timeout: 60_000 };
const OWEN = { name: 'Owen Castillo', phone: '+15550100201' };
const QUESTIONS = [
  { text: 'Do you own your home?', answerType: 'yes_no' },
  { text: 'How old is your roof?', answerType: 'number' },
];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getScrubber = (page) => page.getByRole('slider', { name: 'Playback position' }).first();
const getPositionSec = async (page) =>
  Number(await getScrubber(page).getAttribute('aria-valuenow'));
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function openRecordedCall(page, query = '') {
  const admin = await getDemoUser();
  const call = await findRecordedCall(admin);
  await openApp(page, admin, `/calls/${call.id}${query}`);
  await expect(getScrubber(page)).toBeVisible();
  return call;
}

/** Creates an organisation whose agent calls a new lead at once; the lead follows `scenario`. */
async function createCallingOrganisation(scenario) {
  const { admin, organisation } = await createOrganisation();
  const agent = await admin.api.post('/agents', { name: 'Ava', followUpDelayMin: 0 });
  const { results: phoneNumbers } = await admin.api.get('/phone-numbers');
  await admin.api.put(`/agents/${agent.id}/questions`, { questions: QUESTIONS });
  await admin.api.patch(`/agents/${agent.id}`, {
    phoneNumber: phoneNumbers[0].number,
    active: true,
  });
  await createApiClient().post('/dev/scenarios', { scenario, organisationId: organisation.id });
  return { admin, organisation };
}

test('tapping the transcript line at 42 s moves the player to 0:42', async ({ page }) => {
  await openRecordedCall(page);
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 500);

  await getButton(page, / at 0:42: /).click();

  await expect(getScrubber(page)).toHaveAttribute('aria-valuetext', /^0:42 of /);
  await expect.poll(() => page.locator('audio').evaluate((audio) => audio.currentTime)).toBe(42);
});

test('dragging across the waveform seeks the recording', async ({ page }) => {
  const { durationSec } = await openRecordedCall(page);
  const { x, y, width } = await getScrubber(page).boundingBox();

  await page.mouse.move(x + 10, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 30, { steps: 10 });
  await page.mouse.up();

  const getAudioRatio = async () =>
    (await page.locator('audio').evaluate((audio) => audio.currentTime)) / durationSec;
  await expect.poll(getAudioRatio).toBeCloseTo(0.5, 1);
});

test('a link to a second of a call shows that line', async ({ page }) => {
  await openRecordedCall(page, '?atSec=42');

  await expect(getButton(page, / at 0:42: /)).toBeInViewport();
  expect(await getPositionSec(page)).toBeGreaterThanOrEqual(42);
});

test('a recording that was played once also plays offline after a restart', async ({ page }) => {
  const call = await openRecordedCall(page);
  await getButton(page, 'Play').click();
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('audio')).keys()).length))
    .toBe(1);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(`${call.id}/recording.mp3`);
  await goOffline(page);
  await page.reload();

  await getButton(page, 'Play').click();

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);
});

test('a manager watches a live call to its end and plays its recording', async ({ page }) => {
  const { admin, organisation } = await createCallingOrganisation('books_meeting');
  await openApp(page, admin, '/calls');
  await expect(page.getByText('No calls yet')).toBeVisible();

  await postForm(organisation, OWEN);
  await getButton(page, /^Live call with Owen Castillo/).click(CALL_TIMEOUT);
  await expect(getVisibleText(page, /^Answer saved/)).toBeVisible(CALL_TIMEOUT);
  await expect(getButton(page, /^Qualifying, 2 of 2 answered, score 100/)).toBeVisible(
    CALL_TIMEOUT,
  );

  await expect(getButton(page, 'Play')).toBeEnabled(CALL_TIMEOUT);
  await expect(getVisibleText(page, 'Meeting booked')).toBeVisible();
  await getButton(page, 'Play').click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Owen Castillo, Outbound call.*Booked, Completed$/)).toBeVisible();
});

test('a representative opens the transfer notice, then the call', async ({ page }) => {
  const { admin, organisation } = await createCallingOrganisation('asks_for_person');
  const rep = await addMember(admin, 'rep', 'daniel');
  await rep.api.patch('/me', { transferPhone: '+14155550101' });
  await openApp(page, rep, '/calls');
  await expect(page.getByText('Calls transferred to you appear here.')).toBeVisible();

  await postForm(organisation, OWEN);
  await getButton(page, 'Notification: Incoming transfer: Owen Castillo').click(CALL_TIMEOUT);

  await expect(page.getByRole('heading', { name: OWEN.name })).toBeVisible();
  await expect(getVisibleText(page, 'Asked for a person')).toBeVisible();
  await expect(getVisibleText(page, '2 of 2 · Score 100')).toBeVisible();

  await getButton(page, /^(Read transcript|Open call)$/).click();
  await expect(getButton(page, 'Play')).toBeEnabled(CALL_TIMEOUT);
  await expect(getButton(page, /^Owen at .*speak to a person/)).toBeAttached();
});
