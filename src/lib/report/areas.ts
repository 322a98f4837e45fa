import type { TFunction } from 'i18next';

import { type BodyAreaGroup, getBodyAreaLabel, groupBodyAreas } from '../pain/bodyAreaLabels';
import type { BodyArea } from '../pain/bodyRegions';
import type { BodyFigure } from '../pain/buildBodyFigureSvg';
import type { PainEntry } from '../pain/painEntries';
import { getLocalDate, type LocalDate } from '../time/timestamp';
import type { ReportDay } from './report';
import { calculatePainStatistics, type PainStatistics } from './statistics';

/** An entry has one score, which counts for each of its areas. */
export interface AreaStatistics extends BodyAreaGroup, PainStatistics {
  dayCount: number;
}

/** The entries that have the highest score of a period. */
export interface Peak {
  score: number;
  dates: LocalDate[];
  areas: BodyArea[];
}

function listAreas(entries: PainEntry[]): BodyArea[] {
  return [...new Set(entries.flatMap((entry) => entry.bodyAreas))];
}

function listEntryDates(entries: PainEntry[]): LocalDate[] {
  return [...new Set(entries.map((entry) => getLocalDate(entry.occurredAt)))];
}

function filterEntries(entries: PainEntry[], areas: BodyArea[]): PainEntry[] {
  return entries.filter((entry) => areas.some((area) => entry.bodyAreas.includes(area)));
}

/** Returns `days` with only the entries that have one of `areas`. */
export function filterDaysByAreas(days: ReportDay[], areas: BodyArea[]): ReportDay[] {
  return days.map((day) => {
    const entries = filterEntries(day.entries, areas);
    return { ...day, entries, pain: calculatePainStatistics(entries) };
  });
}

/**
 * Returns every recorded area, by days and then by highest score. Two sides share a row only when
 * they were always marked together, so each figure is exact.
 */
export function listAreaStatistics(t: TFunction, entries: PainEntry[]): AreaStatistics[] {
  function summarizeGroup(group: BodyAreaGroup): AreaStatistics {
    const groupEntries = filterEntries(entries, group.areas);
    const dayCount = listEntryDates(groupEntries).length;
    return { ...group, ...calculatePainStatistics(groupEntries), dayCount };
  }

  return groupBodyAreas(t, listAreas(entries))
    .flatMap((group) => {
      const merged = summarizeGroup(group);
      const sides = group.areas.map((area) =>
        summarizeGroup({ label: getBodyAreaLabel(t, area), areas: [area] }),
      );
      return sides.every((side) => side.entryCount === merged.entryCount) ? [merged] : sides;
    })
    .sort((a, b) => b.dayCount - a.dayCount || (b.highest ?? 0) - (a.highest ?? 0));
}

/** Returns null without entries. */
export function findPeak(entries: PainEntry[]): Peak | null {
  const score = calculatePainStatistics(entries).highest;
  if (score === null) return null;
  const peakEntries = entries.filter((entry) => entry.intensity === score);
  return { score, dates: listEntryDates(peakEntries), areas: listAreas(peakEntries) };
}

/** Colours each area of a body figure by its highest score. */
export function getScoreHighlights(
  statistics: AreaStatistics[],
  colors: { intensity: string[]; primary: string; text: string },
): Pick<BodyFigure, 'highlights' | 'highlightOutline'> {
  const areaColors = statistics.flatMap(({ areas, highest }) =>
    areas.map((area) => [area, colors.intensity[highest ?? 0] ?? colors.primary] as const),
  );
  return { highlights: new Map(areaColors), highlightOutline: colors.text };
}
