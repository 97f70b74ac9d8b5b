import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../common/IconButton';
import Notice from '../../../common/Notice';
import QueryScreen from '../../../common/QueryScreen';
import ScreenHeader from '../../../common/ScreenHeader';
import { useAccountServices } from '../../../context/AccountProvider';
import { useToast } from '../../../context/ToastProvider';
import { formatCompactDate } from '../../../domain/quoteListDates';
import { applyRateFields } from '../../../domain/rateFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCurrentRateSet } from '../../../hooks/useRates';
import { useShop } from '../../../hooks/useShop';
import { useToday } from '../../../hooks/useToday';
import RatesForm from './RatesForm';

const RatesHeader = ({ rateSet: { version, createdAt } }) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { locale, getLocalDate } = useFormatters();
  const today = useToday();
  const date = formatCompactDate(getLocalDate(createdAt), today, locale);

  return (
    <ScreenHeader
      title={t('rates')}
      subtitle={t('rates_version', { version, date })}
      right={
        <IconButton
          icon="history"
          label={t('rate_history')}
          onPress={() => navigation.navigate('RateHistory')}
        />
      }
    />
  );
};

const RatesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const { rateService } = useAccountServices();

  /** Resolves the new version, or null when `changedFields` leaves every rate as it is. */
  const saveChanges = async changedFields => {
    const [currentRateSet] = await rateService.listRateSets();
    const rates = applyRateFields(currentRateSet, changedFields);
    return rates && rateService.saveRates(rates);
  };

  const handleSaved = rateSet => {
    if (rateSet) {
      showToast({ message: t('rates_saved', { version: rateSet.version }) });
    }
    navigation.goBack();
  };

  return (
    <QueryScreen
      queries={[useShop(), useCurrentRateSet()]}
      header={<ScreenHeader title={t('rates')} />}
    >
      {({ currency }, rateSet) => (
        <RatesForm
          key={currency}
          savedRates={rateSet}
          currency={currency}
          header={<RatesHeader rateSet={rateSet} />}
          notice={
            route.params?.isCurrencyReview && (
              <Notice
                tone="warning"
                title={t('currency_review_title', { currency })}
                message={t('currency_review_message')}
              />
            )
          }
          submitLabel={t('save_rates')}
          unchangedSubmitLabel={t('keep_rates')}
          footnote={t('rates_note')}
          save={saveChanges}
          onSaved={handleSaved}
        />
      )}
    </QueryScreen>
  );
};

export default RatesScreen;
