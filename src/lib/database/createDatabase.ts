import type { Database, SqlConnection } from '@/services/database';

import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

async function openAndMigrate(
  openConnection: () => Promise<SqlConnection>,
): Promise<SqlConnection> {
  const connection = await openConnection();
  try {
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function waitUntilSettled(...promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

/**
 * Wraps one connection in a queue. A transaction runs alone, because a read on the same connection
 * would see its uncommitted rows. Reads overlap each other.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const listeners = new Set<() => void>();
  let connectionPromise: Promise<SqlConnection> | null = null;
  let writesSettled = Promise.resolve();
  let tasksSettled = Promise.resolve();

  function getConnection(): Promise<SqlConnection> {
    connectionPromise ??= openAndMigrate(openConnection).catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  function enqueueRead<Result>(task: Task<Result>): Promise<Result> {
    const result = writesSettled.then(getConnection).then(task);
    tasksSettled = waitUntilSettled(tasksSettled, result);
    return result;
  }

  function enqueueWrite<Result>(task: Task<Result>): Promise<Result> {
    const result = tasksSettled.then(getConnection).then(task);
    tasksSettled = waitUntilSettled(result);
    writesSettled = tasksSettled;
    return result;
  }

  return {
    open: () => enqueueRead(async () => undefined),
    getAllAsync: (sql, parameters) => enqueueRead((reader) => reader.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) =>
      enqueueRead((reader) => reader.getFirstAsync(sql, parameters)),

    async runTransaction(task) {
      const result = await enqueueWrite((connection) => runInTransaction(connection, task));

      listeners.forEach((listener) => listener());
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
