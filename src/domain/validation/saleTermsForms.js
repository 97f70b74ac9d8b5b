import Joi from 'joi';

import { formatDecimal } from '../decimal';
import {
  ADJUSTMENT_PCT_RANGE,
  DEPOSIT_PCT_RANGE,
  MAX_NOTES_LENGTH,
} from '../limits';
import { formatAmountInput } from '../money';
import { hasDeposit } from '../saleTerms';
import {
  createAmountField,
  createPercentField,
  createTextField,
} from './fields';

// An adjustment or a deposit is entered in `amountCents` or in `percent`, as `mode` selects.

const treatZeroAsBlank = field => field.custom(value => value || null);

const createPercentUpTo = (max, locale) =>
  treatZeroAsBlank(
    createPercentField({ locale, optional: true, range: { min: 0, max } }),
  );

const createAmountOrPercentForm = ({ locale, currency }, fields) => ({
  schema: Joi.object({
    mode: Joi.valid('amount', 'percent'),
    amountCents: treatZeroAsBlank(
      createAmountField({ locale, currency, optional: true }),
    ),
    ...fields,
  }),
  formatters: {
    amountCents: cents => formatAmountInput(cents, currency, locale),
    percent: value => formatDecimal(value, locale),
  },
  clearedValues: { amountCents: null, percent: null },
  linkedNames: ['direction', 'mode', 'amountCents', 'percent'],
});

const selectModeValue = ({ mode, amountCents, percent }) => ({
  amountCents: mode === 'amount' ? amountCents : null,
  percent: mode === 'percent' ? percent : null,
});

export const createAdjustmentForm = options =>
  createAmountOrPercentForm(options, {
    direction: Joi.valid('discount', 'surcharge'),
    percent: Joi.when('direction', {
      is: 'discount',
      then: createPercentUpTo(-ADJUSTMENT_PCT_RANGE.min, options.locale),
      otherwise: createPercentUpTo(ADJUSTMENT_PCT_RANGE.max, options.locale),
    }),
    note: createTextField({ optional: true }),
  });

export const getAdjustmentChoices = ({ adjustmentPct, adjustmentCents }) => ({
  direction: (adjustmentPct ?? adjustmentCents) > 0 ? 'surcharge' : 'discount',
  mode: adjustmentPct === null ? 'amount' : 'percent',
});

export const getAdjustmentValues = quote => ({
  amountCents: Math.abs(quote.adjustmentCents) || null,
  percent: Math.abs(quote.adjustmentPct ?? 0) || null,
  note: quote.adjustmentNote,
});

export const applyAdjustmentValues = (quote, values) => {
  const { amountCents, percent } = selectModeValue(values);
  const sign = values.direction === 'discount' ? -1 : 1;
  return {
    ...quote,
    adjustmentCents: amountCents === null ? 0 : sign * amountCents,
    adjustmentPct: percent === null ? null : sign * percent,
    adjustmentNote: values.note,
  };
};

export const createDepositForm = options =>
  createAmountOrPercentForm(options, {
    percent: createPercentUpTo(DEPOSIT_PCT_RANGE.max, options.locale),
  });

export const getDepositChoices = quote => ({
  mode: quote.depositPct === null && hasDeposit(quote) ? 'amount' : 'percent',
});

export const getDepositValues = quote => ({
  amountCents: quote.depositCents,
  percent: quote.depositPct,
});

export const applyDepositValues = (quote, values) => {
  const { amountCents, percent } = selectModeValue(values);
  return { ...quote, depositCents: amountCents, depositPct: percent };
};

export const NOTE_FORM = {
  schema: Joi.object({
    note: createTextField({ optional: true, maxLength: MAX_NOTES_LENGTH }),
  }),
};
