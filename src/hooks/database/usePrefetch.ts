import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { DatabaseQuery } from '@/lib/queries/databaseQuery';

export type Prefetch = (queries: DatabaseQuery[]) => Promise<void>;

/**
 * Returns a function that caches `queries` for `useDatabaseQuery`, skipping those that are current.
 * It never rejects: the screen that needs a failed query runs it again and shows the error.
 */
export function usePrefetch(): Prefetch {
  const { database } = useServices();
  const client = useQueryClient();
  return useCallback(
    async (queries) => {
      await Promise.all(
        queries.map(({ key, read }) =>
          client.prefetchQuery({ queryKey: key, queryFn: () => read(database) }),
        ),
      );
    },
    [client, database],
  );
}
