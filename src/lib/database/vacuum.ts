import type { SqlConnection, Transaction } from '@/services/database';

// secure_delete misses the copies of a row that page rebalancing leaves behind, and VACUUM removes
// them. Whether one is due is kept in the header's application_id, which commits with the change.

/** The default value, so that a file that was never vacuumed is due as well. */
const VACUUM_DUE = 0;
const VACUUM_DONE = 1;

export const MARK_VACUUM_DUE_SQL = `PRAGMA application_id = ${VACUUM_DUE}`;

/** Makes each update or deletion on `connection` add a row to the in-memory `changed_rows`. */
export async function trackChangedRows(connection: SqlConnection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    [],
  );
  const triggers = tables.flatMap(({ name }) =>
    ['UPDATE', 'DELETE'].map(
      (event) => `CREATE TEMP TRIGGER track_${event}_${name} AFTER ${event} ON main.${name}
        BEGIN INSERT INTO changed_rows VALUES (NULL); END;`,
    ),
  );
  // REPLACE fires the DELETE trigger only with recursive_triggers.
  await connection.execAsync(
    `PRAGMA recursive_triggers = ON; CREATE TEMP TABLE changed_rows (unused); ${triggers.join('')}`,
  );
}

/** Call it last in a transaction on a connection that `trackChangedRows` has prepared. */
export async function markVacuumDueIfChanged(transaction: Transaction): Promise<void> {
  const { changes } = await transaction.runAsync('DELETE FROM changed_rows', []);
  if (changes > 0) await transaction.execAsync(MARK_VACUUM_DUE_SQL);
}

export async function vacuumIfDue(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ application_id: number }>(
    'PRAGMA application_id',
    [],
  );
  if (row?.application_id === VACUUM_DONE) return;
  await connection.execAsync(`VACUUM; PRAGMA application_id = ${VACUUM_DONE}`);
}
