import { createTestAccount } from '../../tests/support/createTestAccount';
import { seedPhotoQuote } from '../../tests/support/seedPhotoQuote';
import { addPhoto, removePhoto } from '../domain/quoteEdits';

const UPLOAD = 'POST /photos';
const DELETION = 'DELETE /photos/{id}';
const RETRY_DELAYS_MS = [10000, 20000, 40000, 80000];
const SYNC_DELAY_MS = 1000;
const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;

let adapters;
let account;
let services;
let quote;
let photo;

const advanceTime = async durationMs => {
  await jest.advanceTimersByTimeAsync(0);
  adapters.clock.advance(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
};

const advanceThroughRetries = async delaysMs => {
  for (const delayMs of delaysMs) {
    await advanceTime(delayMs);
  }
};

const attachPhoto = async () => {
  quote = await seedPhotoQuote(services, adapters);
  [photo] = quote.photos;
  await advanceTime(0);
};

const detachPhoto = async () => {
  await services.quoteService.updateDraft(quote.id, draft =>
    removePhoto(draft, photo.id),
  );
  await advanceTime(SYNC_DELAY_MS);
};

const restartApp = async () => {
  await services.close();
  ({ services } = await createTestAccount({ adapters }));
  await advanceTime(0);
};

const getUploadState = () => services.photoService.getUploadState(photo.id);

const listServerPhotos = () => adapters.server.listPhotos(account.email);

const countRequests = route =>
  adapters.connection.requests.filter(request => request.route === route)
    .length;

const failUploads = options =>
  adapters.connection.failRequests({ route: UPLOAD, status: 500, ...options });

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  ({ adapters, account, services } = await createTestAccount());
});

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  it('uploads a saved photo with its quote id', async () => {
    await attachPhoto();

    expect(await getUploadState()).toBe('uploaded');
    expect(listServerPhotos()).toMatchObject([
      { id: photo.id, quoteId: quote.id },
    ]);
  });

  it('makes no attempt before the backoff delay has passed', async () => {
    failUploads();
    await attachPhoto();
    await advanceTime(RETRY_DELAYS_MS[0]);

    await advanceTime(RETRY_DELAYS_MS[1] - 1);

    expect(countRequests(UPLOAD)).toBe(2);
  });

  it('fails after five attempts', async () => {
    failUploads();
    await attachPhoto();

    await advanceThroughRetries([...RETRY_DELAYS_MS, HOUR_MS]);

    expect(countRequests(UPLOAD)).toBe(5);
    expect(await getUploadState()).toBe('failed');
  });

  it('keeps the attempt count across a restart', async () => {
    failUploads();
    await attachPhoto();
    await advanceThroughRetries(RETRY_DELAYS_MS.slice(0, 3));

    await restartApp();
    await advanceTime(RETRY_DELAYS_MS[3]);

    expect(await getUploadState()).toBe('failed');
  });

  it('gives a retried photo five new attempts', async () => {
    failUploads({ count: 9 });
    await attachPhoto();
    await advanceThroughRetries(RETRY_DELAYS_MS);

    await services.photoService.retryUpload(photo.id);
    await advanceThroughRetries(RETRY_DELAYS_MS);

    expect(await getUploadState()).toBe('uploaded');
  });

  it('uses no attempt while offline', async () => {
    adapters.network.setOnline(false);
    await attachPhoto();

    await advanceThroughRetries([...RETRY_DELAYS_MS, HOUR_MS]);

    expect(await getUploadState()).toBe('pending');
  });

  it('uploads after hours on a network that does not reach the server', async () => {
    adapters.connection.setOffline(true);
    await attachPhoto();
    await advanceThroughRetries([...RETRY_DELAYS_MS, 2 * HOUR_MS]);

    adapters.connection.setOffline(false);
    await advanceTime(MINUTE_MS);

    expect(await getUploadState()).toBe('uploaded');
  });

  it('uses no attempt when the connection drops during an upload', async () => {
    failUploads();
    await attachPhoto();
    await advanceThroughRetries(RETRY_DELAYS_MS.slice(0, 3));
    const release = adapters.connection.holdResponses({ route: UPLOAD });
    await advanceTime(RETRY_DELAYS_MS[3]);

    adapters.network.setOnline(false);
    release();
    await advanceTime(0);

    expect(countRequests(UPLOAD)).toBe(5);
    expect(await getUploadState()).toBe('pending');
  });

  it('stores one copy after a lost response', async () => {
    adapters.connection.dropResponses({ route: UPLOAD, count: 1 });
    await attachPhoto();

    await advanceTime(RETRY_DELAYS_MS[0]);

    expect(await getUploadState()).toBe('uploaded');
    expect(listServerPhotos()).toHaveLength(1);
  });

  it('repeats an upload that a restart interrupted', async () => {
    adapters.connection.holdResponses({ route: UPLOAD, count: 1 });
    await attachPhoto();

    await restartApp();

    expect(await getUploadState()).toBe('uploaded');
  });

  it('resumes in the foreground after the system suspended its timer', async () => {
    failUploads({ count: 1 });
    await attachPhoto();
    adapters.appState.setForeground(false);
    await advanceTime(0);

    adapters.clock.advance(HOUR_MS);
    adapters.appState.setForeground(true);
    await advanceTime(0);

    expect(await getUploadState()).toBe('uploaded');
  });

  it('retries on time after the clock was set back', async () => {
    failUploads({ count: 1 });
    await attachPhoto();

    adapters.clock.advance(-24 * HOUR_MS);
    await advanceTime(RETRY_DELAYS_MS[0]);

    expect(await getUploadState()).toBe('uploaded');
  });

  it('uploads a later photo while an earlier one backs off', async () => {
    failUploads({ count: 1 });
    await attachPhoto();

    await attachPhoto();

    expect(listServerPhotos()).toMatchObject([{ id: photo.id }]);
  });
});

describe('deletions', () => {
  it('deletes a removed photo from the server and the phone', async () => {
    await attachPhoto();
    const fileUri = await services.photoService.getFileUri(photo);

    await detachPhoto();

    expect(listServerPhotos()).toEqual([]);
    expect(await adapters.files.exists(fileUri)).toBe(false);
  });

  it('deletes a photo that was removed while it uploaded', async () => {
    const release = adapters.connection.holdResponses({ route: UPLOAD });
    await attachPhoto();
    await detachPhoto();
    expect(listServerPhotos()).toHaveLength(1);

    release();
    await advanceTime(0);

    expect(listServerPhotos()).toEqual([]);
  });

  it('retries a deletion more than five times', async () => {
    adapters.connection.failRequests({
      route: DELETION,
      status: 500,
      count: 6,
    });
    await attachPhoto();
    await detachPhoto();

    await advanceThroughRetries(Array(6).fill(HOUR_MS));

    expect(listServerPhotos()).toEqual([]);
  });

  it('waits until the removal has been backed up', async () => {
    await attachPhoto();
    adapters.connection.failRequests({ route: 'POST /sync/push', status: 500 });

    await detachPhoto();

    expect(listServerPhotos()).toHaveLength(1);
  });

  it('does not wait for a backup that is off', async () => {
    await services.syncService.setBackupEnabled(false);
    await attachPhoto();

    await detachPhoto();

    expect(countRequests(DELETION)).toBe(1);
  });

  it('uploads a photo again that was restored during its deletion', async () => {
    await attachPhoto();
    const release = adapters.connection.holdResponses({ route: DELETION });
    await detachPhoto();

    await services.quoteService.updateDraft(quote.id, draft =>
      addPhoto(draft, photo),
    );
    release();
    await advanceTime(0);

    expect(listServerPhotos()).toMatchObject([{ id: photo.id }]);
  });

  it('keeps the photo of a duplicate when the original is deleted', async () => {
    await attachPhoto();
    await services.quoteService.duplicateQuote(quote.id);

    await services.quoteService.deleteDraft(quote.id);
    await advanceTime(SYNC_DELAY_MS);

    expect(await getUploadState()).toBe('uploaded');
    expect(listServerPhotos()).toHaveLength(1);
  });
});
