import type { TFunction } from 'i18next';

import type { DaySummary } from '../summary/daySummaries';
import { joinDetails } from '../text/joinDetails';
import type { Formatter } from '../time/createFormatter';
import type { LocalDate } from '../time/timestamp';
import type { ReportDay } from './report';
import { sumValues } from './statistics';

/** A day's falls, or its difficulties. */
export interface Incident {
  date: LocalDate;
  /** Null for a difficulty, and 0 for a note about a fall that did not happen. */
  fallCount: number | null;
  note: string | null;
}

/** A note about a fall that has no count is one fall. */
function getFallCount(summary: DaySummary | null): number | null {
  return summary?.falls ?? (summary?.fallNote ? 1 : null);
}

/** Returns null when no day says whether there was a fall. */
export function countFalls(days: ReportDay[]): number | null {
  const counts = days.flatMap(({ summary }) => getFallCount(summary) ?? []);
  return counts.length === 0 ? null : sumValues(counts);
}

export function isFall({ fallCount }: Incident): boolean {
  return fallCount !== null && fallCount > 0;
}

/** Returns the falls, newest first, followed by the other notes, newest first. */
export function listIncidents(days: ReportDay[]): Incident[] {
  const incidents = [...days].reverse().flatMap(({ date, summary }): Incident[] => [
    { date, fallCount: getFallCount(summary), note: summary?.fallNote ?? null },
    { date, fallCount: null, note: summary?.difficulties ?? null },
  ]);
  return [
    ...incidents.filter(isFall),
    ...incidents.filter((incident) => !isFall(incident) && incident.note !== null),
  ];
}

/** Returns a heading such as "Jan 3 · 1 fall". */
export function getIncidentTitle(
  t: TFunction,
  { formatDate }: Formatter,
  { date, fallCount }: Incident,
): string {
  const falls = fallCount !== null && t('units.falls', { count: fallCount });
  return joinDetails(t, [formatDate(date, 'short'), falls]);
}
