import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';

import {
  listSavedColors,
  saveColors,
} from '../database/repositories/colorRepository';
import { markRecordChanged } from '../database/repositories/syncStateRepository';
import { normalizeSearchText } from '../domain/search';

export const createColorService = ({ database, adapters: { clock } }) => ({
  /** Every color that the shop has used, the most recent first. */
  listRecentColors: () => database.read(listSavedColors),

  saveRecentColor: ({ name, hex }) =>
    database.write(async sql => {
      // The id derives from the name, so every phone stores one record for a color.
      const id = deriveUuid(normalizeSearchText(name), NIL_UUID);
      await saveColors(sql, [{ id, name, hex, updatedAt: clock.now() }]);
      await markRecordChanged(sql, 'saved_color', id);
    }),
});
