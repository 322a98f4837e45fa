import type { PhotoStorage } from '@/services/photos';
import type { Services } from '@/services/services';

import { listDrafts, saveDraft } from '../database/drafts';
import type { ExerciseForm } from './exerciseForm';
import { listAllPhotoPaths } from './exercisePhotos';

interface ImportResult {
  paths: string[];
  hasFailures: boolean;
}

/** Imports one photo at a time, because a decoded camera photo takes about 50 MB of memory. */
export async function importPhotos(storage: PhotoStorage, uris: string[]): Promise<ImportResult> {
  const paths: string[] = [];
  for (const uri of uris) {
    const path = await storage.importPhoto(uri).catch(() => null);
    if (path !== null) paths.push(path);
  }
  // The next launch clears the cache again, so a failure here must not lose the imported photos.
  await storage.clearCache().catch(() => undefined);
  return { paths, hasFailures: paths.length < uris.length };
}

/** Deletes the photo files that neither a row nor an exercise draft references. */
export async function deleteUnreferencedPhotos({
  database,
  photoStorage,
}: Pick<Services, 'database' | 'photoStorage'>): Promise<void> {
  // Files are listed first and rows last, so a photo that is being saved is never missed by both.
  const storedPaths = await photoStorage.listPaths();
  const drafts = await listDrafts<ExerciseForm>(database, 'exercise');
  const referencedPaths = new Set([
    ...drafts.flatMap((draft) => draft.values.photoPaths),
    ...(await listAllPhotoPaths(database)),
  ]);
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await photoStorage.deletePhoto(path);
  }
}

/**
 * Adds the photos picked while Android had destroyed the app to the latest exercise draft, which
 * the editor writes just before it opens the picker.
 */
export async function recoverPendingPhotos(
  { database, photoPicker, photoStorage }: Services,
  photoLimit: number,
): Promise<void> {
  const uris = await photoPicker.recoverPendingUris();
  const [draft] = await listDrafts<ExerciseForm>(database, 'exercise');
  const remainingCount = draft ? Math.max(0, photoLimit - draft.values.photoPaths.length) : 0;
  const { paths } = await importPhotos(photoStorage, uris.slice(0, remainingCount));
  if (!draft || paths.length === 0) return;

  const values = { ...draft.values, photoPaths: [...draft.values.photoPaths, ...paths] };
  await database.runTransaction((transaction) => saveDraft(transaction, draft.key, values), {
    isSilent: true,
  });
}
