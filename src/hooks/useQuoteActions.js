import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../context/AccountProvider';
import { useDialog } from '../context/DialogProvider';
import { useToast } from '../context/ToastProvider';
import { formatQuoteNumber } from '../domain/quoteNumber';
import { useDialogMutation } from './useDialogMutation';
import { useFormatters } from './useFormatters';

const REPRICED_TOAST_DURATION_MS = 8000;

/** `mutate(quoteId)` makes the copy and opens it in the editor. */
export const useDuplicateQuote = () => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { quoteService } = useAccountServices();
  const { formatAmount } = useFormatters();
  const { showToast } = useToast();

  const buildToast = ({
    quote,
    isTotalChanged,
    totalCents,
    originalTotalCents,
    originalCurrency,
  }) => {
    const number = formatQuoteNumber(quote.number);
    if (!isTotalChanged) {
      return { message: t('duplicated', { number }) };
    }
    return {
      tone: 'info',
      durationMs: REPRICED_TOAST_DURATION_MS,
      message: t('duplicated_repriced', {
        number,
        total: formatAmount(totalCents, quote.currency),
        originalTotal: formatAmount(originalTotalCents, originalCurrency),
      }),
    };
  };

  return useDialogMutation({
    mutationFn: quoteId => quoteService.duplicateQuote(quoteId),
    onSuccess: result => {
      showToast(buildToast(result));
      navigation.navigate('QuoteEditor', { quoteId: result.quote.id });
    },
  });
};

/** Returns `deleteDraft(quote, onDeleted)`, which asks for confirmation first. */
export const useDeleteDraft = () => {
  const { t } = useTranslation('quotes');
  const { quoteService } = useAccountServices();
  const dialog = useDialog();
  const { showToast } = useToast();

  const { mutate } = useDialogMutation({
    mutationFn: ({ quoteId }) => quoteService.deleteDraft(quoteId),
    onSuccess: (_result, { number, onDeleted }) => {
      showToast({ message: t('deleted', { number }) });
      onDeleted?.();
    },
  });

  return useCallback(
    async (quote, onDeleted) => {
      const number = formatQuoteNumber(quote.number);
      const isConfirmed = await dialog.confirm({
        title: t('delete_title', { number }),
        message: t('delete_message'),
        confirmLabel: t('delete_confirm'),
        icon: 'trash-can-outline',
        destructive: true,
      });
      if (isConfirmed) {
        mutate({ quoteId: quote.id, number, onDeleted });
      }
    },
    [dialog, mutate, t],
  );
};

/** `mutate(filters)` shares the matching quotes as a CSV file. */
export const useExportQuotes = () => {
  const { shareService } = useAccountServices();
  return useDialogMutation({
    mutationFn: filters => shareService.shareQuotesCsv(filters),
  });
};
