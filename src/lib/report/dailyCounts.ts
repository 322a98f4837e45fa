import { getLocalDate, type LocalDate, type Timestamp } from '../time/timestamp';
import { calculateMean, sumValues } from './statistics';

/** The completions of one exercise, or the doses of one medicine. */
export interface DailyCounts {
  /** The date on which it was added or first recorded, whichever is earlier. */
  startDate: LocalDate;
  /** One count for each day of the report. Null before `startDate`. */
  dailyCounts: (number | null)[];
  totalCount: number;
  /** The number of days that have at least one. */
  doneDayCount: number;
  /** The mean of the days from `startDate` on. */
  dailyMean: number | null;
}

/** `parentIds` holds the exercise or medicine id of each record of that day. */
export function countByDay(
  days: { date: LocalDate; parentIds: string[] }[],
  parent: { id: string; createdAt: Timestamp },
  firstDates: ReadonlyMap<string, LocalDate | null>,
): DailyCounts {
  const addedDate = getLocalDate(parent.createdAt);
  const firstDate = firstDates.get(parent.id) ?? addedDate;
  const startDate = firstDate < addedDate ? firstDate : addedDate;
  const dailyCounts = days.map(({ date, parentIds }) =>
    date < startDate ? null : parentIds.filter((id) => id === parent.id).length,
  );
  const counts = dailyCounts.filter((count) => count !== null);

  return {
    startDate,
    dailyCounts,
    totalCount: sumValues(counts),
    doneDayCount: counts.filter((count) => count > 0).length,
    dailyMean: calculateMean(counts, 1),
  };
}
