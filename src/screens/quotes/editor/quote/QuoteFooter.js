import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../common/AppText';
import BottomActionBar from '../../../../common/BottomActionBar';
import Button from '../../../../common/Button';
import Divider from '../../../../common/Divider';
import Icon from '../../../../common/Icon';
import Row from '../../../../common/Row';
import TotalsTable from '../../../../components/TotalsTable';
import { getErrorMessage } from '../../../../domain/errors';
import { findSendError } from '../../../../domain/quote';
import { buildTotalRows } from '../../../../domain/totalRows';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useShop } from '../../../../hooks/useShop';
import { colors, spacing } from '../../../../theme';
import TotalActionRow from '../shared/TotalActionRow';

/** The rows above the total. A subtotal alone would only repeat it. */
const SubtotalRows = ({ quote, totals }) => {
  const { locale, formatAmount } = useFormatters();
  const { data: shop } = useShop();
  const rows = buildTotalRows({
    quote,
    totals,
    taxLabel: shop?.taxLabel,
    locale,
  });
  const rowCount = rows.findIndex(({ key }) => key === 'total');

  if (rowCount < 2 || quote.lineItems.length === 0) {
    return null;
  }
  return (
    <>
      <TotalsTable
        compact
        rows={rows.slice(0, rowCount).map(({ label, amountCents }) => ({
          label,
          value: formatAmount(amountCents, quote.currency),
        }))}
      />
      <Divider />
    </>
  );
};

const QuoteFooter = ({ quote, totals, onPreview }) => {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormatters();
  const sendError = findSendError(quote, totals);
  const isNegative = totals.totalCents < 0;
  const reasonColor = isNegative ? colors.danger : colors.warning;

  return (
    <BottomActionBar style={styles.bar}>
      <SubtotalRows quote={quote} totals={totals} />
      {sendError && (
        <Row gap={6} aria-live="polite">
          <Icon name="information-outline" size={16} color={reasonColor} />
          <AppText
            variant="secondary"
            color={reasonColor}
            style={styles.reason}
          >
            {getErrorMessage(sendError)}
          </AppText>
        </Row>
      )}
      <TotalActionRow
        label={t('rules:total')}
        caption={
          <AppText aria-hidden variant="secondary">
            {t('rules:total')}
          </AppText>
        }
        total={formatAmount(totals.totalCents, quote.currency)}
        isInvalid={isNegative}
      >
        <Button
          label={t('preview')}
          trailingIcon="arrow-right"
          accessibilityHint={sendError ? getErrorMessage(sendError) : undefined}
          disabled={Boolean(sendError)}
          onPress={onPreview}
        />
      </TotalActionRow>
    </BottomActionBar>
  );
};

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md },
  reason: { flex: 1 },
});

export default QuoteFooter;
