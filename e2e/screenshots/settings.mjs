import {
  defineScene,
  expect,
  getDemoUser,
  goOffline,
  openApp,
  stubFailure,
  stubPending,
} from '../harness/index.mjs';

async function openSettings(page, { role = 'admin', path = '', text = 'Appearance' } = {}) {
  await openApp(page, await getDemoUser(role), `/settings${path}`);
  await expect(page.getByText(text).first()).toBeVisible();
}

async function openLoadedSettings(page, role) {
  await openSettings(page, { role });
  await expect(page.getByRole('switch', { name: 'Away' })).toBeEnabled();
}

const getSignOutRow = (page) => page.getByRole('button', { name: /^Sign out, / });

defineScene('administrator', (page) => openLoadedSettings(page, 'admin'), { isMainScreen: true });

defineScene(
  'administrator-scrolled',
  async (page) => {
    await openLoadedSettings(page, 'admin');
    await getSignOutRow(page).scrollIntoViewIfNeeded();
  },
  { isMainScreen: true },
);

defineScene('representative', (page) => openLoadedSettings(page, 'rep'));

defineScene('notifications-denied', async (page) => {
  await page.addInitScript(() => localStorage.setItem('notifications:permission', 'denied'));
  await openSettings(page, { role: 'rep', text: 'Open settings' });
});

defineScene('offline', async (page) => {
  await openLoadedSettings(page, 'rep');
  await goOffline(page);
  await expect(page.getByRole('switch', { name: 'Away' })).toBeDisabled();
});

defineScene('loading', async (page) => {
  await stubPending(page, '/me');
  await openSettings(page, { role: 'rep' });
});

defineScene('error', async (page) => {
  await stubFailure(page, '/me');
  await openSettings(page, { role: 'rep', text: 'Your settings didn’t load' });
});

defineScene('replace-secret', async (page) => {
  await openLoadedSettings(page, 'admin');
  await page.getByRole('button', { name: /^Replace the secret/ }).click();
  await expect(page.getByRole('button', { name: 'Replace', exact: true })).toBeInViewport();
});

defineScene('sign-out', async (page) => {
  await openLoadedSettings(page, 'rep');
  await getSignOutRow(page).click();
  await expect(page.getByRole('button', { name: 'Yes, sign out' })).toBeInViewport();
});

defineScene('profile', (page) =>
  openSettings(page, { path: '/profile', text: 'You sign in with' }),
);

defineScene(
  'availability',
  (page) => openSettings(page, { role: 'rep', path: '/availability', text: 'Weekly hours' }),
  { isMainScreen: true },
);

defineScene(
  'organisation',
  (page) => openSettings(page, { path: '/organisation', text: 'Business hours' }),
  { isMainScreen: true },
);

defineScene('organisation-no-permission', (page) =>
  openSettings(page, { role: 'manager', path: '/organisation', text: 'Go back' }),
);

defineScene('stage-names', (page) =>
  openSettings(page, { path: '/stages', text: 'Has a meeting' }),
);
