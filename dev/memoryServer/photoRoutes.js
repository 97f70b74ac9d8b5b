import { HttpError, validateFields } from './HttpError';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const PHOTO_ID_PATTERN = /^[A-Za-z0-9][\w.-]{0,63}$/;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

const hasImageSignature = bytes =>
  [JPEG_SIGNATURE, PNG_SIGNATURE].some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );

export const createPhotoRoutes = accountStore => ({
  'POST /photos': async ({ accessToken, body: form }) => {
    const { account } = accountStore.authenticate(accessToken);
    const id = form.get('photoId');
    const file = form.get('file');
    validateFields({
      photoId: PHOTO_ID_PATTERN.test(id),
      file: Boolean(file?.arrayBuffer),
    });
    if (file.size > MAX_PHOTO_BYTES) {
      throw new HttpError(413, 'payload_too_large');
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (!hasImageSignature(bytes)) {
      throw new HttpError(400, 'invalid_image');
    }
    account.photosById.set(id, { id, quoteId: form.get('quoteId'), bytes });
    return { status: 200, body: { remotePath: `/photos/${id}` } };
  },

  'GET /photos/{id}': ({ accessToken, pathId }) => {
    const { account } = accountStore.authenticate(accessToken);
    const photo = account.photosById.get(pathId);
    if (!photo) {
      throw new HttpError(404, 'not_found');
    }
    return { status: 200, bytes: photo.bytes };
  },

  'DELETE /photos/{id}': ({ accessToken, pathId }) => {
    accountStore.authenticate(accessToken).account.photosById.delete(pathId);
    return { status: 204 };
  },
});
