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
import { useFormatters } from '../../../../hooks/useFormatters';
import { colors, spacing } from '../../../../theme';
import TotalActionRow from '../shared/TotalActionRow';

const QuoteFooter = ({ quote, totals, subtotalRows, onPreview }) => {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormatters();
  const sendError = findSendError(quote, totals);
  const isNegative = totals.totalCents < 0;
  const reasonColor = isNegative ? colors.danger : colors.warning;

  return (
    <BottomActionBar style={styles.bar}>
      {subtotalRows && (
        <>
          <TotalsTable compact rows={subtotalRows} />
          <Divider />
        </>
      )}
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
