import { getHighestIntensities } from '@/lib/pain/painEntries';
import type { DateRange } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { getLastSelectableDate } from '@/lib/today/dayRecords';
import { useToday } from '@/stores/dateStore';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

export interface DayScores {
  /** `score` is the day's highest: null without an entry, undefined while loading or disabled. */
  getDay: (date: LocalDate) => { score: number | null | undefined; isDisabled: boolean };
  lastSelectableDate: LocalDate;
  hasFailed: boolean;
  retry: () => void;
}

export function useDayScores({ startDate, endDate }: DateRange): DayScores {
  const today = useToday();
  const { data, isError, refetch } = useDatabaseQuery(
    ['dayScores', startDate, endDate, today],
    (reader) =>
      Promise.all([
        getHighestIntensities(reader, { startDate, endDate }),
        getLastSelectableDate(reader, today),
      ]),
  );

  const [scores, lastSelectableDate = today] = data ?? [];

  return {
    getDay(date) {
      const isDisabled = date > lastSelectableDate;
      return {
        isDisabled,
        score: scores && !isDisabled ? (scores.get(date) ?? null) : undefined,
      };
    },
    lastSelectableDate,
    hasFailed: isError,
    retry: () => void refetch(),
  };
}
