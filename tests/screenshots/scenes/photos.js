const { clickButton } = require('../../support/browser/accountDriver');

const openPhotoSheet = async page => {
  await page.getByRole('button', { name: 'New quote' }).first().click();
  await clickButton(page, 'Add photo');
};

const waitForButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).waitFor();

const attachPhotoInEachState = async ({ page, phone }) => {
  const choosePhoto = async (sampleIndex, expectedName) => {
    await clickButton(page, 'Choose from gallery');
    await phone.pickSample(sampleIndex);
    await waitForButton(page, expectedName);
  };
  await openPhotoSheet(page);
  await choosePhoto(0, 'Photo 1, Uploaded');
  await phone.set({ serverStatus: 413 });
  await clickButton(page, 'Add photo');
  await choosePhoto(1, 'Photo 2, Failed');
  await phone.set({ isOnline: false });
  await clickButton(page, 'Add photo');
  await choosePhoto(2, 'Photo 3, Pending');
};

const createCameraScene = (name, settings, run) => ({
  name,
  settings,
  run: async ({ page }) => {
    await openPhotoSheet(page);
    await clickButton(page, 'Take photo');
    await run(page);
  },
});

module.exports = [
  {
    name: 'photos-add',
    run: async ({ page }) => {
      await openPhotoSheet(page);
      await waitForButton(page, 'Take photo');
    },
  },
  {
    name: 'photos-strip',
    run: attachPhotoInEachState,
    scrollTo: page => page.getByRole('button', { name: 'Photo 1, Uploaded' }),
  },
  {
    name: 'photos-viewer',
    run: async context => {
      await attachPhotoInEachState(context);
      await clickButton(context.page, 'Photo 2, Failed');
      await waitForButton(context.page, 'Retry upload');
    },
  },
  {
    name: 'photos-viewer-unavailable',
    settings: { isOnline: false },
    seed: async ({ services, adapters, seedQuote, importSamplePhoto }) => {
      const photo = { ...(await importSamplePhoto()), lineItemId: null };
      await seedQuote(services, { photos: [photo], status: 'sent' });
      await adapters.files.remove(
        await services.photoService.getFileUri(photo),
      );
      await services.database.write(sql =>
        sql.execute("UPDATE photos SET upload_state = 'uploaded'"),
      );
    },
    run: async ({ page }) => {
      await page.getByRole('tab', { name: 'Quotes' }).click();
      await clickButton(page, /Harbor Auto Body/);
      await clickButton(page, /^Photo 1/);
      await page.getByText('Photo not on this phone yet').waitFor();
    },
  },
  createCameraScene('photos-camera', {}, page =>
    waitForButton(page, 'Turn light on'),
  ),
  createCameraScene(
    'photos-camera-capture-failed',
    { cameraCondition: 'captureFailing' },
    async page => {
      await clickButton(page, 'Turn light on');
      await clickButton(page, 'Take photo');
      await page.getByText('The photo wasn’t taken').waitFor();
    },
  ),
  createCameraScene(
    'photos-camera-denied',
    { cameraPermission: 'denied' },
    page => waitForButton(page, 'Open Settings'),
  ),
  createCameraScene(
    'photos-camera-unavailable',
    { cameraCondition: 'unavailable' },
    page => page.getByText('No camera found').waitFor(),
  ),
  createCameraScene(
    'photos-camera-failed',
    { cameraCondition: 'failing' },
    page => waitForButton(page, 'Try again'),
  ),
];
