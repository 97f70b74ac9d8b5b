import Joi from 'joi';

import { t } from '../../i18n';
import { MAX_NOTES_LENGTH } from '../limits';
import { createEmailField, createPhoneField, createTextField } from './fields';

/** `notes` and `taxExempt` can be absent, for a form that asks only for contact details. */
export const customerSchema = Joi.object({
  name: createTextField({ requiredMessage: t('customers:name_required') }),
  phone: createPhoneField({ optional: true }),
  email: createEmailField({ optional: true }),
  notes: createTextField({
    optional: true,
    maxLength: MAX_NOTES_LENGTH,
  }).optional(),
  taxExempt: Joi.boolean(),
});
