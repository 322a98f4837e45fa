import { useCallback } from 'react';

import { getHighestIntensities } from '@/lib/pain/painEntries';
import type { DateRange } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { getLastSelectableDate } from '@/lib/today/dayRecords';
import type { SqlReader } from '@/services/database';
import { useToday } from '@/stores/dateStore';

import { useQuery } from './useQuery';

export interface DayScores {
  /** Returns the highest score of `date`: null without an entry, undefined while unknown. */
  getScore: (date: LocalDate) => number | null | undefined;
  lastSelectableDate: LocalDate;
  hasFailed: boolean;
  retry: () => void;
}

export function useDayScores({ startDate, endDate }: DateRange): DayScores {
  const today = useToday();
  const { data, status, retry } = useQuery(
    useCallback(
      async (reader: SqlReader) => ({
        scores: await getHighestIntensities(reader, { startDate, endDate }),
        lastSelectableDate: await getLastSelectableDate(reader, today),
      }),
      [startDate, endDate, today],
    ),
  );

  return {
    getScore: (date) => data && (data.scores.get(date) ?? null),
    lastSelectableDate: data?.lastSelectableDate ?? today,
    hasFailed: status === 'failed',
    retry,
  };
}
