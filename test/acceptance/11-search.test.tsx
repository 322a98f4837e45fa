import { screen } from 'expo-router/testing-library';

import { launchApp } from '../support/launchApp';
import {
  createCompletion,
  createEntry,
  createExercise,
  createQuestion,
  createSummary,
  createTemplate,
  createTime,
  PROVIDERS,
} from '../support/records';
import { isShielded, pressAt } from '../support/touch';
import { getControl, getInput, listControlLabels, press, typeText } from '../support/user';

const records = {
  entries: [
    createEntry({ intensity: 6, contexts: ['stairs'] }),
    createEntry({ intensity: 3, occurredAt: createTime('09:00'), note: 'Station stairs' }),
    createEntry({ intensity: 1, contexts: ['walking'], note: '駅の階段で痛んだ' }),
    createEntry({ intensity: 9, note: 'In bed' }),
  ],
  summaries: [createSummary({ activityNotes: 'Took the stairs' })],
  providers: PROVIDERS,
  exercises: [createExercise()],
  completions: [createCompletion({ note: 'Before lunch' })],
  questions: [createQuestion()],
  templates: [createTemplate()],
};

async function searchFor(input, options) {
  const device = await launchApp({ url: '/settings', isPro: true, records, ...options });
  await press('Search');
  await typeText('Search your diary', input);
  return device;
}

it('finds matching pain contexts and notes, newest first', async () => {
  await searchFor('stairs');
  expect(listControlLabels(/stairs/i)).toEqual([
    'Pain 3 out of 10, Today, 9:00, Station stairs',
    'Pain 6 out of 10, Today, 8:00, Stairs',
    'Today, Took the stairs',
  ]);
});

it('finds a two-character Japanese word inside a note', async () => {
  await searchFor('階段');
  expect(getControl(/駅の階段で痛んだ$/)).toBeOnTheScreen();
});

it.each(['/settings', '/report'])('shows a free user the paywall from %s', async (url) => {
  await launchApp({ url, records });
  await press(/^Search/);
  expect(getControl('Buy Pro for ¥980')).toBeOnTheScreen();
});

it('continues to the search after a purchase', async () => {
  await launchApp({ url: '/search' });
  await press('Buy Pro for ¥980');
  expect(getInput('Search your diary')).toBeOnTheScreen();
});

it.each([
  ['In bed', 'Note'],
  ['Took the stairs', 'Activity notes'],
  ['Before lunch', 'Note'],
  ['Can I swim?', 'Your question'],
  ['Write it down?', 'Your question'],
  ['My therapist', 'Name'],
])('opens the record that contains "%s"', async (text, label) => {
  await searchFor(text);
  await press(new RegExp(text));
  expect(getInput(label)).toHaveDisplayValue(text);
});

it('opens an exercise found by its instructions', async () => {
  await searchFor('both heels');
  await press(/Lift both heels/);
  expect(getControl('Mark done')).toBeOnTheScreen();
});

it('extends a group by a page', async () => {
  const entries = Array.from({ length: 8 }, () => createEntry({ note: 'Gardening' }));
  await searchFor('garden', { records: { entries } });
  expect(listControlLabels(/Gardening$/)).toHaveLength(5);

  await press('Show more: Pain entries');
  expect(listControlLabels(/Gardening$/)).toHaveLength(8);
});

it('shields the record that takes the position of "Show more"', async () => {
  const point = { x: 200, y: 600 };
  const entries = Array.from({ length: 8 }, () => createEntry({ note: 'Gardening' }));
  await searchFor('garden', { records: { entries } });
  await pressAt(point, 'Show more: Pain entries');
  expect(isShielded(point)).toBe(true);
});

it('shows how many records a group has beyond its first page', async () => {
  const entries = Array.from({ length: 8 }, () => createEntry({ note: 'Gardening' }));
  await searchFor('garden', { records: { entries } });
  expect(getControl('Pain entries (8)', 'header')).toBeOnTheScreen();
});

it("shows a staff member's role and institution", async () => {
  await searchFor('my therapist');
  expect(
    getControl('My therapist, Physiotherapy · City hospital · Rehabilitation'),
  ).toBeOnTheScreen();
});

it('opens the favourites from a starred example', async () => {
  const text = 'What options do I have?';
  const templates = [{ id: 'treatment_options', text, source: 'builtin', favourite: true }];
  await searchFor('options', { records: { templates } });
  await press(text);
  expect(getControl(`Favourite: ${text}`, 'checkbox')).toBeChecked();
});

it('says when nothing matches', async () => {
  await searchFor('zebra');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('names the limit for a search over 200 characters', async () => {
  await searchFor('z'.repeat(201));
  expect(getControl(/up to 200 characters/, 'alert')).toBeOnTheScreen();
});
