import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import SegmentedControl from '../../../common/SegmentedControl';
import { getCurrencySymbol } from '../../../domain/money';
import {
  explainCoatMultiplier,
  explainMargin,
} from '../../../domain/rateExamples';
import { spacing } from '../../../theme';
import FieldPair from '../FieldPair';
import RateField from './RateField';

const MinimumScopeField = ({ control }) => {
  const { t } = useTranslation('settings');
  const { field } = useController({ control, name: 'minimumPerQuote' });

  return (
    <View style={styles.minimumScope}>
      <SegmentedControl
        label={t('rate_labels.minimumPerQuote')}
        options={[
          { value: false, label: t('minimum_per_line') },
          { value: true, label: t('minimum_per_quote') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="caption">
        {t(field.value ? 'minimum_per_quote_hint' : 'minimum_per_line_hint')}
      </AppText>
    </View>
  );
};

const RateCards = ({
  control,
  schema,
  defaultValues,
  numberFormat,
  onFocusField,
}) => {
  const { t } = useTranslation('settings');
  const fieldProps = { control, schema, numberFormat, onFocusField };
  const amountProps = {
    ...fieldProps,
    prefix: getCurrencySymbol(numberFormat.currency, numberFormat.locale),
  };
  const longestTextLength = Math.max(
    ...Object.values(defaultValues).map(value => String(value).length),
  );

  const renderAmountPair = (firstName, secondName) => (
    <FieldPair characterCount={amountProps.prefix.length + longestTextLength}>
      <RateField name={firstName} {...amountProps} />
      <RateField name={secondName} {...amountProps} />
    </FieldPair>
  );

  return (
    <>
      <Card title={t('wheel_base_prices')}>
        {renderAmountPair('upTo15', 'upTo18')}
        {renderAmountPair('upTo20', 'over20')}
      </Card>
      <Card title={t('section_surcharges')}>
        {renderAmountPair('spokes', 'lip')}
        {renderAmountPair('barrel', 'face')}
      </Card>
      <Card title={t('wheel_extras')}>
        {renderAmountPair('stageExtraCents', 'strippingPerWheelCents')}
      </Card>
      <Card title={t('part_rates')}>
        {renderAmountPair('partPerSqFtCents', 'blastPerSqFtCents')}
        <RateField
          name="coatMultiplier"
          explainValue={explainCoatMultiplier}
          {...fieldProps}
        />
      </Card>
      <Card title={t('minimum_title')}>
        <RateField name="minimumChargeCents" {...amountProps} />
        <MinimumScopeField control={control} />
      </Card>
      <Card title={t('margin_title')}>
        <AppText variant="secondary" style={styles.explanation}>
          {t('margin_explanation')}
        </AppText>
        <RateField
          name="marginPct"
          suffix="%"
          explainValue={explainMargin}
          {...fieldProps}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  minimumScope: { gap: spacing.xs },
  explanation: { marginTop: -spacing.sm },
});

export default RateCards;
