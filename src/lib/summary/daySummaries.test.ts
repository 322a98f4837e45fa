import { openDatabase } from '../../../test/support/openDatabase';
import { listQueryPlanSteps } from '../../../test/support/queryPlan';
import { createSummary, createTime, TODAY } from '../../../test/support/records';
import { getLatestSleepSummary } from './daySummaries';

function createNight(date, fields) {
  return createSummary({
    date,
    bedtime: createTime('00:30', date),
    wakeTime: createTime('07:00', date),
    ...fields,
  });
}

const summaries = [
  createNight('2027-01-05'),
  createNight('2027-01-06'),
  createNight('2027-01-08', { bedtime: null }),
  createNight('2027-01-09', { wakeTime: null }),
  createNight(TODAY),
];

it('returns the latest earlier summary that has both sleep times', async () => {
  const database = await openDatabase({ summaries });
  expect(await getLatestSleepSummary(database, TODAY)).toEqual(createNight('2027-01-06'));
});

it('returns null before the first sleep times', async () => {
  expect(await getLatestSleepSummary(await openDatabase({ summaries }), '2027-01-05')).toBeNull();
});

it('does not read the summaries that lack sleep times', async () => {
  const steps = await listQueryPlanSteps(await openDatabase(), (reader) =>
    getLatestSleepSummary(reader, TODAY),
  );
  expect(steps).toEqual([expect.stringContaining('day_summaries_with_sleep_times')]);
});
