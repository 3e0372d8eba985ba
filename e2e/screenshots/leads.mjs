import {
  createLeadAnswer,
  createLeadCounts,
  createLeadDetail,
  createLeadRow,
  createStageCounts,
} from '../../test/builders/leads.mjs';
import {
  addMember,
  createOrganisation,
  defineScene,
  expect,
  getButton,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  stubResponse,
} from '../harness/index.mjs';

const MISSING_LEAD_PATH = '/leads/00000000-0000-4000-8000-000000000000';
const LONG_TEXT = {
  name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Vega y Montenegro',
  email: 'maximiliana.featherstonehaugh-cholmondeley@international-holdings.example.com',
  owner: { id: 'member-2', name: 'Bartholomew Oluwaseun Adebayo-Richardson' },
};

const getRows = (page) => getButton(page, /, score \d+$/);

async function openList(page, path = '/leads') {
  await openApp(page, await getDemoUser(), path);
  await expect(getRows(page).first()).toBeVisible();
}

async function openDemoLead(page, stage, role = 'admin') {
  const user = await getDemoUser(role);
  const { results } = await user.api.get(`/leads?stage=${stage}`);
  await openApp(page, user, `/leads/${results[0].id}`);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

async function openStubbedLead(page, overrides) {
  await stubResponse(page, MISSING_LEAD_PATH, createLeadDetail(overrides));
  await openApp(page, await getDemoUser(), MISSING_LEAD_PATH);
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

function openBlockedLead(page, code, message, overrides) {
  const blocker = { code, message };
  return openStubbedLead(page, { followUpBlocker: blocker, callBlocker: blocker, ...overrides });
}

const mainScreen = { isMainScreen: true };

defineScene('list', (page) => openList(page), mainScreen);

defineScene('list-from-counter', (page) => openList(page, '/leads?range=30d&milestone=won'));

defineScene('list-filters', async (page) => {
  await openList(page);
  await getButton(page, 'Filters').click();
  await getButton(page, 'Web form').click();
});

defineScene('list-swiped', async (page) => {
  await openList(page);
  const { y } = await getRows(page).nth(1).boundingBox();
  // A mouse drag ends in a click, which would open the lead.
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: 330, y: y + 30 }]);
  for (let x = 310; x > 120; x -= 20) {
    await sendTouch('touchMove', [{ x, y: y + 30 }]);
  }
  await sendTouch('touchEnd', []);
  await expect(page.getByRole('button', { name: 'Call', exact: true })).toBeVisible();
});

defineScene('list-no-matches', async (page) => {
  await openList(page);
  await page.getByPlaceholder('Search name, phone or email').fill('Zzyzx');
  await expect(page.getByText('No matches')).toBeVisible();
});

defineScene(
  'list-empty',
  async (page) => {
    await openApp(page, (await createOrganisation()).admin, '/leads');
    await expect(page.getByText('Your leads will land here')).toBeVisible();
  },
  mainScreen,
);

defineScene('list-empty-representative', async (page) => {
  const { admin } = await createOrganisation();
  await openApp(page, await addMember(admin, 'rep'), '/leads');
  await expect(page.getByText('No leads assigned yet')).toBeVisible();
});

defineScene('list-loading', async (page) => {
  await stubPending(page, /^\/leads/);
  await openApp(page, await getDemoUser(), '/leads');
  await expect(getButton(page, 'Add lead')).toBeVisible();
});

defineScene('list-error', async (page) => {
  await stubFailure(page, /^\/leads/);
  await openApp(page, await getDemoUser(), '/leads');
  await expect(getButton(page, 'Try again')).toBeVisible();
});

defineScene('list-offline', async (page) => {
  await openList(page);
  await goOffline(page);
  await expect(getButton(page, 'Add lead')).toBeDisabled();
});

defineScene(
  'list-long-text',
  async (page) => {
    const results = [
      createLeadRow({ ...LONG_TEXT, stage: 'meeting_booked', score: 100, lastContactAt: null }),
      createLeadRow({ id: 'lead-2', name: '', stage: 'new', score: 0, isOnCall: true }),
    ];
    const stages = createStageCounts({ new: 10_000, contacted: 9120 });
    await stubResponse(page, '/leads', { results, next: null });
    await stubResponse(
      page,
      '/leads/counts',
      createLeadCounts({ total: 10_000, stages, addedToday: 1370 }),
    );
    await openList(page);
  },
  mainScreen,
);

defineScene(
  'add',
  async (page) => {
    await openApp(page, await getDemoUser(), '/leads/new');
    await page.getByLabel('Name').fill('Hana Sato');
  },
  mainScreen,
);

defineScene('add-duplicate', async (page) => {
  const { admin } = await createOrganisation();
  await admin.api.post('/leads', { name: 'Hana Sato', phone: '+14155550137' });
  await openApp(page, admin, '/leads/new');
  await page.getByLabel('Phone').fill('415 555 0137');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Open that lead')).toBeVisible();
});

defineScene('edit', async (page) => {
  await openDemoLead(page, 'qualified');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit lead').click();
  await expect(getButton(page, 'Save')).toBeVisible();
});

defineScene('detail', (page) => openDemoLead(page, 'meeting_booked'), mainScreen);

defineScene('detail-next-call', (page) => openStubbedLead(page), mainScreen);

defineScene('detail-timeline', async (page) => {
  await openDemoLead(page, 'won');
  await page
    .getByText(/^(Sent your|Added manually|Called your|Imported from)/)
    .last()
    .scrollIntoViewIfNeeded();
});

defineScene('detail-representative', (page) => openDemoLead(page, 'qualified', 'rep'));

defineScene('detail-no-consent', (page) =>
  openBlockedLead(page, 'no_consent', 'They haven’t agreed to an automated call.', {
    hasConsent: false,
    answers: [],
  }),
);

defineScene('detail-no-agent', (page) =>
  openBlockedLead(page, 'no_agent', 'There is no active agent to make the call.'),
);

defineScene('detail-do-not-call', (page) =>
  openBlockedLead(page, 'do_not_call', 'This number is on the do-not-call list.'),
);

defineScene('detail-stage-picker', async (page) => {
  await openStubbedLead(page);
  await getButton(page, /^Stage/).click();
  await expect(page.getByRole('radio', { name: /Won/ })).toBeVisible();
});

defineScene('detail-delete', async (page) => {
  await openStubbedLead(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete lead').click();
  await expect(page.getByText('Delete this lead?')).toBeVisible();
});

defineScene(
  'detail-long-text',
  (page) =>
    openStubbedLead(page, {
      ...LONG_TEXT,
      stage: 'meeting_booked',
      answers: [
        createLeadAnswer({
          question: 'Roughly how much do you pay for electricity in an average summer month?',
          value: 'About $60, although it was more before we replaced the boiler',
          isAccepted: false,
          acceptedAnswer: 'at least 100',
        }),
      ],
      extraFields: { Message: 'We rent out the top floor, so I would like two separate quotes.' },
    }),
  mainScreen,
);

defineScene('detail-loading', async (page) => {
  await stubPending(page, MISSING_LEAD_PATH);
  await openApp(page, await getDemoUser(), MISSING_LEAD_PATH);
  await expect(page.getByRole('heading', { name: 'Lead', exact: true })).toBeVisible();
});

defineScene('detail-error', async (page) => {
  await stubFailure(page, MISSING_LEAD_PATH);
  await openApp(page, await getDemoUser(), MISSING_LEAD_PATH);
  await expect(getButton(page, 'Try again')).toBeVisible();
});

defineScene('detail-deleted', async (page) => {
  await openApp(page, await getDemoUser(), MISSING_LEAD_PATH);
  await expect(page.getByText('This lead is no longer here')).toBeVisible();
});

defineScene('detail-offline', async (page) => {
  await openDemoLead(page, 'qualified');
  await goOffline(page);
  await expect(page.getByText('Reconnect to start a call')).toBeVisible();
});

defineScene('detail-offline-never-opened', async (page) => {
  await openList(page);
  await goOffline(page);
  await getRows(page).first().click();
  await expect(page.getByText('Answers and timeline aren’t loaded')).toBeVisible();
});
