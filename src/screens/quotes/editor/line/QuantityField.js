import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../common/AppText';
import FormTextField from '../../../../common/FormTextField';
import IconButton from '../../../../common/IconButton';
import Row from '../../../../common/Row';
import { toFraction } from '../../../../domain/decimal';
import { PART_QUANTITY_RANGE } from '../../../../domain/limits';
import { useFormatters } from '../../../../hooks/useFormatters';
import { colors, radii, spacing } from '../../../../theme';

/** The `qty` field of `form`, typed or stepped by one. */
const QuantityField = ({ form, qty, unit = 'each' }) => {
  const { t } = useTranslation('editor');
  const { formatDecimal } = useFormatters();
  const label = t('quantity');

  const stepQuantity = step =>
    form.setInputs({ qty: formatDecimal(toFraction(qty).add(step).valueOf()) });

  return (
    <FormTextField
      {...form.getFieldProps('qty')}
      label={label}
      keyboardType={unit === 'each' ? 'number-pad' : 'decimal-pad'}
      selectTextOnFocus
      suffix={
        <Row gap={spacing.xxs} style={styles.buttons}>
          {unit !== 'each' && (
            <AppText color={colors.textSecondary} style={styles.unit}>
              {t(`suffix_${unit}`)}
            </AppText>
          )}
          <IconButton
            icon="minus"
            label={t('common:decrease', { label })}
            repeatable
            disabled={qty <= 1}
            onPress={() => stepQuantity(-1)}
            style={styles.button}
          />
          <IconButton
            icon="plus"
            label={t('common:increase', { label })}
            repeatable
            disabled={qty + 1 > PART_QUANTITY_RANGE.max}
            onPress={() => stepQuantity(1)}
            style={styles.button}
          />
        </Row>
      }
    />
  );
};

const styles = StyleSheet.create({
  buttons: {
    marginVertical: spacing.xxs,
    marginRight: spacing.xxs - spacing.md,
  },
  unit: { marginRight: spacing.sm },
  button: { borderRadius: radii.chip },
});

export default QuantityField;
