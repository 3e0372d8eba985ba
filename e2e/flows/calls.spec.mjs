import {
  expect,
  findRecordedCall,
  getDemoUser,
  getExactButton,
  goOffline,
  openApp,
  test,
  waitUntilStored,
} from '../harness/index.mjs';

const getScrubber = (page) => page.getByRole('slider', { name: 'Playback position' }).first();
const getPositionSec = async (page) =>
  Number(await getScrubber(page).getAttribute('aria-valuenow'));

async function openRecordedCall(page, query = '') {
  const admin = await getDemoUser();
  const call = await findRecordedCall(admin);
  await openApp(page, admin, `/calls/${call.id}${query}`);
  await expect(getScrubber(page)).toBeVisible();
  return call;
}

test('tapping the transcript line at 42 s moves the player to 0:42', async ({ page }) => {
  await openRecordedCall(page);
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 500);

  await getExactButton(page, / at 0:42: /).click();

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

  await expect(getExactButton(page, / at 0:42: /)).toBeInViewport();
  expect(await getPositionSec(page)).toBeGreaterThanOrEqual(42);
});

test('a recording that was played once also plays offline after a restart', async ({ page }) => {
  const call = await openRecordedCall(page);
  await getExactButton(page, 'Play').click();
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('audio')).keys()).length))
    .toBe(1);
  await waitUntilStored(page, `${call.id}/recording.mp3`);
  await goOffline(page);
  await page.reload();

  await getExactButton(page, 'Play').click();

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);
});
