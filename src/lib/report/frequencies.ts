import type { TFunction } from 'i18next';

import { getBodyAreaLabel, groupBodyAreas } from '../pain/bodyAreaLabels';
import { type BodyArea, WHOLE_BODY } from '../pain/bodyRegions';
import type { PainEntry } from '../pain/painEntries';

const MIN_OPACITY = 0.3;

export interface Frequency {
  label: string;
  entryCount: number;
}

export const OPTION_GROUPS = ['sensations', 'contexts', 'factors'] as const;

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
  t: TFunction,
  entries: PainEntry[],
  group: (typeof OPTION_GROUPS)[number],
  limit: number,
): Frequency[] {
  function rankCodes<Code>(codeLists: Code[][], getLabel: (code: Code) => string): Frequency[] {
    const counts = [...countCodes(codeLists)];
    return takeMostFrequent(
      counts.map(([code, entryCount]) => ({ label: getLabel(code), entryCount })),
      limit,
    );
  }

  switch (group) {
    case 'sensations':
      return rankCodes(
        entries.map((entry) => entry.sensations),
        (code) => t(`sensationsShort.${code}`),
      );
    case 'contexts':
      return rankCodes(
        entries.map((entry) => entry.contexts),
        (code) => t(`contexts.${code}`),
      );
    case 'factors':
      return rankCodes(
        entries.map((entry) => entry.factors),
        (code) => t(`factors.${code}`),
      );
  }
}
