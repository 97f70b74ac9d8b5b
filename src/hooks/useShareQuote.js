import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../context/AccountProvider';
import { useDialog } from '../context/DialogProvider';
import { useAdapters } from '../context/ServicesProvider';

/** `activeFormat` is 'pdf' or 'image' during a share, and otherwise null. */
export const useShareQuote = (quoteId, { onMarkedSent }) => {
  const { t } = useTranslation('document');
  const { shareService } = useAccountServices();
  const { appState } = useAdapters();
  const dialog = useDialog();
  const queryClient = useQueryClient();

  const offerPdf = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('image_too_tall_title'),
      message: t('image_too_tall'),
      confirmLabel: t('share_pdf_instead'),
      icon: 'file-pdf-box',
    });
    if (isConfirmed) {
      sharePdf();
    }
  };

  const handleError = error => {
    queryClient.invalidateQueries({ queryKey: ['database'] });
    if (error.messageKey === 'document:image_too_tall') {
      offerPdf();
    } else {
      dialog.showError(error, t('share_failed_title'));
    }
  };

  const { mutate, reset, isPending, variables } = useMutation({
    mutationFn: ({ format, view }) =>
      format === 'pdf'
        ? shareService.shareQuotePdf(quoteId)
        : shareService.shareQuoteImage(quoteId, view),
    onSuccess: ({ isMarkedSent }) => isMarkedSent && onMarkedSent(),
    onError: handleError,
  });

  // Some Android share targets never report a result, which would leave the buttons busy.
  useEffect(
    () => appState.subscribe(isForeground => isForeground && reset()),
    [appState, reset],
  );

  const sharePdf = () => mutate({ format: 'pdf' });

  return {
    sharePdf,
    shareImage: view => mutate({ format: 'image', view }),
    activeFormat: isPending ? variables.format : null,
  };
};
