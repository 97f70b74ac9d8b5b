import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../context/AccountProvider';
import { useDialog } from '../context/DialogProvider';
import { useAdapters } from '../context/ServicesProvider';
import { useToast } from '../context/ToastProvider';
import { formatQuoteNumber } from '../domain/quoteNumber';
import { getUndoRemainingMs } from '../domain/quoteStatus';
import { useDialogMutation } from './useDialogMutation';
import { DOUBLE_TAP_INTERVAL_MS } from './usePressGuard';

// Each hook returns the `onPress` and `busy` props of the control that changes the status.

export const useMarkSentAction = quote => {
  const { t } = useTranslation('quotes');
  const { quoteStatusService } = useAccountServices();
  const { showToast } = useToast();

  const { mutate, isPending } = useDialogMutation({
    mutationFn: () => quoteStatusService.markSent(quote.id),
    onSuccess: () => showToast({ message: t('marked_sent') }),
  });

  return { onPress: mutate, busy: isPending };
};

export const useMarkAcceptedAction = quote => {
  const { t } = useTranslation('quotes');
  const { quoteStatusService } = useAccountServices();
  const { clock } = useAdapters();
  const { showToast } = useToast();

  const undoMutation = useDialogMutation({
    mutationFn: quoteId => quoteStatusService.undoAcceptance(quoteId),
    onSuccess: async () => {
      showToast({ message: t('acceptance_undone'), tone: 'info' });
      // The button returns where Undo was, so it stays busy for the rest of a double tap.
      await new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    },
  });

  const { mutate, isPending } = useDialogMutation({
    mutationFn: () => quoteStatusService.markAccepted(quote.id),
    onSuccess: acceptedQuote =>
      showToast({
        message: t('marked_accepted'),
        actionLabel: t('undo'),
        onAction: () => undoMutation.mutate(acceptedQuote.id),
        // Undo appears where the pressed button was; a double tap must not reach it.
        actionDelayMs: DOUBLE_TAP_INTERVAL_MS,
        durationMs: getUndoRemainingMs(acceptedQuote, clock.now()),
        showCountdown: true,
      }),
  });

  return { onPress: mutate, busy: isPending || undoMutation.isPending };
};

export const useRevertAction = quote => {
  const { t } = useTranslation('quotes');
  const { quoteStatusService } = useAccountServices();
  const dialog = useDialog();
  const { showToast } = useToast();

  const { mutate, isPending } = useDialogMutation({
    mutationFn: () => quoteStatusService.revertToDraft(quote.id),
    onSuccess: () => showToast({ message: t('reverted'), tone: 'info' }),
  });

  const handlePress = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('revert_title', { number: formatQuoteNumber(quote.number) }),
      message: t('revert_message'),
      confirmLabel: t('revert_confirm'),
      icon: 'undo-variant',
    });
    if (isConfirmed) {
      mutate();
    }
  };

  return { onPress: handlePress, busy: isPending };
};
