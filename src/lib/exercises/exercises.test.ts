import { openDatabase } from '../../../test/support/openDatabase';
import {
  createCompletion,
  createExercise,
  createTime,
  NOW,
  TODAY,
} from '../../../test/support/records';
import { buildCompletion, listExerciseCompletions, saveCompletions } from './completions';
import { getExercise, saveExercise } from './exercises';

const RANGE = { startDate: TODAY, endDate: TODAY };

it.each([
  { timesPerDay: 1, daysPerWeek: 1 },
  { timesPerDay: 12, daysPerWeek: 7 },
  { instructions: '' },
])('stores an exercise with %j', async (fields) => {
  const exercise = createExercise(fields);
  const database = await openDatabase({ exercises: [exercise] });
  expect(await getExercise(database, exercise.id)).toEqual(exercise);
});

it.each([{ timesPerDay: 0 }, { timesPerDay: 13 }, { daysPerWeek: 0 }, { daysPerWeek: 8 }])(
  'rejects an exercise with %j',
  async (fields) => {
    await expect(openDatabase({ exercises: [createExercise(fields)] })).rejects.toThrow('CHECK');
  },
);

it('keeps the repetitions and sets that each completion was recorded with', async () => {
  const original = createExercise({ repetitions: '10', sets: '2' });
  const edited = createExercise({ repetitions: '25' });
  const database = await openDatabase({
    exercises: [original],
    completions: [buildCompletion(original, 'first', NOW)],
  });
  await database.runTransaction(async (transaction) => {
    await saveExercise(transaction, edited);
    await saveCompletions(transaction, [buildCompletion(edited, 'second', NOW)]);
  });

  expect(await listExerciseCompletions(database, 'exercise', RANGE)).toMatchObject([
    { repetitions: '10', sets: '2' },
    { repetitions: '25', sets: null },
  ]);
});

it('lists the completions of one exercise in a range', async () => {
  const database = await openDatabase({
    exercises: [createExercise(), createExercise({ id: 'other' })],
    completions: [
      createCompletion({ id: 'expected' }),
      createCompletion({ exerciseId: 'other' }),
      createCompletion({ completedAt: createTime('23:59', '2027-01-09') }),
    ],
  });
  expect(await listExerciseCompletions(database, 'exercise', RANGE)).toMatchObject([
    { id: 'expected' },
  ]);
});
