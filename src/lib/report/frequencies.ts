import type { TFunction } from 'i18next';

import { getBodyAreaLabel, groupBodyAreas } from '../pain/bodyAreaLabels';
import { type BodyArea, WHOLE_BODY } from '../pain/bodyRegions';
import type { PainEntry } from '../pain/painEntries';
import { listOptionLabels, type OptionGroupName, type PainOption } from '../pain/painOptions';

const MIN_OPACITY = 0.3;

export interface Frequency {
  label: string;
  entryCount: number;
}

function countCodes<Code>(codeLists: Code[][]): Map<Code, number> {
  const counts = new Map<Code, number>();
  for (const code of codeLists.flat()) counts.set(code, (counts.get(code) ?? 0) + 1);
  return counts;
}

function takeMostFrequent(frequencies: Frequency[], limit: number): Frequency[] {
  return frequencies.sort((a, b) => b.entryCount - a.entryCount).slice(0, limit);
}

function countRegions(entries: PainEntry[]): Map<BodyArea, number> {
  const counts = countCodes(entries.map((entry) => entry.bodyAreas));
  counts.delete(WHOLE_BODY);
  return counts;
}

/** Returns the shading of the frequency map: 1 for the most recorded region. */
export function getRegionOpacities(entries: PainEntry[]): Map<BodyArea, number> {
  const counts = countRegions(entries);
  const maxCount = Math.max(...counts.values());
  return new Map(
    [...counts].map(([area, count]) => [
      area,
      MIN_OPACITY + (1 - MIN_OPACITY) * (count / maxCount),
    ]),
  );
}

/**
 * Returns up to `limit` regions, most recorded first, followed by "Whole body" if it was recorded.
 * Two sides share a line only when they were always marked together, so each count is exact.
 */
export function listFrequentAreas(t: TFunction, entries: PainEntry[], limit: number): Frequency[] {
  const countEntriesWith = (areas: BodyArea[]): number =>
    entries.filter((entry) => areas.every((area) => entry.bodyAreas.includes(area))).length;
  const describeArea = (area: BodyArea): Frequency => ({
    label: getBodyAreaLabel(t, area),
    entryCount: countEntriesWith([area]),
  });

  const regions = groupBodyAreas(t, [...countRegions(entries).keys()]).flatMap((group) => {
    const sides = group.areas.map(describeArea);
    const entryCount = countEntriesWith(group.areas);
    const isAlwaysTogether = sides.every((side) => side.entryCount === entryCount);
    return isAlwaysTogether ? [{ label: group.label, entryCount }] : sides;
  });
  return [...takeMostFrequent(regions, limit), describeArea(WHOLE_BODY)].filter(
    ({ entryCount }) => entryCount > 0,
  );
}

/** Returns up to `limit` options of `group`, most recorded first. */
export function listFrequentOptions(
  options: PainOption[],
  entries: PainEntry[],
  group: OptionGroupName,
  limit: number,
): Frequency[] {
  const counts = countCodes(entries.map((entry) => entry[group]));
  const frequencies = [...counts].flatMap(([code, entryCount]) =>
    listOptionLabels(options, [code]).map((label) => ({ label, entryCount })),
  );
  return takeMostFrequent(frequencies, limit);
}
