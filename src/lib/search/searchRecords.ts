import type { SqlReader } from '@/services/database';

import { buildSearchCondition } from './searchConditions';
import {
  type HitLabels,
  SEARCH_SOURCES,
  type SearchHit,
  type SearchSource,
  type SearchType,
} from './searchSources';
import type { SearchTerm } from './searchTerms';

export interface SearchGroup {
  type: SearchType;
  hits: SearchHit[];
  /** Includes the matches beyond `hits`. */
  totalCount: number;
}

export interface SearchRequest extends HitLabels {
  terms: SearchTerm[];
  /** Returns how many hits of `type` to load. */
  getLimit: (type: SearchType) => number;
}

async function searchGroup(
  reader: SqlReader,
  { terms, getLimit, ...labels }: SearchRequest,
  type: SearchType,
): Promise<SearchGroup> {
  const { table, order, optionKinds = [], listHits }: SearchSource = SEARCH_SOURCES[type];
  const { sql, parameters } = buildSearchCondition(terms, optionKinds);
  const limit = getLimit(type);
  const hits = await listHits({
    ...labels,
    reader,
    table,
    clauses: `WHERE ${sql} ORDER BY ${order} LIMIT ?`,
    parameters: [...parameters, limit],
  });
  // A page that is not full has already scanned the whole table.
  if (hits.length < limit) return { type, hits, totalCount: hits.length };

  const row = await reader.getFirstAsync<{ count: number }>(
    `SELECT count(*) AS count FROM ${table} WHERE ${sql}`,
    parameters,
  );
  return { type, hits, totalCount: row?.count ?? 0 };
}

/** Returns the groups that have hits, each newest first. */
export async function searchRecords(
  reader: SqlReader,
  request: SearchRequest,
): Promise<SearchGroup[]> {
  if (request.terms.length === 0) return [];

  const types = Object.keys(SEARCH_SOURCES) as SearchType[];
  const groups = await Promise.all(types.map((type) => searchGroup(reader, request, type)));
  return groups.filter(({ hits }) => hits.length > 0);
}
