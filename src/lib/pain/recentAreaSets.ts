import type { SqlReader } from '@/services/database';

import { defineJsonColumn, defineTable } from '../database/defineTable';
import type { PainEntry } from './painEntries';

export type AreaSet = Pick<PainEntry, 'bodyAreas' | 'sensations'>;

const AREA_SET_COUNT = 3;
/** Bounds the read in a diary that has had the same areas for years. */
const RECENT_ENTRY_COUNT = 300;

const areaSetView = defineTable<AreaSet>({
  name: 'pain_entries',
  columns: {
    bodyAreas: defineJsonColumn('body_areas'),
    sensations: defineJsonColumn('sensations'),
  },
});

/**
 * Returns up to three distinct sets of areas from the recent entries, latest first. Each has the
 * sensations of its latest entry. The order of the areas does not distinguish two sets.
 */
export async function listRecentAreaSets(reader: SqlReader): Promise<AreaSet[]> {
  // The condition is that of the partial index `pain_entries_with_details`.
  const entries = await areaSetView.list(
    reader,
    `WHERE body_areas != '[]' OR sensations != '[]'
     ORDER BY unixepoch(occurred_at) DESC, rowid DESC LIMIT ?`,
    [RECENT_ENTRY_COUNT],
  );
  const setsByKey = new Map<string, AreaSet>();
  for (const entry of entries) {
    const key = [...entry.bodyAreas].sort().join();
    if (key !== '' && !setsByKey.has(key)) setsByKey.set(key, entry);
  }
  return [...setsByKey.values()].slice(0, AREA_SET_COUNT);
}
