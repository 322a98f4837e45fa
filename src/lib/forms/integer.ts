import type { TFunction } from 'i18next';

export interface IntegerRange {
  min: number;
  max: number;
}

/** Digits, optionally in groups of three. Japanese keyboards type the comma as `、`. */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([,、 ]\d{3})+)$/;

/** Returns null for blank text, and NaN for text that is not a non-negative integer. */
export function parseInteger(text: string): number | null {
  const normalized = text.normalize('NFKC').trim();
  if (normalized === '') return null;
  return INTEGER_PATTERN.test(normalized) ? Number(normalized.replace(/\D/g, '')) : NaN;
}

/** Returns an error message unless `text` is blank or an integer within `range`. */
export function validateInteger(
  t: TFunction,
  text: string,
  range: IntegerRange,
): string | undefined {
  const value = parseInteger(text);
  const isValid = value === null || (value >= range.min && value <= range.max);
  return isValid ? undefined : t('validation.range', { min: range.min, max: range.max });
}

/** Returns `value + step` limited to `range`. A missing value steps from the minimum. */
export function stepInteger(value: number | null, step: number, range: IntegerRange): number {
  const start = value === null || Number.isNaN(value) ? range.min : value;
  return Math.min(range.max, Math.max(range.min, start + step));
}
