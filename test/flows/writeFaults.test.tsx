import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import {
  createCompletion,
  createEntry,
  createExercise,
  createQuestion,
  createSummary,
  PROVIDERS,
} from '../support/records';
import { chooseScore, press, typeText } from '../support/user';

const FAILURE_MESSAGE = /^Could not save|^That did not work/;

const records = {
  entries: [createEntry({ id: 'entry' })],
  summaries: [createSummary({ fatigue: 4 })],
  providers: PROVIDERS,
  exercises: [createExercise({ photoCount: 2 })],
  completions: [createCompletion({ id: 'completion' })],
  questions: [createQuestion({ id: 'question' })],
  templates: [{ id: 'template', text: 'Write it down?', source: 'user', favourite: true }],
};

function defineSave(url, prepare, saveLabel = 'Save') {
  return { name: `Save at ${url}`, url, prepare, attempt: () => press(saveLabel) };
}

function defineDelete(url, buttonName) {
  const attempt = () => press(buttonName).then(() => press('Delete'));
  return { name: buttonName, url, attempt };
}

function defineAction(url, control, prepare) {
  const retry = () => press('Retry');
  return { name: `${control[0]} at ${url}`, url, prepare, attempt: () => press(...control), retry };
}

const WRITES = [
  defineSave('/pain', () => chooseScore(7), 'Save pain 7'),
  defineSave('/pain?id=entry', () => chooseScore(7), 'Save pain 7'),
  defineSave('/summary?date=2027-01-10', () => typeText('Fatigue', '9')),
  defineSave(
    '/summary?date=2027-01-10',
    async () => {
      await press(/Change the day$/);
      await press('Previous day');
      await press('Set');
    },
    'Save for Jan 9',
  ),
  defineSave('/exercise/edit?id=exercise', async () => {
    await press('Remove photo 1');
    await press('Take photo');
  }),
  defineSave('/exercise/completion?id=completion', () => typeText('Note', 'Changed')),
  defineSave('/questions/edit?id=question', () => press('Also keep as a favourite', 'switch')),
  defineSave('/questions/template?id=template', () => typeText('Your question', 'Changed')),
  defineSave('/providers/edit?id=staff', () => typeText('Name', 'Changed')),
  defineDelete('/pain?id=entry', 'Delete entry'),
  defineDelete('/summary?date=2027-01-10', 'Delete summary'),
  defineDelete('/exercise/edit?id=exercise', 'Delete exercise'),
  defineDelete('/exercise/completion?id=completion', 'Delete record'),
  defineDelete('/questions/edit?id=question', 'Delete question'),
  defineDelete('/questions/template?id=template', 'Delete question'),
  defineDelete('/providers/edit?id=institution', 'Delete institution'),
  defineAction('/', ['Again: Heel raises']),
  defineAction('/', ['Undo'], () => press('Again: Heel raises')),
  defineAction('/', ['Remove'], () => press('Mark done: Heel raises', 'checkbox')),
  defineAction('/questions', ['Asked: Can I swim?', 'checkbox']),
  defineAction('/questions/templates', ['Write it down?']),
  defineAction('/questions/templates', ['Favourite: Write it down?', 'checkbox']),
];

function readRecords(device) {
  return { ...device.file.dumpTables(), drafts: [] };
}

it.each(WRITES)(
  '$name reports a failure of each statement, changes nothing, and succeeds on retry',
  async ({ url, prepare, attempt, retry = attempt }) => {
    const device = await launchApp({ url, isPro: true, records });
    await prepare?.();
    await advanceTime(1000);
    const recordsBefore = readRecords(device);
    const filesBefore = { ...device.photoFiles };

    let position = 1;
    device.file.failWriteAt(position);
    await attempt();
    while (device.file.hasWriteFailed()) {
      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
      expect(readRecords(device)).toEqual(recordsBefore);
      expect(device.photoFiles).toEqual(filesBefore);
      position += 1;
      device.file.failWriteAt(position);
      await retry();
    }

    // BEGIN, one statement and COMMIT are the least that a write has.
    expect(position).toBeGreaterThan(3);
    expect(readRecords(device)).not.toEqual(recordsBefore);
  },
);
