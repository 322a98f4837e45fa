import { readFileSync } from 'node:fs';

import { parseSettings } from '@/stores/storedSettings';

import expectedRecords from '../fixtures/schema-1.json';
import settingsVersion1 from '../fixtures/settings-1.json';
import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';
import { logError } from '../support/loggedErrors';
import { readAllRecords } from '../support/readAllRecords';
import { createSqliteFile } from '../support/sqliteFile';
import { listControlLabels, press, typeText } from '../support/user';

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
    [/^Unfinished pain entry/, 'pain_entries', { note: 'Unsaved pain note', intensity: 3 }],
    [
      /^Unfinished day summary/,
      'day_summaries',
      { date: '2027-01-07', positives: 'Unsaved moment' },
    ],
  ])('saves its draft %s', async (rowName, table, expectedRow) => {
    const device = await launchApp({ databaseBytes });
    await press(rowName);
    await press(/^Save/);
    expect(device.file.listRows(table)).toContainEqual(expect.objectContaining(expectedRow));
  });

  it('saves its exercise draft once that is complete', async () => {
    const device = await launchApp({ databaseBytes });
    await press(/^Unfinished exercise/);
    await typeText('Instructions', 'Stand up.');
    await press('Save');
    expect(device.file.listRows('exercises').at(-1)).toMatchObject({ name: 'Unsaved exercise' });
  });

  it('opens although one of its drafts is damaged', async () => {
    const damagedBytes = Buffer.from(databaseBytes);
    damagedBytes.write('"intensity!', damagedBytes.indexOf('"intensity"'));
    await launchApp({ databaseBytes: damagedBytes });
    expect(listControlLabels(/^Unfinished/)).toHaveLength(3);
  });
});

it('reads settings version 1 whole, with feelings left out of the PDF', () => {
  expect(parseSettings(JSON.stringify(settingsVersion1), logError)).toEqual({
    ...settingsVersion1.state,
    pdfIncludesFeelings: false,
  });
});
