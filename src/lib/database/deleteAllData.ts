import type { Services } from '@/services/services';

import { deleteUnreferencedPhotos } from '../exercises/photoFiles';
import { normalizeSearchText } from '../search/searchText';

const CONFIRMATION_WORDS = ['delete', '削除', 'さくじょ'];

export function isDeleteConfirmation(input: string): boolean {
  return CONFIRMATION_WORDS.includes(normalizeSearchText(input).trim());
}

/** Deletes every record, draft and file, and keeps the settings. Safe to repeat after a failure. */
export async function deleteAllData(services: Services): Promise<void> {
  await services.database.runTransaction(async (transaction) => {
    const tables = await transaction.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
      [],
    );
    // With secure_delete on, SQLite overwrites the deleted content in the file.
    await transaction.execAsync(tables.map(({ name }) => `DELETE FROM ${name};`).join(''));
  });
  await deleteUnreferencedPhotos(services);
  await services.photoStorage.clearCache();
  await services.documents.deleteTemporaryFiles();
}
