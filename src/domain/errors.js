import { t } from '../i18n';

/** An expected failure whose `messageKey` names the text to show the user. */
export class UserError extends Error {
  constructor(messageKey, values = {}) {
    super(`${messageKey} ${JSON.stringify(values)}`);
    this.name = 'UserError';
    this.messageKey = messageKey;
    this.values = values;
  }
}

export const getErrorMessage = error =>
  error instanceof UserError
    ? t(error.messageKey, error.values)
    : t('rules:unexpected_error');
