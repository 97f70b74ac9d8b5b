import Joi from 'joi';
import { toASCII } from 'punycode/punycode.js';

import { t } from '../../i18n';
import { isPhoneNumber } from '../contact';
import { getDecimalCount } from '../currencies';
import { formatDecimal, readDecimal, readPercent } from '../decimal';
import { parseLengthInches, readAreaSqFt } from '../length';
import {
  AREA_SQ_FT_RANGE,
  LENGTH_INCHES_RANGE,
  MAX_NAME_LENGTH,
} from '../limits';
import { readAmountCents } from '../money';

// Each builder returns a joi schema that converts a field's text to its value. With
// `optional: true`, blank text becomes '' in a text field and null in a numeric field.

const MAX_NUMBER_TEXT_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 40;

const emailSchema = Joi.string().email({ tlds: false });

// joi encodes an international domain with URL, which React Native implements without IDNA.
const isEmailAddress = text =>
  !emailSchema.validate(text.replace(/[^@]+$/, domain => toASCII(domain)))
    .error;

const createFailure = (key, values) => ({ message: t(`rules:${key}`, values) });

/** `parse` maps trimmed, non-blank text to `{value}` or `{message}`. */
const createField = (
  parse,
  { blankValue, maxLength, optional = false, requiredMessage },
) => {
  const readText = text => {
    if (text === '') {
      return optional
        ? { value: blankValue }
        : { message: requiredMessage ?? t('rules:required') };
    }
    return text.length > maxLength
      ? createFailure('too_long', { max: maxLength })
      : parse(text);
  };
  return Joi.any()
    .required()
    .custom((text, helpers) => {
      const { value, message } = readText(text.trim());
      return message ? helpers.message('{#message}', { message }) : value;
    });
};

/** `read` maps text to `{value}` or `{error}`. */
const createNumericField = (read, { locale, range, maxDecimals, ...options }) =>
  createField(
    text => {
      const { value, error } = read(text);
      if (error) {
        return createFailure(error, { count: maxDecimals });
      }
      if (value === 0 && range?.min > 0 && range.min < 1) {
        return createFailure('not_positive');
      }
      if (range && (value < range.min || value > range.max)) {
        const [min, max] = [range.min, range.max].map(limit =>
          formatDecimal(limit, locale),
        );
        return createFailure('out_of_range', { min, max });
      }
      return { value };
    },
    { blankValue: null, maxLength: MAX_NUMBER_TEXT_LENGTH, ...options },
  );

export const createTextField = options =>
  createField(value => ({ value }), {
    blankValue: '',
    maxLength: MAX_NAME_LENGTH,
    ...options,
  });

export const createEmailField = options =>
  createField(
    value =>
      isEmailAddress(value) ? { value } : createFailure('invalid_email'),
    {
      blankValue: '',
      maxLength: MAX_EMAIL_LENGTH,
      ...options,
    },
  );

export const createPhoneField = options =>
  createField(
    value =>
      isPhoneNumber(value) ? { value } : createFailure('invalid_phone'),
    {
      blankValue: '',
      maxLength: MAX_PHONE_LENGTH,
      ...options,
    },
  );

/** Converts to cents. Options: `locale`, `currency`. */
export const createAmountField = ({ currency, ...options }) => {
  const maxDecimals = getDecimalCount(currency);
  return createNumericField(
    text => {
      const result = readAmountCents(text, options.locale);
      return maxDecimals === 0 && result.value % 100 > 0
        ? { error: 'too_many_decimals' }
        : result;
    },
    { ...options, maxDecimals },
  );
};

/** Options: `locale`, `range`. */
export const createPercentField = options =>
  createNumericField(text => readPercent(text, options.locale), {
    ...options,
    maxDecimals: 3,
  });

/** Options: `locale`, `range`, `maxDecimals` (0 for a whole number), `preferDecimal`. */
export const createNumberField = options =>
  createNumericField(
    text => readDecimal(text, options.locale, options),
    options,
  );

/** Converts to inches. Options: `locale`. */
export const createLengthField = options =>
  createNumericField(
    text => {
      const value = parseLengthInches(text, options.locale);
      return value === null ? { error: 'invalid_length' } : { value };
    },
    { range: LENGTH_INCHES_RANGE, ...options },
  );

/** Converts to square feet. Options: `locale`. */
export const createAreaField = options =>
  createNumericField(text => readAreaSqFt(text, options.locale), {
    ...options,
    range: AREA_SQ_FT_RANGE,
    maxDecimals: 4,
  });

/** Returns a function that rewrites valid text as `format(value)` and leaves other text as typed. */
export const createBlurFormatter = (field, format) => text => {
  const { value, error } = field.validate(text);
  return error || value === null ? text : format(value);
};
