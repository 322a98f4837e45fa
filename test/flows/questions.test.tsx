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

it('turns the favourite switch on once Pro is bought from it', async () => {
  await launchQuestions();
  await press('Can I swim?');
  await press('Also keep as a favourite, Pro');
  await press('Buy Pro for ¥980');
  await press('Continue');
  expect(getControl('Also keep as a favourite', 'switch')).toBeChecked();
});

describe('with Pro', () => {
  const EXAMPLE = 'What options do I have?';
  const STAR = [`Favourite: ${EXAMPLE}`, 'checkbox'];
  const SWITCH = ['Also keep as a favourite', 'switch'];
  const STARRED_EXAMPLE = {
    id: 'treatment_options',
    text: EXAMPLE,
    source: 'builtin',
    favourite: true,
  };
  const listStars = () => listControlLabels(/^Favourite:/, 'checkbox');

  function launchWithFavourite(url, text = EXAMPLE) {
    const records = {
      templates: [STARRED_EXAMPLE],
      questions: [createQuestion({ id: 'question', text })],
    };
    return launchApp({ url, isPro: true, records });
  }

  it('adds an example only once', async () => {
    const device = await launchApp({ url: '/questions/templates', isPro: true });
    await press(EXAMPLE);
    await advanceTime(1000);
    await press(`${EXAMPLE}, On your list`);
    expect(device.file.listRows('questions')).toMatchObject([{ text: EXAMPLE, status: 'open' }]);
  });

  it('moves no row when an example is starred', async () => {
    await launchApp({ url: '/questions/templates', isPro: true });
    const starsBefore = listStars();
    await press(...STAR);
    expect(getControl(...STAR)).toBeChecked();
    expect(listStars()).toEqual(starsBefore);
  });

  it('moves no row when a favourite is unstarred', async () => {
    await launchWithFavourite('/questions/templates');
    const starsBefore = listStars();
    await press(...STAR);
    expect(getControl(...STAR)).not.toBeChecked();
    expect(listStars()).toEqual(starsBefore);
  });

  it('lists a starred example first on the next visit', async () => {
    await launchQuestions([], { isPro: true });
    await press('Examples and favourites');
    await press(...STAR);
    await press('Back');
    await press('Examples and favourites');
    expect(listStars()[0]).toBe(STAR[0]);
  });

  it.each([EXAMPLE, 'どのような選択肢がありますか。'])(
    'opens %p, a starred example, with the switch on',
    async (text) => {
      await launchWithFavourite('/questions/edit?id=question', text);
      expect(getControl(...SWITCH)).toBeChecked();
    },
  );

  it('stars the example itself when its question is kept as a favourite', async () => {
    const device = await launchQuestions([createQuestion({ text: EXAMPLE })], { isPro: true });
    await press(EXAMPLE);
    await press(...SWITCH);
    await press('Save');
    expect(device.file.listRows('question_templates')).toMatchObject([
      { id: 'treatment_options', favourite: 1 },
    ]);
  });

  it('unstars a favourite when its switch is turned off', async () => {
    const device = await launchWithFavourite('/questions/edit?id=question');
    await press(...SWITCH);
    await press('Save');
    expect(device.file.listRows('question_templates')).toMatchObject([{ favourite: 0 }]);
  });

  it('turns the switch on when the text of a favourite is typed', async () => {
    await launchWithFavourite('/questions/edit');
    await typeText('Your question', ' what options do I have ');
    expect(getControl(...SWITCH)).toBeChecked();
  });

  it("keeps the user's choice of the switch while the text is typed", async () => {
    await launchWithFavourite('/questions/edit');
    await press(...SWITCH);
    await typeText('Your question', 'Can I drive?');
    expect(getControl(...SWITCH)).toBeChecked();
  });

  it('marks an example as on the list when it was added in the other language', async () => {
    await launchWithFavourite('/questions/templates', 'どのような選択肢がありますか。');
    expect(getControl(`${EXAMPLE}, On your list`)).toBeOnTheScreen();
  });

  it('lists a favourite once although it is stored twice', async () => {
    const templates = [STARRED_EXAMPLE, { ...STARRED_EXAMPLE, id: 'copy', source: 'user' }];
    await launchApp({ url: '/questions/templates', isPro: true, records: { templates } });
    expect(listControlLabels(...STAR)).toHaveLength(1);
  });

  describe('"Write your own"', () => {
    async function writeQuestion(text) {
      await press('Write your own');
      await typeText('Your question', text);
      await press('Save');
    }

    it('adds the question to the list and says so', async () => {
      const device = await launchApp({ url: '/questions/templates', isPro: true });
      await writeQuestion('Can I drive?');
      expect(screen.getByText('Added to your questions and favourites')).toBeOnTheScreen();
      expect(device.file.listRows('questions')).toMatchObject([
        { text: 'Can I drive?', status: 'open' },
      ]);
    });

    it('stores a repeated question once', async () => {
      const device = await launchApp({ url: '/questions/templates', isPro: true });
      await writeQuestion('Can I drive?');
      await writeQuestion('can I  drive？');
      expect(device.file.listRows('questions')).toHaveLength(1);
      expect(device.file.listRows('question_templates')).toHaveLength(1);
    });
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
