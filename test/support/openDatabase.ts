import { createTestDevice } from './createTestDevice';
import { storeRecords } from './records';

/** Returns a new database that holds `records`. */
export async function openDatabase(records = {}) {
  const device = createTestDevice();
  await storeRecords(device, records);
  return device.services.database;
}
