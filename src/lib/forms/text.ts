import type { TFunction } from 'i18next';

export const NAME_LIMIT = 200;
export const TEXT_LIMIT = 10_000;

const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
/** U+2800 is the blank Braille pattern, which has none of these properties. */
const INVISIBLE_TEXT = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/**
 * Trims `text` and removes what SQLite cannot bind: NUL and unpaired surrogates. Text without a
 * visible character becomes empty.
 */
export function sanitizeText(text: string): string {
  if (INVISIBLE_TEXT.test(text)) return '';
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PAIR_OR_HALF, (match) => (match.length === 2 ? match : '\uFFFD'))
    .trim();
}

export function parseOptionalText(text: string): string | null {
  return sanitizeText(text) || null;
}

/** Counts the code points that would be stored, so an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(sanitizeText(text)).length;
}

/** Returns an error message when `text` has more than `limit` characters. */
export function validateLength(t: TFunction, text: string, limit: number): string | undefined {
  const length = countCharacters(text);
  return length > limit ? t('validation.tooLong', { limit, length }) : undefined;
}

/** Returns `blankMessage` for blank text, and otherwise the result of `validateLength`. */
export function validateRequiredText(
  t: TFunction,
  text: string,
  limit: number,
  blankMessage: string,
): string | undefined {
  return sanitizeText(text) === '' ? blankMessage : validateLength(t, text, limit);
}
