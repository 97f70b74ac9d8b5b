import Joi from 'joi';

import { t } from '../../i18n';
import { createEmailField } from './fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;

const emailField = createEmailField({
  requiredMessage: t('account:email_required'),
});

// A password is never trimmed, and its length is in code points, as on the server.
const createPasswordField = (minLength, tooShortMessage) =>
  Joi.any()
    .required()
    .custom((password, helpers) => {
      const { length } = [...password];
      if (length < minLength) {
        return helpers.message(tooShortMessage);
      }
      return length > MAX_PASSWORD_LENGTH
        ? helpers.message(t('rules:too_long', { max: MAX_PASSWORD_LENGTH }))
        : password;
    });

export const signInSchema = Joi.object({
  email: emailField,
  password: createPasswordField(1, t('account:password_required')),
});

export const createAccountSchema = Joi.object({
  email: emailField,
  password: createPasswordField(
    MIN_PASSWORD_LENGTH,
    t('account:password_too_short', { min: MIN_PASSWORD_LENGTH }),
  ),
});

export const passwordResetSchema = Joi.object({ email: emailField });
