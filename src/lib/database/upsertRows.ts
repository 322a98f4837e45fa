import type { SqlValue, Transaction } from '@/services/database';

/** Column values by column name. The names are interpolated into SQL and must be constants. */
export type TableRow = Record<string, SqlValue>;

/** Inserts `rows`, or updates them in place so that dependent rows are not cascaded away. */
export async function upsertRows(
  transaction: Transaction,
  table: string,
  rows: TableRow[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.keys(firstRow);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  await transaction.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}
     ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    rows.flatMap((row) => columns.map((name) => row[name] ?? null)),
  );
}
