const {
  clickButton,
  getField,
  openSettingsRow,
  openTab,
  waitForText,
} = require('../../support/browser/settingsDriver');
const {
  seedFailedUpload,
  seedIncomingRecords,
  seedQuotaError,
  seedSyncNotices,
} = require('../seeds/backup');

const PARTIAL_DOWNLOAD = { recordCount: 420, remainingCount: 80 };
const NEWER_RECORD = { recordCount: 1, schemaVersion: 99 };

const getBackupSwitch = page => page.getByRole('switch');

const defineRestoreScene = (name, expectedText, { settings, records }) => ({
  name: `restore-${name}`,
  start: 'newAccount',
  settings,
  seed: records && seedIncomingRecords,
  seedArgument: records,
  run: ({ page }) => waitForText(page, expectedText),
});

const defineWaitingScene = (name, expectedText, faultSettings, seed) => ({
  name: `backup-${name}`,
  seed,
  run: async ({ page, phone }) => {
    await openSettingsRow(page, 'Shop profile');
    await getField(page, 'Tax rate').fill('8');
    await phone.set(faultSettings);
    await clickButton(page, 'Save');
    await waitForText(page, expectedText);
    await page.getByText('Shop profile saved').waitFor({ state: 'hidden' });
  },
  scrollTo: page => page.getByText(/changes? waiting/),
});

module.exports = [
  defineRestoreScene('checking', 'Opening your account', {
    settings: { serverDelayMs: 600000 },
  }),
  defineRestoreScene('progress', '42% restored', { records: PARTIAL_DOWNLOAD }),
  defineRestoreScene('failed', 'Paused at 42%', {
    records: { ...PARTIAL_DOWNLOAD, laterStatus: 500 },
  }),
  defineRestoreScene('offline', 'You’re offline', {
    settings: { isOnline: false },
  }),
  defineRestoreScene('outdated', 'Update Coatbook to continue', {
    records: NEWER_RECORD,
  }),

  defineWaitingScene('offline', 'Backup continues', { isOnline: false }),
  defineWaitingScene('syncing', 'Backing up now', { serverDelayMs: 600000 }),
  defineWaitingScene('failed', 'Backup didn’t finish', { serverStatus: 500 }),
  defineWaitingScene(
    'over-quota',
    'backup space is full',
    { serverStatus: 413 },
    seedQuotaError,
  ),
  {
    name: 'backup-photos-failed',
    seed: seedFailedUpload,
    run: async ({ page }) => {
      await openTab(page, 'Settings');
      await waitForText(page, 'The upload didn’t finish');
    },
    scrollTo: page => page.getByText('1 photo waiting'),
  },
  {
    name: 'backup-turn-off',
    run: async ({ page }) => {
      await openTab(page, 'Settings');
      await getBackupSwitch(page).click();
      await waitForText(page, 'Turn off backup?');
    },
  },
  {
    name: 'backup-off',
    seed: ({ services }) => services.syncService.setBackupEnabled(false),
    run: ({ page }) => openTab(page, 'Settings'),
    scrollTo: getBackupSwitch,
  },
  {
    name: 'backup-outdated',
    seed: seedIncomingRecords,
    seedArgument: NEWER_RECORD,
    run: async ({ page }) => {
      await openTab(page, 'Settings');
      await waitForText(page, 'Update Coatbook');
    },
    scrollTo: getBackupSwitch,
  },
  {
    name: 'backup-notices',
    seed: seedSyncNotices,
    run: ({ page }) => waitForText(page, 'Q-0002 is now Q-0003'),
  },
];
