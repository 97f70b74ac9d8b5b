import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../database/repositories/deviceSettingRepository';
import { countIncomingRecords } from '../database/repositories/incomingRecordRepository';
import { findCurrentRateSet } from '../database/repositories/rateSetRepository';
import { findShop, saveShop } from '../database/repositories/shopRepository';
import { markRecordChanged } from '../database/repositories/syncStateRepository';
import { createDefaultShop } from '../domain/shop';

const readSetupStep = async sql => {
  const { restoreCompleted } = await getDeviceSettings(sql);
  if (restoreCompleted && (await findCurrentRateSet(sql))) {
    return 'complete';
  }
  // A backup that only a newer app can open must not look like a new shop.
  if (!restoreCompleted || (await countIncomingRecords(sql)) > 0) {
    return 'restore';
  }
  return (await findShop(sql)) ? 'rates' : 'shop';
};

export const createShopService = ({
  database,
  adapters: { clock, locale },
  account,
}) => ({
  getShop: () => database.read(findShop),

  /** Resolves 'restore', 'shop', 'rates' or 'complete'. */
  getSetupStep: () => database.read(readSetupStep),

  /** Creates the shop, or changes only the given `fields`. */
  saveShop: fields =>
    database.write(async sql => {
      const now = clock.now();
      // The shop takes the account's id, so two phones that both run Shop Setup write one record.
      const currentShop = (await findShop(sql)) ?? {
        ...createDefaultShop(locale.getCurrency()),
        id: account.id,
        ownerId: account.id,
        createdAt: now,
      };
      const shop = { ...currentShop, ...fields, updatedAt: now };
      await saveShop(sql, shop);
      await markRecordChanged(sql, 'shop', shop.id);
      await saveDeviceSettings(sql, { restoreCompleted: true });
      return shop;
    }),
});
