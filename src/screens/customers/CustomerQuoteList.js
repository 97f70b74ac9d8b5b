import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../common/EmptyState';
import PagedList from '../../common/PagedList';
import SectionTitle from '../../common/SectionTitle';
import QuoteCard from '../../components/QuoteCard';
import { useQuotes } from '../../hooks/useQuotes';
import { spacing } from '../../theme';

/** The customer's quotes, newest first. `children` scroll with the list, above it. */
const CustomerQuoteList = ({ customer: { id, quoteCount }, children }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const quotesQuery = useQuotes({ customerId: id });

  return (
    <PagedList
      query={quotesQuery}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {quoteCount > 0 && (
            <SectionTitle title={t('quote_count', { count: quoteCount })} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <QuoteCard
          quote={item}
          hideCustomer
          onPress={() => navigation.push('QuoteDetail', { quoteId: item.id })}
          style={styles.quote}
        />
      )}
      ListEmptyComponent={
        <EmptyState illustration="quotes" message={t('no_quotes_message')} />
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  quote: { marginVertical: spacing.xs },
});

export default CustomerQuoteList;
