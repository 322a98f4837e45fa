import type { PainEntry } from './painEntries';
import { listOptionLabels, OPTION_GROUPS, type OptionGroup, type PainOption } from './painOptions';

/** Returns the labels of the options that `entry` has in `group`, followed by the free text. */
export function listGroupLabels(
  options: PainOption[],
  entry: PainEntry,
  group: OptionGroup,
): string[] {
  const labels = listOptionLabels(options, entry[group.name]);
  const otherText = group.otherField && entry[group.otherField];
  return otherText ? [...labels, otherText] : labels;
}

export function listDetailLabels(options: PainOption[], entry: PainEntry): string[] {
  return OPTION_GROUPS.flatMap((group) => listGroupLabels(options, entry, group));
}
