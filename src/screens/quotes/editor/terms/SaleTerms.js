import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../../common/Button';
import Icon from '../../../../common/Icon';
import IconTile from '../../../../common/IconTile';
import ListCard from '../../../../common/ListCard';
import ListRow from '../../../../common/ListRow';
import Row from '../../../../common/Row';
import SwitchRow from '../../../../common/SwitchRow';
import DraftPhotos from '../../../../components/photos/DraftPhotos';
import {
  canExemptFromTax,
  hasAdjustment,
  hasDeposit,
} from '../../../../domain/saleTerms';
import { getAdjustmentLabel } from '../../../../domain/totalRows';
import { useFormatters } from '../../../../hooks/useFormatters';
import { colors, spacing } from '../../../../theme';
import AmountRow from './AmountRow';

const AdjustmentRow = ({ draft: { quote, totals }, onPress }) => {
  const { t } = useTranslation('editor');
  const { locale, formatAmount } = useFormatters();

  if (!hasAdjustment(quote)) {
    return (
      <ListRow
        aria-label={t('adjustment')}
        icon="tag-outline"
        title={t('adjustment')}
        subtitle={t('adjustment_hint')}
        trailing={<Icon name="plus" color={colors.primaryText} />}
        onPress={onPress}
      />
    );
  }
  const isTooLarge = totals.totalCents < 0;
  return (
    <AmountRow
      icon="tag-outline"
      title={getAdjustmentLabel({ ...quote, adjustmentNote: '' }, locale)}
      subtitle={isTooLarge ? t('discount_too_large') : quote.adjustmentNote}
      amount={formatAmount(totals.adjustmentCents, quote.currency)}
      destructive={isTooLarge}
      onPress={onPress}
    />
  );
};

const DepositRow = ({ draft: { quote, totals }, onPress }) => {
  const { t } = useTranslation('editor');
  const { formatAmount, formatPercent } = useFormatters();

  return (
    <AmountRow
      icon="cash"
      title={t('deposit')}
      subtitle={
        quote.depositPct !== null &&
        t('deposit_percent', { percent: formatPercent(quote.depositPct) })
      }
      amount={formatAmount(totals.depositCents, quote.currency)}
      onPress={onPress}
    />
  );
};

/** Photos and the adjustment. The deposit, the note and the exemption get a row only once set. */
const SaleTerms = ({ draft, onOpenSheet }) => {
  const { t } = useTranslation('editor');
  const { quote, updateQuote } = draft;

  const setTaxExempt = taxExempt =>
    updateQuote(current => ({ ...current, taxExempt }));

  const unsetTerms = [
    !hasDeposit(quote) && {
      label: t('deposit'),
      onPress: () => onOpenSheet('deposit'),
    },
    quote.note === '' && {
      label: t('note'),
      onPress: () => onOpenSheet('note'),
    },
    canExemptFromTax(quote) && {
      label: t('tax_exempt'),
      onPress: () => setTaxExempt(true),
    },
  ].filter(Boolean);

  return (
    <>
      <ListCard>
        <DraftPhotos quoteId={quote.id} />
        <AdjustmentRow
          draft={draft}
          onPress={() => onOpenSheet('adjustment')}
        />
        {quote.taxExempt && (
          <Row gap={spacing.md}>
            <IconTile icon="percent-outline" />
            <SwitchRow
              label={t('tax_exempt')}
              hint={t('tax_exempt_hint')}
              value
              onValueChange={setTaxExempt}
              style={styles.exemption}
            />
          </Row>
        )}
        {hasDeposit(quote) && (
          <DepositRow draft={draft} onPress={() => onOpenSheet('deposit')} />
        )}
        {quote.note !== '' && (
          <ListRow
            icon="note-text-outline"
            title={t('note_title')}
            subtitle={quote.note}
            onPress={() => onOpenSheet('note')}
          />
        )}
      </ListCard>
      <Row wrap gap={0} style={styles.unsetTerms}>
        {unsetTerms.map(term => (
          <Button
            key={term.label}
            variant="text"
            compact
            icon="plus"
            {...term}
          />
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  exemption: { flex: 1, paddingVertical: spacing.md },
  unsetTerms: { justifyContent: 'center', marginVertical: -spacing.sm },
});

export default SaleTerms;
