import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import { createClock } from '@/lib/time/createClock';
import { logError } from '@/services/device/logError';
import type { Services } from '@/services/services';

import { createFakeDocuments } from './fakes/fakeDocuments';
import { createFakePhotoPicker, createFakePhotoStorage } from './fakes/fakePhotos';
import type { Outcomes } from './fakes/outcomes';

export function createBrowserServices(outcomes: Outcomes): Omit<Services, 'database' | 'billing'> {
  return {
    clock: createClock(),
    photoPicker: createFakePhotoPicker(outcomes),
    photoStorage: createFakePhotoStorage(outcomes, localStorage, randomUUID),
    documents: createFakeDocuments(outcomes, {
      onSharePdf: ({ html }) =>
        window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
      onShareAsset: (assetModule) => window.open(Asset.fromModule(assetModule).uri),
    }),
    screenReader: {
      isEnabled: async () => false,
      moveFocus: (view) => view.focus(),
    },
    createId: randomUUID,
    logError,
    setNativeTheme(preference) {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference;
    },
  };
}
