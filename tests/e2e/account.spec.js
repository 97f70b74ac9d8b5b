const {
  clickButton,
  deleteAccount,
  fillCredentials,
  signIn,
} = require('../support/browser/accountDriver');
const { expect, test } = require('./fixtures');
const {
  fetchAccountId,
  findResetLink,
  readStoredPhotos,
} = require('./serverFiles');

const NEW_PASSWORD = 'zażółć gęślą jaźń 🛞';

const getSettingsTab = page => page.getByRole('tab', { name: 'Settings' });

const listLocalFiles = (page, accountId) =>
  page.evaluate(async id => {
    const { sqlite, files } = (await window.previewReady).adapters;
    return [
      ...(await sqlite.listDatabaseNames()),
      ...(await files.list(`${files.documentDirectoryUri}/photos/${id}`)),
    ];
  }, accountId);

test('a reset link sets a new password and signs the other phone out', async ({
  page,
  phone,
  credentials,
  openSecondPhone,
  apiServer,
}) => {
  phone.allowConsoleError(/status of 401/);
  const signedInPhone = await openSecondPhone();
  await signedInPhone.phone.open();
  await getSettingsTab(signedInPhone.page).click();
  await expect(signedInPhone.page.getByText(/^Backed up/)).toBeVisible();

  await phone.open({ start: 'signedOut' });
  await fillCredentials(page, credentials);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send reset link');
  await clickButton(page, 'Back to sign in');

  const findLink = () => findResetLink(apiServer, credentials.email);
  await expect.poll(findLink).toBeDefined();
  const resetPage = await page.context().newPage();
  await resetPage.goto(findLink());
  await resetPage.getByLabel('New password').fill(NEW_PASSWORD);
  await clickButton(resetPage, 'Save password');
  await expect(resetPage.getByText('Password changed')).toBeVisible();
  await resetPage.close();

  await signIn(page, credentials);
  await expect(page.getByText('don’t match')).toBeVisible();
  await fillCredentials(page, { ...credentials, password: NEW_PASSWORD });
  await page.keyboard.press('Enter');
  await expect(getSettingsTab(page)).toBeVisible();
  await expect(
    signedInPhone.page.getByText('You were signed out'),
  ).toBeVisible();
});

test('deleting the account clears the server and both phones', async ({
  page,
  phone,
  credentials,
  openSecondPhone,
  apiServer,
}) => {
  phone.allowConsoleError(/status of 410/);
  await phone.open({
    seed: async ({ services, importSampleLogo }) => {
      await services.shopService.saveShop({ logo: await importSampleLogo() });
    },
  });
  const accountId = await fetchAccountId(apiServer, credentials);
  const countStoredPhotos = () => readStoredPhotos(apiServer, accountId).length;
  await expect.poll(countStoredPhotos).toBe(1);
  await getSettingsTab(page).click();
  await expect(page.getByText(/^Backed up/)).toBeVisible();
  const second = await openSecondPhone();
  await second.phone.open({ start: 'signedOut' });
  await signIn(second.page, credentials);
  await getSettingsTab(second.page).click();

  await deleteAccount(page);

  for (const phonePage of [page, second.page]) {
    await expect(phonePage.getByText('have been deleted')).toBeVisible();
    await expect.poll(() => listLocalFiles(phonePage, accountId)).toEqual([]);
  }
  await expect.poll(countStoredPhotos).toBe(0);
});
