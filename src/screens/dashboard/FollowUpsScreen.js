import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../common/AppText';
import EmptyState from '../../common/EmptyState';
import PagedList from '../../common/PagedList';
import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';
import OfflineNotice from '../../components/OfflineNotice';
import QuoteCard from '../../components/QuoteCard';
import { FOLLOW_UP_DAY_COUNT } from '../../domain/dashboard';
import { useFollowUps } from '../../hooks/useDashboard';
import { spacing } from '../../theme';

const FollowUpsScreen = ({ navigation }) => {
  const { t } = useTranslation('dashboard');
  const insets = useSafeAreaInsets();
  const followUpsQuery = useFollowUps();

  const renderQuote = ({ item: quote }) => (
    <QuoteCard
      quote={quote}
      showExpiry
      onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
      style={styles.card}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('follow_up')} subtitle={t('follow_up_subtitle')} />
      <PagedList
        query={followUpsQuery}
        renderItem={renderQuote}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        ListHeaderComponent={
          <>
            <OfflineNotice style={styles.card} />
            {followUpsQuery.data?.length > 0 && (
              <AppText variant="secondary" style={styles.explanation}>
                {t('follow_up_explanation', { count: FOLLOW_UP_DAY_COUNT })}
              </AppText>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="customers"
            title={t('follow_up_empty_title')}
            message={t('follow_up_empty_message', {
              count: FOLLOW_UP_DAY_COUNT,
            })}
            actionLabel={t('follow_up_empty_action')}
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  card: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});

export default FollowUpsScreen;
