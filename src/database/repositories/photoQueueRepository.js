import { ID_LIST } from '../rows';

/** Gives the pending upload with the earliest `nextAttemptAt`, or undefined. A logo has no `quoteId`. */
export const findNextUpload = async sql => {
  const [upload] = await sql.execute(
    `SELECT id, file_name, attempt_count, next_attempt_at,
       (SELECT quote_id FROM quote_photos WHERE photo_id = photos.id LIMIT 1) AS quote_id
     FROM photos WHERE upload_state = 'pending'
     ORDER BY next_attempt_at, rowid LIMIT 1`,
  );
  return upload;
};

export const markUploaded = (sql, photoId, remotePath) =>
  sql.execute(
    "UPDATE photos SET upload_state = 'uploaded', remote_path = ? WHERE id = ?",
    [remotePath, photoId],
  );

export const markUploadFailed = (sql, photoId, failureReason) =>
  sql.execute(
    "UPDATE photos SET upload_state = 'failed', failure_reason = ? WHERE id = ?",
    [failureReason, photoId],
  );

/** Gives the reason of the oldest failed upload among `photoIds`, or null. */
export const findFailureReason = async (sql, photoIds) => {
  const [row] = await sql.execute(
    `SELECT failure_reason FROM photos
     WHERE id IN ${ID_LIST} AND upload_state = 'failed' ORDER BY rowid LIMIT 1`,
    [photoIds],
  );
  return row?.failureReason ?? null;
};

export const rescheduleUpload = (
  sql,
  photoId,
  { attemptCount, nextAttemptAt },
) =>
  sql.execute(
    'UPDATE photos SET attempt_count = ?, next_attempt_at = ? WHERE id = ?',
    [attemptCount, nextAttemptAt, photoId],
  );

/** Gives the deletion with the earliest `nextAttemptAt`, or undefined. */
export const findNextDeletion = async sql => {
  const [deletion] = await sql.execute(
    `SELECT id, file_name, attempt_count, next_attempt_at
     FROM photo_deletions ORDER BY next_attempt_at, rowid LIMIT 1`,
  );
  return deletion;
};

export const rescheduleDeletion = (
  sql,
  photoId,
  { attemptCount, nextAttemptAt },
) =>
  sql.execute(
    'UPDATE photo_deletions SET attempt_count = ?, next_attempt_at = ? WHERE id = ?',
    [attemptCount, nextAttemptAt, photoId],
  );

export const removeDeletion = (sql, photoId) =>
  sql.execute('DELETE FROM photo_deletions WHERE id = ?', [photoId]);

/** Gives null for a photo that no saved quote or shop refers to. */
export const getUploadState = async (sql, photoId) => {
  const [row] = await sql.execute(
    'SELECT upload_state FROM photos WHERE id = ?',
    [photoId],
  );
  return row?.uploadState ?? null;
};

export const hasPhoto = async (sql, photoId) =>
  (await getUploadState(sql, photoId)) !== null;

export const countUnsentPhotos = async sql => {
  const [{ photoCount }] = await sql.execute(
    "SELECT count(*) AS photo_count FROM photos WHERE upload_state IN ('pending', 'failed')",
  );
  return photoCount;
};

/** Gives those of `fileNames` that no photo or queued deletion has. */
export const listUnusedFileNames = async (sql, fileNames) => {
  const rows = await sql.execute(
    `SELECT value AS file_name FROM json_each(?)
     WHERE value NOT IN (SELECT file_name FROM photos)
       AND value NOT IN (SELECT file_name FROM photo_deletions)`,
    [fileNames],
  );
  return rows.map(row => row.fileName);
};
