import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../../common/Card';
import FormTextField from '../../../../common/FormTextField';
import ListCard from '../../../../common/ListCard';
import SegmentedControl from '../../../../common/SegmentedControl';
import { FIXED_LINE_UNITS } from '../../../../domain/lineItems';
import { createFixedLineForm } from '../../../../domain/validation/lineItemForms';
import { useFormatters } from '../../../../hooks/useFormatters';
import LineItemGate from '../line/LineItemGate';
import LineItemLayout from '../line/LineItemLayout';
import QuantityField from '../line/QuantityField';
import { useLineItemDraft } from '../line/useLineItemDraft';
import { useAutosaveForm } from '../shared/useAutosaveForm';
import SaveToPriceListRow from './SaveToPriceListRow';

const FixedLineEditor = ({ line }) => {
  const { t } = useTranslation('editor');
  const { locale, getCurrencySymbol } = useFormatters();
  const { lineItem, setFields } = line;
  const { description, unit, unitPriceCents, qty } = lineItem;
  const { currency } = line.draft.quote;
  const form = useAutosaveForm({
    definition: useMemo(
      () => createFixedLineForm({ locale, currency }),
      [locale, currency],
    ),
    storedValues: { description, unit, unitPriceCents, qty },
    onSave: setFields,
  });
  const selectedUnit = useWatch({ control: form.control, name: 'unit' });

  return (
    <LineItemLayout line={line} form={form} subtitle={t('fixed_subtitle')}>
      <Card>
        <FormTextField
          {...form.getFieldProps('description')}
          label={t('description')}
          placeholder={t('fixed_description_placeholder')}
          {...form.getNextFieldProps('unitPriceCents')}
        />
      </Card>
      <Card title={t('unit')}>
        <SegmentedControl
          label={t('unit')}
          options={FIXED_LINE_UNITS.map(value => ({
            value,
            label: t(`unit_${value}`),
          }))}
          value={selectedUnit}
          onChange={value => form.setInputs({ unit: value })}
        />
        <FormTextField
          {...form.getFieldProps('unitPriceCents')}
          label={t('price')}
          hint={t('price_hint')}
          prefix={getCurrencySymbol(currency)}
          suffix={t(`per_${selectedUnit}`)}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <QuantityField form={form} qty={qty} unit={selectedUnit} />
      </Card>
      <ListCard>
        <SaveToPriceListRow
          lineItem={lineItem}
          currency={currency}
          hasInvalidText={form.hasInvalidText}
        />
      </ListCard>
    </LineItemLayout>
  );
};

const FixedLineEditorScreen = ({ route }) => {
  const line = useLineItemDraft('fixed', route.params);

  return (
    <LineItemGate line={line}>
      <FixedLineEditor line={line} />
    </LineItemGate>
  );
};

export default FixedLineEditorScreen;
