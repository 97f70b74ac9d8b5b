import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import FormTextField from '../../../common/FormTextField';
import SegmentedControl from '../../../common/SegmentedControl';
import { FIXED_LINE_UNITS } from '../../../domain/lineItems';
import { createBlurFormatter } from '../../../domain/validation/fields';
import { createQuantityField } from '../../../domain/validation/priceListItemSchema';
import { useFormatters } from '../../../hooks/useFormatters';
import { fonts, spacing } from '../../../theme';

const PriceListItemFields = ({ form, schema, currency, autoFocus }) => {
  const { t } = useTranslation('settings');
  const { locale, formatAmountInput, formatDecimal, getCurrencySymbol } =
    useFormatters();
  const { control, getNextFieldProps, validateFields } = form;
  const { field: unitField } = useController({ control, name: 'unit' });

  const handleUnitChange = unit => {
    unitField.onChange(unit);
    validateFields('defaultQty');
  };

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="description"
        label={t('item_description')}
        placeholder={t('item_description_placeholder')}
        autoFocus={autoFocus}
        {...getNextFieldProps('unitPriceCents')}
      />
      <View style={styles.unit}>
        <AppText variant="secondary" style={styles.label}>
          {t('editor:unit')}
        </AppText>
        <SegmentedControl
          label={t('editor:unit')}
          options={FIXED_LINE_UNITS.map(unit => ({
            value: unit,
            label: t(`editor:unit_${unit}`),
          }))}
          value={unitField.value}
          onChange={handleUnitChange}
        />
      </View>
      <FormTextField
        control={control}
        name="unitPriceCents"
        label={t('editor:price')}
        prefix={getCurrencySymbol(currency)}
        suffix={t(`editor:per_${unitField.value}`)}
        hint={t('item_price_hint')}
        inputMode="decimal"
        selectTextOnFocus
        formatOnBlur={createBlurFormatter(
          schema.extract('unitPriceCents'),
          cents => formatAmountInput(cents, currency),
        )}
      />
      <FormTextField
        control={control}
        name="defaultQty"
        label={t('item_quantity')}
        hint={t('item_quantity_hint')}
        inputMode="decimal"
        selectTextOnFocus
        formatOnBlur={createBlurFormatter(
          createQuantityField({ unit: unitField.value, locale }),
          formatDecimal,
        )}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  unit: { gap: spacing.xs },
  label: { fontFamily: fonts.semiBold },
});

export default PriceListItemFields;
