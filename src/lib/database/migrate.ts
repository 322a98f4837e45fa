import type { SqlConnection } from '@/services/database';

import { runInTransaction } from './runInTransaction';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version ${schemaVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. Never modifies a newer database. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }

  for (let version = schemaVersion; version < migrations.length; version += 1) {
    await runInTransaction(connection, (transaction) =>
      transaction.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
