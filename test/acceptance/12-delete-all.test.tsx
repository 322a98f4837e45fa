import { screen } from 'expo-router/testing-library';

import { EXERCISE_TEXT_FIELDS } from '@/lib/exercises/exercises';
import { SUMMARY_TEXT_FIELDS } from '@/lib/summary/daySummaries';
import { useSettingsStore } from '@/stores/settingsStore';

import { storeDraft } from '../support/drafts';
import { advanceTime, launchApp, restartApp } from '../support/launchApp';
import {
  createCompletion,
  createCustomOption,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createQuestion,
  createSummary,
  createTemplate,
  PROVIDERS,
} from '../support/records';
import { deleteAll, getControl, openTab, press } from '../support/user';

const MARKER = 'marker9f3c';

function markFields(fields, repeatCount = 1) {
  return Object.fromEntries(fields.map((field) => [field, MARKER.repeat(repeatCount)]));
}

// Enough entries to split pages, and long enough text to need overflow pages.
const records = {
  entries: Array.from({ length: 300 }, (_, index) =>
    createEntry({
      occurredAt: '2027-01-01T08:00:00+09:00',
      ...markFields(['contextOther', 'factorOther', 'note'], index % 50 === 0 ? 900 : 2),
    }),
  ),
  summaries: [createSummary(markFields(SUMMARY_TEXT_FIELDS))],
  providers: PROVIDERS.map((provider) => ({
    ...provider,
    ...markFields(['name', 'role', 'note']),
  })),
  exercises: [createExercise({ ...markFields(EXERCISE_TEXT_FIELDS), photoCount: 3 })],
  completions: [createCompletion({ note: MARKER })],
  medicines: [createMedicine(markFields(['name', 'amount', 'note']))],
  doses: [createDose(markFields(['amount', 'note']))],
  customOptions: [createCustomOption({ label: MARKER })],
  profile: markFields(['name', 'about']),
  questions: [createQuestion(markFields(['text', 'answerNote']))],
  templates: [createTemplate({ text: MARKER })],
};

let device;

beforeEach(async () => {
  device = await launchApp({ url: '/settings', isPro: true, records, settings: { theme: 'dark' } });
  await storeDraft(device, { type: 'pain', values: { note: MARKER } });
});

it('leaves every tab empty', async () => {
  await deleteAll('DELETE');

  await openTab('Today');
  expect(getControl('Day summary, Sleep, steps and how you felt')).toBeOnTheScreen();
  await openTab('Exercises');
  expect(screen.getByText('No exercises yet')).toBeOnTheScreen();
  await openTab('Report');
  expect(screen.getByText('Nothing recorded in these 14 days')).toBeOnTheScreen();
});

it('keeps Pro and the other settings', async () => {
  const settings = useSettingsStore.getState();
  await deleteAll('DELETE');
  await restartApp(device, '/settings');

  expect(getControl('Anbai Pro, Unlocked')).toBeOnTheScreen();
  expect(useSettingsStore.getState()).toEqual(settings);
});

it('leaves no trace of any text in the database file', async () => {
  await deleteAll('DELETE');
  expect(device.file.readBytes().includes(MARKER)).toBe(false);
});

it('deletes the photos, their caches and the temporary PDFs', async () => {
  const clearCache = jest.spyOn(device.services.photoStorage, 'clearCache');
  const deleteTemporaryFiles = jest.spyOn(device.services.documents, 'deleteTemporaryFiles');
  await deleteAll('削除');

  expect(device.photoFiles).toEqual({});
  expect(clearCache).toHaveBeenCalled();
  expect(deleteTemporaryFiles).toHaveBeenCalled();
});

it('leaves no row in any table', async () => {
  const listEmptyTables = () =>
    Object.entries(device.file.dumpTables()).flatMap(([name, rows]) => (rows.length ? [] : name));
  expect(listEmptyTables()).toEqual([]);
  await deleteAll('DELETE');

  expect(listEmptyTables()).toEqual(Object.keys(device.file.dumpTables()));
});

it('turns reminders off', async () => {
  await press('Reminders');
  await press(/^Pain/, 'switch');
  await advanceTime(1000);
  await press('Back');
  expect(device.services.reminders.getSchedule().reminders).toHaveLength(2);
  await deleteAll('DELETE');
  expect(device.services.reminders.getSchedule()).toBeNull();

  await restartApp(device, '/reminders');
  expect(getControl(/^Pain/, 'switch')).not.toBeChecked();
});

it('deletes the error log', async () => {
  const clearErrorLog = jest.spyOn(device.services, 'clearErrorLog');
  await deleteAll('DELETE');
  expect(clearErrorLog).toHaveBeenCalled();
});

it('deletes nothing without the confirmation word', async () => {
  await deleteAll('yes');

  expect(getControl(/Nothing has been deleted/, 'alert')).toBeOnTheScreen();
  expect(device.file.readBytes().includes(MARKER)).toBe(true);
});

it.each([
  ['database', 'failWrites'],
  ['files', 'fail'],
  ['reminders', 'fail'],
])('reports a %s failure, and finishes on another try', async (name, outcome) => {
  device.outcomes[name] = outcome;
  await deleteAll('DELETE');
  expect(getControl(/Not everything could be deleted/, 'alert')).toBeOnTheScreen();

  device.outcomes[name] = 'succeed';
  await press('Delete everything');
  expect(Object.values(device.file.dumpTables()).flat()).toEqual([]);
  expect(device.photoFiles).toEqual({});
});
