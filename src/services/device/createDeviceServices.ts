import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Appearance } from 'react-native';

import { createDatabase } from '@/lib/database/createDatabase';
import { createClock } from '@/lib/time/createClock';

import type { Services } from '../services';
import { createDatabaseFile } from './databaseFile';
import { createDocuments } from './documents';
import { clearErrorLog, logError } from './errorLog';
import { createLocalReminders } from './localReminders';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { createStoreBilling } from './storeBilling';

export function createDeviceServices(): Services {
  const clock = createClock();
  const photoStorage = createPhotoStorage();

  return {
    // Photos beside a database without a schema have lost their rows, and would be cleaned up.
    database: createDatabase(createDatabaseFile(), photoStorage.retainPhotos),
    clock,
    billing: createStoreBilling(logError),
    photoPicker: createPhotoPicker(),
    photoStorage,
    documents: createDocuments(logError),
    reminders: createLocalReminders(clock),
    screenReader: {
      isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    },
    createId: randomUUID,
    logError,
    clearErrorLog,
    setNativeTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  };
}
