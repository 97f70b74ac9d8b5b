import { v4 as createUuid } from 'uuid';

import {
  findCurrentRateSet,
  insertRateSets,
  listRateSets,
} from '../database/repositories/rateSetRepository';
import { markRecordChanged } from '../database/repositories/syncStateRepository';

export const createRateService = ({
  database,
  adapters: { clock },
  account,
}) => ({
  /** Every version, the current one first. */
  listRateSets: () => database.read(listRateSets),

  /** Saves `rates` as a new version. Existing quotes keep theirs. */
  saveRates: rates =>
    database.write(async sql => {
      const currentRateSet = await findCurrentRateSet(sql);
      const rateSet = {
        minimumPerQuote: false,
        ...rates,
        id: createUuid(),
        shopId: account.id,
        version: (currentRateSet?.version ?? 0) + 1,
        createdAt: clock.now(),
      };
      await insertRateSets(sql, [rateSet]);
      await markRecordChanged(sql, 'rate_set', rateSet.id);
      return rateSet;
    }),
});
