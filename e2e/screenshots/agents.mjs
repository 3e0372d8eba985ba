import {
  createAgentSummary,
  createFilesWarning,
  createKnowledgeFile,
  createPhoneNumber,
  createQuestion,
  createUnansweredQuestion,
} from '../../test/builders/agents.mjs';
import {
  createOrganisation,
  defineScene,
  expect,
  expectLoading,
  expectText,
  getDemoUser,
  goOffline,
  openApp,
  pressButton,
  stubFailure,
  stubPending,
  stubResponse,
  transformResponse,
} from '../harness/index.mjs';

const MAIN_SCREEN = { isMainScreen: true };
const AGENT_PATH = /^\/agents\/[^/]+$/;
const FILES_PATH = /\/files$/;
const LONG_NAME = 'Alexandria Featherstonehaugh-Montgomery';
const LONG_TEXT =
  'If you think about the last twelve months, including the summer, roughly how much did your household or business spend on electricity in an average month?';

const UNREADY_FILE_FIELDS = {
  fileCount: 5,
  readyFileCount: 3,
  failedFileCount: 1,
  warnings: [createFilesWarning()],
};
const FILES = [
  {
    fileName: 'Site survey.pdf',
    sizeBytes: 6_400_000,
    status: 'failed',
    error: 'We couldn’t read any text in this file.',
  },
  { fileName: 'Financing options.docx', sizeBytes: 860_000, status: 'processing' },
  { fileName: 'Price list 2027.pdf' },
  { fileName: 'Warranty terms.pdf', sizeBytes: 1_150_000 },
  { fileName: 'Common questions.txt', sizeBytes: 36_000 },
].map((file) => createKnowledgeFile({ id: file.fileName, ...file }));

const stubList = (page, path, results) => stubResponse(page, path, { results, next: null });
const overrideAgent = (page, fields) =>
  transformResponse(page, AGENT_PATH, (agent) => ({ ...agent, ...fields }));

async function openDemoAgent(page, section = '') {
  const admin = await getDemoUser();
  const { results } = await admin.api.get('/agents');
  await openApp(page, admin, `/agents/${results[0].id}${section}`);
}

async function openNewAgent(page, section = '') {
  const { admin } = await createOrganisation();
  const agent = await admin.api.post('/agents', { name: 'Ava' });
  await openApp(page, admin, `/agents/${agent.id}${section}`);
}

async function chooseFile(page, name, sizeBytes) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Upload a file');
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.alloc(sizeBytes) });
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Reply as a customer' }).fill(text);
  await pressButton(page, 'Send');
}

async function sendMessages(page, ...texts) {
  for (const text of texts) {
    await sendMessage(page, text);
    await expect(page.getByRole('progressbar', { name: /is typing/ })).toBeHidden();
  }
}

/** Defines the loading, error and offline scenes of one screen of an agent. */
function defineStateScenes(name, section, loadedText) {
  defineScene(`${name}-loading`, async (page) => {
    await stubPending(page, AGENT_PATH);
    await openDemoAgent(page, section);
    await expectLoading(page);
  });
  defineScene(`${name}-error`, async (page) => {
    await stubFailure(page, AGENT_PATH);
    await openDemoAgent(page, section);
    await expectText(page, 'Try again');
  });
  defineScene(`${name}-offline`, async (page) => {
    await openDemoAgent(page, section);
    await expectText(page, loadedText);
    await goOffline(page);
    await expectText(page, 'Offline');
  });
}

/** Defines the scene of one screen of the demo's agent, and the scenes of its states. */
function defineScreenScenes(name, section, loadedText, stubData = () => {}) {
  const showScreen = async (page) => {
    await stubData(page);
    await openDemoAgent(page, section);
    await expectText(page, loadedText);
  };
  defineScene(name, showScreen, MAIN_SCREEN);
  defineStateScenes(name, section, loadedText);
}

defineScene(
  'list',
  async (page) => {
    const otherAgents = [
      createAgentSummary({ name: 'Max', voiceName: 'Robert', ...UNREADY_FILE_FIELDS }),
      createAgentSummary({ id: 'long', name: LONG_NAME, active: false, phoneNumber: null }),
    ];
    await transformResponse(page, '/agents', ({ results }) => ({
      results: [results[0], ...otherAgents],
      next: null,
    }));
    await openApp(page, await getDemoUser(), '/agents');
    await expectText(page, 'Max');
  },
  MAIN_SCREEN,
);

defineScene('list-empty', async (page) => {
  await openApp(page, (await createOrganisation()).admin, '/agents');
  await expectText(page, 'Create your first agent');
});

defineScene('list-loading', async (page) => {
  await stubPending(page, '/agents');
  await openApp(page, await getDemoUser(), '/agents');
  await expectLoading(page);
});

defineScene('list-error', async (page) => {
  await stubFailure(page, '/agents');
  await openApp(page, await getDemoUser(), '/agents');
  await expectText(page, 'Try again');
});

defineScene('list-offline', async (page) => {
  await openApp(page, await getDemoUser(), '/agents');
  await expectText(page, 'New agent');
  await goOffline(page);
  await expectText(page, 'Offline');
});

defineScene('list-no-permission', async (page) => {
  await openApp(page, await getDemoUser('rep'), '/agents');
  await expectText(page, 'Go back');
});

defineScene(
  'new',
  async (page) => {
    await openApp(page, await getDemoUser(), '/agents/new');
    await expectText(page, 'Clara');
  },
  MAIN_SCREEN,
);

defineScene('new-invalid', async (page) => {
  await page.route('**/sample', (route) => route.abort());
  await openApp(page, await getDemoUser(), '/agents/new');
  await pressButton(page, 'Play Robert');
  await expectText(page, 'Preview unavailable');
  await pressButton(page, 'Create agent');
  await expectText(page, 'Enter a name.');
});

defineScreenScenes('editor', '', 'Female, American', (page) =>
  overrideAgent(page, UNREADY_FILE_FIELDS),
);

defineScene('editor-first-step', async (page) => {
  await openNewAgent(page);
  await expectText(page, 'Next: choose a phone number');
});

defineScene('editor-activation', async (page) => {
  await overrideAgent(page, { ...UNREADY_FILE_FIELDS, active: false, waitingLeadCount: 12 });
  await openDemoAgent(page);
  await page.getByRole('switch', { name: 'Active' }).click();
  await expectText(page, 'Not yet');
});

defineScene('editor-archiving', async (page) => {
  await openDemoAgent(page);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive agent');
  await expectText(page, 'You can’t undo this');
});

defineScene('editor-archived', async (page) => {
  await openApp(page, await getDemoUser(), `/agents/${crypto.randomUUID()}`);
  await expectText(page, 'This agent is no longer here');
});

defineScene(
  'editor-long-text',
  async (page) => {
    await overrideAgent(page, { name: LONG_NAME, active: false, waitingLeadCount: 1200 });
    await openDemoAgent(page);
    await expectText(page, LONG_NAME);
  },
  MAIN_SCREEN,
);

defineScreenScenes('identity', '/identity', 'Clara');

defineScene('identity-unsaved', async (page) => {
  await openDemoAgent(page, '/identity');
  await page.getByRole('radio', { name: 'Robert' }).click();
  await pressButton(page, 'Back');
  await expectText(page, 'Discard your changes?');
});

defineScreenScenes('behaviour', '/behaviour', 'Greeting');

defineScene('behaviour-empty', async (page) => {
  await openNewAgent(page, '/behaviour');
  await expectText(page, 'Example');
});

defineScene('behaviour-rules', async (page) => {
  await openNewAgent(page, '/behaviour');
  await page
    .getByRole('textbox', { name: 'Transfer rules' })
    .fill('When qualified\nAsks about financing\nIf they sound upset');
  await expectText(page, 'How each rule is understood');
  await page.getByText('Instructions need a language model.').scrollIntoViewIfNeeded();
});

defineScreenScenes('knowledge', '/knowledge', 'answers product questions', (page) =>
  stubList(page, FILES_PATH, FILES),
);

defineScene('knowledge-empty', async (page) => {
  await openNewAgent(page, '/knowledge');
  await expectText(page, 'Teach your agent');
});

defineScene('knowledge-too-large', async (page) => {
  await stubList(page, FILES_PATH, FILES);
  await openNewAgent(page, '/knowledge');
  await chooseFile(page, 'Full catalogue.pdf', 12 * 1024 * 1024);
  await expectText(page, 'is too large');
});

defineScene('knowledge-uploading', async (page) => {
  await stubList(page, FILES_PATH, FILES.slice(2));
  await stubPending(page, FILES_PATH, { method: 'POST' });
  await stubList(page, /unanswered-questions$/, [
    createUnansweredQuestion(),
    createUnansweredQuestion({ id: 'long', text: LONG_TEXT, askCount: 1 }),
  ]);
  await openNewAgent(page, '/knowledge');
  await chooseFile(page, 'Residential_installation_handbook_final_revised_2027.pdf', 2_000_000);
  await expectText(page, 'Uploading');
});

defineScene('knowledge-removal', async (page) => {
  await stubList(page, FILES_PATH, FILES);
  await openNewAgent(page, '/knowledge');
  await pressButton(page, 'Warranty terms.pdf');
  await expectText(page, 'Remove file');
});

defineScreenScenes('questionnaire', '/questionnaire', 'Asked in this order');

defineScene('questionnaire-empty', async (page) => {
  await openNewAgent(page, '/questionnaire');
  await expectText(page, 'No questions yet');
});

defineScene(
  'questionnaire-editing',
  async (page) => {
    await openDemoAgent(page, '/questionnaire');
    await pressButton(page, 'Question 1');
    await expectText(page, 'Answer type');
  },
  MAIN_SCREEN,
);

defineScene('questionnaire-reordering', async (page) => {
  await openDemoAgent(page, '/questionnaire');
  await pressButton(page, 'Reorder');
  await expectText(page, 'Done');
});

defineScene('questionnaire-invalid', async (page) => {
  const question = { id: undefined, text: LONG_TEXT, answerType: 'number', acceptedAnswer: 'lots' };
  await overrideAgent(page, { questions: [createQuestion(question)] });
  await openNewAgent(page, '/questionnaire');
  await pressButton(page, 'Save');
  await expectText(page, 'Enter a condition');
});

defineScreenScenes('phone-number', '/phone-number', 'No number', (page) =>
  transformResponse(page, '/phone-numbers', ({ results }) => ({
    results: [
      results[0],
      createPhoneNumber({ id: 'free', number: '+14155550198' }),
      createPhoneNumber({ number: '+14155550199', agentId: 'other', agentName: 'Max' }),
    ],
    next: null,
  })),
);

defineScene('phone-number-empty', async (page) => {
  await stubList(page, '/phone-numbers', []);
  await openNewAgent(page, '/phone-number');
  await expectText(page, 'No phone numbers yet');
});

defineScreenScenes('follow-up', '/follow-up', 'What happens');

defineScreenScenes('test', '/test', 'Calling a lead');

defineScene(
  'test-conversation',
  async (page) => {
    await openDemoAgent(page, '/test');
    await sendMessages(page, 'Yes, sure', 'I do. How long is the warranty?');
    await expectText(page, 'Answer captured');
  },
  MAIN_SCREEN,
);

defineScene('test-ended', async (page) => {
  await openDemoAgent(page, '/test');
  await sendMessages(page, 'Yes, sure', 'No, I rent', 'Can I speak to a person?');
  await expectText(page, 'Start again');
});

defineScene('test-typing', async (page) => {
  await stubPending(page, /\/messages$/, { method: 'POST' });
  await openDemoAgent(page, '/test');
  await sendMessage(page, LONG_TEXT);
  await expectLoading(page);
});

defineScene('test-failed-message', async (page) => {
  await stubFailure(page, /\/messages$/, { method: 'POST' });
  await openDemoAgent(page, '/test');
  await sendMessage(page, 'Yes, sure');
  await expectText(page, 'Not sent');
});
