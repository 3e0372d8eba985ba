import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, getRequestBodies, mockServer, renderScreen } from '../../../../test';
import { createImport, createSkippedRow } from '../../../../test/builders/intake.mjs';
import { ImportLeadsScreen } from './ImportLeadsScreen';

const IMPORT_PATH = '/leads/imports/import-1';
const DOCUMENT = { name: 'Spring fair.csv', size: 2000, type: 'text/csv', formPart: 'content' };

const pressControl = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

async function renderFileStep(options) {
  mockServer.onGet('/leads/imports').reply(200, createPage([createImport({ status: 'failed' })]));
  const view = renderScreen(ImportLeadsScreen, options);
  await screen.findByText('Recent imports');
  return view;
}

async function chooseDocument(document) {
  const { services } = await renderFileStep();
  services.documentPicker.pickDocument.mockResolvedValue(document);
  pressControl('button', 'Choose a file');
}

async function renderImport(overrides) {
  mockServer.onGet(IMPORT_PATH).reply(200, createImport(overrides));
  const view = renderScreen(ImportLeadsScreen, { params: { importId: 'import-1' } });
  await screen.findByText(/Spring fair\.csv/);
  return view;
}

describe('choosing a file', () => {
  test('opens the columns of the uploaded file', async () => {
    mockServer.onPost('/leads/imports').reply(201, createImport());
    mockServer.onGet(IMPORT_PATH).reply(200, createImport());

    await chooseDocument(DOCUMENT);

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('refuses a file over 50 MB before uploading it', async () => {
    await chooseDocument({ ...DOCUMENT, size: 60 * 1024 * 1024 });

    expect(await screen.findByText('It’s 60 MB and the limit is 50 MB.')).toBeOnTheScreen();
    expect(mockServer.history.post).toEqual([]);
  });

  test('shows why the server refused the file', async () => {
    const refusal = { error: 'unreadable_file', message: 'This file is empty.' };
    mockServer.onPost('/leads/imports').reply(400, refusal);

    await chooseDocument(DOCUMENT);

    expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
  });

  test('is disabled while offline', async () => {
    const { setOffline } = await renderFileStep();

    setOffline(true);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});

describe('checking the columns', () => {
  async function openConsentSheet() {
    await renderImport();
    pressControl('button', 'Continue');
    await screen.findByText('Consent and calls');
  }

  async function confirmImport() {
    const runningImport = createImport({ status: 'running' });
    mockServer.onPost(`${IMPORT_PATH}/confirm`).reply(200, runningImport);
    mockServer.onGet(IMPORT_PATH).reply(200, runningImport);
    pressControl('button', 'Import 1,200 rows');
    await screen.findByText('Importing your leads');
    return getRequestBodies('post', `${IMPORT_PATH}/confirm`)[0];
  }

  test('saves a corrected column and shows the new preview', async () => {
    const { rows } = createImport();
    const corrected = createImport({ rows: [{ ...rows[0], name: 'Hana S.' }] });
    mockServer.onPut(`${IMPORT_PATH}/columns`).reply(200, corrected);
    await renderImport();

    pressControl('button', /^Who/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Name' }));

    expect(await screen.findByText('Hana S.')).toBeOnTheScreen();
    expect(getRequestBodies('put', `${IMPORT_PATH}/columns`)).toEqual([
      { leadFields: ['name', 'phone'] },
    ]);
  });

  test('cannot start without a phone column', async () => {
    await renderImport({ columns: [{ heading: 'Who', leadField: 'extra', samples: [] }] });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('asks for no consent and no calls by default', async () => {
    await openConsentSheet();

    expect(await confirmImport()).toEqual({ hasConsent: false, shouldCall: false });
  });

  test('turns calling off when consent is turned off', async () => {
    await openConsentSheet();
    pressControl('switch', 'They agreed to an automated call');
    pressControl('switch', 'Have the agent call them');

    pressControl('switch', 'They agreed to an automated call');

    expect(await confirmImport()).toEqual({ hasConsent: false, shouldCall: false });
  });
});

describe('the result', () => {
  test('replaces the progress when the import ends', async () => {
    const { emitLiveEvent } = await renderImport({ status: 'running', processedCount: 300 });
    mockServer
      .onGet(IMPORT_PATH)
      .reply(200, createImport({ status: 'completed', createdCount: 9 }));

    emitLiveEvent({ type: 'import.changed', importId: 'import-1' });

    expect(await screen.findByText('9 leads added')).toBeOnTheScreen();
  });

  test('lists skipped rows with their reasons', async () => {
    mockServer.onGet(`${IMPORT_PATH}/skipped-rows`).reply(200, createPage([createSkippedRow()]));

    await renderImport({
      status: 'completed',
      skipCounts: [{ reason: 'missing_phone', rowCount: 1 }],
    });

    expect(
      await screen.findByLabelText('Owen Castillo, Row 7, There is no phone number.'),
    ).toBeOnTheScreen();
  });

  test('says how to finish a failed import', async () => {
    await renderImport({ status: 'failed' });

    expect(screen.getByText(/Import the file again/)).toBeOnTheScreen();
  });

  test('says when the import has expired', async () => {
    mockServer.onGet(IMPORT_PATH).reply(404, { error: 'not_found', message: 'Gone.' });

    renderScreen(ImportLeadsScreen, { params: { importId: 'import-1' } });

    expect(await screen.findByText('This import has expired')).toBeOnTheScreen();
  });
});
