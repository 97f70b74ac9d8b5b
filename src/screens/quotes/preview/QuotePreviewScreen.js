import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/EmptyState';
import QueryScreen from '../../../common/QueryScreen';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import { getErrorMessage, UserError } from '../../../domain/errors';
import { findSendError } from '../../../domain/quote';
import { useQuoteDetails } from '../../../hooks/useQuotes';
import QuotePreview from './QuotePreview';

const QuotePreviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation('document');
  const detailsQuery = useQuoteDetails(route.params.quoteId);
  const header = (
    <ScreenHeader title={t('preview_title')} subtitle={t('preview_subtitle')} />
  );

  const renderDetails = details => {
    const error = details
      ? findSendError(details.quote, details.totals)
      : new UserError('rules:quote_not_found');
    if (!error) {
      return <QuotePreview details={details} header={header} />;
    }
    return (
      <Screen>
        {header}
        <EmptyState
          illustration="quotes"
          title={t('not_ready_title')}
          message={getErrorMessage(error)}
          actionLabel={t('back_to_quote')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  };

  return (
    <QueryScreen queries={[detailsQuery]} header={header}>
      {renderDetails}
    </QueryScreen>
  );
};

export default QuotePreviewScreen;
