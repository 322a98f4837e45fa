import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { SqlReader } from '@/services/database';

export type Query<Data> = (reader: SqlReader) => Promise<Data>;

type QueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined }
  | { status: 'loaded'; data: Data };

export type QueryResult<Data> = QueryState<Data> & { retry: () => void };

interface QueryOptions {
  /** Reads once and ignores later writes. For editors, which own their values after loading. */
  isSnapshot?: boolean;
  /** Keeps returning the data of the previous query until the new one has loaded. */
  keepsPreviousData?: boolean;
}

/**
 * Runs `query`, which must be memoized, and reruns it after each write. A screen without focus
 * defers the rerun until it has focus again, so that hidden tabs do not slow down a save.
 */
export function useQuery<Data>(
  query: Query<Data>,
  { isSnapshot = false, keepsPreviousData = false }: QueryOptions = {},
): QueryResult<Data> {
  const { database } = useServices();
  const [latest, setLatest] = useState<{ query: Query<Data>; state: QueryState<Data> }>();
  const lastRun = useRef<{ query: Query<Data>; revision: number }>(null);

  const runQuery = useCallback(async () => {
    const run = { query, revision: database.getRevision() };
    lastRun.current = run;
    const state = await query(database).then(
      (data): QueryState<Data> => ({ status: 'loaded', data }),
      (): QueryState<Data> => ({ status: 'failed' }),
    );
    if (lastRun.current === run) setLatest({ query, state });
  }, [database, query]);

  useFocusEffect(
    useCallback(() => {
      const isOutdated = !isSnapshot && lastRun.current?.revision !== database.getRevision();
      if (lastRun.current?.query !== query || isOutdated) void runQuery();
      return isSnapshot ? undefined : database.subscribe(runQuery);
    }, [database, isSnapshot, query, runQuery]),
  );

  const isUsable = latest && (latest.query === query || keepsPreviousData);
  return { ...(isUsable ? latest.state : { status: 'loading' }), retry: runQuery };
}
