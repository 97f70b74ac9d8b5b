import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/EmptyState';
import QueryState from '../../../common/QueryState';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import { formatQuoteNumber } from '../../../domain/quoteNumber';
import { useQuoteDetails } from '../../../hooks/useQuotes';
import QuoteDetailContent from './QuoteDetailContent';

const QuoteDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('quotes');
  const detailsQuery = useQuoteDetails(route.params.quoteId);
  const quote = detailsQuery.data?.quote;

  const renderDetails = details =>
    details ? (
      <QuoteDetailContent key={details.quote.id} details={details} />
    ) : (
      <EmptyState
        illustration="search"
        title={t('deleted_title')}
        message={t('deleted_message')}
        actionLabel={t('deleted_action')}
        onAction={navigation.goBack}
      />
    );

  return (
    <Screen>
      <ScreenHeader
        title={
          quote
            ? t('detail_title', { number: formatQuoteNumber(quote.number) })
            : t('detail_fallback_title')
        }
      />
      <QueryState query={detailsQuery}>{renderDetails}</QueryState>
    </Screen>
  );
};

export default QuoteDetailScreen;
