import type { Database, SqlConnection } from '@/services/database';

import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

/**
 * Wraps one connection in a queue. Reads join the queue too: on a shared connection they would
 * otherwise see the uncommitted rows of a running transaction.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const listeners = new Set<() => void>();
  let openedConnection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();
  let revision = 0;

  async function connect(): Promise<SqlConnection> {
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

  function enqueue<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      openedConnection ??= await connect();
      return task(openedConnection);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    open: () => enqueue(async () => undefined),
    getAllAsync: (sql, parameters) => enqueue((reader) => reader.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueue((reader) => reader.getFirstAsync(sql, parameters)),

    async runTransaction(task, { isSilent = false } = {}) {
      const result = await enqueue((connection) => runInTransaction(connection, task));
      if (!isSilent) {
        revision += 1;
        listeners.forEach((listener) => listener());
      }
      return result;
    },

    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
