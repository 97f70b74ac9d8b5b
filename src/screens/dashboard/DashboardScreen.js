import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import QueryState from '../../common/QueryState';
import Screen from '../../common/Screen';
import SegmentedControl from '../../common/SegmentedControl';
import OfflineNotice from '../../components/OfflineNotice';
import SyncNotices from '../../components/SyncNotices';
import { DASHBOARD_PERIODS } from '../../domain/dashboard';
import { useAccountPreference } from '../../hooks/useAccountPreference';
import { useDashboard } from '../../hooks/useDashboard';
import { useShop } from '../../hooks/useShop';
import { colors, spacing } from '../../theme';
import DashboardContent from './DashboardContent';
import DashboardHero from './DashboardHero';
import KeyFigures from './KeyFigures';

const DashboardScreen = ({ navigation }) => {
  const { t } = useTranslation('dashboard');
  const insets = useSafeAreaInsets();
  const [period, setPeriod] = useAccountPreference(
    'dashboardPeriod',
    'this_month',
  );
  const dashboardQuery = useDashboard(period);
  const { data: shop } = useShop();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  const periodOptions = DASHBOARD_PERIODS.map(value => ({
    value,
    label: t(`period_${value}`),
  }));
  const hasFigures =
    dashboardQuery.isSuccess && dashboardQuery.data.hasAnyQuote;

  const handleNewQuote = () => navigation.navigate('QuoteEditor');
  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > spacing.sm);

  return (
    <Screen statusBarStyle="light-content">
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentContainerStyle={styles.scrollContent}
      >
        <DashboardHero shopName={shop?.name} onNewQuote={handleNewQuote}>
          {hasFigures && (
            <>
              <SegmentedControl
                onDark
                label={t('period')}
                options={periodOptions}
                value={period}
                onChange={setPeriod}
              />
              <KeyFigures dashboard={dashboardQuery.data} />
            </>
          )}
        </DashboardHero>
        <View style={styles.content}>
          <OfflineNotice />
          <SyncNotices />
          <QueryState query={dashboardQuery}>
            {dashboard => (
              <DashboardContent
                dashboard={dashboard}
                period={period}
                onNewQuote={handleNewQuote}
              />
            )}
          </QueryState>
        </View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.page },
  // Keeps the light status bar readable once the hero has scrolled away.
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.heroStart,
  },
});

export default DashboardScreen;
