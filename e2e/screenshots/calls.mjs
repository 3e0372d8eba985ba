import {
  createCallAnswers,
  createCallDetail,
  createCallLead,
  createCallLines,
  createLiveCall,
  createMissingRecording,
  createRingingTransfer,
  createTransfer,
  createUnansweredCall,
} from '../../test/builders/calls.mjs';
import {
  addMember,
  createOrganisation,
  defineScene,
  expect,
  expectLoading,
  expectText,
  findRecordedCall,
  getButton,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  stubResponse,
  transformResponse,
} from '../harness/index.mjs';

const CALL_PATH = '/calls/call-1';
const NOTICE_PATH = `${CALL_PATH}/transfer?${new URLSearchParams({
  callerName: 'Elena Marsh',
  reason: 'Asked about financing',
})}`;
const NOT_FOUND = { error: 'not_found', message: 'Not found.' };
const MAIN_SCREEN = { isMainScreen: true };
const LONG_SENTENCE =
  'We have been comparing three quotes since last spring, and none of them explains what happens to the warranty if we sell the house before the loan is repaid.';
const LONG_TEXT = {
  lead: createCallLead({ name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Vega' }),
  agent: { id: 'agent-1', name: 'Evangeline from the Residential Team' },
  highlights: [LONG_SENTENCE],
  lines: createCallLines(3).map((line) => ({ ...line, text: LONG_SENTENCE })),
  answers: createCallAnswers().map((answer) => ({
    ...answer,
    value: 'Sometime after the new roof is finished in spring',
  })),
};

const getRows = (page) => getButton(page, /bound call at/);
const getLines = (page) => getButton(page, /^\S+ at \d+:\d\d: /);

async function openList(page, query = '') {
  await openApp(page, await getDemoUser(), `/calls${query}`);
  await expect(getRows(page).first()).toBeVisible();
}

/** Pins `liveCalls` above the real history, and applies `overrides` to each of its rows. */
function arrangeList(page, liveCalls, overrides) {
  const mergeOverrides = (row) => ({ ...row, ...overrides });
  return transformResponse(page, '/calls', ({ results, next }) =>
    results.some((row) => !row.isLive)
      ? { results: results.map(mergeOverrides), next }
      : { results: liveCalls, next: null },
  );
}

async function openRecordedCall(page, overrides) {
  const admin = await getDemoUser();
  const { id } = await findRecordedCall(admin);
  await transformResponse(page, `/calls/${id}`, (call) => ({ ...call, ...overrides }));
  await openApp(page, admin, `/calls/${id}`);
  await expect(page.getByRole('heading', { name: 'Transcript' })).toBeVisible();
}

async function openStubbedCall(page, call, path = CALL_PATH) {
  await stubResponse(page, CALL_PATH, call);
  await openApp(page, await getDemoUser(), path);
}

async function openNotice(page, createCall) {
  const rep = await getDemoUser('rep');
  const { id, name } = await rep.api.get('/me');
  if (createCall) {
    await stubResponse(page, CALL_PATH, createCall({ id, name }));
  }
  await openApp(page, rep, NOTICE_PATH);
}

const createOwnTransfer = (rep, overrides) =>
  createRingingTransfer({ transfer: createTransfer({ rep, status: 'ringing' }), ...overrides });

defineScene(
  'list',
  async (page) => {
    await arrangeList(page, [createLiveCall({ lead: createCallLead({ name: 'Owen Castillo' }) })]);
    await openList(page);
  },
  MAIN_SCREEN,
);

defineScene('list-many-live-calls', async (page) => {
  await arrangeList(page, [
    createLiveCall({ lead: createCallLead({ name: 'Owen Castillo' }) }),
    createLiveCall({ id: 'call-2', lead: null, direction: 'inbound' }),
    createLiveCall({ id: 'call-3', status: 'ringing', answeredAt: null }),
  ]);
  await openList(page);
});

defineScene('list-filtered', (page) =>
  openList(page, '?range=7d&answered=true&direction=outbound'),
);

defineScene('list-filter-sheet', async (page) => {
  await openList(page, '?range=7d');
  await getButton(page, /^Filters/).click();
  await expect(getButton(page, 'Apply')).toBeInViewport();
});

defineScene('list-no-matches', async (page) => {
  await openList(page);
  await getButton(page, 'Search calls').click();
  await page.getByRole('searchbox').fill('Zebulon');
  await expectText(page, 'No matches');
});

defineScene('list-empty', async (page) => {
  const { admin } = await createOrganisation();
  await openApp(page, admin, '/calls');
  await expectText(page, 'No calls yet');
});

defineScene('list-empty-representative', async (page) => {
  const { admin } = await createOrganisation();
  await openApp(page, await addMember(admin, 'rep'), '/calls');
  await expectText(page, 'Calls transferred to you appear here.');
});

defineScene('list-loading', async (page) => {
  await stubPending(page, /^\/calls/);
  await openApp(page, await getDemoUser(), '/calls');
  await expectLoading(page);
});

defineScene('list-error', async (page) => {
  await stubFailure(page, '/calls');
  await openApp(page, await getDemoUser(), '/calls');
  await expectText(page, 'Try again');
});

defineScene('list-offline', async (page) => {
  await openList(page);
  await goOffline(page);
  await expectText(page, 'Offline');
});

defineScene(
  'list-long-text',
  async (page) => {
    await arrangeList(
      page,
      [createLiveCall({ ...LONG_TEXT, latestLine: LONG_SENTENCE })],
      LONG_TEXT,
    );
    await openList(page);
  },
  MAIN_SCREEN,
);

defineScene(
  'live',
  async (page) => {
    let appSocket;
    await page.routeWebSocket(/\/events$/, (socket) => {
      socket.connectToServer();
      appSocket = socket;
    });
    await openStubbedCall(page, createLiveCall());
    await expectText(page, 'Qualifying');
    await expect(page.getByText('Reconnecting')).toBeHidden();
    appSocket.send(
      JSON.stringify({
        type: 'call.partial',
        callId: 'call-1',
        speaker: 'agent',
        text: 'Thanks. How old is your roof?',
      }),
    );
    await expectText(page, 'speaking');
  },
  MAIN_SCREEN,
);

defineScene(
  'live-answers',
  async (page) => {
    await openStubbedCall(page, createLiveCall());
    await getButton(page, /^Qualifying/).click();
    await expectText(page, 'Not answered');
  },
  MAIN_SCREEN,
);

defineScene('live-scrolled-up', async (page) => {
  await openStubbedCall(page, createRingingTransfer());
  await expect(page.getByText(/^Transferring/)).toBeInViewport();
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, -260);
  await expectText(page, 'Jump to latest');
});

for (const [status, title] of [
  ['queued', 'Queued'],
  ['ringing', 'Ringing'],
]) {
  defineScene(
    `live-${status}`,
    async (page) => {
      const fields = { status, answeredAt: null, lines: [], markers: [], score: 0 };
      await openStubbedCall(page, createLiveCall({ ...fields, answers: createCallAnswers(0) }));
      await expectText(page, title);
    },
    MAIN_SCREEN,
  );
}

defineScene('live-reconnecting', async (page) => {
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await openStubbedCall(page, createLiveCall());
  await expectText(page, 'Reconnecting');
});

defineScene('live-offline', async (page) => {
  await openStubbedCall(page, createLiveCall());
  await expectText(page, 'Qualifying');
  await goOffline(page);
  await expectText(page, 'Offline');
});

defineScene('live-long-text', async (page) => {
  await openStubbedCall(page, createLiveCall({ ...LONG_TEXT, markers: [] }));
  await expectText(page, 'Qualifying');
});

defineScene(
  'detail',
  async (page) => {
    await openRecordedCall(page);
    await page.getByRole('slider').click({ position: { x: 44, y: 30 } });
    await getButton(page, 'Speed 1×').click();
  },
  MAIN_SCREEN,
);

defineScene(
  'detail-scrolled',
  async (page) => {
    await openRecordedCall(page);
    await page.mouse.move(195, 600);
    await page.mouse.wheel(0, 560);
    await getButton(page, / at 0:42: /).click();
    await expect(page.getByRole('slider')).toHaveCount(2);
  },
  MAIN_SCREEN,
);

defineScene('detail-answers', async (page) => {
  await openRecordedCall(page);
  await getButton(page, /Qualified/).click();
  await expect(page.getByRole('heading', { name: 'Answers' })).toBeInViewport();
});

defineScene('detail-not-qualified', (page) => {
  const [first, ...others] = createCallAnswers();
  return openRecordedCall(page, {
    status: 'completed',
    outcome: 'meeting_booked',
    qualified: false,
    transfer: createTransfer({ status: 'missed' }),
    answers: [{ ...first, value: 'No', isAccepted: false, acceptedAnswer: 'yes' }, ...others],
  });
});

defineScene('detail-processing', (page) =>
  openRecordedCall(page, {
    ...createMissingRecording('pending'),
    transcriptStatus: 'pending',
    highlights: [],
  }),
);

defineScene('detail-transcript-failed', (page) =>
  openRecordedCall(page, { transcriptStatus: 'failed', lines: [], highlights: [] }),
);

defineScene('detail-recording-unavailable', (page) =>
  openRecordedCall(page, createMissingRecording('failed')),
);

defineScene('detail-recording-discarded', (page) =>
  openRecordedCall(page, createMissingRecording('discarded')),
);

defineScene('detail-playback-failed', async (page) => {
  await stubFailure(page, /recording\.mp3$/);
  await openRecordedCall(page);
  await expectText(page, 'The recording didn’t load.');
});

defineScene(
  'detail-unanswered',
  async (page) => {
    const nextAttemptAt = new Date(Date.now() + 86_400_000).toISOString();
    await openStubbedCall(
      page,
      createUnansweredCall({ startedAt: new Date().toISOString(), nextAttemptAt }),
    );
    await expectText(page, 'Next attempt');
  },
  MAIN_SCREEN,
);

defineScene('detail-failed', async (page) => {
  const failureMessage = 'The network rejected this number, so follow-up is paused.';
  await openStubbedCall(page, createUnansweredCall({ status: 'failed', failureMessage }));
  await expectText(page, failureMessage);
});

defineScene('detail-offline', async (page) => {
  await openRecordedCall(page);
  await expect(getLines(page).first()).toBeVisible();
  await goOffline(page);
  await expectText(page, /Connect to play it/);
});

defineScene('detail-offline-from-list', async (page) => {
  await openList(page, '?status=transferred');
  await goOffline(page);
  await getRows(page).first().click();
  await expectText(page, 'Connect to load this');
});

defineScene('detail-loading', async (page) => {
  await stubPending(page, CALL_PATH);
  await openApp(page, await getDemoUser(), CALL_PATH);
  await expectLoading(page);
});

defineScene('detail-error', async (page) => {
  await stubFailure(page, CALL_PATH);
  await openApp(page, await getDemoUser(), CALL_PATH);
  await expectText(page, 'Try again');
});

defineScene('detail-deleted-or-denied', async (page) => {
  await stubResponse(page, CALL_PATH, NOT_FOUND, { status: 404 });
  await openApp(page, await getDemoUser('rep'), CALL_PATH);
  await expectText(page, 'This call isn’t available');
});

defineScene('detail-long-text', (page) =>
  openRecordedCall(page, {
    ...LONG_TEXT,
    rep: { id: 'member-2', name: 'Bartholomew Oluwaseun Adebayo-Richardson' },
  }),
);

defineScene(
  'transfer',
  async (page) => {
    await openNotice(page, createOwnTransfer);
    await expectText(page, 'Answers so far');
  },
  MAIN_SCREEN,
);

defineScene('transfer-loading', async (page) => {
  await stubPending(page, CALL_PATH);
  await openNotice(page);
  await expectText(page, 'Asked about financing');
});

defineScene('transfer-error', async (page) => {
  await stubFailure(page, CALL_PATH);
  await openNotice(page);
  await expectText(page, 'Try again');
});

defineScene('transfer-offline', async (page) => {
  await stubPending(page, CALL_PATH);
  await openNotice(page);
  await expectText(page, 'Asked about financing');
  await goOffline(page);
  await expectText(page, 'Offline');
});

defineScene('transfer-finished', async (page) => {
  await openNotice(page, (rep) => createCallDetail({ transfer: createTransfer({ rep }) }));
  await expectText(page, 'This call has ended');
});

defineScene('transfer-missed', async (page) => {
  await stubResponse(page, CALL_PATH, NOT_FOUND, { status: 404 });
  await openNotice(page);
  await expectText(page, 'This transfer has ended');
});

defineScene('transfer-long-text', async (page) => {
  await openNotice(page, (rep) => createOwnTransfer(rep, LONG_TEXT));
  await expectText(page, 'Answers so far');
});
