import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useDialog } from '../../../../context/DialogProvider';
import { useToast } from '../../../../context/ToastProvider';
import { MAX_LINE_COUNT } from '../../../../domain/limits';
import { restoreLineItem } from '../../../../domain/lineItemEdits';
import { createItemFromPriceList } from '../../../../domain/lineItems';
import {
  addLineItem,
  copyLineItem,
  removeLineItem,
} from '../../../../domain/quoteEdits';

const ROUTES_BY_KIND = {
  wheel: 'WheelEditor',
  part: 'PartEditor',
  fixed: 'FixedLineEditor',
};
const UNDO_DURATION_MS = 8000;
// With more lines than this, the end of the list is usually off the screen.
const SHORT_QUOTE_LINE_COUNT = 5;

export const isLongQuote = quote =>
  quote.lineItems.length > SHORT_QUOTE_LINE_COUNT;

export const useLineActions = ({ quote, updateQuote }, onOpenPriceList) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const quoteId = quote.id;

  /** Without `id`, the editor opens on a new line. */
  const openLine = useCallback(
    ({ kind, id }) =>
      navigation.navigate(ROUTES_BY_KIND[kind], { quoteId, lineItemId: id }),
    [navigation, quoteId],
  );

  const guardLineLimit =
    action =>
    (...args) =>
      quote.lineItems.length < MAX_LINE_COUNT
        ? action(...args)
        : dialog.alert({
            title: t('quote_full'),
            message: t('rules:too_many_lines', { max: MAX_LINE_COUNT }),
          });

  const addPriceListItem = guardLineLimit(item => {
    const lineItem = createItemFromPriceList(createUuid(), item);
    updateQuote(current => addLineItem(current, lineItem));
    if (isLongQuote(quote)) {
      showToast({ message: t('line_added') });
    }
  });

  const copyLine = guardLineLimit(({ kind, id }) => {
    const copyId = createUuid();
    updateQuote(current => copyLineItem(current, id, copyId));
    openLine({ kind, id: copyId });
    showToast({ message: t('line_copied') });
  });

  const restoreLine = lineItemId => {
    try {
      updateQuote(current => restoreLineItem(current, quote, lineItemId));
    } catch (error) {
      dialog.showError(error);
    }
  };

  const removeLine = ({ id }) => {
    updateQuote(current => removeLineItem(current, id));
    showToast({
      message: t('line_removed'),
      tone: 'info',
      actionLabel: t('undo'),
      onAction: () => restoreLine(id),
      durationMs: UNDO_DURATION_MS,
    });
  };

  const addActions = [
    {
      label: t('add_wheels'),
      icon: 'tire',
      onPress: () => openLine({ kind: 'wheel' }),
    },
    {
      label: t('add_part'),
      icon: 'cube-outline',
      onPress: () => openLine({ kind: 'part' }),
    },
    {
      label: t('price_list'),
      icon: 'tag-text-outline',
      onPress: onOpenPriceList,
    },
    {
      label: t('scan_wheel'),
      icon: 'line-scan',
      onPress: () => navigation.navigate('PhotoScan', { quoteId }),
    },
  ].map(action => ({ ...action, onPress: guardLineLimit(action.onPress) }));

  return { addActions, openLine, addPriceListItem, copyLine, removeLine };
};
