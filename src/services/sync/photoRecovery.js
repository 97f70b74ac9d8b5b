import {
  listStoredPhotoIds,
  markPhotosPending,
} from '../../database/repositories/photoReferenceRepository';
import {
  clearPhotosAtRisk,
  listPhotosAtRisk,
} from '../../database/repositories/photoRiskRepository';
import { getDeviceSettings } from '../../database/repositories/deviceSettingRepository';

const listIds = photos => photos.map(({ id }) => id);

/**
 * Call this before saving `remoteValues`. The server may lack a photo that they drop, because the
 * other phone deletes it, or one that they bring back, because this phone canceled its upload.
 */
export const listAffectedPhotoIds = async (sql, type, remoteValues) => {
  // A new phone holds no files.
  if (!(await getDeviceSettings(sql)).restoreCompleted) {
    return [];
  }
  const remoteIds = listIds(remoteValues.flatMap(type.listPhotos));
  const storedIds = new Set(await listStoredPhotoIds(sql, remoteIds));
  return [
    ...listIds(await type.listDroppedPhotos(sql, remoteValues)),
    ...remoteIds.filter(id => !storedIds.has(id)),
  ];
};

/** Call this after pushing, so that the other phone sees the photos in use and cancels their deletion. */
export const reuploadPhotosAtRisk = async (sql, hasPhotoFile) => {
  for (const photo of await listPhotosAtRisk(sql)) {
    if (await hasPhotoFile(photo)) {
      await markPhotosPending(sql, [photo.id]);
    }
  }
  await clearPhotosAtRisk(sql);
};
