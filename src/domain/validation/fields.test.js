import { MARGIN_PCT_RANGE, PART_QUANTITY_RANGE } from '../limits';
import {
  createAmountField,
  createAreaField,
  createEmailField,
  createLengthField,
  createNumberField,
  createPercentField,
  createPhoneField,
  createTextField,
} from './fields';

const locale = 'en-US';
const FIELDS = {
  amount: createAmountField({ locale, currency: 'USD' }),
  germanAmount: createAmountField({ locale: 'de-DE', currency: 'EUR' }),
  yenAmount: createAmountField({ locale, currency: 'JPY' }),
  optionalAmount: createAmountField({
    locale,
    currency: 'USD',
    optional: true,
  }),
  margin: createPercentField({ locale, range: MARGIN_PCT_RANGE }),
  quantity: createNumberField({
    locale,
    range: PART_QUANTITY_RANGE,
    maxDecimals: 0,
  }),
  length: createLengthField({ locale }),
  area: createAreaField({ locale }),
  name: createTextField(),
  email: createEmailField(),
  phone: createPhoneField(),
};

it.each([
  ['amount', '0', 0],
  ['optionalAmount', ' ', null],
  ['margin', '8,875', 8.875],
  ['margin', '8.875%', 8.875],
  ['margin', '１０％', 10],
  ['quantity', '1,200', 1200],
  ['area', '2,5', 2.5],
  ['area', '1,200 sq ft', 1200],
  ['name', '  Łukasz ', 'Łukasz'],
  ['email', ' Shop@Example.com ', 'Shop@Example.com'],
  ['phone', '(555) 010-0142 x12', '(555) 010-0142 x12'],
])('converts the %s %p to %p', (fieldName, text, expectedValue) => {
  expect(FIELDS[fieldName].validate(text)).toEqual({ value: expectedValue });
});

it.each([
  ['amount', '', 'Fill this in.'],
  ['amount', '-5', 'Enter a number without a minus sign.'],
  ['amount', '12abc', 'Enter a number, using digits only.'],
  ['amount', '100000000', 'The largest amount is 99,999,999.99.'],
  ['germanAmount', '1,250', 'Use 2 decimals at most.'],
  ['yenAmount', '10.5', 'Enter a whole number, with no decimals.'],
  ['margin', '300.001', 'Enter from 0 to 300.'],
  ['quantity', '2.5', 'Enter a whole number, with no decimals.'],
  ['length', '0', 'Enter more than 0.'],
  ['email', 'shop@', 'Enter an email like name@example.com.'],
  ['phone', 'call me', 'Enter one phone number, with 5 to 17 digits.'],
])('rejects the %s %p with %p', (fieldName, text, expectedMessage) => {
  expect(FIELDS[fieldName].validate(text).error.message).toBe(expectedMessage);
});

it('names the limit for a name of 201 characters', () => {
  expect(FIELDS.name.validate('a'.repeat(201)).error.message).toBe(
    'Use 200 characters or fewer.',
  );
});
