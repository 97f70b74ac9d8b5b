import { ID_LIST, insertMissingRows, pickFields } from '../rows';

// `isRemote` marks a change pulled from another phone, which uploads and deletes its own photos.

export const retainPhotos = async (sql, photos, { isRemote }) => {
  if (photos.length === 0) {
    return;
  }
  const uniquePhotos = [
    ...new Map(photos.map(photo => [photo.id, photo])).values(),
  ];
  const rows = uniquePhotos.map(photo => ({
    ...pickFields(photo, ['id', 'fileName', 'width', 'height']),
    uploadState: isRemote ? 'uploaded' : 'pending',
  }));
  await insertMissingRows(sql, 'photos', rows);
  await sql.execute(`DELETE FROM photo_deletions WHERE id IN ${ID_LIST}`, [
    rows.map(({ id }) => id),
  ]);
};

/** Deletes those of `photoIds` that no quote or shop refers to any more. */
export const releasePhotos = async (sql, photoIds, { isRemote }) => {
  if (photoIds.length === 0) {
    return;
  }
  const releasedPhotos = await sql.execute(
    `DELETE FROM photos
     WHERE id IN ${ID_LIST}
       AND NOT EXISTS (SELECT 1 FROM quote_photos WHERE photo_id = photos.id)
       AND NOT EXISTS (SELECT 1 FROM quotes WHERE logo_photo_id = photos.id)
       AND NOT EXISTS (SELECT 1 FROM shops WHERE logo_photo_id = photos.id)
     RETURNING id, file_name`,
    [photoIds],
  );
  if (!isRemote) {
    await insertMissingRows(sql, 'photo_deletions', releasedPhotos);
  }
};

export const markPhotosPending = (sql, photoIds) =>
  sql.execute(
    `UPDATE photos SET upload_state = 'pending', attempt_count = 0, next_attempt_at = 0
     WHERE id IN ${ID_LIST}`,
    [photoIds],
  );

export const listStoredPhotoIds = async (sql, photoIds) =>
  (
    await sql.execute(`SELECT id FROM photos WHERE id IN ${ID_LIST}`, [
      photoIds,
    ])
  ).map(({ id }) => id);

export const listFailedPhotoIds = async sql =>
  (
    await sql.execute("SELECT id FROM photos WHERE upload_state = 'failed'")
  ).map(({ id }) => id);
