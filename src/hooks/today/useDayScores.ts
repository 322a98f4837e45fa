import { getLaterDatesQuery, getScoresQuery } from '@/lib/queries/sharedQueries';
import { addDaysToDate, type DateRange } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

/** The days that can be selected are today, the earlier ones, and the later ones with a record. */
export interface DayScores {
  /** `score` is the day's highest: null without an entry, undefined while loading or disabled. */
  getDay: (date: LocalDate) => { score: number | null | undefined; isDisabled: boolean };
  /** Returns the nearest selectable day after or before `date`, if there is one. */
  findAdjacentDate: (date: LocalDate, step: 1 | -1) => LocalDate | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export function useDayScores(range: DateRange): DayScores {
  const today = useToday();
  const scores = useDatabaseQuery(getScoresQuery(range));
  const { data: laterDates = [] } = useDatabaseQuery(getLaterDatesQuery(today));

  return {
    getDay(date) {
      const isDisabled = date > today && !laterDates.includes(date);
      const isKnown = scores.isSuccess && !isDisabled;
      return { isDisabled, score: isKnown ? (scores.data.get(date) ?? null) : undefined };
    },
    findAdjacentDate(date, step) {
      const adjacentDate = addDaysToDate(date, step);
      if (adjacentDate <= today) return adjacentDate;
      if (step === 1) return laterDates.find((laterDate) => laterDate > date);
      return laterDates.filter((laterDate) => laterDate < date).at(-1) ?? today;
    },
    hasFailed: scores.isError,
    retry: () => void scores.refetch(),
  };
}
