import { QUESTION_EXAMPLES } from '../questionExamples';
import { STRINGS } from './index';

function flattenStrings(table, prefix = '') {
  return Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(table) {
  const entries = flattenStrings(table)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]);
  return Object.fromEntries(entries);
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholdersByKey(STRINGS.ja)).toEqual(listPlaceholdersByKey(STRINGS.en));
});

it('has no blank string', () => {
  expect(flattenStrings(STRINGS).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has no breaking space before a separator, which could then start a line', () => {
  expect(flattenStrings(STRINGS).filter(([, text]) => / [·・]/.test(text))).toEqual([]);
});

it.each([
  ['en', '1 entry'],
  ['ja', '1件'],
])('selects the plural form of %s on an engine without Intl.PluralRules', (language, expected) => {
  const replacement = jest.replaceProperty(globalThis, 'Intl', { NumberFormat: Intl.NumberFormat });
  jest.resetModules();
  const text = require('@/i18n/createI18n').createI18n(language).t('units.entries', { count: 1 });
  replacement.restore();

  expect(text).toBe(expected);
});

it('uses no wording that explains, judges or advises', () => {
  const banned = /because|trigger|improve|worsen|should\b|recommend|[!！]|おすすめ|改善|悪化/i;
  const strings = flattenStrings({ ...STRINGS, QUESTION_EXAMPLES });
  expect(strings.filter(([, text]) => banned.test(text))).toEqual([]);
});
