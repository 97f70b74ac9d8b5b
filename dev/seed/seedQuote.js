import { v4 as createId } from 'uuid';

import { buildWheelLine } from './lineItemBuilders';

/**
 * Creates a quote through the real services and moves it to `status`. Without
 * `customerId` it also creates `customer`; a null `customerId` means none.
 */
export const seedQuote = async (
  { customerService, quoteService, quoteStatusService },
  {
    customer = { name: 'Harbor Auto Body' },
    lineItems = [buildWheelLine()],
    status = 'draft',
    ...fields
  } = {},
) => {
  const customerId =
    fields.customerId === undefined
      ? (await customerService.saveCustomer(customer)).id
      : fields.customerId;
  const draft = await quoteService.updateDraft(createId(), quote => ({
    ...quote,
    ...fields,
    customerId,
    lineItems,
  }));
  if (status === 'draft') {
    return draft;
  }
  const sentQuote = await quoteStatusService.markSent(draft.id);
  return status === 'sent'
    ? sentQuote
    : quoteStatusService.markAccepted(draft.id);
};
