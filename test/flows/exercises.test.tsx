import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, launchApp } from '../support/launchApp';
import { createCompletion, createExercise, createTime } from '../support/records';
import {
  chooseTime,
  getControl,
  getSliderValue,
  listControlLabels,
  openTab,
  press,
  queryControl,
  typeText,
} from '../support/user';

const RING = 'Mark done: Heel raises';

function launchWithExercise(url, completions = [], fields = {}) {
  const exercises = [createExercise({ photoCount: 1, ...fields })];
  return launchApp({ url, records: { exercises, completions } });
}

describe('editor', () => {
  it('requires a name, and instructions or a photo', async () => {
    await launchApp({ url: '/exercise/edit' });
    await press('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  it('saves without the optional fields', async () => {
    const device = await launchApp({ url: '/exercise/edit' });
    await typeText('Name', 'Bridge');
    await typeText('Instructions', 'Lift the hips.');
    await press('Save');
    expect(device.file.listRows('exercises')).toMatchObject([{ repetitions: '', sets: null }]);
  });

  it('accepts a photo in place of instructions', async () => {
    const device = await launchApp({ url: '/exercise/edit' });
    await typeText('Name', 'Bridge');
    await press('Take photo');
    await press('Save');
    expect(device.file.listRows('exercises')).toMatchObject([{ instructions: '' }]);
  });

  it("clears the instructions' error when a photo is added", async () => {
    await launchApp({ url: '/exercise/edit' });
    await typeText('Name', 'Bridge');
    await press('Save');
    await press('Take photo');
    expect(queryControl(/Enter the instructions/, 'alert')).toBeNull();
  });

  it("clears the instructions' error when a photo's removal is undone", async () => {
    await launchWithExercise('/exercise/edit?id=exercise', [], { instructions: '' });
    await press('Remove photo 1');
    await press('Save');
    await press('Undo');
    expect(queryControl(/Enter the instructions/, 'alert')).toBeNull();
  });

  it('does not offer to archive an exercise that has not been saved', async () => {
    await launchApp({ url: '/exercise/edit' });
    expect(queryControl(/^Archive/, 'switch')).toBeNull();
  });

  it('archives a saved exercise with its switch', async () => {
    const device = await launchWithExercise('/exercise/edit?id=exercise');
    await press(/^Archive/, 'switch');
    await press('Save');
    expect(device.file.listRows('exercises')).toMatchObject([{ archived: 1 }]);
  });

  it('refuses a name that has no visible character', async () => {
    await launchWithExercise('/exercise/edit?id=exercise');
    await typeText('Name', '\u200B');
    await press('Save');
    expect(getControl(/Enter a name/, 'alert')).toBeOnTheScreen();
  });

  it('stores only the part of the schedule that was chosen', async () => {
    const device = await launchWithExercise('/exercise/edit?id=exercise');
    await press('Times a day, Not set');
    await press('3 times a day', 'radio');
    await press('Save');
    expect(device.file.listRows('exercises')).toMatchObject([
      { times_per_day: 3, days_per_week: null },
    ]);
  });

  it('suggests nothing through a placeholder', async () => {
    await launchApp({ url: '/exercise/edit' });
    expect(screen.queryAllByPlaceholderText(/./)).toEqual([]);
  });
});

describe('delete confirmation', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithExercise('/exercises', [createCompletion(), createCompletion()]);
    await press('Heel raises');
    await press('Edit exercise');
    await press('Delete exercise');
  });

  it('states the photo count and the completion count', () => {
    expect(screen.getByText(/also deletes 1 photo and 2 completions/)).toBeOnTheScreen();
  });

  it('leaves no photo file, photo row or completion', async () => {
    await press('Delete');

    expect(Object.values(device.file.dumpTables()).flat()).toEqual([]);
    expect(device.photoFiles).toEqual({});
  });

  it('returns to the list', async () => {
    await press('Delete');
    expect(screen.getByText('No exercises yet')).toBeOnTheScreen();
  });

  it('offers Archive, which keeps the exercise in the Report', async () => {
    await press('Archive');
    await press('Back');
    await openTab('Report');
    await press('By day', 'radio');
    expect(getSliderValue('Heel raises')).toMatch(/2 times$/);
  });

  it("offers Archive, which still shows the day's completions on Today", async () => {
    await press('Archive');
    await press('Back');
    await openTab('Today');
    expect(getControl('Heel raises, Done 2 times, last at 17:40 · Archived')).toBeOnTheScreen();
  });
});

it.each([
  [0, 1, 'This also deletes 1 completion. Archiving keeps it.'],
  [2, 0, 'This also deletes 2 photos. Archiving keeps them.'],
  [0, 0, 'This cannot be undone.'],
])(
  'omits a zero from the deletion of %d photos and %d completions',
  async (photoCount, completionCount, expected) => {
    const completions = Array.from({ length: completionCount }, () => createCompletion());
    await launchWithExercise('/exercise/edit?id=exercise', completions, { photoCount });
    await press('Delete exercise');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

describe('checklist', () => {
  it('shows the time of a completion', async () => {
    await launchWithExercise('/');
    await press(RING);
    expect(getControl('Heel raises, Done at 17:40')).toBeOnTheScreen();
  });

  it('shows the time of a completion without a count in Japanese', async () => {
    await launchApp({ deviceLanguages: ['ja'], records: { exercises: [createExercise()] } });
    await press(/^運動した：/);
    expect(getControl(/, 17:40に記録/)).toBeOnTheScreen();
  });

  it('undoes a completion', async () => {
    const device = await launchWithExercise('/');
    await press(RING);
    await press('Undo');
    expect(device.file.listRows('exercise_completions')).toEqual([]);
  });

  it('ignores a repeat tap within a second', async () => {
    const device = await launchWithExercise('/');
    await press(RING);
    await press(RING);
    expect(device.file.listRows('exercise_completions')).toHaveLength(1);
  });

  it('adds one in a tap when the ring is already full', async () => {
    const device = await launchWithExercise('/', [createCompletion()]);
    await press(RING);
    expect(device.file.listRows('exercise_completions')).toHaveLength(2);
  });

  it('shows the count against the times a day, beside the repetitions', async () => {
    await launchWithExercise('/', [createCompletion()], {
      timesPerDay: 3,
      repetitions: '10 each leg',
    });
    await press(RING);
    expect(getControl('Heel raises, 2 of 3 today · 10 each leg')).toBeOnTheScreen();
  });

  it('labels repetitions that are a bare number', async () => {
    await launchWithExercise('/', [], { repetitions: '10' });
    expect(getControl('Heel raises, Not recorded yet · Repetitions: 10')).toBeOnTheScreen();
  });

  it('omits an archived exercise on a day without a completion', async () => {
    await launchWithExercise('/', [], { archived: true });
    expect(queryControl(RING)).toBeNull();
  });
});

describe('detail', () => {
  const DETAIL = '/exercise?id=exercise';

  it('lists a completion for now after "Mark done"', async () => {
    await launchWithExercise(DETAIL);
    await press('Mark done');
    expect(getControl('Today, 17:40')).toBeOnTheScreen();
  });

  it('records a completion with a note', async () => {
    await launchWithExercise(DETAIL);
    await press('Mark done with a note');
    await typeText('Note', 'One set only');
    await press('Mark done');
    expect(getControl('Today, 17:40, One set only')).toBeOnTheScreen();
  });

  it('changes the time of a completion', async () => {
    await launchWithExercise(DETAIL, [createCompletion()]);
    await press('Today, 17:40');
    await press(/, Change$/);
    await chooseTime(6, 15);
    await press('Save');
    expect(getControl('Today, 6:15')).toBeOnTheScreen();
  });

  it('keeps the repetitions of each completion', async () => {
    await launchWithExercise(DETAIL, [], { repetitions: '10 times' });
    await press('Mark done');
    await press('Edit exercise');
    await typeText('Repetitions', '25 times');
    await press('Save');
    await advanceTime(60_000);
    await press('Mark done');
    expect(listControlLabels(/^Today, /)).toEqual([
      'Today, 17:40, 10 times',
      'Today, 17:41, 25 times',
    ]);
  });

  it('offers Restore in place of "Mark done" for an archived exercise', async () => {
    const device = await launchWithExercise(DETAIL, [], { archived: true });
    expect(queryControl(/^Mark done/)).toBeNull();

    await press('Restore');
    expect(device.file.listRows('exercises')).toMatchObject([{ archived: 0 }]);
  });

  it('gives a portrait photo its own aspect ratio', async () => {
    await launchWithExercise(DETAIL);
    const getImage = () => screen.getByTestId('stored-photo', { hidden: true });
    fireEvent(getImage(), 'load', { nativeEvent: { source: { width: 900, height: 1800 } } });
    expect(getControl('Photo 1 of 1').children[0].props.style).toContainEqual(
      expect.objectContaining({ aspectRatio: 0.5 }),
    );
  });
});

describe('history', () => {
  const completions = [
    createTime('08:30', '2026-12-24'),
    createTime('08:30', '2027-01-09'),
    createTime('13:05', '2027-01-09'),
  ].map((completedAt) => createCompletion({ completedAt }));

  beforeEach(() => launchWithExercise('/exercise?id=exercise', completions));

  it('lists the completions of the selected day', async () => {
    await press('Saturday, January 9, 2 times', 'radio');
    expect(listControlLabels(/^Yesterday/)).toEqual(['Yesterday, 8:30', 'Yesterday, 13:05']);
  });

  it('opens another month on its latest day with a completion', async () => {
    await press('Previous month');
    expect(getControl('Thursday, December 24, 1 time', 'radio')).toBeChecked();
  });

  it('returns to today when a completion is added', async () => {
    await press('Previous month');
    await press('Mark done');
    expect(getControl('Today, 17:40')).toBeOnTheScreen();
  });
});

it("shows each exercise's last seven days in the list", async () => {
  const dates = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-10'];
  await launchWithExercise(
    '/exercises',
    dates.map((date) => createCompletion({ completedAt: createTime('08:00', date) })),
  );
  expect(screen.getByLabelText('Last 7 days: Monday 1 time, Sunday 2 times')).toBeOnTheScreen();
});

describe("an archived exercise's last seven days", () => {
  async function openArchivedList(completions) {
    await launchWithExercise('/exercises', completions, { archived: true });
    await press('Archived', 'radio');
  }

  it('are shown while they have a completion', async () => {
    await openArchivedList([createCompletion()]);
    expect(screen.getByLabelText('Last 7 days: Sunday 1 time')).toBeOnTheScreen();
  });

  it('are omitted when they have none', async () => {
    await openArchivedList([]);
    expect(screen.queryByLabelText(/^Last 7 days/)).toBeNull();
  });
});
