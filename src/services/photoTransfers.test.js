import { createTestAccount } from '../../tests/support/createTestAccount';
import { seedPhotoQuote } from '../../tests/support/seedPhotoQuote';
import { createPhotoTransfers, MAX_UPLOAD_ATTEMPTS } from './photoTransfers';

const UPLOAD = 'POST /photos';

let adapters;
let photoService;
let transfers;
let photo;

const makeFirstAttempt = () =>
  transfers.attemptUpload({ ...photo, attemptCount: 0 });

const makeLastAttempt = () =>
  transfers.attemptUpload({ ...photo, attemptCount: MAX_UPLOAD_ATTEMPTS - 1 });

const getUploadState = () => photoService.getUploadState(photo.id);

const getFailureReason = () => photoService.findFailureReason([photo.id]);

beforeEach(async () => {
  const { services, ...context } = await createTestAccount();
  ({ adapters } = context);
  ({ photoService } = services);
  services.photoUploadQueue.stop();
  [photo] = (await seedPhotoQuote(services, adapters)).photos;
  transfers = createPhotoTransfers({ ...context, database: services.database });
});

describe('the upload state', () => {
  it.each([400, 413])('is failed at once after a %i', async status => {
    adapters.connection.failRequests({ route: UPLOAD, status });

    await makeFirstAttempt();

    expect(await getUploadState()).toBe('failed');
  });

  it('stays pending after a 200 that is not from the API', async () => {
    adapters.connection.interceptRequests({ route: UPLOAD });

    await makeFirstAttempt();

    expect(await getUploadState()).toBe('pending');
  });
});

describe('the failure reason', () => {
  it.each([
    ['storage_full', 413, 'quota_exceeded'],
    ['too_large', 413, 'payload_too_large'],
    ['unreadable', 400, 'invalid_image'],
    ['server', 503, 'service_unavailable'],
  ])('is %s after %i %s', async (expectedReason, status, code) => {
    adapters.connection.failRequests({ route: UPLOAD, status, code });

    await makeLastAttempt();

    expect(await getFailureReason()).toBe(expectedReason);
  });

  it('is connection when only the upload gets no response', async () => {
    adapters.connection.dropResponses({ route: UPLOAD });

    await makeLastAttempt();

    expect(await getFailureReason()).toBe('connection');
  });

  it('is missing_file at once when the file is gone', async () => {
    await adapters.files.remove(await photoService.getFileUri(photo));

    await makeFirstAttempt();

    expect(await getFailureReason()).toBe('missing_file');
  });

  it('is null after a retry', async () => {
    adapters.connection.failRequests({ route: UPLOAD, status: 400 });
    await makeFirstAttempt();

    await photoService.retryUpload(photo.id);

    expect(await getFailureReason()).toBeNull();
  });
});
