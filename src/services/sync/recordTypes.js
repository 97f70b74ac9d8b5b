import {
  findSavedColor,
  saveColors,
} from '../../database/repositories/colorRepository';
import {
  findCustomerRecord,
  saveCustomers,
} from '../../database/repositories/customerRepository';
import {
  findPriceListItem,
  savePriceListItems,
} from '../../database/repositories/priceListRepository';
import {
  findRateSet,
  insertRateSets,
} from '../../database/repositories/rateSetRepository';
import { findShop, saveShop } from '../../database/repositories/shopRepository';
import { mergeByLaterEdit } from '../../domain/recordMerge';
import { QUOTE_RECORD_TYPE } from './quoteRecordType';

/** Increase this when an older app would misread a record or drop one of its fields. */
export const SCHEMA_VERSION = 1;

const mergeValues = (sql, { local, remote }) => mergeByLaterEdit(local, remote);

const defineShopOwnedType = (kind, findValue, saveValues) => ({
  kind,
  findValue,
  saveValues,
  mergeValues,
  filterApplicable: async (sql, records) =>
    (await findShop(sql)) ? records : [],
  listPhotos: () => [],
  listDroppedPhotos: () => [],
});

const SHOP_RECORD_TYPE = {
  kind: 'shop',
  findValue: findShop,
  saveValues: (sql, [shop]) => saveShop(sql, shop, { isRemote: true }),
  mergeValues,
  filterApplicable: (sql, records) => records,
  listPhotos: ({ logo }) => (logo ? [logo] : []),
  listDroppedPhotos: async (sql, [remoteShop]) => {
    const localLogo = (await findShop(sql))?.logo;
    return localLogo && localLogo.id !== remoteShop.logo?.id ? [localLogo] : [];
  },
};

/**
 * In dependency order: a record refers only to kinds before its own.
 * `filterApplicable` keeps the records whose references are stored. `listDroppedPhotos` lists the
 * photos that the stored versions have and the remote values lack.
 */
export const RECORD_TYPES = [
  SHOP_RECORD_TYPE,
  defineShopOwnedType('rate_set', findRateSet, insertRateSets),
  defineShopOwnedType('customer', findCustomerRecord, saveCustomers),
  defineShopOwnedType('price_list_item', findPriceListItem, savePriceListItems),
  defineShopOwnedType('saved_color', findSavedColor, saveColors),
  QUOTE_RECORD_TYPE,
];
