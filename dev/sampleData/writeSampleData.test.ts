import { createTestDevice } from '../../test/support/createTestDevice';
import { NOW } from '../../test/support/records';
import { writeSampleData } from './writeSampleData';

async function writeTables(options) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const device = createTestDevice();
  await writeSampleData(device.services, { language: 'ja', dayCount: 30, ...options });
  return device.file.dumpTables();
}

it('writes the same entries on each run', async () => {
  const [first, second] = [await writeTables(), await writeTables()];
  expect(second.pain_entries).toEqual(first.pain_entries);
});

it('fills every table but the drafts', async () => {
  const emptyTables = Object.entries(await writeTables()).filter(([, rows]) => rows.length === 0);
  expect(emptyTables).toEqual([['drafts', []]]);
});
