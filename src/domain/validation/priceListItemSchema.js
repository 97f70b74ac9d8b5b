import Joi from 'joi';

import { t } from '../../i18n';
import { MEASURED_QUANTITY_RANGE, PART_QUANTITY_RANGE } from '../limits';
import { FIXED_LINE_UNITS } from '../lineItems';
import {
  createAmountField,
  createNumberField,
  createTextField,
} from './fields';

export const unitField = Joi.string()
  .valid(...FIXED_LINE_UNITS)
  .required();

/** Pieces are whole numbers. Length and time take decimals. */
export const createQuantityField = ({ unit, locale }) =>
  createNumberField(
    unit === 'each'
      ? { locale, range: PART_QUANTITY_RANGE, maxDecimals: 0 }
      : { locale, range: MEASURED_QUANTITY_RANGE, maxDecimals: 3 },
  );

/** A quantity field whose rules follow the form's `unit` key. */
export const createUnitQuantityField = ({ locale }) =>
  Joi.when('unit', {
    switch: FIXED_LINE_UNITS.map(unit => ({
      is: unit,
      then: createQuantityField({ unit, locale }),
    })),
  });

export const createPriceListItemSchema = ({ locale, currency }) =>
  Joi.object({
    description: createTextField({
      requiredMessage: t('editor:description_required'),
    }),
    unit: unitField,
    unitPriceCents: createAmountField({
      locale,
      currency,
      requiredMessage: t('editor:price_required'),
    }),
    defaultQty: createUnitQuantityField({ locale }),
  });
