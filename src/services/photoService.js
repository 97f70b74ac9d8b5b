import { v4 as createUuid } from 'uuid';

import {
  countUnsentPhotos,
  findFailureReason,
  getUploadState,
  hasPhoto,
  listUnusedFileNames,
} from '../database/repositories/photoQueueRepository';
import { markPhotosPending } from '../database/repositories/photoReferenceRepository';
import { UserError } from '../domain/errors';
import { getPhotoDirectoryUri } from './accountStorage';

const PHOTO_ENCODING = { maxSide: 2048, format: 'jpg', quality: 82 };
// PNG keeps a logo's transparency.
const LOGO_ENCODING = { maxSide: 800, format: 'png', quality: 100 };

// The sweep lists every photo file, so it starts after the first screen and reads in batches.
export const SWEEP_DELAY_MS = 10000;
const SWEEP_BATCH_SIZE = 500;

export const DOWNLOAD_WAIT_TIMEOUT_MS = 15000;

const resolveNullOnTimeout = (promise, timeoutMs) => {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};

export const createPhotoService = ({ database, adapters, api, account }) => {
  const { files, images, network } = adapters;
  const directoryUri = getPhotoDirectoryUri(files, account.id);
  const downloadsByPhotoId = new Map();
  // These files have no row yet, and `removeOrphanFiles` must keep them.
  const reservedFileNames = new Set();

  const buildFileUri = fileName => `${directoryUri}/${fileName}`;

  const reserveFileUri = fileName => {
    reservedFileNames.add(fileName);
    return buildFileUri(fileName);
  };

  /**
   * Writes a copy without location data and removes the temporary file `sourceUri`.
   * Saving a quote or shop with the result creates its row.
   */
  const importImage = async (sourceUri, encoding) => {
    const id = createUuid();
    const fileName = `${id}.${encoding.format}`;
    try {
      const { width, height } = await images.saveResized(
        sourceUri,
        reserveFileUri(fileName),
        encoding,
      );
      return { id, fileName, width, height };
    } catch {
      throw new UserError('photos:import_failed');
    } finally {
      // A file that remains is removed at the next start.
      await files.remove(sourceUri).catch(() => {});
    }
  };

  const downloadFile = async ({ id, fileName }) => {
    const content = await api.photos.downloadPhoto(id);
    // The photo, or the whole account, can be deleted during the download.
    if (!(await database.read(sql => hasPhoto(sql, id)))) {
      return null;
    }
    // The rename keeps an interrupted write from leaving a truncated photo.
    const temporaryUri = reserveFileUri(`${fileName}.download`);
    await files.writeBase64(temporaryUri, content);
    await files.move(temporaryUri, buildFileUri(fileName));
    return buildFileUri(fileName);
  };

  const getOrStartDownload = photo => {
    if (!downloadsByPhotoId.has(photo.id)) {
      const download = downloadFile(photo)
        .catch(() => null)
        .finally(() => downloadsByPhotoId.delete(photo.id));
      downloadsByPhotoId.set(photo.id, download);
    }
    return downloadsByPhotoId.get(photo.id);
  };

  /**
   * Gives the photo's file URL, downloading a missing file, or null if it is
   * unavailable. A slow download also gives null and goes on in the background.
   */
  const getFileUri = async photo => {
    const fileUri = buildFileUri(photo.fileName);
    if (await files.exists(fileUri)) {
      return fileUri;
    }
    if (!network.isOnline()) {
      return null;
    }
    return resolveNullOnTimeout(
      getOrStartDownload(photo),
      DOWNLOAD_WAIT_TIMEOUT_MS,
    );
  };

  const removeUnusedFiles = async fileNames => {
    const unusedFileNames = await database.read(sql =>
      listUnusedFileNames(sql, fileNames),
    );
    for (const fileName of unusedFileNames) {
      if (!reservedFileNames.has(fileName)) {
        await files.remove(buildFileUri(fileName));
      }
    }
  };

  /** Removes files that no row names, such as a logo that was picked and never saved. */
  const removeOrphanFiles = async () => {
    try {
      const fileNames = await files.list(directoryUri);
      for (let start = 0; start < fileNames.length; start += SWEEP_BATCH_SIZE) {
        await removeUnusedFiles(
          fileNames.slice(start, start + SWEEP_BATCH_SIZE),
        );
      }
    } catch {
      // An orphan only takes space, and the next start sweeps again.
    }
  };

  return {
    importPhoto: sourceUri => importImage(sourceUri, PHOTO_ENCODING),
    importLogo: sourceUri => importImage(sourceUri, LOGO_ENCODING),
    getFileUri,
    removeOrphanFiles,
    getUploadState: photoId =>
      database.read(sql => getUploadState(sql, photoId)),
    findFailureReason: photoIds =>
      database.read(sql => findFailureReason(sql, photoIds)),
    countUnsentPhotos: () => database.read(countUnsentPhotos),
    retryUpload: photoId =>
      database.write(sql => markPhotosPending(sql, [photoId])),
  };
};
