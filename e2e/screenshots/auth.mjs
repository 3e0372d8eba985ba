import {
  createEmail,
  defineScene,
  expect,
  getDemoUser,
  openApp,
  requestCodeOnScreen,
  signInUser,
  stubFailure,
} from '../harness/index.mjs';

async function openCreateOrganisation(page) {
  await openApp(page, await signInUser(createEmail()));
  await expect(page.getByLabel('Organisation name')).toBeVisible();
}

defineScene(
  'sign-in',
  async (page) => {
    await page.goto('/');
    await page.getByLabel('Work email').fill('maya@brightfield.example');
  },
  { isMainScreen: true },
);

defineScene('sign-in-invalid-email', async (page) => {
  await page.goto('/');
  await page.getByLabel('Work email').fill('maya@brightfield');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter an email address like')).toBeVisible();
});

defineScene('sign-in-error', async (page) => {
  await stubFailure(page, '/auth/code', { method: 'POST' });
  await page.goto('/');
  await page.getByLabel('Work email').fill('maya@brightfield.example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
});

defineScene(
  'code',
  async (page) => {
    await page.goto('/');
    const code = await requestCodeOnScreen(page, createEmail());
    await page.getByLabel('6-digit code').fill(code.slice(0, 4));
  },
  { isMainScreen: true },
);

defineScene('code-wrong', async (page) => {
  await page.goto('/');
  const code = await requestCodeOnScreen(page, createEmail());
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('create-organisation', openCreateOrganisation, { isMainScreen: true });

defineScene('create-organisation-errors', async (page) => {
  await openCreateOrganisation(page);
  await page.locator('input[type=time]').nth(1).fill('08:00');
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await expect(page.getByText('The end time must be after')).toBeVisible();
});

defineScene('create-organisation-time-zone', async (page) => {
  await openCreateOrganisation(page);
  await page.getByRole('button', { name: /Time zone/ }).click();
  await page.getByPlaceholder(/Search/).fill('Canada');
  await expect(page.getByRole('radio', { name: /Edmonton/ })).toBeVisible();
});

defineScene('account-error', async (page) => {
  await stubFailure(page, '/auth/session');
  await openApp(page, await getDemoUser());
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
