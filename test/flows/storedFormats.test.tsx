import { readFileSync } from 'node:fs';

import { parseSettings } from '@/stores/storedSettings';

import recordsVersion1 from '../fixtures/schema-1.json';
import recordsVersion2 from '../fixtures/schema-2.json';
import settingsVersion1 from '../fixtures/settings-1.json';
import settingsVersion2 from '../fixtures/settings-2.json';
import { createTestDevice } from '../support/createTestDevice';
import { launchApp } from '../support/launchApp';
import { logError } from '../support/loggedErrors';
import { readAllRecords } from '../support/readAllRecords';
import { createTime } from '../support/records';
import { createSqliteFile } from '../support/sqliteFile';
import { listControlLabels, press, typeText } from '../support/user';

// The fixtures stand for users' data. They are never regenerated.
const version1Bytes = readFileSync(require.resolve('../fixtures/schema-1.db'));
const version2Bytes = readFileSync(require.resolve('../fixtures/schema-2.db'));

describe.each([
  [1, version1Bytes, recordsVersion1],
  [2, version2Bytes, recordsVersion2],
])('a schema version %i database', (_version, databaseBytes, expectedRecords) => {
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
});

describe('a schema version 1 database with drafts', () => {
  const databaseBytes = version1Bytes;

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

describe('a schema version 2 database with drafts', () => {
  it.each([
    ['pain entry', 'pain_entries', { note: 'Unsaved pain note', intensity: 3 }],
    ['day summary', 'day_summaries', { date: '2027-01-08', positives: 'Unsaved moment', falls: 1 }],
    ['exercise', 'exercises', { id: 'exercise', instructions: 'Unsaved instructions' }],
    ['exercise record', 'exercise_completions', { note: 'Unsaved completion note', sets: '2' }],
    ['medicine', 'medicines', { name: 'Unsaved medicine' }],
    ['dose record', 'medicine_doses', { note: 'Unsaved dose note', amount: '60 mg' }],
    ['question', 'questions', { text: 'Unsaved question' }],
    ['saved question', 'question_templates', { text: 'Unsaved favourite' }],
    ['provider', 'staff', { name: 'Unsaved nurse', facility_id: 'facility' }],
  ])('saves its unfinished %s', async (draftName, table, expectedRow) => {
    // Later than the drafts' own times, because a future time blocks Save.
    const now = createTime('18:00');
    const device = await launchApp({ databaseBytes: version2Bytes, isPro: true, now });
    await press(new RegExp(`^Unfinished ${draftName},`));
    await press(/^(Save|Mark done|Record a dose)/);
    expect(device.file.listRows(table)).toContainEqual(expect.objectContaining(expectedRow));
  });
});

it('reads settings version 1 whole, with feelings left out of the PDF', () => {
  expect(parseSettings(JSON.stringify(settingsVersion1), logError)).toEqual({
    ...settingsVersion1.state,
    pdfIncludesFeelings: false,
  });
});

it('reads settings version 2 whole', () => {
  expect(parseSettings(JSON.stringify(settingsVersion2), logError)).toEqual(settingsVersion2.state);
});
