import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Appearance } from 'react-native';

import { createDatabase } from '@/lib/database/createDatabase';
import { createClock } from '@/lib/time/createClock';

import type { Services } from '../services';
import { createDocuments } from './documents';
import { logError } from './logError';
import { openConnection } from './openConnection';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { createStoreBilling } from './storeBilling';

export function createDeviceServices(): Services {
  return {
    database: createDatabase(openConnection),
    clock: createClock(),
    billing: createStoreBilling(),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
    documents: createDocuments(),
    screenReader: {
      isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    },
    createId: randomUUID,
    logError,
    setNativeTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  };
}
