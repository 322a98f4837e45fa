import { t } from '../../../test/support/records';
import { parseOptionalText, sanitizeText, validateLength, validateRequiredText } from './text';

it('removes NUL, which would truncate the text on iOS', () => {
  expect(sanitizeText('a\0b')).toBe('ab');
});

it('replaces an unpaired surrogate and keeps a pair', () => {
  expect(sanitizeText('\uD83D 😀')).toBe('\uFFFD 😀');
});

it('parses full-width whitespace as null', () => {
  expect(parseOptionalText('　\n ')).toBeNull();
});

it('counts an emoji as one character', () => {
  expect(validateLength(t, '😀'.repeat(200), 200)).toBeUndefined();
});

it('names the limit and the length of an oversized text', () => {
  expect(validateLength(t, 'a'.repeat(201), 200)).toMatch(/limit is 200 .* has 201/);
});

it.each(['\u200B', '\u200D \u2060', '\u3164', '\uFE0F', '\u2800'])(
  'refuses the invisible name %j as blank',
  (name) => {
    expect(validateRequiredText(t, name, 200, 'Blank')).toBe('Blank');
  },
);

it('keeps the zero-width joiner of an emoji', () => {
  expect(sanitizeText('👩\u200D⚕️')).toBe('👩\u200D⚕️');
});
