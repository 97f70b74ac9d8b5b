import { useTranslation } from 'react-i18next';

import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Notice from '../../../common/Notice';
import ScreenContent from '../../../common/ScreenContent';
import OfflineNotice from '../../../components/OfflineNotice';
import PhotoStrip from '../../../components/photos/PhotoStrip';
import { getErrorMessage } from '../../../domain/errors';
import { findSendError } from '../../../domain/quote';
import { formatQuoteNumber } from '../../../domain/quoteNumber';
import { isQuoteExpired } from '../../../domain/quoteStatus';
import { useToday } from '../../../hooks/useToday';
import ItemsCard from './ItemsCard';
import QuoteActionBar from './QuoteActionBar';
import QuoteActionTiles from './QuoteActionTiles';
import SummaryCard from './SummaryCard';

const QuoteDetailContent = ({ details }) => {
  const { quote, customer, totals, hasDuplicateNumber } = details;
  const { t } = useTranslation('quotes');
  const today = useToday();
  const sendError = findSendError(quote, totals);

  return (
    <>
      <ScreenContent>
        <OfflineNotice />
        <SummaryCard details={details} />
        {sendError && (
          <Notice
            tone="warning"
            title={t('not_ready_title')}
            message={getErrorMessage(sendError)}
          />
        )}
        {isQuoteExpired(quote, today) && (
          <Notice
            tone="warning"
            icon="clock-alert-outline"
            title={t('expired')}
            message={t('expired_message')}
          />
        )}
        {hasDuplicateNumber && (
          <Notice
            tone="warning"
            title={t('duplicate_number')}
            message={t('duplicate_number_message', {
              number: formatQuoteNumber(quote.number),
            })}
          />
        )}
        <QuoteActionTiles
          quote={quote}
          customer={customer}
          canSend={!sendError}
        />
        <ItemsCard details={details} />
        {quote.note ? (
          <Card title={t('note')}>
            <AppText>{quote.note}</AppText>
          </Card>
        ) : null}
        {quote.photos.length > 0 && (
          <Card title={t('photos')}>
            <PhotoStrip photos={quote.photos} />
          </Card>
        )}
      </ScreenContent>
      <QuoteActionBar quote={quote} canSend={!sendError} />
    </>
  );
};

export default QuoteDetailContent;
