import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useDialog } from '../../../../context/DialogProvider';
import {
  addLineItemIfMissing,
  createLineItem,
  isLineItemEmpty,
  removeLineItemIfEmpty,
  upsertLineItem,
} from '../../../../domain/lineItemEdits';
import { findLineItem } from '../../../../domain/quoteEdits';
import { useQuoteDraft } from '../../../../hooks/useQuoteDraft';

/**
 * One line of an autosaved quote. Without `lineItemId` it is a new line of `kind`, which is stored
 * at its first change. A line that is empty when the screen closes is removed.
 */
export const useLineItemDraft = (kind, { quoteId, lineItemId }) => {
  const dialog = useDialog();
  const draft = useQuoteDraft(quoteId);
  const [newLineItem] = useState(() =>
    createLineItem(kind, lineItemId ?? createUuid()),
  );
  const { id } = newLineItem;
  const storedLineItem = draft.quote && findLineItem(draft.quote, id);
  const [wasStored, setWasStored] = useState(Boolean(lineItemId));
  if (storedLineItem && !wasStored) {
    setWasStored(true);
  }

  const removeIfEmpty = useEffectEvent(() => {
    if (storedLineItem && isLineItemEmpty(storedLineItem)) {
      draft.updateQuote(quote => removeLineItemIfEmpty(quote, id));
    }
  });
  useEffect(() => () => removeIfEmpty(), []);

  // Adding a line fails when another phone has filled the quote in the meantime.
  const updateQuote = update => {
    try {
      draft.updateQuote(update);
    } catch (error) {
      dialog.showError(error);
    }
  };

  const updateLineItem = update =>
    updateQuote(quote => upsertLineItem(quote, newLineItem, update));

  return {
    draft,
    lineItem: storedLineItem ?? newLineItem,
    isRemoved: wasStored && !storedLineItem,
    updateLineItem,
    setFields: fields =>
      updateLineItem(lineItem => ({ ...lineItem, ...fields })),
    storeLineItem: () =>
      updateQuote(quote => addLineItemIfMissing(quote, newLineItem)),
  };
};
