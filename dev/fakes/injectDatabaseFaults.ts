import type { SqlConnection } from '@/services/database';

import { type Outcomes, simulateOutcome } from './outcomes';

/** Wraps a real connection so that it fails or hangs as `outcomes.database` says. */
export function injectDatabaseFaults(
  openConnection: () => Promise<SqlConnection>,
  outcomes: Outcomes,
): () => Promise<SqlConnection> {
  function simulateFault(fault: Outcomes['database']): Promise<void> {
    return simulateOutcome('database', outcomes.database === fault ? 'fail' : outcomes.database);
  }

  return async () => {
    await simulateFault('failOpen');
    const connection = await openConnection();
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
  };
}
