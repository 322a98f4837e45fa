import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { listRecentAreaSets } from '@/lib/pain/recentAreaSets';
import { addDaysToDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { DAY_READS } from '@/lib/today/dayReads';
import type { SqlReader } from '@/services/database';

/** Lets the day that is shown use the database first. */
const PREFETCH_DELAY_MS = 500;

function prefetchQueries(client: QueryClient, reader: SqlReader, date: LocalDate): void {
  void client.prefetchQuery({
    queryKey: ['recentAreaSets'],
    queryFn: () => listRecentAreaSets(reader),
  });
  for (const day of [addDaysToDate(date, -1), addDaysToDate(date, 1)]) {
    for (const [name, read] of Object.entries(DAY_READS)) {
      void client.prefetchQuery<unknown>({
        queryKey: [name, day],
        queryFn: () => read(reader, day),
      });
    }
  }
}

/** Caches what the next tap on Today may need: the pain editor's choices and the adjacent days. */
export function useTodayPrefetch(date: LocalDate): void {
  const { database } = useServices();
  const client = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function schedulePrefetch(): void {
        clearTimeout(timer);
        timer = setTimeout(() => prefetchQueries(client, database, date), PREFETCH_DELAY_MS);
      }
      schedulePrefetch();
      // Each commit empties the cache.
      const unsubscribe = database.subscribe(schedulePrefetch);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    }, [client, database, date]),
  );
}
