import { ID_LIST } from '../rows';

/** Ignores those of `photoIds` that no quote or shop uses. */
export const markPhotosAtRisk = (sql, photoIds) =>
  sql.execute(
    `INSERT OR IGNORE INTO photos_at_risk SELECT id FROM photos WHERE id IN ${ID_LIST}`,
    [photoIds],
  );

export const markChangedQuotePhotosAtRisk = sql =>
  sql.execute(
    `WITH changed AS (
       SELECT id FROM sync_states INDEXED BY sync_states_pending WHERE kind = 'quote' AND change_id IS NOT NULL
     )
     INSERT OR IGNORE INTO photos_at_risk
     SELECT photo_id FROM quote_photos WHERE quote_id IN changed
     UNION SELECT logo_photo_id FROM quotes WHERE id IN changed AND logo_photo_id IS NOT NULL`,
  );

export const markAllPhotosAtRisk = sql =>
  sql.execute('INSERT OR IGNORE INTO photos_at_risk SELECT id FROM photos');

export const listPhotosAtRisk = sql =>
  sql.execute(
    'SELECT id, file_name FROM photos_at_risk CROSS JOIN photos USING (id)',
  );

export const clearPhotosAtRisk = sql =>
  sql.execute('DELETE FROM photos_at_risk');
