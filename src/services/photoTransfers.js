import {
  hasPhoto,
  markUploaded,
  markUploadFailed,
  removeDeletion,
  rescheduleDeletion,
  rescheduleUpload,
} from '../database/repositories/photoQueueRepository';
import { markPhotosPending } from '../database/repositories/photoReferenceRepository';
import { getBackoffDelayMs } from '../utils/backoff';
import { getPhotoDirectoryUri } from './accountStorage';

export const RETRY_BACKOFF = { initialDelayMs: 10000, maxDelayMs: 3600000 };
export const MAX_UPLOAD_ATTEMPTS = 5;

const PERMANENT_FAILURE_STATUSES = [400, 413];

const getMimeType = fileName =>
  fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';

const getFailureReason = ({ status, code }) => {
  if (status === 413) {
    return code === 'quota_exceeded' ? 'storage_full' : 'too_large';
  }
  if (status === 400) {
    return 'unreadable';
  }
  return status ? 'server' : 'connection';
};

const isSessionError = error =>
  error.status === 401 || error.code === 'session_ended';

/**
 * Makes one attempt at a queued upload or deletion and stores the outcome. An
 * error that says nothing about the photo is thrown and uses no attempt.
 */
export const createPhotoTransfers = ({ database, adapters, api, account }) => {
  const { clock, files, network } = adapters;
  const directoryUri = getPhotoDirectoryUri(files, account.id);

  const calculateRetry = task => {
    const attemptCount = task.attemptCount + 1;
    const delayMs = getBackoffDelayMs(attemptCount, RETRY_BACKOFF);
    return { attemptCount, nextAttemptAt: clock.now() + delayMs };
  };

  // The system reports Wi-Fi without an uplink as online.
  const isOfflineError = async error =>
    !network.isOnline() ||
    (error.status === null && !(await api.health.isServerReachable()));

  /** Gives `{ response }` or `{ error }`. */
  const attemptRequest = async sendRequest => {
    let hasNetworkChanged = false;
    const unsubscribe = network.subscribe(() => {
      hasNetworkChanged = true;
    });
    try {
      return { response: await sendRequest() };
    } catch (error) {
      if (
        hasNetworkChanged ||
        isSessionError(error) ||
        (await isOfflineError(error))
      ) {
        throw error;
      }
      return { error };
    } finally {
      unsubscribe();
    }
  };

  const attemptUpload = async upload => {
    const { id, fileName, quoteId } = upload;
    const fileUri = `${directoryUri}/${fileName}`;
    // Android reports a missing file as a network error.
    if (!(await files.exists(fileUri))) {
      await database.write(sql => markUploadFailed(sql, id, 'missing_file'));
      return;
    }

    const { response, error } = await attemptRequest(async () => {
      const file = await files.createUploadPart(fileUri, {
        name: fileName,
        type: getMimeType(fileName),
      });
      return api.photos.uploadPhoto({ photoId: id, quoteId, file });
    });
    if (!error) {
      await database.write(sql => markUploaded(sql, id, response.remotePath));
      return;
    }

    const retry = calculateRetry(upload);
    const isFinal =
      PERMANENT_FAILURE_STATUSES.includes(error.status) ||
      retry.attemptCount >= MAX_UPLOAD_ATTEMPTS;
    await database.write(sql =>
      isFinal
        ? markUploadFailed(sql, id, getFailureReason(error))
        : rescheduleUpload(sql, id, retry),
    );
  };

  const postponeDeletion = deletion =>
    database.write(sql =>
      rescheduleDeletion(sql, deletion.id, calculateRetry(deletion)),
    );

  const attemptDeletion = async deletion => {
    const { id, fileName } = deletion;
    const { error } = await attemptRequest(() => api.photos.deletePhoto(id));
    if (error) {
      await postponeDeletion(deletion);
      return;
    }

    // Sync can restore the photo during the request, and the server then needs it again.
    const isRestored = await database.write(async sql => {
      await removeDeletion(sql, id);
      await markPhotosPending(sql, [id]);
      return hasPhoto(sql, id);
    });
    if (!isRestored) {
      await files.remove(`${directoryUri}/${fileName}`);
    }
  };

  return { attemptUpload, attemptDeletion, postponeDeletion };
};
