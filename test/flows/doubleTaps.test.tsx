import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createCompletion, createExercise, createQuestion } from '../support/records';
import { isShielded, pressAt } from '../support/touch';
import { chooseScore, listControlLabels, press, typeText } from '../support/user';

const POINT = { x: 200, y: 600 };
const NEAR_POINT = { x: 230, y: 570 };
const FAR_POINT = { x: 200, y: 670 };

function launchWithExercise(url, options) {
  const records = {
    exercises: [createExercise({ photoCount: 2 })],
    completions: [createCompletion({ id: 'completion' })],
  };
  return launchApp({ url, records, ...options });
}

it('shields the score under a time shortcut that closed its sheet', async () => {
  await launchApp({ url: '/pain' });
  await chooseScore(8);
  await press(/, Change$/);
  await pressAt(POINT, '15 min ago');
  await advanceTime(100);
  expect(isShielded(NEAR_POINT)).toBe(true);
});

it('does not mark an exercise done with the second tap on Save', async () => {
  const device = await launchWithExercise('/exercise?id=exercise');
  await press('Edit exercise');
  await typeText('Name', 'Renamed');
  await pressAt(POINT, 'Save');
  await advanceTime(300);
  await pressAt(NEAR_POINT, 'Mark done');
  expect(device.file.listRows('exercise_completions')).toHaveLength(1);
});

describe('after the tap that opened a confirmation', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithExercise('/exercise/completion?id=completion');
    await pressAt(POINT, 'Delete record');
  });

  it('ignores a tap nearby', async () => {
    await pressAt(NEAR_POINT, 'Delete');
    expect(screen.getByText('Delete this record?')).toBeOnTheScreen();
  });

  it('accepts a tap elsewhere at once', async () => {
    await pressAt(FAR_POINT, 'Delete');
    expect(device.file.listRows('exercise_completions')).toEqual([]);
  });

  it('accepts a tap at the same position after 500 ms', async () => {
    await advanceTime(450);
    await pressAt(POINT, 'Delete');
    expect(device.file.listRows('exercise_completions')).toEqual([]);
  });
});

it('removes one photo for a double tap', async () => {
  await launchWithExercise('/exercise/edit?id=exercise', { isPro: true });
  await pressAt(POINT, 'Remove photo 1');
  await pressAt(POINT, 'Remove photo 1');
  expect(listControlLabels(/^Remove photo/)).toEqual(['Remove photo 1']);
});

describe('in a list of questions', () => {
  beforeEach(async () => {
    const questions = [createQuestion(), createQuestion({ text: 'Second?' })];
    await launchApp({ url: '/questions', records: { questions } });
    await pressAt(POINT, 'Asked: Can I swim?', 'checkbox');
  });

  it('does not mark the question that moves under the finger', async () => {
    await pressAt(POINT, 'Asked: Second?', 'checkbox');
    expect(listControlLabels(/^Asked:/, 'checkbox')).toEqual(['Asked: Second?']);
  });

  it('marks a question elsewhere at once', async () => {
    await pressAt(FAR_POINT, 'Asked: Second?', 'checkbox');
    expect(listControlLabels(/^Asked:/, 'checkbox')).toEqual([]);
  });
});

it('adds two different examples that are tapped 700 ms apart', async () => {
  const device = await launchApp({ url: '/questions/templates', isPro: true });
  const [first, second] = listControlLabels(/\?$/).filter((label) => !label.includes(':'));
  await pressAt(POINT, first);
  await advanceTime(650);
  await pressAt(FAR_POINT, second);
  expect(device.file.listRows('questions')).toMatchObject([{ text: first }, { text: second }]);
});
