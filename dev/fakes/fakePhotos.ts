import type { PhotoPicker, PhotoStorage } from '@/services/photos';

import { getSamplePhotoUri } from '../sampleData/samplePhotos';
import { type Outcomes, simulateOutcome } from './outcomes';

const PHOTO_PATH_PATTERN = /^photos\/[^/]+$/;

export function createFakePhotoPicker(outcomes: Outcomes): PhotoPicker {
  let pickedCount = 0;

  return {
    async pickPhotos() {
      await simulateOutcome('photoPicker', outcomes.photoPicker);
      if (outcomes.photoPicker === 'cancel') return { status: 'cancelled' };
      if (outcomes.photoPicker === 'deny') return { status: 'denied' };
      const length = outcomes.photoPicker === 'pickEleven' ? 11 : 1;
      return {
        status: 'picked',
        uris: Array.from({ length }, () => getSamplePhotoUri(pickedCount++)),
      };
    },
  };
}

/** `files` maps a path to a data URI. The browser preview passes `localStorage`. */
export function createFakePhotoStorage(
  outcomes: Outcomes,
  files: Record<string, string>,
  createId: () => string,
): PhotoStorage {
  const accessFiles = (): Promise<void> => simulateOutcome('files', outcomes.files);
  const listKeys = (pattern: RegExp): string[] =>
    Object.keys(files).filter((key) => pattern.test(key));

  return {
    async importPhoto(uri) {
      await accessFiles();
      const path = `photos/${createId()}.jpg`;
      files[path] = uri;
      return path;
    },
    getUri: (path) => files[path] ?? 'data:image/jpeg;base64,',
    async listPaths() {
      await accessFiles();
      return listKeys(PHOTO_PATH_PATTERN);
    },
    async retainPhotos() {
      for (const path of listKeys(PHOTO_PATH_PATTERN)) {
        await accessFiles();
        files[path.replace('photos/', 'photos/retained/')] = files[path] ?? '';
        delete files[path];
      }
    },
    async deleteAllPhotos() {
      await accessFiles();
      for (const path of listKeys(/^photos\//)) delete files[path];
    },
    async deletePhoto(path) {
      await accessFiles();
      delete files[path];
    },
    clearCache: accessFiles,
  };
}
