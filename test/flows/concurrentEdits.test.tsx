import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { savePainEntries } from '@/lib/pain/painEntries';

import { advanceTime, launchApp } from '../support/launchApp';
import { createEntry, createExercise, createQuestion } from '../support/records';
import { chooseScore, getControl, getInput, press, typeText } from '../support/user';

describe('during a slow save', () => {
  let finishWrite;

  beforeEach(async () => {
    const { services } = await launchApp({ url: '/pain' });
    await chooseScore(5);
    void services.database.runTransaction(() => new Promise((resolve) => (finishWrite = resolve)));
    await press('Save pain 5');
  });

  it('locks the text fields', () => {
    expect(getInput('Note')).toHaveProp('readOnly', true);
  });

  it('ignores the other controls', async () => {
    await press('Numb', 'checkbox');
    expect(getControl('Numb', 'checkbox')).not.toBeChecked();
  });

  it('closes once, when the write ends', async () => {
    await press('Close');
    expect(screen).toHavePathname('/pain');

    finishWrite();
    await advanceTime();
    expect(getControl(/^Pain 5 out of 10/)).toBeOnTheScreen();
  });
});

describe('an exercise deleted through a link while its editor is open', () => {
  let device;

  beforeEach(async () => {
    const records = { exercises: [createExercise({ photoCount: 1 })] };
    device = await launchApp({ url: '/exercise/edit?id=exercise', records });
    act(() => router.navigate('/exercise?id=exercise'));
    await advanceTime();
    await press('Edit exercise');
    await press('Delete exercise');
    await press('Delete');
    await typeText('Name', 'Renamed');
    await press('Save');
  });

  it('is not recreated by Save', () => {
    expect(device.file.dumpTables()).toMatchObject({ exercises: [], exercise_photos: [] });
  });

  it('is reported as no longer here', () => {
    expect(getControl(/This record is no longer here/, 'alert')).toBeOnTheScreen();
  });
});

describe('an entry whose note was changed after its editor opened', () => {
  const entry = createEntry({ id: 'entry' });
  let device;

  beforeEach(async () => {
    device = await launchApp({ url: '/pain?id=entry', records: { entries: [entry] } });
    await device.services.database.runTransaction((transaction) =>
      savePainEntries(transaction, [{ ...entry, note: 'Newer' }]),
    );
  });

  it('keeps that note when another field is saved', async () => {
    await chooseScore(2);
    await press('Save pain 2');
    expect(device.file.listRows('pain_entries')).toMatchObject([{ intensity: 2, note: 'Newer' }]);
  });

  it('does not replace that note on the first Save', async () => {
    await typeText('Note', 'Mine');
    await press('Save pain 5');
    expect(getControl(/changed after you started/, 'alert')).toBeOnTheScreen();
    expect(device.file.listRows('pain_entries')).toMatchObject([{ note: 'Newer' }]);
  });

  it('replaces that note once confirmed', async () => {
    await typeText('Note', 'Mine');
    await press('Save pain 5');
    await press('Save my version');
    expect(device.file.listRows('pain_entries')).toMatchObject([{ note: 'Mine' }]);
  });
});

it('keeps a question asked when an older draft of its answer is saved', async () => {
  const device = await launchApp({ url: '/questions', records: { questions: [createQuestion()] } });
  await press('Can I swim?');
  await typeText('Notes on the answer', 'In spring');
  await press('Close');
  await press('Finish later');
  await press('Asked: Can I swim?', 'checkbox');
  await press('Back');
  await press(/^Unfinished question/);
  await press('Save');

  expect(device.file.listRows('questions')).toMatchObject([
    { status: 'asked', answer_note: 'In spring' },
  ]);
});
