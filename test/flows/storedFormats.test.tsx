import { readFileSync } from 'node:fs';

import expectedRecords from '../fixtures/schema-1.json';
import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';
import { readAllRecords } from '../support/readAllRecords';
import { createSqliteFile } from '../support/sqliteFile';
import { getInput } from '../support/user';

// The fixture stands for users' data. It is never regenerated.
const databaseBytes = readFileSync(require.resolve('../fixtures/schema-1.db'));

describe('a schema version 1 database', () => {
  it('has a row in every table', async () => {
    const file = createSqliteFile(databaseBytes);
    await file.openConnection();
    expect(Object.values(file.dumpTables()).map(({ length }) => length)).not.toContain(0);
  });

  it('opens with every record intact', async () => {
    const { database } = createTestDevice({ databaseBytes }).services;
    expect(await readAllRecords(database)).toMatchObject(expectedRecords);
  });

  it('migrates to the schema of a new database', async () => {
    const readSchema = ({ services }) =>
      services.database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
    expect(await readSchema(createTestDevice({ databaseBytes }))).toEqual(
      await readSchema(createTestDevice()),
    );
  });

  it.each([
    ['/pain', 'Note', 'Unsaved pain note'],
    ['/summary?date=2027-01-07', 'Good moments', 'Unsaved moment'],
    ['/exercise/edit', 'Name', 'Unsaved exercise'],
  ])('restores its draft at %s', async (url, label, text) => {
    await launchApp({ url, databaseBytes });
    expect(getInput(label)).toHaveDisplayValue(text);
  });
});
