import { screen } from 'expo-router/testing-library';

import { storeDraft } from '../support/drafts';
import { advanceTime, launchApp, restartApp, setAppState } from '../support/launchApp';
import {
  createCompletion,
  createEntry,
  createExercise,
  createMedicine,
  createQuestion,
  createTime,
  PROVIDERS,
} from '../support/records';
import {
  chooseScore,
  getControl,
  getInput,
  getSliderValue,
  logPain,
  press,
  queryControl,
  typeText,
} from '../support/user';

const DRAFT_ROW = /^Unfinished/;
const TEXT = 'Half a thought';

const records = {
  entries: [createEntry({ id: 'entry' })],
  exercises: [createExercise()],
  completions: [createCompletion({ id: 'completion' })],
  medicines: [createMedicine()],
  questions: [createQuestion({ id: 'question' })],
  providers: PROVIDERS,
};

describe.each([
  ['/pain', 'Note'],
  ['/pain?id=entry', 'Note'],
  ['/summary?date=2027-01-10', 'Good moments'],
  ['/exercise/edit', 'Instructions'],
  ['/exercise/completion?parentId=exercise', 'Note'],
  ['/exercise/completion?id=completion', 'Note'],
  ['/medicine/edit', 'Name'],
  ['/medicine/dose?parentId=medicine', 'Note'],
  ['/questions/edit', 'Your question'],
  ['/questions/edit?id=question', 'Notes on the answer'],
  ['/questions/template', 'Your question'],
  ['/providers/edit?parentId=facility', 'Role'],
])('the draft of %s', (url, label) => {
  it('opens from its row on Today after the process is killed', async () => {
    const device = await launchApp({ url, records, isPro: true });
    await typeText(label, TEXT);
    await advanceTime(1000);
    await restartApp(device);
    await press(DRAFT_ROW);

    expect(getInput(label)).toHaveDisplayValue(TEXT);
  });
});

describe('a pain entry with a score and a note', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ url: '/pain', now: createTime('09:00', '2027-01-04') });
    await chooseScore(4);
    await typeText('Note', TEXT);
  });

  it('is written at once when the app enters the background', async () => {
    await setAppState('background');
    expect(device.file.listRows('drafts')).toHaveLength(1);
  });

  it('is deleted by Discard', async () => {
    await advanceTime(1000);
    await press('Close');
    await press('Discard');
    expect(device.file.listRows('drafts')).toEqual([]);
  });

  it('is listed on Today after "Finish later"', async () => {
    await press('Close');
    await press('Finish later');
    expect(getControl('Unfinished pain entry, Today, 9:00 · 4/10')).toBeOnTheScreen();
  });

  it('stays open when "Finish later" cannot write it', async () => {
    device.outcomes.database = 'failWrites';
    await press('Close');
    await press('Finish later');
    expect(getControl(/Could not save/, 'alert')).toBeOnTheScreen();
  });

  describe('three days after the process is killed', () => {
    beforeEach(async () => {
      await advanceTime(1000);
      jest.setSystemTime(new Date(createTime('10:00', '2027-01-07')));
      await restartApp(device);
    });

    it('leaves a new entry on the current date, without its note', async () => {
      await logPain(9);
      expect(device.file.listRows('pain_entries')).toMatchObject([
        { intensity: 9, local_date: '2027-01-07', note: null },
      ]);
    });

    it('is still offered after a new entry', async () => {
      await logPain(9);
      expect(getControl('Unfinished pain entry, Mon, Jan 4, 9:00 · 4/10')).toBeOnTheScreen();
    });

    it('is saved at its own time', async () => {
      await press(DRAFT_ROW);
      await press('Save pain 4 for Jan 4');
      expect(device.file.listRows('pain_entries')).toMatchObject([
        { occurred_at: createTime('09:00', '2027-01-04'), note: TEXT },
      ]);
    });

    it('leaves Today once it is saved', async () => {
      await press(DRAFT_ROW);
      await press('Save pain 4 for Jan 4');
      expect(queryControl(DRAFT_ROW)).toBeNull();
    });

    it('asks before it is discarded', async () => {
      await press(DRAFT_ROW);
      await press('Discard changes');
      await press('Keep editing');
      expect(device.file.listRows('drafts')).toHaveLength(1);
    });
  });
});

it('loses at most 2 s of continuous typing to a kill', async () => {
  const device = await launchApp({ url: '/pain' });
  // typeText takes 150 ms.
  for (let length = 1; length <= 60; length += 1) await typeText('Note', 'a'.repeat(length));
  await restartApp(device);
  await press(DRAFT_ROW);

  expect(getInput('Note').props.defaultValue.length).toBeGreaterThanOrEqual(60 - 2000 / 150);
});

it.each([
  ['/pain?id=entry', 'Note'],
  ['/summary?date=2027-01-10', 'Good moments'],
])('restores the draft when %s is opened again', async (url, label) => {
  const device = await launchApp({ url, records });
  await typeText(label, TEXT);
  await advanceTime(1000);
  await restartApp(device, url);
  expect(getInput(label)).toHaveDisplayValue(TEXT);
});

it('hides the draft of a provider while Pro is locked', async () => {
  await launchApp({
    prepare: (device) => storeDraft(device, { type: 'provider', values: { name: 'Clinic' } }),
  });
  expect(queryControl(DRAFT_ROW)).toBeNull();
});

it('can discard a draft whose exercise has been deleted', async () => {
  const draft = { type: 'completion', parentId: 'deleted', values: { note: TEXT } };
  const device = await launchApp({ prepare: (device) => storeDraft(device, draft) });
  await press(DRAFT_ROW);
  await press('Discard changes');
  await press('Discard');
  expect(device.file.listRows('drafts')).toEqual([]);
});

describe('a damaged draft', () => {
  async function launchWithDamage(search, replacement) {
    const device = await launchApp({ url: '/pain' });
    await chooseScore(4);
    await typeText('Note', TEXT);
    await advanceTime(1000);
    await device.services.database.runTransaction((transaction) =>
      transaction.runAsync('UPDATE drafts SET form_values = replace(form_values, ?, ?)', [
        search,
        replacement,
      ]),
    );
    await restartApp(device);
  }

  const DAMAGES = [
    ['"intensity"', '"intensity!'],
    ['bodyAreas', 'bodyAreaz'],
    ['"intensity":4', '"intensity":44'],
    ['2027-01-10', '2027-13-10'],
  ];

  it.each(DAMAGES)('with %s changed to %s does not block a new entry', async (...damage) => {
    await launchWithDamage(...damage);
    await press('Pain: add an entry');
    expect(getSliderValue('Pain score')).toBe('Not chosen');
  });

  it.each(DAMAGES)('with %s changed to %s opens from its row', async (...damage) => {
    await launchWithDamage(...damage);
    await press(DRAFT_ROW);
    expect(screen.getByText('Your unsaved changes from last time are back.')).toBeOnTheScreen();
  });

  it('keeps its readable fields', async () => {
    await launchWithDamage('bodyAreas', 'bodyAreaz');
    await press(DRAFT_ROW);
    expect(getInput('Note')).toHaveDisplayValue(TEXT);
  });
});
