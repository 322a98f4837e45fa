import type { SqlReader } from '@/services/database';

import type { DateRange } from '../time/calendar';
import type { LocalDate } from '../time/timestamp';
import type { Table } from './defineTable';

interface LogDefinition {
  parentTable: string;
  parentColumn: string;
  timeColumn: string;
}

/** A range applies to the local date, and includes both ends. */
interface LogQueries<Item> {
  listInRange: (reader: SqlReader, range: DateRange) => Promise<Item[]>;
  listByParent: (reader: SqlReader, parentId: string, range: DateRange) => Promise<Item[]>;
  listLatest: (reader: SqlReader, endDate: LocalDate) => Promise<Item[]>;
  count: (reader: SqlReader, parentId: string) => Promise<number>;
}

/**
 * Returns the reads of timestamped records that belong to a parent, such as an exercise's
 * completions. `table` needs an index on `local_date`, and one on `(parentColumn, local_date)`.
 */
export function defineLogQueries<Item>(
  table: Table<Item>,
  { parentTable, parentColumn, timeColumn }: LogDefinition,
): LogQueries<Item> {
  const oldestFirst = `ORDER BY local_date, unixepoch(${timeColumn}), rowid`;
  const newestFirst = `ORDER BY local_date DESC, unixepoch(${timeColumn}) DESC, rowid DESC`;

  return {
    listInRange: (reader, { startDate, endDate }) =>
      table.list(reader, `WHERE local_date BETWEEN ? AND ? ${oldestFirst}`, [startDate, endDate]),
    listByParent: (reader, parentId, { startDate, endDate }) =>
      table.list(
        reader,
        `WHERE ${parentColumn} = ? AND local_date BETWEEN ? AND ? ${oldestFirst}`,
        [parentId, startDate, endDate],
      ),
    listLatest: (reader, endDate) =>
      table.list(
        reader,
        `WHERE rowid IN (
           SELECT (
             SELECT rowid FROM ${table.name}
             WHERE ${parentColumn} = parent.id AND local_date <= ? ${newestFirst} LIMIT 1
           ) FROM ${parentTable} AS parent
         )`,
        [endDate],
      ),
    async count(reader, parentId) {
      const row = await reader.getFirstAsync<{ count: number }>(
        `SELECT count(*) AS count FROM ${table.name} WHERE ${parentColumn} = ?`,
        [parentId],
      );
      return row?.count ?? 0;
    },
  };
}
