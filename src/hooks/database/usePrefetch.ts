import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { DatabaseQuery } from '@/lib/queries/databaseQuery';

export type Prefetch = (queries: DatabaseQuery[]) => Promise<void>;

/**
 * Returns a function that caches `queries` for `useDatabaseQuery`. It skips a stale result, which
 * belongs to a hidden screen. It never rejects: a screen runs a failed query again.
 */
export function usePrefetch(): Prefetch {
  const { database } = useServices();
  const client = useQueryClient();
  return useCallback(
    async (queries) => {
      await Promise.all(
        queries.map(({ key, read }) =>
          client.prefetchQuery({
            queryKey: key,
            queryFn: () => read(database),
            staleTime: 'static',
          }),
        ),
      );
    },
    [client, database],
  );
}
