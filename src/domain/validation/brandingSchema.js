import Joi from 'joi';

import { createTextField } from './fields';

const MAX_TAX_LABEL_LENGTH = 30;

export const BRANDING_SCHEMA = Joi.object({
  accentColor: Joi.string().required(),
  address: createTextField({ optional: true }),
  taxLabel: createTextField({
    optional: true,
    maxLength: MAX_TAX_LABEL_LENGTH,
  }),
  taxNumber: createTextField({ optional: true }),
});
