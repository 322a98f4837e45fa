import { t } from '../../../test/support/records';
import { parseInteger, validateInteger } from './integer';

const STEP_UNITS = ['歩', 'step', 'steps'];

it.each([
  ['4210歩', 4210],
  ['8000 steps', 8000],
  ['8,000 Steps', 8000],
  ['４２１０　歩', 4210],
])('parses %p, which carries the unit of its field', (text, expected) => {
  expect(parseInteger(text, STEP_UNITS)).toBe(expected);
});

it.each(['٤٢١٠', '٤٬٢١٠', '۴۲۱۰', '४२१०', '๔๒๑๐'])(
  'parses the digits of another script in %p',
  (text) => {
    expect(parseInteger(text)).toBe(4210);
  },
);

it('parses a score whose unit contains digits', () => {
  expect(parseInteger('7/10', ['/10'])).toBe(7);
});

it.each(['5²', '①', '30分', 'steps', '歩42', '4.5歩', '4歩歩'])('refuses %p', (text) => {
  expect(parseInteger(text, STEP_UNITS)).toBeNaN();
});

it.each([
  [STEP_UNITS, undefined],
  [undefined, expect.stringContaining('9,000')],
])('validates a number with a unit against the units %j', (units, expected) => {
  expect(validateInteger(t, '4210歩', { min: 0, max: 9000 }, units)).toEqual(expected);
});
