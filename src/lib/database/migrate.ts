import type { SqlConnection } from '@/services/database';

import { runInTransaction } from './runInTransaction';
import { MARK_VACUUM_DUE_SQL } from './vacuum';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version ${schemaVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Returns 0 for a new or zero-byte file. */
export async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Applies each pending migration in its own transaction. Never modifies a newer database. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }

  for (let version = schemaVersion; version < migrations.length; version += 1) {
    await runInTransaction(connection, (transaction) =>
      transaction.execAsync(
        `${migrations[version]}; PRAGMA user_version = ${version + 1}; ${MARK_VACUUM_DUE_SQL}`,
      ),
    );
  }
}
