import { useTranslation } from 'react-i18next';

import Notice from '../../../common/Notice';
import { useAccountServices } from '../../../context/AccountProvider';
import { useDialogMutation } from '../../../hooks/useDialogMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

/** Offers to mark `quote` as sent with the dates of its last share, which can differ from the preview's. */
const UnconfirmedShareNotice = ({ quote, onMarkedSent }) => {
  const { t } = useTranslation('document');
  const { quoteStatusService } = useAccountServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const markSent = useDialogMutation({
    mutationFn: () => quoteStatusService.markSent(quote.id),
    onSuccess: onMarkedSent,
  });
  const { issuedOn, validUntil } = quote.snapshot;
  const message =
    issuedOn === today
      ? t('unconfirmed_share')
      : t('unconfirmed_earlier_share', {
          issuedOn: formatDate(issuedOn),
          validUntil: formatDate(validUntil),
        });

  return (
    <Notice
      message={message}
      actionLabel={t('mark_sent')}
      onAction={markSent.isPending ? undefined : markSent.mutate}
    />
  );
};

export default UnconfirmedShareNotice;
