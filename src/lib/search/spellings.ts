import { KANJI_BY_READING, SPELLING_GROUPS } from '@content/searchVocabulary';

function applySpellingGroup(word: string, group: string[]): string[] {
  const typed = group.find((spelling) => word.includes(spelling));
  return typed ? group.map((spelling) => word.replaceAll(typed, spelling)) : [word];
}

/** Returns `word`, which must be normalized, and its other common spellings. */
export function listSpellings(word: string): string[] {
  // One group at a time: their combinations would multiply with the length of the word.
  const spellings = [
    ...new Set([word, ...SPELLING_GROUPS.flatMap((group) => applySpellingGroup(word, group))]),
  ];
  const kanji = KANJI_BY_READING.get(word);
  return kanji ? [...spellings, kanji] : spellings;
}
