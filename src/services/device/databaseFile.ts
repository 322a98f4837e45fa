import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '../database';
import { deleteIfExists } from './deleteIfExists';

/** expo-sqlite's default. Never deleted: on iOS this directory carries the backup-exclusion flag. */
const DIRECTORY_NAME = 'SQLite';
export const DATABASE_NAME = 'anbai.db';

export function createDatabaseFile(): DatabaseFile {
  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    // expo-sqlite's deleteDatabaseAsync leaves the journal, and rejects when the file is missing.
    async deleteFile() {
      for (const name of [DATABASE_NAME, `${DATABASE_NAME}-journal`]) {
        deleteIfExists(new File(Paths.document, DIRECTORY_NAME, name));
      }
    },
  };
}
