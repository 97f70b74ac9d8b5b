import { useTranslation } from 'react-i18next';

import Notice from '../../../../common/Notice';
import { calculateQuoteTotals } from '../../../../domain/pricing';
import {
  applyCurrentRates,
  hasOutdatedRates,
} from '../../../../domain/quoteEdits';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useCurrentRateSet } from '../../../../hooks/useRates';
import { useShop } from '../../../../hooks/useShop';

const OutdatedRatesNotice = ({ draft: { quote, updateQuote } }) => {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormatters();
  const { data: shop } = useShop();
  const { data: rateSet } = useCurrentRateSet();

  if (!shop || !rateSet || !hasOutdatedRates(quote, { shop, rateSet })) {
    return null;
  }
  const updateRates = current => applyCurrentRates(current, { shop, rateSet });
  const { totalCents } = calculateQuoteTotals({
    ...updateRates(quote),
    rateSet,
  });
  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('outdated_rates_title')}
      message={t('outdated_rates_message', {
        total: formatAmount(totalCents, shop.currency),
      })}
      actionLabel={t('update_rates')}
      onAction={() => updateQuote(updateRates)}
    />
  );
};

export default OutdatedRatesNotice;
