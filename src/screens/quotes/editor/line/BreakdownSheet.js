import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomSheet from '../../../../common/BottomSheet';
import Divider from '../../../../common/Divider';
import TotalsTable from '../../../../components/TotalsTable';
import { buildPriceBreakdown } from '../../../../domain/priceBreakdown';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';

const BreakdownSheet = ({ sheet, line: { lineItem, draft }, price }) => {
  const { t } = useTranslation('editor');
  const { locale, formatAmount } = useFormatters();
  const { currency } = draft.quote;
  const isWheel = lineItem.kind === 'wheel';

  const costRows = buildPriceBreakdown(lineItem, {
    rateSet: draft.rateSet,
    currency,
    locale,
  }).map(({ label, amountCents }) => ({
    label,
    value: formatAmount(amountCents, currency),
  }));
  const totalRows = [
    isWheel &&
      lineItem.qty > 1 && {
        label: t('each_wheel'),
        value: formatAmount(price.unitPriceCents, currency),
      },
    {
      label: isWheel
        ? t('wheel_count', { count: lineItem.qty })
        : t('line_total'),
      value: formatAmount(price.lineTotalCents, currency),
      emphasized: true,
    },
  ].filter(Boolean);

  return (
    <BottomSheet
      {...sheet.props}
      title={t('breakdown_title')}
      subtitle={t('breakdown_subtitle')}
    >
      <TotalsTable rows={costRows} style={styles.costs} />
      <Divider />
      <TotalsTable rows={totalRows} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  costs: { paddingTop: spacing.sm },
});

export default BreakdownSheet;
