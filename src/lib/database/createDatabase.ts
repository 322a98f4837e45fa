import type { Database, DatabaseFile, SqlConnection } from '@/services/database';

import { getSchemaVersion, migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';
import { markVacuumDueIfChanged, trackChangedRows, vacuumIfDue } from './vacuum';

async function openAndMigrate(
  file: DatabaseFile,
  beforeCreate: () => Promise<void>,
): Promise<SqlConnection> {
  const connection = await file.openConnection();
  try {
    // temp_store keeps VACUUM's copy of the records out of a temporary file.
    await connection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY',
    );
    if ((await getSchemaVersion(connection)) === 0) await beforeCreate();
    await migrateDatabase(connection, MIGRATIONS);
    await trackChangedRows(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/**
 * Runs one call at a time on one connection: a read during a transaction would see uncommitted
 * rows, and concurrent statements can fail on Android. `beforeCreate` runs when `file` has no
 * schema, and runs again at the next attempt if it or the first migration does not complete.
 */
export function createDatabase(file: DatabaseFile, beforeCreate: () => Promise<void>): Database {
  const listeners = new Set<() => void>();
  let openConnection: SqlConnection | null = null;
  let lastTaskSettled: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTaskSettled.then(task);
    lastTaskSettled = Promise.allSettled([result]);
    return result;
  }

  async function getConnection(): Promise<SqlConnection> {
    openConnection ??= await openAndMigrate(file, beforeCreate);
    return openConnection;
  }

  function enqueueQuery<Result>(
    query: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(() => getConnection().then(query));
  }

  async function recreateFile(): Promise<void> {
    const previousConnection = openConnection;
    openConnection = null;
    await previousConnection?.closeAsync();
    await file.deleteFile();
    await getConnection();
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    open: () => enqueueQuery(async () => undefined),
    getAllAsync: (sql, parameters) => enqueueQuery((reader) => reader.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) =>
      enqueueQuery((reader) => reader.getFirstAsync(sql, parameters)),

    async runTransaction(task) {
      const result = await enqueueQuery((connection) =>
        runInTransaction(connection, async (transaction) => {
          const taskResult = await task(transaction);
          await markVacuumDueIfChanged(transaction);
          return taskResult;
        }),
      );
      notifyListeners();
      return result;
    },

    async vacuumIfNeeded() {
      // Lets a write that the same event starts, such as a draft's, enter the queue first.
      await lastTaskSettled;
      await enqueueQuery(vacuumIfDue);
    },

    // The records can be gone even when it rejects.
    replaceFile: () => enqueueTask(recreateFile).finally(notifyListeners),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
