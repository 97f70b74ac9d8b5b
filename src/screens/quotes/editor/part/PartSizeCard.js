import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '../../../../common/AppText';
import FormTextField from '../../../../common/FormTextField';
import ListCard from '../../../../common/ListCard';
import Row from '../../../../common/Row';
import SegmentedControl from '../../../../common/SegmentedControl';
import SwitchRow from '../../../../common/SwitchRow';
import { isLineItemPriced } from '../../../../domain/lineItems';
import { formatPartArea } from '../../../../domain/lineItemText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';

const SIZE_MODES = ['dimensions', 'area'];
// A length can hold quotation marks, a slash and unit letters, which no number pad has.
// Both of these keyboards open with a row of digits.
const LENGTH_INPUT_PROPS = {
  keyboardType:
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};

const DimensionFields = ({ form }) => {
  const { t } = useTranslation('editor');
  const { errors } = useFormState({ control: form.control });

  return (
    <View style={styles.dimensions}>
      <Row align="flex-start">
        <FormTextField
          {...form.getFieldProps('lengthIn')}
          {...LENGTH_INPUT_PROPS}
          label={t('length')}
          suffix={t('inches')}
          {...form.getNextFieldProps('widthIn')}
          style={styles.dimension}
        />
        <FormTextField
          {...form.getFieldProps('widthIn')}
          {...LENGTH_INPUT_PROPS}
          label={t('width')}
          suffix={t('inches')}
          style={styles.dimension}
        />
      </Row>
      {!errors.lengthIn && !errors.widthIn && (
        <AppText variant="caption">{t('length_hint')}</AppText>
      )}
    </View>
  );
};

const PartSizeCard = ({ line: { lineItem: part, setFields }, form }) => {
  const { t } = useTranslation('editor');
  const { locale } = useFormatters();
  const sizeMode = useWatch({ control: form.control, name: 'sizeMode' });
  const areaText = isLineItemPriced(part)
    ? t('coated_area', { count: part.qty, area: formatPartArea(part, locale) })
    : t('both_sides_hint');

  return (
    <ListCard>
      <View style={styles.size}>
        <SegmentedControl
          label={t('size_mode')}
          options={SIZE_MODES.map(value => ({
            value,
            label: t(`size_mode_${value}`),
          }))}
          value={sizeMode}
          onChange={value => form.setInputs({ sizeMode: value })}
        />
        {sizeMode === 'dimensions' ? (
          <DimensionFields form={form} />
        ) : (
          <FormTextField
            {...form.getFieldProps('areaSqFt')}
            label={t('area')}
            hint={t('area_hint')}
            suffix={t('square_feet')}
            keyboardType="decimal-pad"
          />
        )}
      </View>
      <SwitchRow
        label={t('both_sides')}
        hint={areaText}
        value={part.bothSides}
        onValueChange={bothSides => setFields({ bothSides })}
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  size: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  dimensions: { gap: spacing.xs },
  dimension: { flex: 1 },
});

export default PartSizeCard;
