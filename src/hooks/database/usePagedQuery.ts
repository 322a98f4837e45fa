import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { createPageLoader, type PagedRows, type PageQuery } from '@/lib/database/createPageLoader';

import { type QueryResult, useQuery } from './useQuery';

/** Like `useQuery`, for a list that `loadMore` extends by one page. `pageQuery` must be memoized. */
export function usePagedQuery<Row>(
  pageQuery: PageQuery<Row>,
): QueryResult<PagedRows<Row>> & { loadMore: () => void } {
  const { database } = useServices();
  const [pageCount, setPageCount] = useState(1);
  const loadPages = useMemo(() => createPageLoader(database, pageQuery), [database, pageQuery]);
  const result = useQuery(
    useCallback(() => loadPages(pageCount), [loadPages, pageCount]),
    { keepsPreviousData: true },
  );

  function loadMore(): void {
    if (result.data?.hasMore) setPageCount(result.data.pageCount + 1);
  }

  return { ...result, loadMore };
}
