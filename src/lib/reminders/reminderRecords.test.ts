import { openDatabase } from '../../../test/support/openDatabase';
import { listQueryPlanSteps } from '../../../test/support/queryPlan';
import {
  createCompletion,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createSummary,
  createTime,
  TODAY,
} from '../../../test/support/records';
import { isReminderOfferDue, listSkippedDates } from './reminderRecords';

const TOMORROW = '2027-01-11';

describe('listSkippedDates', () => {
  const thrice = createExercise({ timesPerDay: 3 });
  const other = createExercise({ id: 'other' });
  const archived = { ...other, archived: true };

  it.each([
    ['no exercise', [], 0, [TODAY, TOMORROW]],
    ['only an archived exercise', [archived], 0, [TODAY, TOMORROW]],
    ['2 of 3 times done', [thrice], 2, []],
    ['3 of 3 times done', [thrice], 3, [TODAY]],
    ['one of two exercises done', [thrice, other], 3, []],
    ['all but an archived exercise done', [thrice, archived], 3, [TODAY]],
  ])('finds the exercise dates with %s', async (_, exercises, length, expectedDates) => {
    const completions = Array.from({ length }, () => createCompletion());
    const database = await openDatabase({ exercises, completions });
    const skipped = await listSkippedDates(database, { startDate: TODAY, endDate: TOMORROW });

    expect(skipped.exercises).toEqual(expectedDates);
  });
});

describe('isReminderOfferDue', () => {
  const entries = ['08:00', '09:00', '10:00'].map((time) =>
    createEntry({ occurredAt: createTime(time) }),
  );
  const twoDays = { entries, summaries: [createSummary(), createSummary({ date: '2027-01-02' })] };
  const thirdTime = createTime('08:00', '2027-01-05');

  it('is false after two days, however many records they have', async () => {
    expect(await isReminderOfferDue(await openDatabase(twoDays))).toBe(false);
  });

  it.each([
    ['a pain entry', { entries: [...entries, createEntry({ occurredAt: thirdTime })] }],
    [
      'a completion',
      {
        exercises: [createExercise()],
        completions: [createCompletion({ completedAt: thirdTime })],
      },
    ],
    ['a dose', { medicines: [createMedicine()], doses: [createDose({ takenAt: thirdTime })] }],
  ])('is true when a third day has %s', async (_, records) => {
    expect(await isReminderOfferDue(await openDatabase({ ...twoDays, ...records }))).toBe(true);
  });

  it('reads the dates from indexes, without sorting a table', async () => {
    const steps = await listQueryPlanSteps(await openDatabase(), isReminderOfferDue);

    expect(steps.filter((step) => /^SCAN \w+ USING (COVERING )?INDEX/.test(step))).toHaveLength(4);
  });
});
