import { createTestAccount } from '../../../tests/support/createTestAccount';
import { seedPhotoQuote } from '../../../tests/support/seedPhotoQuote';
import {
  flushBackgroundWork,
  listServerPhotoIds,
  openSecondDevice,
  syncDevices,
} from '../../../tests/support/syncDevices';
import { writeTestImage } from '../../../tests/support/testImages';

let first;
let second;
let quote;
let photo;

beforeEach(async () => {
  first = await createTestAccount();
});

const syncPhotoQuote = async () => {
  quote = await seedPhotoQuote(first.services, first.adapters);
  [photo] = quote.photos;
  await syncDevices(first);
  second = await openSecondDevice(first);
  await flushBackgroundWork();
};

const deleteAndSendQuote = async () => {
  first.adapters.network.setOnline(false);
  await first.services.quoteService.deleteDraft(quote.id);
  await second.services.quoteStatusService.markSent(quote.id);
  await syncDevices(second);
};

const duplicateAndDeleteQuote = async () => {
  second.adapters.network.setOnline(false);
  await second.services.quoteService.duplicateQuote(quote.id);
  await first.services.quoteService.deleteDraft(quote.id);
};

const replaceLogo = async ({ services, adapters }) =>
  services.shopService.saveShop({
    logo: await services.photoService.importLogo(
      await writeTestImage(adapters.files),
    ),
  });

const reconnectDevice = async device => {
  device.adapters.connection.clearFaults();
  device.adapters.network.setOnline(true);
  await syncDevices(device);
  await flushBackgroundWork();
};

it('keeps the photo of a quote that one phone sent while the other deleted it offline', async () => {
  await syncPhotoQuote();
  await deleteAndSendQuote();

  await reconnectDevice(first);

  expect(listServerPhotoIds(first)).toEqual([photo.id]);
});

it('uploads a photo that a merge brings back before its first upload', async () => {
  first.adapters.connection.failRequests({
    route: 'POST /photos',
    status: 500,
  });
  await syncPhotoQuote();
  await deleteAndSendQuote();

  await reconnectDevice(first);

  expect(listServerPhotoIds(first)).toEqual([photo.id]);
});

it('uploads a downloaded photo again after the other phone deleted it', async () => {
  await syncPhotoQuote();
  await second.services.photoService.getFileUri(photo);
  await duplicateAndDeleteQuote();
  await reconnectDevice(first);

  await reconnectDevice(second);

  expect(listServerPhotoIds(first)).toEqual([photo.id]);
});

it('keeps the logo of a quote sent offline after both phones replaced it', async () => {
  const { logo } = await replaceLogo(first);
  await syncPhotoQuote();
  await second.services.photoService.getFileUri(logo);
  second.adapters.network.setOnline(false);
  await second.services.quoteStatusService.markSent(quote.id);
  await replaceLogo(second);
  await replaceLogo(first);
  await reconnectDevice(first);

  await reconnectDevice(second);

  expect(listServerPhotoIds(first)).toContain(logo.id);
});

it('delays a repeated upload until the change that keeps the photo is pushed', async () => {
  await syncPhotoQuote();
  await second.services.photoService.getFileUri(photo);
  await duplicateAndDeleteQuote();
  await reconnectDevice(first);
  second.adapters.connection.failRequests({
    route: 'POST /sync/push',
    status: 500,
  });

  second.adapters.network.setOnline(true);
  await flushBackgroundWork();

  expect(listServerPhotoIds(first)).toEqual([]);
});

it('cancels a delayed deletion of a photo that the other phone has used since', async () => {
  await syncPhotoQuote();
  first.adapters.connection.failRequests({
    route: 'DELETE /photos/{id}',
    status: 500,
  });
  await duplicateAndDeleteQuote();
  await syncDevices(first);
  await flushBackgroundWork();
  first.adapters.network.setOnline(false);
  await reconnectDevice(second);

  first.adapters.clock.advance(60000);
  await reconnectDevice(first);

  expect(listServerPhotoIds(first)).toEqual([photo.id]);
});

it('keeps the photo of a backed-up quote that is deleted while backup is off', async () => {
  await syncPhotoQuote();
  await first.services.syncService.setBackupEnabled(false);

  await first.services.quoteService.deleteDraft(quote.id);
  await flushBackgroundWork();

  expect(listServerPhotoIds(first)).toEqual([photo.id]);
});
