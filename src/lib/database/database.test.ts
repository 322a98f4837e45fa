import { createTestDevice } from '../../../test/support/createTestDevice';
import { createEntry, createSummary, storeRecords } from '../../../test/support/records';
import { createSqliteFile } from '../../../test/support/sqliteFile';
import { getPainEntry, savePainEntries } from '../pain/painEntries';
import { isDeleteConfirmation } from './deleteAllData';
import { migrateDatabase } from './migrate';

it.each([
  { entries: [createEntry({ intensity: 11 })] },
  { entries: [createEntry({ intensity: 1.5 })] },
  { entries: [createEntry({ occurredAt: 'yesterday' })] },
  { summaries: [createSummary({ fatigue: -1 })] },
  { summaries: [createSummary({ steps: 200_001 })] },
  { summaries: [createSummary({ date: '10 January' })] },
])('rejects out-of-range record %#', async (records) => {
  await expect(storeRecords(createTestDevice(), records)).rejects.toThrow(
    /constraint|cannot store/,
  );
});

it('stores SQL in user text literally', async () => {
  const device = createTestDevice();
  const entry = createEntry({ note: `'); DROP TABLE pain_entries; -- "?"` });
  await storeRecords(device, { entries: [entry] });
  expect(await getPainEntry(device.services.database, entry.id)).toEqual(entry);
});

it('hides an uncommitted row from a concurrent read', async () => {
  const { database } = createTestDevice().services;
  const entry = createEntry();
  let concurrentRead;
  const failingWrite = database.runTransaction(async (transaction) => {
    await savePainEntries(transaction, [entry]);
    concurrentRead = getPainEntry(database, entry.id);
    await new Promise(setImmediate);
    throw new Error('Injected failure');
  });

  await expect(failingWrite).rejects.toThrow('Injected failure');
  expect(await concurrentRead).toBeNull();
});

it('notifies listeners of a commit', async () => {
  const { database } = createTestDevice().services;
  const listener = jest.fn();
  database.subscribe(listener);
  await database.runTransaction(async () => undefined);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('rolls back a failed migration and keeps the earlier ones', async () => {
  const file = createSqliteFile();
  const connection = await file.openConnection();
  const migrations = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INVALID'];

  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('syntax error');
  expect(file.dumpTables()).toEqual({ first: [] });
  expect(await connection.getFirstAsync('PRAGMA user_version', [])).toEqual({ user_version: 1 });
});

it.each(['DELETE', ' delete ', 'ＤＥＬＥＴＥ', '削除', 'さくじょ', 'サクジョ', 'ｻｸｼﾞｮ'])(
  'accepts %p as the confirmation word',
  (input) => {
    expect(isDeleteConfirmation(input)).toBe(true);
  },
);

it.each(['', 'del', 'do not delete'])('refuses %p as the confirmation word', (input) => {
  expect(isDeleteConfirmation(input)).toBe(false);
});
