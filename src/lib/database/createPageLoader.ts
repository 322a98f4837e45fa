import type { Database, SqlReader } from '@/services/database';

export const PAGE_SIZE = 50;

export type PageQuery<Row> = (reader: SqlReader, limit: number, offset: number) => Promise<Row[]>;

export interface PagedRows<Row> {
  rows: Row[];
  pageCount: number;
  hasMore: boolean;
}

/** Returns a function that loads the first `pageCount` pages, reading each once per revision. */
export function createPageLoader<Row>(
  database: Database,
  pageQuery: PageQuery<Row>,
): (pageCount: number) => Promise<PagedRows<Row>> {
  let cache = { revision: database.getRevision(), pages: [] as Row[][] };

  return async (pageCount) => {
    const revision = database.getRevision();
    if (cache.revision !== revision) cache = { revision, pages: [] };

    const { pages } = cache;
    for (let index = 0; index < pageCount; index += 1) {
      pages[index] ??= await pageQuery(database, PAGE_SIZE, index * PAGE_SIZE);
    }
    const rows = pages.slice(0, pageCount).flat();
    return { rows, pageCount, hasMore: rows.length === pageCount * PAGE_SIZE };
  };
}
