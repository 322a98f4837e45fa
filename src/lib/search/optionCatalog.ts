import { EXAMPLE_TEXTS } from '@content/questionExamples';
import type { TFunction } from 'i18next';

import { describeBodyAreas, groupBodyAreas } from '../pain/bodyAreaLabels';
import { BODY_AREAS } from '../pain/bodyRegions';
import type { OptionGroupName, PainOption } from '../pain/painOptions';
import { buildSearchText } from './searchText';

/** Something that a record stores without its text, and that users search for by its labels. */
export interface SearchableOption {
  /** A code column of pain entries, a summary's falls, or a starred example question. */
  kind: 'body_areas' | OptionGroupName | 'falls' | 'example';
  /** A record has the option when it has all of these. Two codes are both sides of a part. */
  codes: string[];
  /** The labels in every language, normalized. */
  searchText: string;
  /** The label that a result highlights, in the UI language. */
  label: string;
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
      kind: 'body_areas' as const,
      codes,
      searchText: buildSearchText(translators.map((other) => describeBodyAreas(other, codes))),
      label: describeBodyAreas(t, codes),
    })),
    ...options.map(({ group, code, spellings, shortLabel }) => ({
      kind: group,
      codes: [code],
      searchText: buildSearchText(spellings),
      label: shortLabel,
    })),
    ...[...EXAMPLE_TEXTS].map(([id, texts]) => ({
      kind: 'example' as const,
      codes: [id],
      searchText: buildSearchText(Object.values(texts)),
      label: '',
    })),
  ];
}
