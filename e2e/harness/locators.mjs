import { expect } from '@playwright/test';

export const getButton = (page, name) => page.getByRole('button', { name });

export const getExactButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Covered screens stay in the document, so a plain text query can match one of them. */
export const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const getLeadRow = (page, { name }) => getButton(page, new RegExp(`^${name}, .*score`));

/** Presses the button `name`, and picks `file` (`{ name, mimeType, buffer }`) in the chooser. */
export async function chooseFile(page, name, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, name);
  await (await fileChooser).setFiles(file);
}

/** Returns everything that the app has stored on the device, as one string. */
export const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

export async function waitUntilStored(page, text) {
  await expect.poll(() => readStorage(page)).toContain(text);
}

export const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

export const expectLoading = (page) => expect(page.getByRole('progressbar').last()).toBeVisible();
