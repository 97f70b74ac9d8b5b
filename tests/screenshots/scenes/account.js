const {
  clickButton,
  deleteAccount,
  fillCredentials,
  openDeleteAccount,
} = require('../../support/browser/accountDriver');

const LOGIN = { email: 'dana@ridgeway.example', password: 'powder-coat-123' };

const createAuthScene = (name, run, settings) => ({
  name,
  start: 'signedOut',
  settings,
  run,
});

const createSignInScene = (name, settings, expectedText) =>
  createAuthScene(
    name,
    async ({ page }) => {
      await fillCredentials(page, LOGIN);
      await clickButton(page, 'Sign in');
      await page.getByText(expectedText).waitFor();
    },
    settings,
  );

module.exports = [
  createAuthScene('auth-sign-in', ({ page }) =>
    page.getByText('Sign in to your shop').waitFor(),
  ),
  createAuthScene(
    'auth-sign-in-offline',
    ({ page }) => page.getByText('You’re offline').waitFor(),
    { isOnline: false },
  ),
  createSignInScene('auth-sign-in-refused', {}, 'don’t match'),
  createSignInScene(
    'auth-sign-in-no-connection',
    { isServerReachable: false },
    'No connection',
  ),
  createAuthScene(
    'auth-sign-in-busy',
    async ({ page }) => {
      await fillCredentials(page, LOGIN);
      await clickButton(page, 'Sign in');
      await page.getByRole('button', { disabled: true }).waitFor();
    },
    { serverDelayMs: 600000 },
  ),
  createAuthScene('auth-create-account', async ({ page }) => {
    await clickButton(page, 'Create account');
    await page.getByText('Create your account').waitFor();
  }),
  createAuthScene('auth-create-account-invalid', async ({ page }) => {
    await clickButton(page, 'Create account');
    await fillCredentials(page, { email: 'dana@', password: 'short' });
    await clickButton(page, 'Create account');
    await page.getByText('Use at least 8 characters.').waitFor();
  }),
  createAuthScene('auth-forgot-password', async ({ page }) => {
    await clickButton(page, 'Forgot password?');
    await page.getByText('Reset your password').waitFor();
  }),
  createAuthScene('auth-reset-sent', async ({ page }) => {
    await fillCredentials(page, LOGIN);
    await clickButton(page, 'Forgot password?');
    await clickButton(page, 'Send reset link');
    await page.getByText('Check your email').waitFor();
  }),
  {
    name: 'account-open-error',
    settings: { storageFailure: 'all' },
    run: ({ page }) => page.getByText('Your shop didn’t open').waitFor(),
  },
  {
    name: 'account-sign-out-waiting',
    settings: { isOnline: false },
    seed: async ({ services, seedQuote, importSamplePhoto }) => {
      const photo = { ...(await importSamplePhoto()), lineItemId: null };
      await seedQuote(services, { photos: [photo] });
    },
    run: async ({ page }) => {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await clickButton(page, 'Sign out');
      await page.getByText('Sign out anyway').waitFor();
    },
  },
  { name: 'account-delete', run: ({ page }) => openDeleteAccount(page) },
  {
    name: 'account-delete-confirm',
    run: async ({ page }) => {
      await openDeleteAccount(page);
      await clickButton(page, 'Delete account and data');
      await page.getByText('Delete everything?').waitFor();
    },
  },
  {
    name: 'account-delete-failed',
    settings: { isServerReachable: false },
    run: async ({ page }) => {
      await deleteAccount(page);
      await page.getByText('Nothing was erased').waitFor();
    },
  },
  {
    name: 'account-deleted',
    run: async ({ page }) => {
      await deleteAccount(page);
      await page.getByText('have been deleted').waitFor();
    },
  },
];
