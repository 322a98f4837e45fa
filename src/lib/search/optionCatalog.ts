import { KANJI_SPELLINGS } from '@content/kanjiSpellings';
import type { TFunction } from 'i18next';

import { describeBodyAreas, groupBodyAreas } from '../pain/bodyAreaLabels';
import { BODY_AREAS } from '../pain/bodyRegions';
import type { OptionGroupName, PainOption } from '../pain/painOptions';
import { buildSearchText } from './searchText';

/** An option that pain entries store as codes, and that users search for by its labels. */
export interface SearchableOption {
  column: 'body_areas' | OptionGroupName;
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

function buildLabelSearchText(labels: string[]): string {
  return buildSearchText([...labels, ...labels.map(spellInKanji)]);
}

/** `t` translates into the UI language, and `translators` into each supported language. */
export function buildOptionCatalog(
  t: TFunction,
  translators: TFunction[],
  options: PainOption[],
): SearchableOption[] {
  const areaPairs = groupBodyAreas(t, BODY_AREAS)
    .map(({ areas }) => areas)
    .filter((areas) => areas.length === 2);

  return [
    ...[...BODY_AREAS.map((area) => [area]), ...areaPairs].map((codes) => ({
      column: 'body_areas' as const,
      codes,
      searchText: buildLabelSearchText(translators.map((other) => describeBodyAreas(other, codes))),
      label: describeBodyAreas(t, codes),
    })),
    ...options.map(({ group, code, spellings, shortLabel }) => ({
      column: group,
      codes: [code],
      searchText: buildLabelSearchText(spellings),
      label: shortLabel,
    })),
  ];
}
