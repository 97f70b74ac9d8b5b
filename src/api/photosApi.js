import { fromByteArray } from 'base64-js';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A photo on a weak cellular connection needs longer than a JSON request.
const TRANSFER_TIMEOUT_MS = 120000;

export const createPhotosApi = client => ({
  /**
   * `file` comes from `files.createUploadPart`. A logo has no `quoteId`.
   *
   * @returns {Promise<Schemas['PhotoResponse']>}
   */
  uploadPhoto: async ({ photoId, quoteId, file }) => {
    const form = new FormData();
    form.append('photoId', photoId);
    if (quoteId) {
      form.append('quoteId', quoteId);
    }
    form.append('file', file);
    const response = await client.post('/photos', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    return response.data;
  },

  /** @returns {Promise<string>} The file's content in base64. */
  downloadPhoto: async photoId => {
    const response = await client.get(`/photos/${photoId}`, {
      responseType: 'arraybuffer',
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    return fromByteArray(new Uint8Array(response.data));
  },

  deletePhoto: async photoId => {
    await client.delete(`/photos/${photoId}`);
  },
});
