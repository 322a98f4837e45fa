import type { PainEntry } from '../pain/painEntries';
import type { OptionGroupName, PainOption } from '../pain/painOptions';

export interface Frequency {
  label: string;
  entryCount: number;
}

/** Returns the recorded options of `group`, most recorded first. */
export function listFrequentOptions(
  options: PainOption[],
  entries: PainEntry[],
  group: OptionGroupName,
): Frequency[] {
  return options
    .filter((option) => option.group === group)
    .map(({ code, shortLabel }) => ({
      label: shortLabel,
      entryCount: entries.filter((entry) => entry[group].includes(code)).length,
    }))
    .filter(({ entryCount }) => entryCount > 0)
    .sort((a, b) => b.entryCount - a.entryCount);
}

/** Returns the first `limit` of the sorted `frequencies`, and any that tie with the last of those. */
export function takeWithTies(frequencies: Frequency[], limit: number): Frequency[] {
  const minEntryCount = frequencies[limit - 1]?.entryCount ?? 0;
  return frequencies.filter(({ entryCount }) => entryCount >= minEntryCount);
}
