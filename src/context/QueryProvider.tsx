import {
  notifyManager,
  type Query,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@/services/services';

import { useServices } from './ServicesProvider';

// The default is a timer, which delays each result by up to a frame.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function createQueryClient({ logError }: Services): QueryClient {
  return new QueryClient({
    // Only the first element of a key is logged: the others can hold a search.
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logError(`query ${String(queryKey[0])}`, error),
    }),
    // The database is local, and only the app's own commits change it.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

async function refreshQueries(client: QueryClient): Promise<void> {
  const liveQueries = { predicate: (query: Query) => !query.meta?.isSnapshot };
  // An unused result would show a deleted record for a moment when it is next needed.
  client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  // Invalidation alone does not restart a first load, which may have read before the commit.
  await client.cancelQueries(liveQueries);
  await client.invalidateQueries(liveQueries);
}

/** Runs the reads that were disabled while their screen had no focus. */
function resumeQueries(client: QueryClient): Promise<void> {
  return client.refetchQueries(
    { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
}

/** Caches database reads, and refreshes them after each commit. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const navigation = useNavigationContainerRef();
  const [client] = useState(() => createQueryClient(services));

  useEffect(
    () => services.database.subscribe(() => void refreshQueries(client)),
    [services, client],
  );
  useEffect(
    () => navigation.addListener('state', () => void resumeQueries(client)),
    [navigation, client],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
