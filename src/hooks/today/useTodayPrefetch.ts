import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { getDayQueries } from '@/lib/queries/dayQueries';
import { RECENT_AREA_SETS_QUERY } from '@/lib/queries/sharedQueries';
import { addDaysToDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';

import { usePrefetch } from '../database/usePrefetch';

/** Lets the day that is shown use the database first. */
const PREFETCH_DELAY_MS = 500;

/** Caches what the next tap on Today may need: the pain editor's choices and the adjacent days. */
export function useTodayPrefetch(date: LocalDate): void {
  const { database } = useServices();
  const prefetch = usePrefetch();

  useFocusEffect(
    useCallback(() => {
      function prefetchNextScreens(): void {
        void prefetch([
          RECENT_AREA_SETS_QUERY,
          ...Object.values(getDayQueries(addDaysToDate(date, -1))),
          ...Object.values(getDayQueries(addDaysToDate(date, 1))),
        ]);
      }

      let timer: ReturnType<typeof setTimeout>;
      function schedulePrefetch(): void {
        clearTimeout(timer);
        timer = setTimeout(prefetchNextScreens, PREFETCH_DELAY_MS);
      }

      schedulePrefetch();
      // Each commit empties the cache.
      const unsubscribe = database.subscribe(schedulePrefetch);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    }, [prefetch, database, date]),
  );
}
