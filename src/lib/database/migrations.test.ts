import { readFileSync } from 'node:fs';

import expectedRecords from '../../../test/fixtures/schema-1.json';
import { createTestDevice } from '../../../test/support/createTestDevice';
import { readAllRecords } from '../../../test/support/readAllRecords';
import { createSqliteFile } from '../../../test/support/sqliteFile';
import { listExercises } from '../exercises/exercises';
import { listOpenQuestions } from '../questions/questions';

const databaseBytes = readFileSync(require.resolve('../../../test/fixtures/schema-1.db'));

async function zeroRootPage(table) {
  const connection = await createSqliteFile(databaseBytes).openConnection();
  const { rootpage, page_size: pageSize } = await connection.getFirstAsync(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [table],
  );
  return Buffer.from(databaseBytes).fill(0, (rootpage - 1) * pageSize, rootpage * pageSize);
}

describe('the migration from schema version 1', () => {
  const readMigratedRecords = () =>
    readAllRecords(createTestDevice({ databaseBytes }).services.database);

  it('keeps the completions, with unknown repetitions and sets', async () => {
    expect((await readMigratedRecords()).completions).toEqual(
      expectedRecords.completions.map((fields) => ({ ...fields, repetitions: null, sets: null })),
    );
  });

  it('keeps the exercises, without a schedule', async () => {
    expect((await readMigratedRecords()).exercises).toEqual(
      expectedRecords.exercises.map((fields) => ({
        ...fields,
        timesPerDay: null,
        daysPerWeek: null,
      })),
    );
  });

  it('succeeds although the questions table is damaged', async () => {
    const { database } = createTestDevice({
      databaseBytes: await zeroRootPage('questions'),
    }).services;
    expect(await listExercises(database)).toMatchObject(expectedRecords.exercises);
    await expect(listOpenQuestions(database)).rejects.toThrow('malformed');
  });
});
