import {
  defineScene,
  expect,
  getDemoUser,
  goOffline,
  openApp,
  transformResponse,
} from '../harness/index.mjs';

async function openMore(page, role) {
  await openApp(page, await getDemoUser(role), '/more');
  await expect(page.getByRole('button', { name: /^Settings/ })).toBeVisible();
}

function addLongMemberships(page) {
  return transformResponse(page, '/auth/session', ({ memberships: [membership], ...account }) => ({
    ...account,
    memberships: [
      {
        ...membership,
        name: 'Bartholomew Alexander Oyelaran-Whitaker of Featherstonehaugh',
        organisationName:
          'Brightfield Solar, Battery Storage and Heat Pump Installers of California',
      },
      { ...membership, orgId: 'other', organisationName: 'Harbour Roofing', role: 'rep' },
    ],
  }));
}

defineScene('administrator', (page) => openMore(page, 'admin'), { isMainScreen: true });

defineScene('representative', (page) => openMore(page, 'rep'));

defineScene('long-text', async (page) => {
  await addLongMemberships(page);
  await openMore(page, 'admin');
});

defineScene('switch-organisation', async (page) => {
  await addLongMemberships(page);
  await openMore(page, 'admin');
  await page.getByRole('button', { name: /Switch organisation/ }).click();
  await expect(page.getByRole('radio', { name: /^Harbour Roofing/ })).toBeInViewport();
});

defineScene('offline', async (page) => {
  await openMore(page, 'manager');
  await goOffline(page);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});
