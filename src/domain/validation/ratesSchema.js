import Joi from 'joi';

import { t } from '../../i18n';
import { formatDecimal } from '../decimal';
import { COAT_MULTIPLIER_RANGE, MARGIN_PCT_RANGE } from '../limits';
import { formatAmountInput } from '../money';
import { getRateFields } from '../rateFields';
import {
  createAmountField,
  createNumberField,
  createPercentField,
} from './fields';

export const createRatesSchema = ({ currency, locale }) => {
  const options = { locale, requiredMessage: t('settings:rate_required') };
  const amountField = createAmountField({ ...options, currency });
  return Joi.object({
    upTo15: amountField,
    upTo18: amountField,
    upTo20: amountField,
    over20: amountField,
    spokes: amountField,
    lip: amountField,
    barrel: amountField,
    face: amountField,
    stageExtraCents: amountField,
    strippingPerWheelCents: amountField,
    partPerSqFtCents: amountField,
    blastPerSqFtCents: amountField,
    coatMultiplier: createNumberField({
      ...options,
      range: COAT_MULTIPLIER_RANGE,
      maxDecimals: 3,
      preferDecimal: true,
    }),
    minimumChargeCents: amountField,
    minimumPerQuote: Joi.boolean().required(),
    marginPct: createPercentField({ ...options, range: MARGIN_PCT_RANGE }),
  });
};

/** The form value for one rate field; `createRatesSchema` converts it back. */
export const formatRateInput = (name, value, { currency, locale }) => {
  switch (name) {
    case 'minimumPerQuote':
      return value;
    case 'coatMultiplier':
    case 'marginPct':
      return formatDecimal(value, locale);
    default:
      return formatAmountInput(value, currency, locale);
  }
};

export const buildRatesFormValues = (rates, numberFormat) =>
  Object.fromEntries(
    Object.entries(getRateFields(rates)).map(([name, value]) => [
      name,
      formatRateInput(name, value, numberFormat),
    ]),
  );
