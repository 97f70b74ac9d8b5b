import { calculateRateExampleCents } from './rateExamples';
import { applyRateFields, getRateFields } from './rateFields';
import { STARTER_RATES } from './rates';

const NUMERIC_FIELDS = Object.entries(getRateFields(STARTER_RATES)).filter(
  ([, value]) => typeof value === 'number',
);

it.each(NUMERIC_FIELDS)(
  'raises the example price for %s when that rate rises',
  (name, value) => {
    const raisedRates = applyRateFields(STARTER_RATES, { [name]: value + 1 });

    expect(calculateRateExampleCents(name, raisedRates, 'USD')).toBeGreaterThan(
      calculateRateExampleCents(name, STARTER_RATES, 'USD'),
    );
  },
);
