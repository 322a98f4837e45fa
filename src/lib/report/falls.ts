import type { TFunction } from 'i18next';

import type { LocalDate } from '../time/timestamp';
import type { ReportDay } from './report';

export interface FallRecord {
  date: LocalDate;
  /** Null when the day has only a note about a fall. */
  count: number | null;
  note: string | null;
}

/** Returns the days with a fall or a note about one, oldest first. */
export function listFalls(days: ReportDay[]): FallRecord[] {
  return days.flatMap(({ date, summary }) =>
    summary?.falls || summary?.fallNote
      ? [{ date, count: summary.falls, note: summary.fallNote }]
      : [],
  );
}

export function describeFall(t: TFunction, { count, note }: FallRecord): string {
  return [count !== null && t('units.falls', { count }), note]
    .filter(Boolean)
    .join(t('common.detailSeparator'));
}
