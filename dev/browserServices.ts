import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createClock } from '@/lib/time/createClock';
import type { DatabaseFile } from '@/services/database';
import { DATABASE_NAME } from '@/services/device/databaseFile';
import type { Services } from '@/services/services';

import { createFakeDocuments } from './fakes/fakeDocuments';
import { createFakePhotoPicker, createFakePhotoStorage } from './fakes/fakePhotos';
import type { Outcomes } from './fakes/outcomes';

export function createBrowserDatabaseFile(): DatabaseFile {
  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
  };
}

export function createBrowserServices(
  outcomes: Outcomes,
): Omit<Services, 'database' | 'billing' | 'reminders'> {
  return {
    clock: createClock(),
    photoPicker: createFakePhotoPicker(outcomes),
    photoStorage: createFakePhotoStorage(outcomes, localStorage, randomUUID),
    documents: createFakeDocuments(outcomes, {
      onSharePdf: ({ html }) =>
        window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
      onViewAsset: (assetModule) => window.open(Asset.fromModule(assetModule).uri),
    }),
    screenReader: {
      isEnabled: async () => false,
      moveFocus: (view) => view.focus(),
    },
    createId: randomUUID,
    logError: (operation, error) => console.error(`${operation} failed`, error),
    clearErrorLog: () => console.clear(),
    setNativeTheme(preference) {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference;
    },
  };
}
