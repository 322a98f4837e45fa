import { CONTEXTS, FACTORS, SENSATIONS } from '@content/painOptions';
import { type Language, LANGUAGES, STRINGS } from '@content/strings';

/** `name` is the group's field in a pain entry and its column. `otherField` holds its free text. */
export const OPTION_GROUPS = [
  { name: 'sensations', codes: SENSATIONS, otherField: null },
  { name: 'contexts', codes: CONTEXTS, otherField: 'contextOther' },
  { name: 'factors', codes: FACTORS, otherField: 'factorOther' },
] as const;

export type OptionGroup = (typeof OPTION_GROUPS)[number];
export type OptionGroupName = OptionGroup['name'];
export type OptionCode = OptionGroup['codes'][number];

export interface PainOption {
  group: OptionGroupName;
  code: OptionCode;
  /** Shown in the editor. */
  label: string;
  /** Shown everywhere else. */
  shortLabel: string;
  /** Both labels in every language. */
  spellings: string[];
}

function getLabels(language: Language, code: OptionCode): Pick<PainOption, 'label' | 'shortLabel'> {
  const { sensations, sensationsShort, contexts, factors } = STRINGS[language];
  const labels = { ...sensations, ...contexts, ...factors };
  return { label: labels[code], shortLabel: { ...labels, ...sensationsShort }[code] };
}

/** Returns the options of every group, in display order. */
export function listPainOptions(language: Language): PainOption[] {
  return OPTION_GROUPS.flatMap(({ name, codes }) =>
    codes.map((code) => ({
      group: name,
      code,
      ...getLabels(language, code),
      spellings: LANGUAGES.flatMap((other) => Object.values(getLabels(other, code))),
    })),
  );
}

/** Returns the short label of each of `codes` that is in `options`. */
export function listOptionLabels(options: PainOption[], codes: readonly OptionCode[]): string[] {
  return codes.flatMap((code) => options.find((option) => option.code === code)?.shortLabel ?? []);
}
