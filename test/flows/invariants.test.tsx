import { screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';

import { advanceTime, launchApp, restartApp, setAppState } from '../support/launchApp';
import { createExercise, createTemplate, PROVIDERS } from '../support/records';
import {
  chooseMiddayIfAsked,
  chooseScore,
  listControlLabels,
  press,
  typeText,
} from '../support/user';

const records = {
  providers: PROVIDERS,
  exercises: [createExercise({ photoCount: 2, staffId: 'staff' })],
  templates: [createTemplate()],
};

const ENTRY_LABEL = /^Pain \d+ out of 10/;
const text = fc.string({ unit: 'grapheme', maxLength: 20 }).map((value) => `Text ${value}`);
const score = fc.integer({ min: 0, max: 10 });

async function pressAll(...names) {
  for (const name of names) await press(name);
}

async function addEntry(score) {
  await press(/^Pain: add an entry/);
  await chooseMiddayIfAsked();
  await chooseScore(score);
  await press(/^Save pain/);
}

async function openFirstEntry() {
  if (listControlLabels(ENTRY_LABEL).length === 0) await addEntry(5);
  await press(listControlLabels(ENTRY_LABEL)[0]);
}

/** Each edit starts and ends on Today. */
const EDITS = {
  addEntry,
  async editEntry(note) {
    await openFirstEntry();
    await typeText('Note', note);
    await press(/^Save pain/);
  },
  async deleteEntry() {
    await openFirstEntry();
    await pressAll('Delete entry', 'Delete');
  },
  async saveSummary(fatigue) {
    await press(/^Day summary/);
    await typeText('Fatigue', String(fatigue));
    await pressAll(/^Went to bed/, 'Set', /^Save/);
  },
  async editExercise(precautions) {
    await pressAll(/^Heel raises/, 'Edit exercise', 'Take photo');
    await typeText('Precautions', precautions);
    await pressAll('Save', 'Back');
  },
  async markDone() {
    await press(/^Mark done: Heel raises/);
    await chooseMiddayIfAsked();
  },
  async addQuestion(question) {
    await pressAll(/^Questions/, 'Add question');
    await typeText('Your question', question);
    await pressAll('Save', 'Back');
  },
  showPreviousDay: () => press('Previous day'),
};

const edits = fc.array(
  fc.oneof(
    fc.tuple(fc.constantFrom('addEntry', 'saveSummary'), score),
    fc.tuple(fc.constantFrom('editEntry', 'editExercise', 'addQuestion'), text),
    fc.tuple(fc.constantFrom('deleteEntry', 'markDone', 'showPreviousDay')),
  ),
  { minLength: 3, maxLength: 7 },
);

function readStorage(device) {
  return { tables: device.file.dumpTables(), photoFiles: { ...device.photoFiles } };
}

/** Asserts that `runEvent` changes no stored record after any sequence of edits. */
function assertRecordsSurvive(runEvent, seed) {
  const timeZone = fc.constantFrom('America/New_York', 'Pacific/Kiritimati', 'Asia/Kathmandu');
  const property = fc.asyncProperty(edits, timeZone, async (sequence, otherTimeZone) => {
    const device = await launchApp({ isPro: true, records });
    for (const [name, value] of sequence) {
      await EDITS[name](value);
      await advanceTime(60_000);
    }
    const storageBefore = readStorage(device);
    await runEvent(device, otherTimeZone);
    expect(readStorage(device)).toEqual(storageBefore);
    screen.unmount();
  });
  return fc.assert(property, { seed, numRuns: 6, endOnFailure: true });
}

it('keeps the records across a restart', () =>
  assertRecordsSurvive((device) => restartApp(device), 1));

it('keeps the records across a time zone change', () =>
  assertRecordsSurvive(async (device, timeZone) => {
    device.timeZone = timeZone;
    await setAppState('active');
    await restartApp(device, '/report');
  }, 2));

it('keeps the records across a refund followed by a purchase', () =>
  assertRecordsSurvive(async (device) => {
    device.services.billing.setOwnership(false);
    await setAppState('active');
    await restartApp(device, '/providers');
    await press('Buy Pro for ¥980');
  }, 3));
