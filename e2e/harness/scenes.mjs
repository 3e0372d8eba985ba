import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment.mjs';
import { test } from './app.mjs';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

// Sheets and rows animate in JavaScript, so there is no event to wait for.
const SETTLING_DELAY_MS = 400;

/**
 * Defines one screen state for `npm run screenshots`, saved as
 * `screenshots/<feature>/<name>-{light,dark,small}.png`, where `feature` is the calling file's name.
 *
 * @param {string} name
 * @param {(page: import('@playwright/test').Page) => Promise<void>} showState Brings the state on
 *   screen and waits until it is visible.
 * @param {object} [options]
 * @param {boolean} [options.isMainScreen] Also captures the scene at 320×568.
 * @param {boolean} [options.hasSheet] Shows the state again at that size, because an open sheet
 *   logs a warning when the window is resized.
 */
export function defineScene(name, showState, { isMainScreen = false, hasSheet = false } = {}) {
  test(name, async ({ context, page }, testInfo) => {
    const feature = path.parse(testInfo.titlePath[0]).name;
    const devTools = await context.newCDPSession(page);

    const emulatePhone = async ({ insets, ...viewport }) => {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
    };
    const captureVariant = async (variant, colorScheme) => {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLING_DELAY_MS);
      const file = path.join(ROOT_DIRECTORY, 'screenshots', feature, `${name}-${variant}.png`);
      await page.screenshot({ path: file });
    };

    await emulatePhone(LARGE_PHONE);
    await showState(page);
    await captureVariant('light', 'light');
    await captureVariant('dark', 'dark');
    if (isMainScreen) {
      if (hasSheet) {
        await page.goto('about:blank');
      }
      await emulatePhone(SMALL_PHONE);
      if (hasSheet) {
        await showState(page);
      }
      await captureVariant('small', 'light');
    }
  });
}
