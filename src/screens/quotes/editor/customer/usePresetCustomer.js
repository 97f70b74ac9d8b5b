import { useEffect } from 'react';

import { setCustomer } from '../../../../domain/quoteEdits';
import { useCustomer } from '../../../../hooks/useCustomers';

/**
 * Gives a new draft the customer `presetCustomerId` once another change has created it, so that
 * opening the editor for a customer and leaving stores nothing. Returns the customer id to show.
 */
export const usePresetCustomer = ({ quote, updateQuote }, presetCustomerId) => {
  const { data: presetCustomer } = useCustomer(presetCustomerId);
  const needsCustomer = quote.number !== null && quote.customerId === null;

  useEffect(() => {
    if (needsCustomer && presetCustomer) {
      updateQuote(current => setCustomer(current, presetCustomer));
    }
  }, [needsCustomer, presetCustomer, updateQuote]);

  return quote.customerId ?? presetCustomerId ?? null;
};
