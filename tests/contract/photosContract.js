import { encodeTestImage } from '../support/testImages';
import { buildLogin, buildUpload } from './builders';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const JPEG_BYTES = encodeTestImage();
const PNG_BYTES = encodeTestImage({ format: 'png' });

export const describePhotosContract = getDevice => {
  describe('photos', () => {
    let session;
    let photos;
    let photoId;

    const downloadBytes = async id =>
      Buffer.from(await photos.downloadPhoto(id), 'base64');

    const openOtherAccount = async () =>
      (await getDevice().register(buildLogin())).api.photos;

    beforeEach(async () => {
      session = await getDevice().register(buildLogin());
      ({ photos } = session.api);
      const upload = buildUpload({ bytes: JPEG_BYTES });
      await photos.uploadPhoto(upload);
      ({ photoId } = upload);
    });

    it('downloads the bytes that were uploaded', async () => {
      expect(await downloadBytes(photoId)).toEqual(JPEG_BYTES);
    });

    it('accepts a PNG logo without a quoteId', async () => {
      const upload = buildUpload({ bytes: PNG_BYTES, quoteId: null });

      expect(await photos.uploadPhoto(upload)).toEqual({
        remotePath: `/photos/${upload.photoId}`,
      });
    });

    it('answers a repeated upload as it did the first', async () => {
      const upload = buildUpload();

      const firstResponse = await photos.uploadPhoto(upload);

      expect(await photos.uploadPhoto(upload)).toEqual(firstResponse);
    });

    it('sends the whole file again after a token refresh', async () => {
      const { api } = getDevice().openSession({
        ...session.tokens,
        accessToken: 'altered',
      });
      const upload = buildUpload({ bytes: PNG_BYTES });

      await api.photos.uploadPhoto(upload);

      expect(await downloadBytes(upload.photoId)).toEqual(PNG_BYTES);
    });

    it.each([
      ['a file that is not an image', Buffer.from('plain text')],
      ['a truncated JPEG', JPEG_BYTES.subarray(0, -1)],
      ['a truncated PNG', PNG_BYTES.subarray(0, -1)],
    ])('answers 400 for %s', async (description, bytes) => {
      await expect(
        photos.uploadPhoto(buildUpload({ bytes })),
      ).rejects.toMatchObject({ status: 400, code: 'invalid_image' });
    });

    it.each(['photoId', 'quoteId'])(
      'answers 422 for an invalid %s',
      async field => {
        await expect(
          photos.uploadPhoto(buildUpload({ [field]: 'not an id' })),
        ).rejects.toMatchObject({ status: 422, fieldErrors: [{ field }] });
      },
    );

    it.each(['downloadPhoto', 'deletePhoto'])(
      'answers 422 to %s with an invalid id',
      async method => {
        await expect(photos[method]('-')).rejects.toMatchObject({
          status: 422,
        });
      },
    );

    it('answers 413 for a file over 10 MB', async () => {
      const bytes = Buffer.concat([JPEG_BYTES], MAX_PHOTO_BYTES + 1);

      await expect(
        photos.uploadPhoto(buildUpload({ bytes })),
      ).rejects.toMatchObject({ status: 413 });
    });

    it('answers 404 for a deleted photo', async () => {
      await photos.deletePhoto(photoId);

      await expect(photos.downloadPhoto(photoId)).rejects.toMatchObject({
        status: 404,
        code: 'not_found',
      });
    });

    it('accepts a repeated deletion', async () => {
      await photos.deletePhoto(photoId);

      await expect(photos.deletePhoto(photoId)).resolves.toBeUndefined();
    });

    it('hides a photo from another account', async () => {
      const otherPhotos = await openOtherAccount();

      await expect(otherPhotos.downloadPhoto(photoId)).rejects.toMatchObject({
        status: 404,
      });
    });

    it('keeps a photo when another account uploads under its id', async () => {
      const otherPhotos = await openOtherAccount();

      await otherPhotos.uploadPhoto(buildUpload({ photoId, bytes: PNG_BYTES }));

      expect(await downloadBytes(photoId)).toEqual(JPEG_BYTES);
    });

    it('keeps a photo when another account deletes its id', async () => {
      const otherPhotos = await openOtherAccount();

      await otherPhotos.deletePhoto(photoId);

      expect(await downloadBytes(photoId)).toEqual(JPEG_BYTES);
    });
  });
};
