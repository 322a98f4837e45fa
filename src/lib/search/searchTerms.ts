import { BODY_WORDS, FALL_WORDS } from '@content/searchVocabulary';

import { findAreas, getSide, isOnSide } from './areaMatching';
import type { SearchableOption } from './optionCatalog';
import { parseSearchPhrases, type SearchPhrase } from './searchPhrases';
import { normalizeSearchText } from './searchText';
import { listSpellings } from './spellings';

/** A record matches when its text has every word, in any spelling, or when it has any option. */
export interface SearchTerm {
  spellingsByWord: string[][];
  options: SearchableOption[];
}

const FALLS_OPTION: SearchableOption = { kind: 'falls', codes: [], searchText: '', label: '' };

function createTerm({ words, sideWord }: SearchPhrase, catalog: SearchableOption[]): SearchTerm {
  const name = words.join(' ');
  const spellingsByWord = (sideWord ? [sideWord, ...words] : words).map(listSpellings);
  const hasEveryWord = ({ searchText }: SearchableOption): boolean =>
    spellingsByWord.every((spellings) => spellings.some((word) => searchText.includes(word)));

  if (getSide(name)) return { spellingsByWord, options: catalog.filter(hasEveryWord) };

  const side = sideWord && getSide(sideWord);
  // 足 means the foot, and not the factor 寝不足.
  const isBodyWord = BODY_WORDS.some((bodyWord) => bodyWord.words.includes(name));
  const otherOptions = catalog.filter(({ kind }) =>
    isBodyWord ? kind === 'example' : kind !== 'body_areas',
  );
  const options = [
    ...findAreas(name, catalog).filter((area) => !side || isOnSide(area, side)),
    ...otherOptions.filter(hasEveryWord),
    ...(FALL_WORDS.includes(name) ? [FALLS_OPTION] : []),
  ];
  return { spellingsByWord, options };
}

export function parseSearchTerms(input: string, catalog: SearchableOption[]): SearchTerm[] {
  return parseSearchPhrases(input, catalog).map((phrase) => createTerm(phrase, catalog));
}

/** Returns the words, and the displayed labels of the options found through another word. */
export function listHighlightWords(terms: SearchTerm[]): string[] {
  return terms.flatMap(({ spellingsByWord, options }) => {
    // On its own, the side of "right knee" would also mark the right hip.
    const words = spellingsByWord
      .flat()
      .filter((word) => spellingsByWord.length === 1 || !getSide(word));
    const labels = options.flatMap((option) =>
      option === FALLS_OPTION ? FALL_WORDS : [normalizeSearchText(option.label)],
    );
    const isMarked = (label: string): boolean =>
      spellingsByWord.length === 1 && words.some((word) => label.includes(word));
    return [...words, ...labels.filter((label) => label !== '' && !isMarked(label))];
  });
}
