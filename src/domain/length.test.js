import { parseLengthInches } from './length';

it.each([
  ['2,5', 2.5],
  ['.5', 0.5],
  ['1,200', 1200],
  ['12 1/2', 12.5],
  ['12-1/2', 12.5],
  ['¾"', 0.75],
  ['1¾', 1.75],
  ["3'", 36],
  ['10\'6"', 126],
  ['10\'-6"', 126],
  ['2’6”', 30],
  ['4.5 ft', 54],
  ['4 FT 6 1/2 in', 54.5],
  ["6''", 6],
  ['1/64', 0.015625],
  ['254 mm', 10],
  ['100mm', 3.937],
  ['2,54 cm', 1],
  ['1.5 m', 59.0551],
  ['２５４ｍｍ', 10],
  ['１２　１／２', 12.5],
])('reads %p as %p inches', (text, expectedInches) => {
  expect(parseLengthInches(text, 'en-US')).toBe(expectedInches);
});

it('reads 1,200 as a decimal where the comma is the decimal separator', () => {
  expect(parseLengthInches('1,200', 'de-DE')).toBe(1.2);
});

it.each([
  '',
  'mm',
  '12abc',
  '12 x 4',
  '1/0',
  '121/2',
  '12/8',
  '-3',
  "3'4'",
  '12-14',
  '1e3',
  '3 yd',
])('rejects %p', text => {
  expect(parseLengthInches(text, 'en-US')).toBeNull();
});
