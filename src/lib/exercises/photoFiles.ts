import type { SqlReader } from '@/services/database';
import type { Services } from '@/services/services';

import { listDrafts } from '../drafts/drafts';
import { parseFields } from '../forms/parseFields';
import { EXERCISE_FORM_SCHEMAS } from './exerciseForm';
import { listAllPhotoPaths } from './exercisePhotos';

interface ImportResult {
  paths: string[];
  hasFailures: boolean;
}

/** Imports one photo at a time, because a decoded camera photo takes about 50 MB of memory. */
export async function importPhotos(
  { photoStorage, logError }: Services,
  uris: string[],
): Promise<ImportResult> {
  const paths: string[] = [];
  for (const uri of uris) {
    try {
      paths.push(await photoStorage.importPhoto(uri));
    } catch (error) {
      logError('importPhoto', error);
    }
  }
  // The next launch clears the cache again, so a failure here must not lose the imported photos.
  await photoStorage.clearCache().catch((error) => logError('clearPhotoCache', error));
  return { paths, hasFailures: paths.length < uris.length };
}

async function listDraftPhotoPaths(reader: SqlReader): Promise<string[]> {
  const drafts = await listDrafts(reader);
  return drafts.flatMap(
    (draft) => parseFields(EXERCISE_FORM_SCHEMAS, draft.values).photoPaths ?? [],
  );
}

/** Deletes the photo files that neither a row nor an exercise draft references. */
export async function deleteUnreferencedPhotos({
  database,
  photoStorage,
}: Pick<Services, 'database' | 'photoStorage'>): Promise<void> {
  // Files are listed first and rows last, so a photo that is being saved is never missed by both.
  const storedPaths = await photoStorage.listPaths();
  const referencedPaths = new Set([
    ...(await listDraftPhotoPaths(database)),
    ...(await listAllPhotoPaths(database)),
  ]);
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await photoStorage.deletePhoto(path);
  }
}
