import { createTestDevice } from '../../../test/support/createTestDevice';
import { createEntry, createSummary, storeRecords } from '../../../test/support/records';
import { createSqliteFile } from '../../../test/support/sqliteFile';
import { getPainEntry, savePainEntries } from '../pain/painEntries';
import { createDatabase } from './createDatabase';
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

it('runs one read at a time', async () => {
  const file = createSqliteFile();
  const connection = await file.openConnection();
  const database = createDatabase({ ...file, openConnection: async () => connection }, jest.fn());
  await database.open();
  const events = [];
  connection.getAllAsync = async (sql) => {
    events.push(`start ${sql}`);
    await new Promise(setImmediate);
    events.push(`end ${sql}`);
  };

  await Promise.all([database.getAllAsync('1', []), database.getAllAsync('2', [])]);
  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

it('creates no schema until beforeCreate has succeeded', async () => {
  const file = createSqliteFile();
  const database = createDatabase(file, jest.fn().mockRejectedValue(new Error('Injected failure')));
  await expect(database.open()).rejects.toThrow('Injected failure');
  expect(file.dumpTables()).toEqual({});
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
