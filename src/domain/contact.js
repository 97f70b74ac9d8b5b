import { normalizeNumberText } from './decimal';

const EXTENSION_PATTERN = /(?:ext\.?|x|#) ?\d+$/i;
// The last nine digits are the same with and without a country code or a trunk prefix.
const PHONE_KEY_LENGTH = 9;

/** The digits and a leading plus sign, without an extension: the form for `tel:` and `sms:` URLs. */
export const getDialableNumber = phone =>
  normalizeNumberText(phone)
    .replace(EXTENSION_PATTERN, '')
    .replace(/^(\+\d+ ?)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');

export const isPhoneNumber = phone =>
  /^\+?\d{5,17}$/.test(getDialableNumber(phone));

/** Equal for two spellings of one phone number; empty for no number. */
export const getPhoneKey = phone =>
  getDialableNumber(phone).replace('+', '').slice(-PHONE_KEY_LENGTH);

export const getEmailKey = email => email.trim().toLowerCase();
