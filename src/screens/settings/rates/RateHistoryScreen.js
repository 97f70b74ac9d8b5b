import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import AppText from '../../../common/AppText';
import QueryScreen from '../../../common/QueryScreen';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { useRateSets } from '../../../hooks/useRates';
import { useShop } from '../../../hooks/useShop';
import { spacing } from '../../../theme';
import RateVersionCard from './RateVersionCard';

const RateHistoryScreen = () => {
  const { t } = useTranslation('settings');
  const paddingBottom = useBottomPadding();
  const header = <ScreenHeader title={t('rate_history')} />;

  return (
    <QueryScreen queries={[useShop(), useRateSets()]} header={header}>
      {({ currency }, rateSets) => (
        <Screen>
          {header}
          <FlatList
            data={rateSets}
            renderItem={({ item, index }) => (
              <RateVersionCard
                rateSet={item}
                previousRateSet={rateSets[index + 1]}
                currency={currency}
                isCurrent={index === 0}
              />
            )}
            ListFooterComponent={
              <AppText variant="secondary" align="center">
                {t('rate_history_note', { currency })}
              </AppText>
            }
            contentContainerStyle={[styles.content, { paddingBottom }]}
          />
        </Screen>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.page },
});

export default RateHistoryScreen;
