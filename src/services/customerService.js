import { v4 as createUuid } from 'uuid';

import {
  findCustomer,
  findCustomerByContact,
  findCustomerRecord,
  listCustomers,
  listRecentCustomers,
  saveCustomers,
  sumAcceptedTotals,
} from '../database/repositories/customerRepository';
import { markRecordChanged } from '../database/repositories/syncStateRepository';
import { UserError } from '../domain/errors';

const PAGE_SIZE = 50;
const RECENT_CUSTOMER_COUNT = 6;
const DEFAULT_FIELDS = {
  phone: '',
  email: '',
  notes: '',
  taxExempt: false,
  archived: false,
};

export const createCustomerService = ({
  database,
  adapters: { clock },
  account,
}) => {
  const writeCustomer = async (sql, id, fields) => {
    const currentCustomer =
      (await findCustomerRecord(sql, id)) ?? DEFAULT_FIELDS;
    const customer = {
      ...currentCustomer,
      ...fields,
      id,
      shopId: account.id,
      updatedAt: clock.now(),
    };
    await saveCustomers(sql, [customer]);
    await markRecordChanged(sql, 'customer', id);
    return customer;
  };

  /** Creates a customer, or with `id` changes only the given fields, `archived` included. */
  const saveCustomer = ({ id = createUuid(), ...fields }) =>
    database.write(sql =>
      writeCustomer(sql, id, { ...fields, deleted: false }),
    );

  const deleteCustomer = id =>
    database.write(async sql => {
      const customer = await findCustomer(sql, id);
      if (!customer) {
        throw new UserError('rules:customer_not_found', { id });
      }
      if (customer.quoteCount > 0) {
        throw new UserError('rules:customer_has_quotes', { id });
      }
      await writeCustomer(sql, id, { deleted: true });
    });

  /** The customer with `quoteCount` and `acceptedTotals`, one `{currency, totalCents}` a currency. */
  const getCustomer = id =>
    database.read(async sql => {
      const customer = await findCustomer(sql, id);
      return (
        customer && {
          ...customer,
          acceptedTotals: await sumAcceptedTotals(sql, id),
        }
      );
    });

  const listCustomerPage = async (
    { searchText = '', archived = false } = {},
    { cursor } = {},
  ) => {
    const offset = cursor ?? 0;
    const rows = await database.read(sql =>
      listCustomers(sql, {
        searchText,
        archived,
        offset,
        limit: PAGE_SIZE + 1,
      }),
    );
    return {
      items: rows.slice(0, PAGE_SIZE),
      nextCursor: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  };

  return {
    saveCustomer,
    deleteCustomer,
    getCustomer,
    listCustomers: listCustomerPage,
    listRecentCustomers: () =>
      database.read(sql => listRecentCustomers(sql, RECENT_CUSTOMER_COUNT)),
    /** A customer other than `excludedId`, archived or not, with the same phone or email. */
    findMatchingCustomer: ({ phone = '', email = '', excludedId = null }) =>
      database.read(sql =>
        findCustomerByContact(sql, { phone, email, excludedId }),
      ),
  };
};
