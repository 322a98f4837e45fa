import { KANJI_SPELLINGS } from '@content/kanjiSpellings';
import { CONTEXTS, FACTORS, SENSATIONS } from '@content/painOptions';
import type { TFunction } from 'i18next';

import { describeBodyAreas, getBodyAreaLabel, groupBodyAreas } from '../pain/bodyAreaLabels';
import { BODY_AREAS } from '../pain/bodyRegions';
import { buildSearchText } from './searchText';

/** An option that pain entries store as codes, and that users search for by its labels. */
export interface SearchableOption {
  column: 'body_areas' | 'sensations' | 'contexts' | 'factors';
  /** An entry has the option when it has all of these. Two codes are both sides of a part. */
  codes: string[];
  /** The labels in every language, normalized. */
  searchText: string;
  /** The label that a result displays, in the UI language. */
  label: string;
}

function spellInKanji(label: string): string {
  return Object.entries(KANJI_SPELLINGS).reduce(
    (text, [kana, kanji]) => text.replace(kana, kanji),
    label,
  );
}

/** `t` translates into the UI language, and `translators` into each supported language. */
export function buildOptionCatalog(t: TFunction, translators: TFunction[]): SearchableOption[] {
  function createOption(
    column: SearchableOption['column'],
    codes: string[],
    getLabel: (translate: TFunction) => string,
    label = getLabel(t),
  ): SearchableOption {
    const labels = translators.map(getLabel);
    const searchText = buildSearchText([...labels, ...labels.map(spellInKanji)]);
    return { column, codes, searchText, label };
  }

  const pairs = groupBodyAreas(t, BODY_AREAS).filter(({ areas }) => areas.length === 2);
  return [
    ...BODY_AREAS.map((area) =>
      createOption('body_areas', [area], (translate) => getBodyAreaLabel(translate, area)),
    ),
    ...pairs.map(({ areas }) =>
      createOption('body_areas', areas, (translate) => describeBodyAreas(translate, areas)),
    ),
    ...SENSATIONS.map((code) =>
      createOption(
        'sensations',
        [code],
        (translate) => translate(`sensations.${code}`),
        t(`sensationsShort.${code}`),
      ),
    ),
    ...CONTEXTS.map((code) =>
      createOption('contexts', [code], (translate) => translate(`contexts.${code}`)),
    ),
    ...FACTORS.map((code) =>
      createOption('factors', [code], (translate) => translate(`factors.${code}`)),
    ),
  ];
}
