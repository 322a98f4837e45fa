import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../database';

export function openConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('anbai.db');
}
