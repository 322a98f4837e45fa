import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { getDayQueries } from '@/lib/queries/dayQueries';
import { getReportQuery, RECENT_AREA_SETS_QUERY } from '@/lib/queries/sharedQueries';
import { FREE_REPORT_DAY_COUNT } from '@/lib/report/report';
import { addDaysToDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import { usePrefetch } from '../database/usePrefetch';

/** Lets the day that is shown use the database first. */
const PREFETCH_DELAY_MS = 500;

/** Caches what the next tap on Today may need: the editor's choices, the adjacent days, the Report. */
export function useTodayPrefetch(date: LocalDate): void {
  const { database, logError } = useServices();
  const today = useToday();
  const prefetch = usePrefetch();

  useFocusEffect(
    useCallback(() => {
      function prefetchNextScreens(): void {
        void prefetch([
          RECENT_AREA_SETS_QUERY,
          ...Object.values(getDayQueries(addDaysToDate(date, -1))),
          ...Object.values(getDayQueries(addDaysToDate(date, 1))),
          getReportQuery(today, FREE_REPORT_DAY_COUNT, logError),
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
    }, [prefetch, database, logError, date, today]),
  );
}
