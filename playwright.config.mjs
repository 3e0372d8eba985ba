import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  return [...candidates, ...MACOS_CHROMIUM_PATHS].find(existsSync);
}

// Workers load this file again and inherit the value, so concurrent runs keep separate output.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './e2e/harness/globalSetup.mjs',
  outputDir: `test-results/run-${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Tests share the demo organisation, and a live call must not end before a busy browser shows it.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: {
      // Phones do not hint fonts; hinting changes the width of text.
      args: ['--font-render-hinting=none'],
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', testMatch: '*.spec.mjs' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.mjs',

      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        reducedMotion: 'reduce',
      },
    },
  ],
});
