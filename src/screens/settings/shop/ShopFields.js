import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../common/Card';
import Divider from '../../../common/Divider';
import FormTextField from '../../../common/FormTextField';
import ContactFields from '../../../components/ContactFields';
import { createBlurFormatter } from '../../../domain/validation/fields';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import FieldPair from '../FieldPair';
import CurrencyField from './CurrencyField';
import LogoField from './LogoField';

const ShopFields = ({ form, schema, currencyChangedHint }) => {
  const { t } = useTranslation('settings');
  const { formatDecimal } = useFormatters();
  const { control, getNextFieldProps } = form;
  const createNumberFormatter = name =>
    createBlurFormatter(schema.extract(name), formatDecimal);

  return (
    <>
      <Card style={styles.card}>
        <LogoField control={control} />
        <Divider />
        <FormTextField
          control={control}
          name="name"
          label={t('shop_name')}
          placeholder={t('shop_name_placeholder')}
          autoCapitalize="words"
          autoCorrect={false}
          textContentType="organizationName"
          {...getNextFieldProps('phone')}
        />
        <ContactFields form={form} autofill />
      </Card>
      <Card title={t('quote_defaults')}>
        <CurrencyField control={control} changedHint={currencyChangedHint} />
        <FieldPair>
          <FormTextField
            control={control}
            name="taxRatePct"
            label={t('tax_rate')}
            suffix="%"
            inputMode="decimal"
            selectTextOnFocus
            formatOnBlur={createNumberFormatter('taxRatePct')}
          />
          <FormTextField
            control={control}
            name="validityDays"
            label={t('validity')}
            suffix={t('days')}
            inputMode="numeric"
            selectTextOnFocus
            formatOnBlur={createNumberFormatter('validityDays')}
          />
        </FieldPair>
        <FormTextField
          control={control}
          name="terms"
          label={t('terms')}
          placeholder={t('terms_placeholder')}
          hint={t('terms_hint')}
          multiline
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default ShopFields;
