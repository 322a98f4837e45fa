import { BODY_WORDS, SIDE_WORDS } from '@content/searchVocabulary';

import type { SearchableOption } from './optionCatalog';
import { listSpellings } from './spellings';

type Side = keyof typeof SIDE_WORDS;

const SIDE_IN_LABEL = /(left|right|both) /g;

export function getSide(word: string): Side | undefined {
  return (Object.keys(SIDE_WORDS) as Side[]).find((side) => SIDE_WORDS[side].includes(word));
}

function getPart(area: string): string {
  return area.replace(/_(left|right)$/, '');
}

/** Returns the areas, of either side, that `name` means: "knee", "back of knee" or 膝. */
export function findAreas(name: string, catalog: SearchableOption[]): SearchableOption[] {
  const spellings = listSpellings(name);
  const areas = catalog.filter(({ kind }) => kind === 'body_areas');
  const bodyWord = BODY_WORDS.find(({ words }) => words.some((word) => spellings.includes(word)));
  if (bodyWord) {
    return areas.filter(({ codes }) =>
      codes.every((code) => bodyWord.parts.includes(getPart(code))),
    );
  }
  return areas.filter(({ searchText }) => {
    const labels = searchText.replace(SIDE_IN_LABEL, '');
    return spellings.some((spelling) => labels.includes(spelling));
  });
}

/** An area on the midline, such as the neck, is on every side. */
export function isOnSide({ codes }: SearchableOption, side: Side): boolean {
  if (codes.length === 2) return side === 'both';
  return codes.every((code) => code.endsWith(`_${side}`) || code === getPart(code));
}
