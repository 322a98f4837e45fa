import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useServices } from '@/context/ServicesProvider';
import type { DatabaseQueryKey } from '@/lib/queries/databaseQuery';
import type { SqlReader } from '@/services/database';

const PAGE_SIZE = 50;

/** Like `useDatabaseQuery`, for a list that `fetchNextPage` extends by `PAGE_SIZE` rows. */
export function useDatabasePages<Row>(
  queryKey: DatabaseQueryKey,
  readPage: (reader: SqlReader, limit: number, offset: number) => Promise<Row[]>,
): UseInfiniteQueryResult<Row[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, PAGE_SIZE, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    enabled: useNavigation().isFocused,
  });
}
