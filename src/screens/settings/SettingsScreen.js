import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../common/AppText';
import ListCard from '../../common/ListCard';
import ListRow from '../../common/ListRow';
import QueryState from '../../common/QueryState';
import Screen from '../../common/Screen';
import ScreenContent from '../../common/ScreenContent';
import ScreenHeader from '../../common/ScreenHeader';
import { useAdapters } from '../../context/ServicesProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { usePriceList } from '../../hooks/usePriceList';
import { useCurrentRateSet } from '../../hooks/useRates';
import { useShop } from '../../hooks/useShop';
import { spacing } from '../../theme';
import BackupSection from '../backup/BackupSection';
import AccountSection from './account/AccountSection';
import ShopSummaryCard from './ShopSummaryCard';

const ShopSections = ({ shop, navigation }) => {
  const { t } = useTranslation('settings');
  const { formatPercent } = useFormatters();
  const { data: rateSet } = useCurrentRateSet();
  const { data: priceListItems = [] } = usePriceList();

  return (
    <>
      <ShopSummaryCard
        shop={shop}
        onPress={() => navigation.navigate('ShopProfile')}
      />
      <ListCard>
        <ListRow
          icon="calculator-variant-outline"
          aria-label={t('rates')}
          title={t('rates')}
          subtitle={
            rateSet &&
            t('rates_summary', {
              version: rateSet.version,
              margin: formatPercent(rateSet.marginPct),
            })
          }
          onPress={() => navigation.navigate('Rates')}
        />
        <ListRow
          icon="tag-text-outline"
          aria-label={t('price_list')}
          title={t('price_list')}
          subtitle={t('price_list_count', { count: priceListItems.length })}
          onPress={() => navigation.navigate('PriceList')}
        />
        <ListRow
          icon="palette-outline"
          aria-label={t('branding')}
          title={t('branding')}
          subtitle={t('branding_hint')}
          onPress={() => navigation.navigate('Branding')}
        />
      </ListCard>
      <BackupSection />
    </>
  );
};

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { config } = useAdapters();
  const shopQuery = useShop();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <ScreenHeader large title={t('title')} />
      <ScreenContent ref={scrollViewRef} style={styles.content}>
        <QueryState query={shopQuery}>
          {shop => <ShopSections shop={shop} navigation={navigation} />}
        </QueryState>
        <AccountSection />
        <AppText variant="caption" align="center" selectable>
          {t('app_version', { version: config.appVersion })}
        </AppText>
      </ScreenContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The tab bar already clears the home indicator.
  content: { paddingBottom: spacing.page },
});

export default SettingsScreen;
