import { createTestAccount } from '../../tests/support/createTestAccount';
import { seedPhotoQuote } from '../../tests/support/seedPhotoQuote';
import { writeTestImage } from '../../tests/support/testImages';
import { getPhotoDirectoryUri } from './accountStorage';
import { DOWNLOAD_WAIT_TIMEOUT_MS, SWEEP_DELAY_MS } from './photoService';

const DOWNLOAD = 'GET /photos/{id}';

let adapters;
let account;
let services;

const listFileNames = () =>
  adapters.files.list(getPhotoDirectoryUri(adapters.files, account.id));

const countDownloads = () =>
  adapters.connection.requests.filter(({ route }) => route === DOWNLOAD).length;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  ({ adapters, account, services } = await createTestAccount());
});

afterEach(() => jest.useRealTimers());

describe('import', () => {
  it('stores a photo as a JPEG of at most 2,048 pixels', async () => {
    const sourceUri = await writeTestImage(adapters.files, {
      width: 4096,
      height: 32,
      format: 'png',
    });

    const photo = await services.photoService.importPhoto(sourceUri);

    expect(photo).toMatchObject({ width: 2048, height: 16 });
    expect(await listFileNames()).toEqual([`${photo.id}.jpg`]);
  });

  it('removes the original, which can hold location data', async () => {
    const sourceUri = await writeTestImage(adapters.files);

    await services.photoService.importPhoto(sourceUri);

    expect(await adapters.files.exists(sourceUri)).toBe(false);
  });

  it('uploads a saved logo as a PNG without a quote id', async () => {
    const sourceUri = await writeTestImage(adapters.files);
    const logo = await services.photoService.importLogo(sourceUri);

    await services.shopService.saveShop({ logo });
    await jest.advanceTimersByTimeAsync(0);

    const [{ quoteId, bytes }] = adapters.server.listPhotos(account.email);
    expect(quoteId).toBeNull();
    expect(Buffer.from(bytes).toString('latin1', 1, 4)).toBe('PNG');
  });

  it('explains a file that is not an image', async () => {
    const sourceUri = `${adapters.files.cacheDirectoryUri}/notes.jpg`;
    await adapters.files.writeText(sourceUri, 'plain text');

    await expect(
      services.photoService.importPhoto(sourceUri),
    ).rejects.toMatchObject({ messageKey: 'photos:import_failed' });
  });
});

describe('a photo that is only on the server', () => {
  let photo;
  let originalContent;

  const getFileUri = () => services.photoService.getFileUri(photo);

  beforeEach(async () => {
    [photo] = (await seedPhotoQuote(services, adapters)).photos;
    await jest.advanceTimersByTimeAsync(0);
    const fileUri = await getFileUri();
    originalContent = await adapters.files.readBase64(fileUri);
    await adapters.files.remove(fileUri);
  });

  it('is downloaded when first needed', async () => {
    const fileUri = await getFileUri();

    expect(await adapters.files.readBase64(fileUri)).toBe(originalContent);
  });

  it('is downloaded once for concurrent and later callers', async () => {
    await Promise.all([getFileUri(), getFileUri()]);
    await getFileUri();

    expect(countDownloads()).toBe(1);
  });

  it('is null while offline', async () => {
    adapters.network.setOnline(false);

    expect(await getFileUri()).toBeNull();
  });

  it('is requested again after a 404', async () => {
    adapters.connection.failRequests({
      route: DOWNLOAD,
      status: 404,
      count: 1,
    });

    expect(await getFileUri()).toBeNull();
    expect(await getFileUri()).toContain(photo.fileName);
  });

  it('is null after 15 seconds, and the download still finishes', async () => {
    const release = adapters.connection.holdResponses({ route: DOWNLOAD });

    const pendingUri = getFileUri();
    await jest.advanceTimersByTimeAsync(DOWNLOAD_WAIT_TIMEOUT_MS);
    release();
    await jest.advanceTimersByTimeAsync(0);

    expect(await pendingUri).toBeNull();
    expect(await listFileNames()).toEqual([photo.fileName]);
  });

  it('is not written after the account was closed', async () => {
    const release = adapters.connection.holdResponses({ route: DOWNLOAD });
    const pendingUri = getFileUri();

    await services.close();
    release();

    expect(await pendingUri).toBeNull();
    expect(await listFileNames()).toEqual([]);
  });
});

describe('orphan files', () => {
  const importUnsavedPhoto = async () =>
    services.photoService.importPhoto(await writeTestImage(adapters.files));

  it('are removed shortly after the account next opens', async () => {
    const { photos } = await seedPhotoQuote(services, adapters);
    await importUnsavedPhoto();

    await services.close();
    await createTestAccount({ adapters });
    await jest.advanceTimersByTimeAsync(SWEEP_DELAY_MS);

    expect(await listFileNames()).toEqual([photos[0].fileName]);
  });

  it('do not include a photo that an open form is about to save', async () => {
    const photo = await importUnsavedPhoto();

    await services.photoService.removeOrphanFiles();

    expect(await listFileNames()).toEqual([photo.fileName]);
  });
});
