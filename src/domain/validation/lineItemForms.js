import Joi from 'joi';

import { formatDecimal } from '../decimal';
import { formatAmountInput } from '../money';
import {
  createAmountField,
  createAreaField,
  createLengthField,
  createTextField,
} from './fields';
import {
  createQuantityField,
  createUnitQuantityField,
  unitField,
} from './priceListItemSchema';

const descriptionField = createTextField({ optional: true });

export const WHEEL_FORM = {
  schema: Joi.object({ description: descriptionField }),
};

// The fields of the other size mode keep their text, but have no value and no error.
const createSizeField = (sizeMode, field) =>
  Joi.when('sizeMode', {
    is: sizeMode,
    then: field,
    otherwise: Joi.any().custom(() => null),
  });

export const getPartSizeMode = part =>
  part.areaSqFt === null ? 'dimensions' : 'area';

export const createPartForm = ({ locale }) => {
  const formatNumber = value => formatDecimal(value, locale);
  const sizeOptions = { locale, optional: true };
  return {
    schema: Joi.object({
      description: descriptionField,
      qty: createQuantityField({ unit: 'each', locale }),
      sizeMode: Joi.valid('dimensions', 'area'),
      lengthIn: createSizeField('dimensions', createLengthField(sizeOptions)),
      widthIn: createSizeField('dimensions', createLengthField(sizeOptions)),
      areaSqFt: createSizeField('area', createAreaField(sizeOptions)),
    }),
    formatters: {
      qty: formatNumber,
      lengthIn: formatNumber,
      widthIn: formatNumber,
      areaSqFt: formatNumber,
    },
    clearedValues: { lengthIn: null, widthIn: null, areaSqFt: null },
  };
};

export const createFixedLineForm = ({ locale, currency }) => ({
  schema: Joi.object({
    description: descriptionField,
    unit: unitField,
    unitPriceCents: createAmountField({ locale, currency, optional: true }),
    qty: createUnitQuantityField({ locale }),
  }),
  formatters: {
    unitPriceCents: cents => formatAmountInput(cents, currency, locale),
    qty: value => formatDecimal(value, locale),
  },
  clearedValues: { unitPriceCents: null },
  linkedNames: ['unit', 'qty'],
});
