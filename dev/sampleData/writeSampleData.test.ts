import { createTestDevice } from '../../test/support/createTestDevice';
import { NOW } from '../../test/support/records';
import { writeSampleData } from './writeSampleData';

async function writeTables(options) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const device = createTestDevice();
  await writeSampleData(device.services, { language: 'ja', dayCount: 30, ...options });
  return device.file.dumpTables();
}

it('writes the same entries on each run', async () => {
  const [first, second] = [await writeTables(), await writeTables()];
  expect(second.pain_entries).toEqual(first.pain_entries);
});

it('fills every table but the drafts', async () => {
  const emptyTables = Object.entries(await writeTables()).filter(([, rows]) => rows.length === 0);
  expect(emptyTables).toEqual([['drafts', []]]);
});

it('writes exerciseCount active exercises', async () => {
  const { exercises } = await writeTables({ exerciseCount: 20 });
  expect(exercises.filter(({ archived }) => !archived)).toHaveLength(20);
});

it('writes medicineCount active medicines', async () => {
  const { medicines } = await writeTables({ medicineCount: 10 });
  expect(medicines.filter(({ archived }) => !archived)).toHaveLength(10);
});

it('writes customOptionCount distinct options in each of the three groups', async () => {
  const { custom_options: options } = await writeTables({ customOptionCount: 10 });
  expect(new Set(options.map(({ label }) => label)).size).toBe(30);
});

it('repeats a note noteRepeatCount times', async () => {
  const { day_summaries: summaries } = await writeTables({ noteRepeatCount: 2 });
  expect(summaries.map((summary) => summary.fall_note)).toContain(
    '玄関の段差ですべった。 玄関の段差ですべった。',
  );
});
