import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../../../common/Chip';
import FormTextField from '../../../../common/FormTextField';
import Row from '../../../../common/Row';
import SegmentedControl from '../../../../common/SegmentedControl';
import { useFormatters } from '../../../../hooks/useFormatters';

const FIELD_NAMES_BY_MODE = { amount: 'amountCents', percent: 'percent' };

const AmountOrPercentField = ({
  form,
  currency,
  suggestedPercents,
  hint,
  error,
}) => {
  const { t } = useTranslation('editor');
  const { formatDecimal, formatPercent, getCurrencySymbol } = useFormatters();
  const [mode, percentText] = useWatch({
    control: form.control,
    name: ['mode', 'percent'],
  });
  const fieldName = FIELD_NAMES_BY_MODE[mode];
  const isPercent = mode === 'percent';

  // The typed number moves to the other field, so "30" can become 30% afterward.
  const handleChangeMode = nextMode =>
    form.setInputs({
      mode: nextMode,
      [fieldName]: '',
      [FIELD_NAMES_BY_MODE[nextMode]]: form.getInput(fieldName),
    });

  return (
    <>
      <SegmentedControl
        label={t('amount_mode')}
        options={Object.keys(FIELD_NAMES_BY_MODE).map(value => ({
          value,
          label: t(`mode_${value}`),
        }))}
        value={mode}
        onChange={handleChangeMode}
      />
      <FormTextField
        key={fieldName}
        {...form.getFieldProps(fieldName)}
        label={t(mode)}
        prefix={isPercent ? null : getCurrencySymbol(currency)}
        suffix={isPercent ? '%' : null}
        hint={hint}
        error={error}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      {isPercent && (
        <Row role="radiogroup" aria-label={t('suggested_percents')}>
          {suggestedPercents.map(percent => (
            <Chip
              key={percent}
              label={formatPercent(percent)}
              selected={percentText === formatDecimal(percent)}
              onPress={() =>
                form.setInputs({ percent: formatDecimal(percent) })
              }
              style={styles.suggestion}
            />
          ))}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  suggestion: { flexGrow: 1 },
});

export default AmountOrPercentField;
