import { screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createQuestion, NOW } from '../support/records';
import { getControl, listControlLabels, press, typeText } from '../support/user';

const CIRCLE = ['Asked: Can I swim?', 'checkbox'];

function launchQuestions(questions = [createQuestion()], options = {}) {
  return launchApp({ url: '/questions', records: { questions }, ...options });
}

it('adds a question from Today and counts it there', async () => {
  await launchApp();
  await press(/^Questions/);
  await press('Add question');
  await typeText('Your question', 'Can I swim?');
  await press('Save');
  await press('Back');
  expect(getControl('Questions, 1 to ask at your next visit')).toBeOnTheScreen();
});

it('refuses a blank question', async () => {
  await launchApp({ url: '/questions/edit' });
  await typeText('Your question', '　');
  await press('Save');
  expect(getControl(/Enter your question/, 'alert')).toBeOnTheScreen();
});

it('moves a question to Asked with its answer note', async () => {
  await launchQuestions();
  await press('Can I swim?');
  await typeText('Notes on the answer', 'In spring');
  await press('Asked', 'switch');
  await press('Save');
  await press('Asked', 'radio');
  expect(getControl(/^Can I swim\?, Asked on Jan 10\sIn spring$/)).toBeOnTheScreen();
});

it('reopens an asked question and keeps its answer note', async () => {
  const question = createQuestion({ status: 'asked', askedAt: NOW, answerNote: 'In spring' });
  const device = await launchQuestions([question]);
  await press('Asked', 'radio');
  await press(...CIRCLE);

  expect(device.file.listRows('questions')).toMatchObject([
    { status: 'open', asked_at: null, answer_note: 'In spring' },
  ]);
});

it('marks a question asked from the reading view', async () => {
  await launchQuestions();
  await press('Read in large type');
  await press('Mark asked');
  expect(screen.getByText('No questions to ask')).toBeOnTheScreen();
});

describe('with Pro', () => {
  const EXAMPLE = 'What options do I have?';

  it('adds an example only once', async () => {
    const device = await launchApp({ url: '/questions/templates', isPro: true });
    await press(EXAMPLE);
    await advanceTime(1000);
    await press(`${EXAMPLE}, On your list`);
    expect(device.file.listRows('questions')).toMatchObject([{ text: EXAMPLE, status: 'open' }]);
  });

  it('lists a starred example first', async () => {
    await launchApp({ url: '/questions/templates', isPro: true });
    await press(`Favourite: ${EXAMPLE}`, 'checkbox');
    expect(listControlLabels(/^Favourite:/, 'checkbox')[0]).toBe(`Favourite: ${EXAMPLE}`);
  });

  it("keeps the user's own question as a favourite", async () => {
    await launchQuestions(undefined, { isPro: true });
    await press('Can I swim?');
    await press('Also keep as a favourite', 'switch');
    await press('Save');
    await press('Examples and favourites');
    expect(getControl('Favourite: Can I swim?', 'checkbox')).toBeChecked();
  });
});
