import { createMember } from '../../test/builders/team.mjs';
import {
  createOrganisation,
  defineScene,
  expect,
  expectText,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
  transformResponse,
} from '../harness/index.mjs';

const INVITEE = createMember({
  id: 'invitee',
  name: 'Lena Fischer',
  email: 'lena.fischer@brightfield.example',
  status: 'invited',
  transferPhone: '',
});
const LONG_MEMBER = createMember({
  id: 'long',
  name: 'Bartholomew Alexander Oyelaran-Whitaker of Featherstonehaugh',
  email: 'bartholomew.alexander.oyelaran.whitaker@international-holdings.example.com',
  away: true,
  availability: { mon: ['08:30', '12:00'], tue: ['00:00', '24:00'], sat: ['10:00', '14:30'] },
});

/** Opens `path` as a demo user whose team also has `extraMember`. */
async function openTeam(page, path, { extraMember = INVITEE, role = 'admin' } = {}) {
  await transformResponse(page, '/team', (body) => ({
    ...body,
    results: [extraMember, ...body.results],
  }));
  await openApp(page, await getDemoUser(role), path);
}

async function openMember(page, role, options) {
  const { memberships } = await getDemoUser(role);
  await openTeam(page, `/team/${memberships[0].id}`, options);
  await expectText(page, 'Weekly hours');
}

defineScene(
  'list',
  async (page) => {
    await openTeam(page, '/team');
    await expectText(page, 'Pending invitations');
  },
  { isMainScreen: true },
);

defineScene('list-long-text', async (page) => {
  await openTeam(page, '/team', { extraMember: LONG_MEMBER, role: 'manager' });
  await expectText(page, 'Bartholomew');
});

defineScene('list-no-matches', async (page) => {
  await openTeam(page, '/team');
  await page.getByPlaceholder('Search name or email').fill('Zebedee');
  await expectText(page, 'No matches');
});

defineScene('list-offline', async (page) => {
  await openTeam(page, '/team');
  await expectText(page, 'Pending invitations');
  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Invite', exact: true })).toBeDisabled();
});

defineScene('list-empty', async (page) => {
  await openApp(page, (await createOrganisation()).admin, '/team');
  await expectText(page, 'Invite your first teammate');
});

defineScene('list-loading', async (page) => {
  await stubPending(page, '/team');
  await openApp(page, await getDemoUser(), '/team');
  await expect(page.getByRole('heading', { name: 'Team', exact: true })).toBeVisible();
});

defineScene('list-error', async (page) => {
  await stubFailure(page, '/team');
  await openApp(page, await getDemoUser(), '/team');
  await expectText(page, 'Try again');
});

defineScene('list-no-permission', async (page) => {
  await openApp(page, await getDemoUser('rep'), '/team');
  await expectText(page, 'Go back');
});

defineScene(
  'invite',
  async (page) => {
    await openTeam(page, '/team/invite');
    await page.getByRole('textbox', { name: 'Email' }).fill(INVITEE.email);
  },
  { isMainScreen: true },
);

defineScene('member', (page) => openMember(page, 'rep'), { isMainScreen: true });

defineScene('member-read-only', (page) => openMember(page, 'rep', { role: 'manager' }));

defineScene('member-last-administrator', (page) => openMember(page, 'admin'));

defineScene('member-role', async (page) => {
  await openMember(page, 'rep');
  await page.getByRole('button', { name: /^Representative/ }).click();
  await expect(page.getByRole('radio', { name: /^Administrator/ })).toBeInViewport();
});

defineScene('member-removal', async (page) => {
  await openMember(page, 'rep');
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await expect(page.getByRole('button', { name: 'Remove', exact: true })).toBeInViewport();
});

defineScene('member-invited', async (page) => {
  await openTeam(page, '/team/invitee');
  await expectText(page, 'Withdraw invitation');
});

defineScene('member-long-text', async (page) => {
  await openTeam(page, '/team/long', { extraMember: LONG_MEMBER });
  await expectText(page, 'Weekly hours');
});

defineScene('member-offline', async (page) => {
  await openMember(page, 'rep');
  await goOffline(page);
  await expectText(page, 'Reconnect to make changes.');
});

defineScene('member-removed', async (page) => {
  await openTeam(page, '/team/unknown');
  await expectText(page, 'No longer on the team');
});

defineScene('member-availability', async (page) => {
  await openTeam(page, '/team/long/availability', { extraMember: LONG_MEMBER });
  await expectText(page, 'Weekly hours');
});
