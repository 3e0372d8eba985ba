import { readFile } from 'node:fs/promises';
import {
  CALL_TIMEOUT,
  chooseFile,
  createActiveAgent,
  createOrganisation,
  expect,
  openApp,
  postForm,
  pressButton,
  test,
} from '../harness/index.mjs';

const FILE = [
  'Who;Mobile;Roof',
  'Hana Sato;(415) 555-0123;Flat',
  'José Núñez;415 555 0124;Pitched',
  'Hana again;+14155550123;',
  'Owen Castillo;1.4155E+10;',
].join('\r\n');

const uploadFile = (page, buffer) =>
  chooseFile(page, 'Choose a file', { name: 'leads.csv', mimeType: 'text/csv', buffer });

test('a visitor without JavaScript sends the hosted form and is called', async ({
  browser,
  page,
}) => {
  const { admin } = await createOrganisation();
  await createActiveAgent(admin);
  const { hostedFormUrl } = await admin.api.get('/form-connection');
  const visitor = await browser.newPage({ javaScriptEnabled: false });

  await visitor.goto(hostedFormUrl);
  await visitor.getByLabel('Your name').fill('Hana Sato');
  await visitor.getByLabel('Phone number').fill('(415) 555-0177');
  await visitor.getByLabel('How can we help?').fill('Panels for a flat roof');
  await visitor.getByRole('checkbox').check();
  await visitor.getByRole('button', { name: 'Request a call' }).click();
  await expect(visitor.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await visitor.close();

  const listAnsweredCalls = async () => (await admin.api.get('/calls?answered=true')).results;
  await expect
    .poll(listAnsweredCalls, CALL_TIMEOUT)
    .toMatchObject([{ direction: 'outbound', phone: '+14155550177' }]);
  await openApp(page, admin, '/connect-form');
  await page.getByRole('button', { name: /^Hana Sato, Hosted form/ }).click();
  await expect(page.getByText('Panels for a flat roof')).toBeVisible();
});

test('a refused post appears on Connect form with its reason', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await openApp(page, admin, '/connect-form');
  await expect(page.getByText('Nothing has arrived yet')).toBeVisible();

  await expect(postForm(organisation, { Name: 'Hana Sato' })).rejects.toThrow('400');

  await expect(page.getByLabel(/Refused, There is no phone number/)).toBeVisible();
});

test('a file is corrected, imported and explained', async ({ page }) => {
  const { admin } = await createOrganisation();
  await openApp(page, admin, '/import');

  await uploadFile(page, Buffer.from(FILE, 'latin1'));
  await pressButton(page, /^Who/);
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await expect(page.getByLabel(/^José Núñez, \(415\) 555-0124/)).toBeVisible();
  await pressButton(page, 'Continue');
  await page.getByRole('switch', { name: 'They agreed to an automated call' }).click();
  await pressButton(page, 'Import 4 rows');

  await expect(page.getByRole('heading', { name: '2 leads added' })).toBeVisible();
  await expect(page.getByText('An earlier row has the same number.')).toBeVisible();
  await expect(page.getByText(/shortened the number to 1\.4155E\+10/)).toBeVisible();
  await pressButton(page, 'View leads');
  await expect(page.getByRole('button', { name: /^José Núñez/ })).toBeVisible();
});

test('an exported list imports again without a change', async ({ page }) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, { name: '=José', phone: '+14155550123', Roof: 'Flat' });
  await openApp(page, admin, '/leads');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export leads');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const content = await readFile(await (await download).path());
  await page.goto('/import');
  await uploadFile(page, content);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 1 row');

  expect(content.toString()).toMatch(/^\uFEFF"Name".*\r\n"'=José","'\+14155550123"/);
  await expect(page.getByText('This number is already in your leads.')).toBeVisible();
});
