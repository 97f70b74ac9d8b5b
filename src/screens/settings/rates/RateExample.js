import { useWatch } from 'react-hook-form';

import {
  calculateRateExampleCents,
  describeRateExample,
} from '../../../domain/rateExamples';
import { buildRates } from '../../../domain/rateFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import ValueChangeRow from './ValueChangeRow';

/** Prices a job that depends on `fieldName`, at the typed rates and at `savedRates`. */
const RateExample = ({ control, schema, fieldName, savedRates, currency }) => {
  const { formatAmount } = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { value: fields, error } = schema.validate(useWatch({ control }));
  const formatPrice = rates =>
    formatAmount(
      calculateRateExampleCents(fieldName, rates, currency),
      currency,
    );

  return (
    <ValueChangeRow
      label={describeRateExample(fieldName)}
      // Above the keyboard, a wrapped label would leave no room for the focused field.
      maxLabelLineCount={isKeyboardVisible ? 1 : undefined}
      value={error ? '—' : formatPrice(buildRates(fields))}
      previousValue={savedRates && !error ? formatPrice(savedRates) : undefined}
    />
  );
};

export default RateExample;
