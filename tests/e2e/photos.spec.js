const { randomBytes } = require('node:crypto');
const jpeg = require('jpeg-js');

const { clickButton } = require('../support/browser/accountDriver');
const { expect, test } = require('./fixtures');
const { fetchAccountId, readStoredPhotos } = require('./serverFiles');

const SLOW_UPLOAD_BYTES_PER_SECOND = 10000;
const UNLIMITED = -1;

// Noise does not compress, so the stored photo is large.
const createNoisePhoto = (width, height) => ({
  name: 'part.jpg',
  mimeType: 'image/jpeg',
  buffer: jpeg.encode({ data: randomBytes(width * height * 4), width, height })
    .data,
});

const getThumbnail = (page, state) =>
  page.getByRole('button', { name: `Photo 1, ${state}` });

const attachPhoto = async (page, phone, file) => {
  await page.getByRole('button', { name: 'New quote' }).first().click();
  await clickButton(page, 'Add photo');
  await clickButton(page, 'Choose from gallery');
  await phone.pickFile(file);
};

const setUploadSpeed = (devTools, uploadThroughput) =>
  devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: UNLIMITED,
    uploadThroughput,
  });

const waitForUploadStart = devTools =>
  new Promise(resolve => {
    devTools.on('Network.requestWillBeSentExtraInfo', ({ headers }) => {
      if (headers['Content-Type']?.startsWith('multipart/form-data')) {
        resolve();
      }
    });
  });

let readPhotos;

test.beforeEach(async ({ phone, credentials, apiServer }) => {
  await phone.open();
  const accountId = await fetchAccountId(apiServer, credentials);
  readPhotos = () => readStoredPhotos(apiServer, accountId);
});

test('check 11: a photo attached offline is stored on the server once online', async ({
  page,
  phone,
}) => {
  await phone.set({ isOnline: false });
  await attachPhoto(page, phone, createNoisePhoto(4096, 256));
  await expect(getThumbnail(page, 'Pending')).toBeVisible();
  expect(readPhotos()).toEqual([]);

  await phone.set({ isOnline: true });

  await expect(getThumbnail(page, 'Uploaded')).toBeVisible();
  const sizes = readPhotos()
    .map(bytes => jpeg.decode(bytes))
    .map(({ width, height }) => ({ width, height }));
  expect(sizes).toEqual([{ width: 2048, height: 128 }]);
});

test('a removed photo is deleted from the server', async ({ page, phone }) => {
  await attachPhoto(page, phone, createNoisePhoto(64, 48));
  await getThumbnail(page, 'Uploaded').click();
  expect(readPhotos()).toHaveLength(1);

  await clickButton(page, 'Remove photo');
  await clickButton(page, 'Remove');

  await expect.poll(() => readPhotos().length).toBe(0);
});

test('a photo arrives whole after the server is killed in the middle of its upload', async ({
  page,
  phone,
  apiServer,
}) => {
  phone.allowConsoleError(/net::ERR_|WebSocket connection/);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await setUploadSpeed(devTools, SLOW_UPLOAD_BYTES_PER_SECOND);
  const uploadStarted = waitForUploadStart(devTools);
  await attachPhoto(page, phone, createNoisePhoto(1600, 1200));
  await uploadStarted;

  try {
    const uploadFailed = page.waitForEvent('requestfailed', request =>
      request.url().endsWith('/photos'),
    );
    await apiServer.kill();
    await setUploadSpeed(devTools, UNLIMITED);
    await uploadFailed;
    await expect(getThumbnail(page, 'Pending')).toBeVisible();
    expect(readPhotos()).toHaveLength(0);
  } finally {
    await apiServer.restart();
  }

  // A slow restart can cost several attempts, each with a longer backoff.
  await expect(getThumbnail(page, 'Uploaded')).toBeVisible({ timeout: 90000 });
  expect(readPhotos().map(bytes => jpeg.decode(bytes).width)).toEqual([1600]);
});
