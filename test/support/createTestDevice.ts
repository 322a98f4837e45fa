import { randomUUID } from 'node:crypto';

import { createDatabase } from '@/lib/database/createDatabase';
import { createClock } from '@/lib/time/createClock';

import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeDocuments } from '../../dev/fakes/fakeDocuments';
import { createFakePhotoPicker, createFakePhotoStorage } from '../../dev/fakes/fakePhotos';
import { createFakeReminders } from '../../dev/fakes/fakeReminders';
import { injectDatabaseFaults } from '../../dev/fakes/injectDatabaseFaults';
import { createOutcomes } from '../../dev/fakes/outcomes';
import { logError } from './loggedErrors';
import { createSqliteFile } from './sqliteFile';

/** The state that outlives the app's process, and the services over it. */
export function createTestDevice({ timeZone = 'Asia/Tokyo', databaseBytes } = {}) {
  const outcomes = createOutcomes();
  const file = createSqliteFile(databaseBytes);
  const photoFiles = {};
  const photoStorage = createFakePhotoStorage(outcomes, photoFiles, randomUUID);
  let currentProcess;

  /** Once the process that opened it has been killed, no call to the connection completes. */
  function openDatabase() {
    const owner = (currentProcess = {});
    const faultyFile = injectDatabaseFaults(file, outcomes);
    async function openConnection() {
      const connection = await faultyFile.openConnection();
      const methods = Object.entries(connection).map(([name, method]) => [
        name,
        (...parameters) =>
          currentProcess === owner ? method(...parameters) : new Promise(() => {}),
      ]);
      return Object.fromEntries(methods);
    }
    return createDatabase({ ...faultyFile, openConnection }, photoStorage.retainPhotos);
  }

  const device = {
    timeZone,
    outcomes,
    file,
    photoFiles,
    sharedPdfs: [],
    viewedAssets: [],
    isScreenReaderEnabled: false,
    services: undefined,
    restartProcess() {
      device.services = { ...device.services, database: openDatabase() };
    },
  };
  device.services = {
    database: openDatabase(),
    clock: createClock(() => device.timeZone),
    billing: createFakeBilling(outcomes),
    photoPicker: createFakePhotoPicker(outcomes),
    photoStorage,
    documents: createFakeDocuments(outcomes, {
      onSharePdf: (request) => device.sharedPdfs.push(request),
      onViewAsset: (assetModule) => device.viewedAssets.push(assetModule),
    }),
    reminders: createFakeReminders(outcomes),
    screenReader: { isEnabled: async () => device.isScreenReaderEnabled, moveFocus() {} },
    createId: randomUUID,
    logError,
    clearErrorLog() {},
    setNativeTheme() {},
  };
  return device;
}
