import Joi from 'joi';

import { t } from '../../i18n';
import { formatDecimal } from '../decimal';
import {
  MAX_NOTES_LENGTH,
  TAX_PCT_RANGE,
  VALIDITY_DAYS_RANGE,
} from '../limits';
import {
  createEmailField,
  createNumberField,
  createPercentField,
  createPhoneField,
  createTextField,
} from './fields';

export const createShopSchema = locale =>
  Joi.object({
    logo: Joi.object().allow(null),
    name: createTextField({
      requiredMessage: t('settings:shop_name_required'),
    }),
    phone: createPhoneField({ optional: true }),
    email: createEmailField({ optional: true }),
    currency: Joi.string().required(),
    // A blank tax rate means no tax.
    taxRatePct: createPercentField({
      locale,
      range: TAX_PCT_RANGE,
      optional: true,
    }).custom(percent => percent ?? 0),
    validityDays: createNumberField({
      locale,
      range: VALIDITY_DAYS_RANGE,
      maxDecimals: 0,
    }),
    terms: createTextField({ optional: true, maxLength: MAX_NOTES_LENGTH }),
  });

export const createShopSetupSchema = locale =>
  createShopSchema(locale).keys({ backupEnabled: Joi.boolean().required() });

export const buildShopFormValues = (shop, locale) => ({
  logo: shop.logo,
  name: shop.name,
  phone: shop.phone,
  email: shop.email,
  currency: shop.currency,
  taxRatePct: formatDecimal(shop.taxRatePct, locale),
  validityDays: String(shop.validityDays),
  terms: shop.terms,
});
