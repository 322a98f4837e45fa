import type { DatabaseFile, SqlConnection } from '@/services/database';

import { type Outcomes, simulateOutcome } from './outcomes';

/** Wraps a real file so that its connection fails or hangs as `outcomes.database` says. */
export function injectDatabaseFaults(file: DatabaseFile, outcomes: Outcomes): DatabaseFile {
  function simulateFault(fault: Outcomes['database']): Promise<void> {
    return simulateOutcome('database', outcomes.database === fault ? 'fail' : outcomes.database);
  }

  async function openConnection(): Promise<SqlConnection> {
    await simulateFault('failOpen');
    const connection = await file.openConnection();
    return {
      getAllAsync: (sql, parameters) =>
        simulateFault('failReads').then(() => connection.getAllAsync(sql, parameters)),
      getFirstAsync: (sql, parameters) =>
        simulateFault('failReads').then(() => connection.getFirstAsync(sql, parameters)),
      runAsync: (sql, parameters) =>
        simulateFault('failWrites').then(() => connection.runAsync(sql, parameters)),
      async execAsync(sql) {
        if (sql === 'COMMIT') await simulateFault('failWrites');
        await connection.execAsync(sql);
      },
      closeAsync: () => connection.closeAsync(),
    };
  }

  return { openConnection, deleteFile: () => file.deleteFile() };
}
