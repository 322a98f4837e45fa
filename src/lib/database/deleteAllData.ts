import type { Services } from '@/services/services';

import { normalizeSearchText } from '../search/searchText';

const CONFIRMATION_WORDS = ['delete', '削除', 'さくじょ'];

export function isDeleteConfirmation(input: string): boolean {
  return CONFIRMATION_WORDS.includes(normalizeSearchText(input).trim());
}

/** Deletes every record, draft and file, and keeps the settings. Safe to repeat after a failure. */
export async function deleteAllData(services: Services): Promise<void> {
  // Photos go first: those that an interruption left beside a new database would be retained.
  await services.photoStorage.deleteAllPhotos();
  await services.database.replaceFile();
  await services.photoStorage.clearCache();
  await services.documents.deleteTemporaryFiles();
  services.clearErrorLog();
}
