import {
  chooseFile,
  createOrganisation,
  expect,
  getButton,
  getVisibleText,
  openApp,
  postForm,
  pressButton,
  test,
} from '../harness/index.mjs';

const WARRANTY_TEXT = 'Warranty\n\nThe warranty covers the panels for 25 years.\n';

const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

async function openNewAgent(page, section = '') {
  const { admin } = await createOrganisation();
  const agent = await admin.api.post('/agents', { name: 'Ava' });
  await openApp(page, admin, `/agents/${agent.id}${section}`);
  return { admin, agentPath: `/agents/${agent.id}` };
}

const uploadFile = (page, file) => chooseFile(page, 'Upload a file', file);

async function saveSection(page, summaryText) {
  await pressButton(page, 'Save');
  await expect(getButton(page, summaryText)).toBeVisible();
}

async function sendMessage(page, text) {
  await fillField(page, 'Reply as a customer', text);
  await pressButton(page, 'Send');
}

test('a 12 MB PDF is rejected with a size message', async ({ page }) => {
  const uploadRequests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/files')) {
      uploadRequests.push(request.url());
    }
  });
  await openNewAgent(page);
  await pressButton(page, /^Knowledge/);

  await uploadFile(page, {
    name: 'Full catalogue.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(12 * 1024 * 1024),
  });

  await expect(page.getByText('Full catalogue.pdf is too large.')).toBeVisible();
  await expect(page.getByText('It’s 12 MB and the limit is 10 MB.')).toBeVisible();
  expect(uploadRequests).toEqual([]);
});

test('a file that cannot be read shows its failure and can be removed', async ({ page }) => {
  await openNewAgent(page, '/knowledge');
  await uploadFile(page, {
    name: 'Scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('This is not a PDF.'),
  });

  await getButton(page, 'Remove Scan.pdf').click({ timeout: 30_000 });

  await expect(page.getByText('Teach your agent')).toBeVisible();
});

test('reordered questions keep their IDs', async ({ page }) => {
  const { admin, agentPath } = await openNewAgent(page);
  const { questions } = await admin.api.put(`${agentPath}/questions`, {
    questions: [{ text: 'Do you own your home?' }, { text: 'How old is the roof?' }],
  });
  await pressButton(page, /^Questionnaire, 2 questions/);

  await pressButton(page, 'Reorder');
  await pressButton(page, 'Move up: How old is the roof?');
  await saveSection(page, /^Questionnaire/);

  const savedAgent = await admin.api.get(agentPath);
  expect(savedAgent.questions.map(({ id }) => id)).toEqual([questions[1].id, questions[0].id]);
});

test('an archived agent leaves the list', async ({ page }) => {
  await openNewAgent(page);
  await page.goto('/agents');
  await pressButton(page, /^Ava, Inactive/);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive agent');
  await pressButton(page, /^Archive$/);

  await expect(page.getByText('Create your first agent')).toBeVisible();
});

test('an administrator’s working day: from a new organisation to an active agent', async ({
  page,
}) => {
  const { admin, organisation } = await createOrganisation();
  await postForm(organisation, { name: 'Hana Sato', phone: '+14155550137' });
  await openApp(page, admin);

  await test.step('creates an agent from the checklist', async () => {
    await pressButton(page, /^Create an agent/);
    await fillField(page, 'Name', 'Ava');
    await page.getByRole('radio', { name: 'Alasdair' }).click();
    await pressButton(page, 'Create agent');
    await expect(getButton(page, 'Ava · Alasdair’s voice')).toBeVisible();
  });

  await test.step('chooses a phone number', async () => {
    await pressButton(page, 'Next: choose a phone number');
    await page.getByRole('radio', { name: 'Available' }).click();
    await saveSection(page, 'Next: add your questions');
  });

  await test.step('writes a question', async () => {
    await pressButton(page, 'Next: add your questions');
    await pressButton(page, 'Add question');
    await fillField(page, 'Question', 'Do you own your home?');
    await page.getByRole('tab', { name: 'Yes', exact: true }).click();
    await saveSection(page, '1 question · 1 qualifying');
  });

  await test.step('sets a transfer rule', async () => {
    await pressButton(page, /^Behaviour/);
    await fillField(page, 'Transfer rules', 'Asks about financing');
    await expect(page.getByText('the customer asks about “financing”')).toBeVisible();
    await saveSection(page, /^Behaviour/);
  });

  await test.step('sets the follow-up policy', async () => {
    await pressButton(page, /^Follow-up policy/);
    await pressButton(page, 'Decrease Attempts');
    await saveSection(page, 'up to 2 attempts');
  });

  await test.step('uploads a file', async () => {
    await pressButton(page, /^Knowledge/);
    const buffer = Buffer.from(WARRANTY_TEXT);
    await uploadFile(page, { name: 'Warranty.txt', mimeType: 'text/plain', buffer });
    await expect(getButton(page, /^Warranty.txt.*Ready$/)).toBeVisible({
      timeout: 30_000,
    });
    await pressButton(page, 'Back');
  });

  await test.step('tests the agent', async () => {
    await pressButton(page, /^Test Ava$/);
    await pressButton(page, 'Yes, sure');
    await sendMessage(page, 'I do. How long is the warranty?');
    await expect(getVisibleText(page, /25 years/)).toBeVisible();
    await expect(getVisibleText(page, 'Warranty.txt')).toBeVisible();
    await expect(page.getByLabel('Qualified, 1 of 1 answered, score 100')).toBeVisible();
    await sendMessage(page, 'Do you offer financing?');
    await expect(getVisibleText(page, 'Ava would transfer the call here')).toBeVisible();
    expect((await admin.api.get('/calls')).results).toEqual([]);
    await pressButton(page, 'Back');
  });

  await test.step('switches it on', async () => {
    await page.getByRole('switch', { name: 'Active' }).click();
    await expect(page.getByText('Ava will start calling 1 waiting lead')).toBeVisible();
    await pressButton(page, /^Switch on$/);
    await expect(page.getByRole('switch', { name: 'Active' })).toBeChecked();
  });

  const { results } = await admin.api.get('/agents');
  expect(results).toMatchObject([{ active: true, voice: 'awb', readyFileCount: 1, warnings: [] }]);
});
