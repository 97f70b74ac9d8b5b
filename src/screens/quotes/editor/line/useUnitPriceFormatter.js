import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../hooks/useFormatters';

/** Returns a function that gives `$270.00 each` or `$18.00 per ft`. */
export const useUnitPriceFormatter = currency => {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormatters();

  return (unitPriceCents, unit = 'each') =>
    t('unit_price', {
      price: formatAmount(unitPriceCents, currency),
      per: t(`per_${unit}`),
    });
};
