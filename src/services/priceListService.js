import { v4 as createUuid } from 'uuid';

import {
  findPriceListItem,
  listPriceListItems,
  savePriceListItems,
} from '../database/repositories/priceListRepository';
import { markRecordChanged } from '../database/repositories/syncStateRepository';

const DEFAULT_FIELDS = { unit: 'each', defaultQty: 1 };

export const createPriceListService = ({
  database,
  adapters: { clock },
  account,
}) => {
  const writeItem = (id, fields) =>
    database.write(async sql => {
      const currentItem = (await findPriceListItem(sql, id)) ?? DEFAULT_FIELDS;
      const item = {
        ...currentItem,
        ...fields,
        id,
        shopId: account.id,
        updatedAt: clock.now(),
      };
      await savePriceListItems(sql, [item]);
      await markRecordChanged(sql, 'price_list_item', id);
      return item;
    });

  return {
    listItems: () => database.read(listPriceListItems),
    /** Creates an item, or with `id` changes it. */
    saveItem: ({ id = createUuid(), ...fields }) =>
      writeItem(id, { ...fields, deleted: false }),
    deleteItem: id => writeItem(id, { deleted: true }),
  };
};
