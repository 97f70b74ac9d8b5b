import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../../common/FormTextField';
import SegmentedControl from '../../../../common/SegmentedControl';
import { hasAdjustment, removeAdjustment } from '../../../../domain/saleTerms';
import {
  applyAdjustmentValues,
  createAdjustmentForm,
  getAdjustmentChoices,
  getAdjustmentValues,
} from '../../../../domain/validation/saleTermsForms';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useAutosaveForm } from '../shared/useAutosaveForm';
import AmountOrPercentField from './AmountOrPercentField';
import AutosaveSheet from './AutosaveSheet';

const SUGGESTED_PERCENTS = {
  discount: [5, 10, 15, 20],
  surcharge: [10, 20, 30, 50],
};

const AdjustmentSheet = ({ sheet, draft }) => {
  const { t } = useTranslation('editor');
  const { locale, formatAmount } = useFormatters();
  const { quote, totals, updateQuote } = draft;
  const { currency } = quote;
  const storedValues = getAdjustmentValues(quote);
  const form = useAutosaveForm({
    definition: useMemo(
      () => createAdjustmentForm({ locale, currency }),
      [locale, currency],
    ),
    storedValues,
    initialValues: { ...storedValues, ...getAdjustmentChoices(quote) },
    onSave: values =>
      updateQuote(current => applyAdjustmentValues(current, values)),
  });
  const direction = useWatch({ control: form.control, name: 'direction' });

  return (
    <AutosaveSheet
      sheet={sheet}
      draft={draft}
      form={form}
      title={t('adjustment')}
      subtitle={t('quote_total', {
        total: formatAmount(totals.totalCents, currency),
      })}
      onRemove={hasAdjustment(quote) && (() => updateQuote(removeAdjustment))}
    >
      <SegmentedControl
        label={t('adjustment_direction')}
        options={Object.keys(SUGGESTED_PERCENTS).map(value => ({
          value,
          label: t(`rules:${value}`),
        }))}
        value={direction}
        onChange={value => form.setInputs({ direction: value })}
      />
      <AmountOrPercentField
        form={form}
        currency={currency}
        suggestedPercents={SUGGESTED_PERCENTS[direction]}
        hint={t(`adjustment_base_${direction}`, {
          subtotal: formatAmount(totals.subtotalCents, currency),
        })}
        error={totals.totalCents < 0 ? t('rules:negative_total') : undefined}
      />
      <FormTextField
        {...form.getFieldProps('note')}
        label={t('adjustment_note')}
        hint={t('printed_hint')}
        placeholder={t(`adjustment_placeholder_${direction}`)}
      />
    </AutosaveSheet>
  );
};

export default AdjustmentSheet;
