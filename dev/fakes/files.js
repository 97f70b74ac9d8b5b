import { fromByteArray, toByteArray } from 'base64-js';

const DOCUMENT_DIRECTORY_URI = 'file:///documents';
const CACHE_DIRECTORY_URI = 'file:///cache';
const TEMPORARY_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}/temporary`;

const assertFileUri = uri => {
  if (!String(uri).startsWith('file://')) {
    throw new TypeError(`uri must start with file://, received ${uri}`);
  }
};

export const getFileName = uri => decodeURIComponent(uri.split('/').pop());

/**
 * A file system over `store`, which maps each URI to its bytes. `readBytes`,
 * `writeBytes` and `writeTemporaryFile` are for the other fakes.
 */
export const createFakeFiles = ({ store, storageFaults, readFontBase64 }) => {
  let temporaryFileCount = 0;

  const listUris = async uri => {
    assertFileUri(uri);
    const uris = [...(await store.keys())];
    return uris.filter(entry => entry === uri || entry.startsWith(`${uri}/`));
  };

  const readBytes = async uri => {
    assertFileUri(uri);
    await storageFaults.applyFaults({ isWrite: false });
    const bytes = await store.get(uri);
    if (!bytes) {
      throw new Error(`ENOENT: no such file or directory, open '${uri}'`);
    }
    return bytes;
  };

  const writeBytes = async (uri, bytes) => {
    assertFileUri(uri);
    await storageFaults.applyFaults({ isWrite: true });
    await store.set(uri, bytes);
  };

  const copy = async (sourceUri, targetUri) =>
    writeBytes(targetUri, await readBytes(sourceUri));

  const remove = async uri => {
    // Deleting needs no free space, so it succeeds on a full disk.
    await storageFaults.applyFaults({ isWrite: false });
    const uris = await listUris(uri);
    await Promise.all(uris.map(entry => store.delete(entry)));
  };

  return {
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    readFontBase64,
    readBytes,
    writeBytes,
    copy,
    remove,
    removeTemporaryImages: () => remove(TEMPORARY_DIRECTORY_URI),
    exists: async uri => (await listUris(uri)).length > 0,
    readBase64: async uri => fromByteArray(await readBytes(uri)),
    writeBase64: async (uri, data) => writeBytes(uri, toByteArray(data)),
    writeText: (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
    async list(directoryUri) {
      const uris = await listUris(directoryUri);
      const names = uris.map(
        uri => uri.slice(directoryUri.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async move(sourceUri, targetUri) {
      await copy(sourceUri, targetUri);
      await store.delete(sourceUri);
    },
    // As on a phone, a missing file gives a URL that <Image> fails to load.
    async getDisplayUri(uri) {
      const bytes = (await store.get(uri)) ?? [];
      const mimeType = uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
      return `data:${mimeType};base64,${fromByteArray(bytes)}`;
    },
    createUploadPart: async (uri, { name, type }) =>
      new File([await readBytes(uri)], name, { type }),
    async writeTemporaryFile(fileName, bytes) {
      temporaryFileCount += 1;
      const uri = `${TEMPORARY_DIRECTORY_URI}/${temporaryFileCount}-${fileName}`;
      await store.set(uri, bytes);
      return uri;
    },
  };
};
