import type { TFunction } from 'i18next';

import { sanitizeText } from './text';

export interface IntegerRange {
  min: number;
  max: number;
}

/** Digits, optionally in groups of three. Japanese keyboards type the comma as `、`. */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([,、٬ ]\d{3})+)$/;
const DECIMAL_DIGITS = /\p{Nd}/gu;
/** Numerals such as ² and ①, which NFKC would turn into digits. */
const OTHER_NUMERAL = /\p{No}/u;

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const previous = String.fromCodePoint((digit.codePointAt(0) ?? 0) - 1);
  return previous.match(DECIMAL_DIGITS) ? (getDigitValue(previous) + 1) % 10 : 0;
}

function normalizeNumber(text: string): string {
  const normalized = sanitizeText(text).normalize('NFKC').toLowerCase();
  return normalized.replace(DECIMAL_DIGITS, (digit) => String(getDigitValue(digit)));
}

/**
 * Returns null for blank text, and NaN for text that is not a non-negative integer. The digits can
 * be those of any script, and can be followed by one of `units`.
 */
export function parseInteger(text: string, units: readonly string[] = []): number | null {
  const normalized = normalizeNumber(text);
  if (normalized === '') return null;
  if (OTHER_NUMERAL.test(text)) return NaN;

  const digits = ['', ...units.map(normalizeNumber)]
    .filter((unit) => normalized.endsWith(unit))
    .map((unit) => normalized.slice(0, normalized.length - unit.length).trim())
    .find((candidate) => INTEGER_PATTERN.test(candidate));
  return digits === undefined ? NaN : Number(digits.replace(/\D/g, ''));
}

/** Returns an error message unless `text` is blank or an integer within `range`. */
export function validateInteger(
  t: TFunction,
  text: string,
  range: IntegerRange,
  units: readonly string[] = [],
): string | undefined {
  const value = parseInteger(text, units);
  const isValid = value === null || (value >= range.min && value <= range.max);
  return isValid ? undefined : t('validation.range', { min: range.min, max: range.max });
}

/** Returns `value + step` limited to `range`. A missing value steps from the minimum. */
export function stepInteger(value: number | null, step: number, range: IntegerRange): number {
  const start = value === null || Number.isNaN(value) ? range.min : value;
  return Math.min(range.max, Math.max(range.min, start + step));
}
