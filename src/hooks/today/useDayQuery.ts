import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { addDaysToDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { DAY_READS, type DaySections } from '@/lib/today/dayReads';

import { useDatabaseQuery } from '../database/useDatabaseQuery';

/** Lets the day that is shown, and a save that has just ended, use the database first. */
const PREFETCH_DELAY_MS = 500;

export function useDayQuery<Name extends keyof DaySections>(
  name: Name,
  date: LocalDate,
): UseQueryResult<DaySections[Name]> {
  return useDatabaseQuery([name, date], (reader) => DAY_READS[name](reader, date));
}

/** Caches the days before and after `date`, so that stepping to one shows it in a single render. */
export function useAdjacentDayPrefetch(date: LocalDate): void {
  const { database } = useServices();
  const client = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        for (const day of [addDaysToDate(date, -1), addDaysToDate(date, 1)]) {
          for (const [name, read] of Object.entries(DAY_READS)) {
            void client.prefetchQuery<unknown>({
              queryKey: [name, day],
              queryFn: () => read(database, day),
            });
          }
        }
      }, PREFETCH_DELAY_MS);
      return () => clearTimeout(timer);
    }, [client, database, date]),
  );
}
