import { createI18n } from '@/i18n/createI18n';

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
    // Each language composes a date or a time from its own choice of parts.
    .map(([key, text]) => [key, /^(date|time)Formats/.test(key) ? '' : text])
    .map(([key, text]) => [key.replace(/_other$/, ''), (text.match(/{{\w+/g) ?? []).sort()]);
  return Object.fromEntries(entries);
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholdersByKey(STRINGS.ja)).toEqual(listPlaceholdersByKey(STRINGS.en));
});

it('has no blank string', () => {
  expect(flattenStrings(STRINGS).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('counts in Japanese without Intl.PluralRules, which Hermes lacks', () => {
  const replacement = jest.replaceProperty(globalThis, 'Intl', { NumberFormat: Intl.NumberFormat });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const text = createI18n('ja').t('units.entries', { count: 1 });
  replacement.restore();
  consoleError.mockRestore();

  expect(text).toBe('1件');
});

it('uses no wording that explains, judges or advises', () => {
  const banned = /because|trigger|improve|worsen|should\b|recommend|[!！]|おすすめ|改善|悪化/i;
  const strings = flattenStrings({ ...STRINGS, QUESTION_EXAMPLES });
  expect(strings.filter(([, text]) => banned.test(text))).toEqual([]);
});
