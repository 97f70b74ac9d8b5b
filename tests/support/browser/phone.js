const phoneSizes = require('../../../dev/phoneSizes.json');

// Faults apply to the app, not to the seed that runs before it.
const SETTINGS_WHILE_SEEDING = {
  isOnline: true,
  isServerReachable: true,
  serverDelayMs: 0,
  serverStatus: null,
  storageDelayMs: 0,
  storageFailure: 'none',
};

const createSystemDialogs = page => {
  const picker = page.getByRole('dialog', { name: 'Photo library' });
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const clickButton = (dialog, name) =>
    dialog.getByRole('button', { name, exact: true }).click();

  return {
    pickSample: (index = 0) => picker.getByRole('img').nth(index).click(),
    pickFile: file => picker.getByLabel('Choose a file').setInputFiles(file),
    cancelPicker: () => clickButton(picker, 'Cancel'),
    completeShare: () => clickButton(shareSheet, 'Complete'),
    cancelShare: () => clickButton(shareSheet, 'Cancel'),
    failShare: () => clickButton(shareSheet, 'Fail'),
    async readSharedFile() {
      const link = shareSheet.getByRole('link');
      const dataUrl = await link.getAttribute('href');
      const [mimeType, base64] = dataUrl.replace('data:', '').split(';base64,');
      const pageTexts = await shareSheet
        .locator('[data-page-text]')
        .evaluateAll(pages => pages.map(({ dataset }) => dataset.pageText));
      return {
        fileName: await link.getAttribute('download'),
        mimeType,
        bytes: Buffer.from(base64, 'base64'),
        text: pageTexts.join('\n'),
        pageTexts,
        pageCount: pageTexts.length,
      };
    },
  };
};

/** Controls the simulated phone that the preview runs in `page`. */
const createPhone = ({ page, credentials, baseSettings, consoleErrorLog }) => {
  const getPreview = () => page.evaluateHandle(() => window.previewReady);

  const set = async changes =>
    (await getPreview()).evaluate(
      (preview, values) => preview.settings.set(values),
      changes,
    );

  const seedAccount = async ({ start, seed = () => {}, seedArgument }) => {
    const session = await (
      await getPreview()
    ).evaluateHandle((preview, options) => preview.openSeedSession(options), {
      start,
      credentials,
    });
    const seeded = await session.evaluate(seed, seedArgument);
    await session.evaluate(({ close }) => close());
    return {
      seeded,
      credentials: await session.evaluate(values => values.credentials),
    };
  };

  /**
   * `start` is 'signedOut', 'newAccount', 'emptyShop' or 'demo'. `seed` runs in
   * the page before the app starts, with the seed session and `seedArgument`.
   */
  const open = async ({
    start = 'emptyShop',
    settings,
    seed,
    seedArgument,
  } = {}) => {
    const query = new URLSearchParams({
      action: 'wait',
      settings: JSON.stringify({
        ...baseSettings,
        ...settings,
        ...SETTINGS_WHILE_SEEDING,
      }),
    });
    await page.goto(`${process.env.PREVIEW_URL}/phone?${query}`);
    const result =
      start === 'signedOut'
        ? { credentials }
        : await seedAccount({ start, seed, seedArgument });
    await set({ ...settings });
    await (await getPreview()).evaluate(preview => preview.renderApp());
    return result;
  };

  return {
    ...createSystemDialogs(page),
    open,
    set,
    reload: () => page.reload(),
    setWidth: width => page.setViewportSize(phoneSizes[width]),
    getOpenedUrls: async () =>
      (await getPreview()).evaluate(
        ({ adapters }) => adapters.linking.openedUrls,
      ),
    allowConsoleError: consoleErrorLog.allowPattern,
  };
};

module.exports = { createPhone };
