import { normalizeSearchText } from './searchText';

/** One character with the marks that normalization merges into it, such as half-width ｶﾞ. */
const CHARACTER = /[\s\S][\uDC00-\uDFFF\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/g;
const EXCERPT_LENGTH = 160;
const EXCERPT_LEAD_LENGTH = 30;

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Returns, for each of `characters`, whether it is part of an occurrence of one of `words`. */
function markMatches(characters: string[], words: string[]): boolean[] {
  const normalizedCharacters = characters.map(normalizeSearchText);
  const normalizedText = normalizedCharacters.join('');
  const sourceIndexes = normalizedCharacters.flatMap((normalized, index) =>
    Array<number>(normalized.length).fill(index),
  );

  const marks = characters.map(() => false);
  for (const word of words) {
    let start = normalizedText.indexOf(word);
    while (start !== -1) {
      for (const index of sourceIndexes.slice(start, start + word.length)) marks[index] = true;
      start = normalizedText.indexOf(word, start + word.length);
    }
  }
  return marks;
}

/**
 * Splits `text` into matching and other spans. `words` must be normalized and not empty. A long
 * text is reduced to an excerpt that starts shortly before its first match.
 */
export function highlightMatches(text: string, words: string[]): TextSpan[] {
  const characters = text.match(CHARACTER) ?? [];
  const marks = markMatches(characters, words);
  const isLong = characters.length > EXCERPT_LENGTH;
  const start = isLong ? Math.max(0, marks.indexOf(true) - EXCERPT_LEAD_LENGTH) : 0;
  const end = Math.min(characters.length, start + EXCERPT_LENGTH);

  const spans: TextSpan[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(start, end).forEach((character, offset) => {
    const isMatch = marks[start + offset] ?? false;
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) lastSpan.text += character;
    else spans.push({ text: character, isMatch });
  });
  return end < characters.length ? [...spans, { text: '…', isMatch: false }] : spans;
}
