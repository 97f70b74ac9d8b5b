import { useTranslation } from 'react-i18next';

import Notice from '../../../common/Notice';
import QueryScreen from '../../../common/QueryScreen';
import ScreenHeader from '../../../common/ScreenHeader';
import { useAccountServices } from '../../../context/AccountProvider';
import { buildRates } from '../../../domain/rateFields';
import { useShop } from '../../../hooks/useShop';
import RatesForm from '../rates/RatesForm';

/** Saving completes setup, and the navigator then replaces this stack with the tabs. */
const RatesSetupScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { rateService } = useAccountServices();
  const shopQuery = useShop();
  // The cache can still hold the shop from before Shop Setup saved it, which may be null.
  const savedShopQuery = { ...shopQuery, data: shopQuery.data ?? undefined };
  // After a restart this is the stack's only screen, and popTo then opens Shop Setup in its place.
  const header = (
    <ScreenHeader
      title={t('rates_setup_title')}
      subtitle={t('setup_step', { step: 2 })}
      onBack={() => navigation.popTo('ShopSetup')}
    />
  );

  return (
    <QueryScreen queries={[savedShopQuery]} header={header}>
      {({ currency }) => (
        <RatesForm
          key={currency}
          currency={currency}
          header={header}
          notice={
            <Notice
              tone="primary"
              icon="lightbulb-on-outline"
              title={t('starter_rates_title')}
              message={t('starter_rates_message')}
            />
          }
          submitLabel={t('start_quoting')}
          save={(changes, fields) => rateService.saveRates(buildRates(fields))}
        />
      )}
    </QueryScreen>
  );
};

export default RatesSetupScreen;
