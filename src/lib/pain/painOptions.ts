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
type BuiltInCode = OptionGroup['codes'][number];
export type OptionCode = BuiltInCode | `custom_${string}`;

/** An option in the user's own words. */
export interface CustomOption {
  id: string;
  group: OptionGroupName;
  label: string;
  /** The editor no longer offers it. The entries that have it keep it. */
  removed: boolean;
}

export interface PainOption {
  group: OptionGroupName;
  code: OptionCode;
  /** Shown in the editor. */
  label: string;
  /** Shown everywhere else. */
  shortLabel: string;
  /** Both labels in every language. */
  spellings: string[];
  isRemoved: boolean;
}

function getLabels(
  language: Language,
  code: BuiltInCode,
): Pick<PainOption, 'label' | 'shortLabel'> {
  const { sensations, sensationsShort, contexts, factors } = STRINGS[language];
  const labels = { ...sensations, ...contexts, ...factors };
  return { label: labels[code], shortLabel: { ...labels, ...sensationsShort }[code] };
}

/** These codes are stored in users' databases, so their form never changes. */
export function getCustomCode(id: string): OptionCode {
  return `custom_${id}`;
}

/** Returns true for a built-in code of `group`, and for any code that has the form of a custom one. */
export function isOptionCode(group: OptionGroupName, value: unknown): value is OptionCode {
  return (
    (typeof value === 'string' && value.startsWith(getCustomCode(''))) ||
    OPTION_GROUPS.some(({ name, codes }) => name === group && codes.some((code) => code === value))
  );
}

/** Returns the options of every group in display order: the built-in ones, then the custom ones. */
export function listPainOptions(language: Language, customOptions: CustomOption[]): PainOption[] {
  return OPTION_GROUPS.flatMap(({ name, codes }) => [
    ...codes.map((code) => ({
      group: name,
      code,
      ...getLabels(language, code),
      spellings: LANGUAGES.flatMap((other) => Object.values(getLabels(other, code))),
      isRemoved: false,
    })),
    ...customOptions
      .filter(({ group }) => group === name)
      .map(({ id, label, removed }) => ({
        group: name,
        code: getCustomCode(id),
        label,
        shortLabel: label,
        spellings: [label],
        isRemoved: removed,
      })),
  ]);
}

/** Returns the short label of each of `codes` that is in `options`. */
export function listOptionLabels(options: PainOption[], codes: readonly OptionCode[]): string[] {
  return codes.flatMap((code) => options.find((option) => option.code === code)?.shortLabel ?? []);
}
