import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/EmptyState';
import IconButton from '../../../common/IconButton';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import NewQuoteButton from '../../../components/NewQuoteButton';
import { useExportQuotes } from '../../../hooks/useQuoteActions';
import { useQuotes } from '../../../hooks/useQuotes';
import QuoteFilterBar from './QuoteFilterBar';
import QuoteList from './QuoteList';
import { useQuoteFilters } from './useQuoteFilters';

const QuotesScreen = ({ navigation }) => {
  const { t } = useTranslation('quotes');
  const { filters, hasFilters, updateFilters, clearFilters } =
    useQuoteFilters();
  const quotesQuery = useQuotes(filters);
  const exportMutation = useExportQuotes();
  // Placeholder rows belong to the previous filters, so they say nothing about the whole history.
  const isHistoryEmpty =
    !hasFilters &&
    !quotesQuery.isPlaceholderData &&
    quotesQuery.data?.length === 0;

  const handleNewQuote = () => navigation.navigate('QuoteEditor');

  const emptyState = isHistoryEmpty ? (
    <EmptyState
      illustration="quotes"
      title={t('empty_title')}
      message={t('empty_message')}
      actionLabel={t('empty_action')}
      onAction={handleNewQuote}
    />
  ) : (
    <EmptyState
      compact
      illustration="search"
      title={t('no_results_title')}
      message={t('no_results_message')}
      actionLabel={t('no_results_action')}
      onAction={clearFilters}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        large
        title={t('title')}
        right={
          <>
            {quotesQuery.data?.length > 0 && (
              <IconButton
                icon="tray-arrow-up"
                label={t('export')}
                busy={exportMutation.isPending}
                onPress={() => exportMutation.mutate(filters)}
              />
            )}
            <NewQuoteButton onPress={handleNewQuote} />
          </>
        }
      >
        {!isHistoryEmpty && (
          <QuoteFilterBar filters={filters} onChange={updateFilters} />
        )}
      </ScreenHeader>
      <QuoteList
        query={quotesQuery}
        filters={filters}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default QuotesScreen;
