import { createDelivery, createImport } from '../../test/builders/intake.mjs';
import {
  chooseFile,
  createOrganisation,
  defineScene,
  expect,
  expectText,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  stubResponse,
} from '../harness/index.mjs';

const LONG_NAME = 'Bartholomew Alexander Oyelaran-Whitaker of Featherstonehaugh';
const FILE = `First Name,Last Name,Email,Phone Number,Company,Do Not Call
Hana,Sato,hana@example.com,(415) 555-0123,Sato Bakery,No
Owen,Castillo,owen@example.com,1.4155E+10,,No
Elena,Marsh,,415 555 0125,Marsh & Co,Yes
Victor,Lindqvist,victor@example.com,415 555 0126,,No
Hana,Sato,,+14155550123,,No
${LONG_NAME},,,555-01,,No
Nora,Feld,nora@example.com,,,No`;
const LONG_FILE = `Which of our products and services are you most interested in hearing about?,Who
Solar panels with a battery and a charger for two cars in the garage,${LONG_NAME}`;
const REFUSAL = { result: 'refused', lead: null };
const DELIVERIES = [
  {
    ...REFUSAL,
    toolName: 'Typeform',
    message: '“555-01” is not a full phone number. Check its area or country code.',
  },
  {},
  { toolName: 'Hosted form', lead: { id: '2', name: LONG_NAME }, hasConsent: false },
  { toolName: 'Tally', result: 'updated', lead: { id: '3', phone: '+14155550137' } },
  { toolName: 'Test from the app', isTest: true, lead: { id: '4', name: 'Test lead' } },
  { lead: null },
].map((overrides, index) =>
  createDelivery({ id: `${index}`, createdAt: new Date(), ...overrides }),
);

const scrollToText = (page, text) =>
  page.getByText(text).evaluate((element) => element.scrollIntoView());

async function openScreen(page, path, expectedText, role = 'admin') {
  await openApp(page, await getDemoUser(role), path);
  await expectText(page, expectedText);
}

async function uploadFile(page, text, name = 'Spring fair.csv') {
  await openApp(page, (await createOrganisation()).admin, '/import');
  await chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

async function openStubbedImport(page, overrides, expectedText) {
  const counts = { processedCount: 760, createdCount: 702, updatedCount: 21, skippedCount: 37 };
  await stubResponse(page, '/leads/imports/1', createImport({ ...counts, ...overrides }));
  await openScreen(page, '/import?importId=1', expectedText);
}

async function openHostedForm(page) {
  const { admin } = await createOrganisation();
  await page.goto((await admin.api.get('/form-connection')).hostedFormUrl);
}

async function sendHostedForm(page, phone) {
  await openHostedForm(page);
  await page.getByLabel('Your name').fill('Hana Sato');
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('checkbox').check();
  await page.getByRole('button').click();
}

const defineMainScene = (name, showState) => defineScene(name, showState, { isMainScreen: true });

defineMainScene('connect', (page) => openScreen(page, '/connect-form', 'Your form is ready'));

defineMainScene('connect-deliveries', async (page) => {
  await stubResponse(page, '/form-connection/deliveries', { results: DELIVERIES, next: 'next' });
  await openScreen(page, '/connect-form', 'Deleted lead');
  await scrollToText(page, 'Recent deliveries');
});

defineScene('connect-empty', async (page) => {
  await openApp(page, (await createOrganisation()).admin, '/connect-form');
  await scrollToText(page, 'Nothing has arrived yet');
});

defineScene('connect-loading', async (page) => {
  await stubPending(page, '/form-connection');
  await openScreen(page, '/connect-form', 'Connect form');
});

defineScene('connect-error', async (page) => {
  await stubFailure(page, '/form-connection');
  await openScreen(page, '/connect-form', 'Try again');
});

defineScene('connect-offline', async (page) => {
  await openScreen(page, '/connect-form', 'Your form is ready');
  await goOffline(page);
  await expectText(page, 'Reconnect to make changes.');
});

defineScene('connect-no-permission', (page) =>
  openScreen(page, '/connect-form', 'Go back', 'manager'),
);

defineMainScene('import-file', (page) => openScreen(page, '/import', 'Bring in your list'));

defineScene('import-uploading', async (page) => {
  await stubPending(page, '/leads/imports', { method: 'POST' });
  await uploadFile(page, FILE);
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
});

defineScene('import-refused', async (page) => {
  await uploadFile(page, 'Name,Phone');
  await expectText(page, 'no rows below');
});

defineScene('import-offline', async (page) => {
  const results = [createImport({ status: 'completed', createdCount: 1143 })];
  await stubResponse(page, '/leads/imports', { results, next: null });
  await openScreen(page, '/import', 'Recent imports');
  await goOffline(page);
  await expectText(page, 'Reconnect to make changes.');
});

defineScene('import-no-permission', (page) => openScreen(page, '/import', 'Go back', 'rep'));

defineMainScene('import-columns', async (page) => {
  await uploadFile(page, FILE);
  await expectText(page, 'First rows');
});

defineScene('import-rows', async (page) => {
  await uploadFile(page, FILE);
  await scrollToText(page, 'First rows');
});

defineScene('import-consent', async (page) => {
  await uploadFile(page, FILE);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('switch').first().click();
});

defineScene('import-column-picker', async (page) => {
  await uploadFile(page, FILE);
  await page.getByRole('button', { name: /^Company/ }).click();
  await expect(page.getByRole('radio', { name: /^Phone/ })).toBeInViewport();
});

defineMainScene('import-long-text', async (page) => {
  await uploadFile(page, LONG_FILE, 'Contacts_exported_from_the_previous_CRM_on_2027-01-11.csv');
  await expectText(page, 'Which column has the phone numbers?');
});

defineScene('import-running', (page) =>
  openStubbedImport(page, { status: 'running', shouldCall: true }, 'Importing your leads'),
);

defineScene('import-failed', (page) =>
  openStubbedImport(page, { status: 'failed' }, 'The import stopped'),
);

defineMainScene('import-result', async (page) => {
  await uploadFile(page, FILE);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import 7 rows' }).click();
  await expectText(page, 'A spreadsheet shortened');
});

defineScene('export', async (page) => {
  await openApp(page, await getDemoUser(), '/leads');
  await page.getByRole('button', { name: 'Export leads' }).click();
  await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeInViewport();
});

defineMainScene('hosted-form', openHostedForm);

defineScene('hosted-form-desktop', async (page) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openHostedForm(page);
});

defineScene('hosted-form-error', async (page) => {
  await sendHostedForm(page, '555');
  await expectText(page, 'with its area code');
});

defineScene('hosted-form-thanks', async (page) => {
  await sendHostedForm(page, '415 555 0123');
  await expectText(page, 'Thank you');
});
