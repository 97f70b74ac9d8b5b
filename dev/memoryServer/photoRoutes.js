import { HttpError, validateFields } from './HttpError';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const ID_PATTERN = /^[A-Za-z0-9][\w.-]{0,63}$/;
const IMAGE_FORMATS = [
  {
    mediaType: 'image/jpeg',
    signature: [0xff, 0xd8, 0xff],
    endMarker: [0xff, 0xd9],
  },
  {
    mediaType: 'image/png',
    signature: [0x89, 0x50, 0x4e, 0x47],
    endMarker: [0xae, 0x42, 0x60, 0x82],
  },
];

const hasBytesAt = (bytes, offset, expectedBytes) =>
  expectedBytes.every((byte, index) => bytes[offset + index] === byte);

const findImageFormat = bytes =>
  IMAGE_FORMATS.find(
    ({ signature, endMarker }) =>
      hasBytesAt(bytes, 0, signature) &&
      hasBytesAt(bytes, bytes.length - endMarker.length, endMarker),
  );

export const createPhotoRoutes = accountStore => ({
  'POST /photos': async ({ accessToken, body: form }) => {
    const { account } = accountStore.authenticate(accessToken);
    const id = form.get('photoId');
    const quoteId = form.get('quoteId');
    const file = form.get('file');
    validateFields({
      photoId: ID_PATTERN.test(id ?? ''),
      quoteId: !quoteId || ID_PATTERN.test(quoteId),
      file: Boolean(file?.arrayBuffer),
    });
    if (file.size > MAX_PHOTO_BYTES) {
      throw new HttpError(413, 'payload_too_large');
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (!findImageFormat(bytes)) {
      throw new HttpError(400, 'invalid_image');
    }
    account.photosById.set(id, { id, quoteId, bytes });
    return { status: 200, body: { remotePath: `/photos/${id}` } };
  },

  'GET /photos/{id}': ({ accessToken, pathId }) => {
    const { account } = accountStore.authenticate(accessToken);
    validateFields({ id: ID_PATTERN.test(pathId) });
    const photo = account.photosById.get(pathId);
    if (!photo) {
      throw new HttpError(404, 'not_found');
    }
    const { bytes } = photo;
    const headers = { 'content-type': findImageFormat(bytes).mediaType };
    return { status: 200, headers, bytes };
  },

  'DELETE /photos/{id}': ({ accessToken, pathId }) => {
    const { account } = accountStore.authenticate(accessToken);
    validateFields({ id: ID_PATTERN.test(pathId) });
    account.photosById.delete(pathId);
    return { status: 204 };
  },
});
