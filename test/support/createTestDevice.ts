import { randomUUID } from 'node:crypto';

import { createDatabase } from '@/lib/database/createDatabase';
import { createClock } from '@/lib/time/createClock';

import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeDocuments } from '../../dev/fakes/fakeDocuments';
import { createFakePhotoPicker, createFakePhotoStorage } from '../../dev/fakes/fakePhotos';
import { injectDatabaseFaults } from '../../dev/fakes/injectDatabaseFaults';
import { createOutcomes } from '../../dev/fakes/outcomes';
import { logError } from './loggedErrors';
import { createSqliteFile } from './sqliteFile';

/** The state that outlives the app's process, and the services over it. */
export function createTestDevice({ timeZone = 'Asia/Tokyo', databaseBytes = undefined } = {}) {
  const outcomes = createOutcomes();
  const file = createSqliteFile(databaseBytes);
  let currentProcess;

  /** Once the process that opened it has been killed, no call to the connection completes. */
  function openDatabase() {
    const owner = (currentProcess = {});
    return createDatabase(async () => {
      const connection = await injectDatabaseFaults(file.openConnection, outcomes)();
      const methods = Object.entries(connection).map(([name, method]) => [
        name,
        (...parameters) =>
          currentProcess === owner ? method(...parameters) : new Promise(() => {}),
      ]);
      return Object.fromEntries(methods);
    });
  }

  const device = {
    timeZone,
    outcomes,
    file,
    photoFiles: {},
    sharedPdfs: [],
    sharedAssetNames: [],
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
    photoStorage: createFakePhotoStorage(outcomes, device.photoFiles, randomUUID),
    documents: createFakeDocuments(outcomes, {
      onSharePdf: (request) => device.sharedPdfs.push(request),
      onShareAsset: (_, fileName) => device.sharedAssetNames.push(fileName),
    }),
    screenReader: { isEnabled: async () => device.isScreenReaderEnabled, moveFocus() {} },
    createId: randomUUID,
    logError,
    setNativeTheme() {},
  };
  return device;
}
