import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { DatabaseQuery } from '@/lib/queries/databaseQuery';

export type Prefetch = (
  queries: DatabaseQuery[],
  options?: { replacesCached: boolean },
) => Promise<void>;

/**
 * Returns a function that caches `queries` for `useDatabaseQuery`. Without `replacesCached` it keeps
 * even a stale result, which belongs to a hidden screen. It never rejects: a screen runs a failed
 * query again.
 */
export function usePrefetch(): Prefetch {
  const { database } = useServices();
  const client = useQueryClient();
  return useCallback(
    async (queries, options) => {
      const staleTime = options?.replacesCached ? 0 : 'static';
      await Promise.all(
        queries.map(({ key, read }) =>
          client.prefetchQuery({
            queryKey: key,
            queryFn: () => read(database),
            staleTime,
          }),
        ),
      );
    },
    [client, database],
  );
}
