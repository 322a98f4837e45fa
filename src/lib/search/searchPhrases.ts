import { FILLER_WORDS, PAIN_WORDS, SIDE_WORDS } from '@content/searchVocabulary';

import { sanitizeText } from '../forms/text';
import { findAreas, getSide } from './areaMatching';
import type { SearchableOption } from './optionCatalog';
import { normalizeSearchText } from './searchText';

/** One word, or the words that together name a body area. */
export interface SearchPhrase {
  words: string[];
  /** The word for the area's side, such as "left". */
  sideWord?: string;
}

/** Longest first, so that 左右 is not read as 左. */
const SIDE = Object.values(SIDE_WORDS)
  .flat()
  .sort((first, second) => second.length - first.length)
  .join('|');
/** A body word with its side or a pain word attached: 左膝, 腰の右側, ひざの痛み, backache. */
const COMPOUND = new RegExp(
  `^(?:(${SIDE})の?)?(.+?)(?:の(${SIDE}))?(?:[のが]?(?:${PAIN_WORDS.join('|')}))?$`,
);

/** Occurs in some label by chance, as what remains of "Spain", "bother" or "earache" does. */
const SHORT_LATIN_FRAGMENT = /^[a-z]{1,3}$/;

function splitCompound(word: string, isArea: (name: string) => boolean): string[] {
  const [, leadingSide, name = word, trailingSide] = COMPOUND.exec(word) ?? [];
  if (getSide(word) || SHORT_LATIN_FRAGMENT.test(name) || !isArea(name)) return [word];
  const sideWord = leadingSide ?? trailingSide;
  return sideWord ? [sideWord, name] : [name];
}

/** Joins "lower" and "back", and leaves out the side words. Indexes refer to `words`. */
function joinAreaNames(
  words: string[],
  isArea: (name: string) => boolean,
): (SearchPhrase & { lastIndex: number })[] {
  const phrases: (SearchPhrase & { lastIndex: number })[] = [];
  words.forEach((word, lastIndex) => {
    if (getSide(word)) return;
    const previousWords = phrases.at(-1)?.words;
    if (previousWords && isArea([...previousWords, word].join(' '))) {
      phrases.splice(-1, 1, { words: [...previousWords, word], lastIndex });
    } else {
      phrases.push({ words: [word], lastIndex });
    }
  });
  return phrases;
}

function groupWords(words: string[], isArea: (name: string) => boolean): SearchPhrase[] {
  const phrases = joinAreaNames(words, isArea);
  const loneSides: SearchPhrase[] = [];
  // "knee left shoulder right" puts each side after its part, and "left knee" before it.
  const isSideAfterPart = getSide(words.at(-1) ?? '') !== undefined;

  words.forEach((word, index) => {
    if (!getSide(word)) return;
    const candidates = phrases.filter(
      (phrase) => !phrase.sideWord && isArea(phrase.words.join(' ')),
    );
    const previous = candidates.filter(({ lastIndex }) => lastIndex < index).at(-1);
    const next = candidates.find(({ lastIndex }) => lastIndex > index);
    const area = isSideAfterPart ? (previous ?? next) : (next ?? previous);
    if (area) area.sideWord = word;
    else loneSides.push({ words: [word] });
  });
  return [...phrases, ...loneSides];
}

/** Splits `input` into normalized phrases. Beside a body area, a word such as "pain" is dropped. */
export function parseSearchPhrases(input: string, catalog: SearchableOption[]): SearchPhrase[] {
  const isArea = (name: string): boolean => findAreas(name, catalog).length > 0;
  const words = normalizeSearchText(sanitizeText(input))
    .split(/\s+/)
    .filter(Boolean)
    .flatMap((word) => splitCompound(word, isArea));
  const keywords = words.filter((word) => ![...PAIN_WORDS, ...FILLER_WORDS].includes(word));
  return groupWords(keywords.some(isArea) ? keywords : words, isArea);
}
