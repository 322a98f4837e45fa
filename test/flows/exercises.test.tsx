import { fireEvent, screen } from 'expo-router/testing-library';

import { PAGE_SIZE } from '@/hooks/database/useDatabasePages';

import { advanceTime, launchApp } from '../support/launchApp';
import { createCompletion, createExercise, createTime } from '../support/records';
import {
  chooseTime,
  getControl,
  getSliderValue,
  openTab,
  press,
  queryControl,
  typeText,
} from '../support/user';

const CIRCLE = ['Mark done: Heel raises', 'checkbox'];

function launchWithExercise(url, completions = []) {
  const exercises = [createExercise({ photoCount: 1 })];
  return launchApp({ url, records: { exercises, completions } });
}

describe('editor', () => {
  it('requires the name and instructions', async () => {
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
    expect(getSliderValue('Heel raises')).toMatch(/2 times$/);
  });

  it('offers Archive, which removes the exercise from the checklist', async () => {
    await press('Archive');
    await press('Back');
    await openTab('Today');
    expect(queryControl(...CIRCLE)).toBeNull();
  });
});

describe('checklist', () => {
  it('shows the time of a completion', async () => {
    await launchWithExercise('/');
    await press(...CIRCLE);
    expect(getControl('Heel raises, Done once, at 17:40')).toBeOnTheScreen();
  });

  it('undoes a completion', async () => {
    const device = await launchWithExercise('/');
    await press(...CIRCLE);
    await press('Undo');
    expect(device.file.listRows('exercise_completions')).toEqual([]);
  });

  it('ignores a repeat tap within a second', async () => {
    const device = await launchWithExercise('/');
    await press(...CIRCLE);
    await press('Again: Heel raises');
    expect(device.file.listRows('exercise_completions')).toHaveLength(1);
  });

  it('removes the latest completion through the filled circle', async () => {
    const earlier = createCompletion({ completedAt: createTime('09:00') });
    const device = await launchWithExercise('/', [createCompletion(), earlier]);
    await press(...CIRCLE);
    await press('Remove');
    expect(device.file.listRows('exercise_completions')).toMatchObject([{ id: earlier.id }]);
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

  it('reads the next page of history at the end of the list', async () => {
    const oldest = createCompletion({ completedAt: createTime('06:00') });
    const completions = [oldest, ...Array.from({ length: PAGE_SIZE }, createCompletion)];
    await launchWithExercise(DETAIL, completions);
    const getList = () =>
      screen
        .UNSAFE_getAllByProps({ keyboardShouldPersistTaps: 'handled' })
        .find(({ props }) => props.data);
    expect(getList().props.data).toHaveLength(PAGE_SIZE);

    fireEvent(getList(), 'endReached');
    await advanceTime();
    expect(getList().props.data.at(-1)).toEqual(oldest);
  });
});
