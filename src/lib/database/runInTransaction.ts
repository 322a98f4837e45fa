import type { SqlConnection, Transaction } from '@/services/database';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as SQLITE_FULL, and ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
