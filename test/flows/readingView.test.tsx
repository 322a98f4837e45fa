import { screen } from 'expo-router/testing-library';

import { launchApp, restartApp } from '../support/launchApp';
import { createQuestion } from '../support/records';
import { getInput, press, typeText } from '../support/user';

const READING_VIEW = '/questions/read';
const ANSWER_LABEL = 'Notes on the answer';

let device;

beforeEach(async () => {
  device = await launchApp({ url: READING_VIEW, records: { questions: [createQuestion()] } });
});

const listQuestions = () => device.file.listRows('questions');

it('marks the question asked with its answer', async () => {
  await typeText(ANSWER_LABEL, 'From March');
  await press('Mark asked');
  expect(listQuestions()).toMatchObject([{ status: 'asked', answer_note: 'From March' }]);
});

it('keeps a typed answer when the app is ended', async () => {
  await typeText(ANSWER_LABEL, 'From March');
  await restartApp(device, READING_VIEW);
  expect(getInput(ANSWER_LABEL).props.defaultValue).toBe('From March');
});

it('reopens the question with its answer on Undo', async () => {
  await typeText(ANSWER_LABEL, 'From March');
  await press('Mark asked');
  await press('Undo');
  expect(getInput(ANSWER_LABEL).props.defaultValue).toBe('From March');
});

it('saves an answer whose earlier write failed when the question is marked asked', async () => {
  device.outcomes.database = 'failWrites';
  await typeText(ANSWER_LABEL, 'From March');
  device.outcomes.database = 'succeed';
  await press('Mark asked');
  expect(listQuestions()).toMatchObject([{ status: 'asked', answer_note: 'From March' }]);
});

it('keeps the question open while its answer is too long', async () => {
  await typeText(ANSWER_LABEL, 'a'.repeat(10_001));
  await press('Mark asked');
  expect(screen.getByText(/^The limit is 10,000 characters/)).toBeOnTheScreen();
  expect(listQuestions()).toMatchObject([{ status: 'open' }]);
});
