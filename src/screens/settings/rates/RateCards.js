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

const RateCards = ({ control, schema, numberFormat, onFocusField }) => {
  const { t } = useTranslation('settings');
  const fieldProps = { control, schema, numberFormat, onFocusField };
  const amountProps = {
    ...fieldProps,
    prefix: getCurrencySymbol(numberFormat.currency, numberFormat.locale),
  };

  return (
    <>
      <Card title={t('wheel_base_prices')}>
        <FieldPair>
          <RateField name="upTo15" {...amountProps} />
          <RateField name="upTo18" {...amountProps} />
        </FieldPair>
        <FieldPair>
          <RateField name="upTo20" {...amountProps} />
          <RateField name="over20" {...amountProps} />
        </FieldPair>
      </Card>
      <Card title={t('section_surcharges')}>
        <FieldPair>
          <RateField name="spokes" {...amountProps} />
          <RateField name="lip" {...amountProps} />
        </FieldPair>
        <FieldPair>
          <RateField name="barrel" {...amountProps} />
          <RateField name="face" {...amountProps} />
        </FieldPair>
      </Card>
      <Card title={t('wheel_extras')}>
        <FieldPair>
          <RateField name="stageExtraCents" {...amountProps} />
          <RateField name="strippingPerWheelCents" {...amountProps} />
        </FieldPair>
      </Card>
      <Card title={t('part_rates')}>
        <FieldPair>
          <RateField name="partPerSqFtCents" {...amountProps} />
          <RateField name="blastPerSqFtCents" {...amountProps} />
        </FieldPair>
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
