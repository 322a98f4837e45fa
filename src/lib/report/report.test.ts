import { CONTEXTS, FACTORS } from '@content/painOptions';
import * as fc from 'fast-check';

import { calculateExpectedMean } from '../../../test/support/calculateExpectedMean';
import { logError } from '../../../test/support/loggedErrors';
import { openDatabase } from '../../../test/support/openDatabase';
import {
  createDose,
  createEntry,
  createMedicine,
  createQuestion,
  createTime,
  t,
  TODAY,
} from '../../../test/support/records';
import { createClock } from '../time/createClock';
import { createFormatter } from '../time/createFormatter';
import { layOutChart } from './chartLayout';
import { compareDayPeriods, compareDaysByTag } from './comparisons';
import { listMedicineRows } from './countRows';
import { loadReport } from './report';
import { calculateMean } from './statistics';

async function loadReportOf(entries, today = TODAY, dayCount = 14) {
  return loadReport(await openDatabase({ entries }), today, dayCount, logError);
}

it('has 14 distinct dates across the end of DST in New York', async () => {
  const { days } = await loadReportOf([], '2026-11-05');
  const dates = [...new Set(days.map(({ date }) => date))];
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2026-10-23', '2026-11-05']);
});

it('includes 13 days ago at 00:00 and excludes 14 days ago at 23:59', async () => {
  const report = await loadReportOf([
    createEntry({ id: 'today' }),
    createEntry({ id: 'first', occurredAt: createTime('00:00', '2026-12-28') }),
    createEntry({ id: 'outside', occurredAt: createTime('23:59', '2026-12-27') }),
  ]);
  expect(report.entries.map(({ id }) => id)).toEqual(['first', 'today']);
});

it('rounds a mean of 4.35 up', () => {
  expect(calculateMean([...Array(13).fill(4), ...Array(7).fill(5)], 1)).toBe(4.4);
});

describe('against a naive calculation', () => {
  const BOUNDARY_MINUTES = [0, 299, 300, 719, 720, 1019, 1020, 1439];
  const sample = fc.record({
    daysAgo: fc.integer({ min: -1, max: 32 }),
    minuteOfDay: fc.oneof(fc.constantFrom(...BOUNDARY_MINUTES), fc.nat(1439)),
    timeZone: fc.constantFrom('Asia/Tokyo', 'America/New_York', 'Pacific/Kiritimati', 'UTC'),
    intensity: fc.nat(10),
    contexts: fc.subarray([...CONTEXTS], { maxLength: 1 }),
    factors: fc.subarray([...FACTORS], { maxLength: 1 }),
  });

  function toEntry({ daysAgo, minuteOfDay, timeZone, ...fields }) {
    const wallClock = new Date(Date.UTC(2026, 10, 5 - daysAgo, 0, minuteOfDay)).toISOString();
    const clock = createClock(() => timeZone);
    const occurredAt = clock.getTimestampAt(wallClock.slice(0, 10), wallClock.slice(11, 16));
    return createEntry({ ...fields, occurredAt });
  }

  function summarizeSamples(samples, minCount) {
    const scores = samples.map(({ intensity }) => intensity);
    return { entryCount: scores.length, mean: calculateExpectedMean(scores, minCount) };
  }

  function assertReport(check) {
    const samples = fc.array(sample, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(samples, fc.constantFrom(14, 30), async (all, dayCount) => {
      const report = await loadReportOf(all.map(toEntry), '2026-11-05', dayCount);
      check(
        report,
        all.filter(({ daysAgo }) => daysAgo >= 0 && daysAgo < dayCount),
      );
    });
    return fc.assert(property, { seed: 4, numRuns: 60 });
  }

  it('has the same overall mean', () =>
    assertReport((report, samples) =>
      expect(report.pain).toMatchObject(summarizeSamples(samples, 1)),
    ));

  it('has the same figures for each day', () =>
    assertReport((report, samples) => {
      [...report.days].reverse().forEach((day, daysAgo) => {
        const daySamples = samples.filter((candidate) => candidate.daysAgo === daysAgo);
        const highest = daySamples.map(({ intensity }) => intensity).sort((a, b) => b - a)[0];
        expect(day.pain).toEqual({ ...summarizeSamples(daySamples, 1), highest: highest ?? null });
      });
    }));

  it('has the same means for the periods of the day', () =>
    assertReport((report, samples) => {
      const summarizeHours = (start, end) =>
        summarizeSamples(
          samples.filter(({ minuteOfDay: m }) => m >= start * 60 && m < end * 60),
          2,
        );
      expect(compareDayPeriods(report.entries)).toMatchObject([
        { name: 'morning', ...summarizeHours(5, 12) },
        { name: 'afternoon', ...summarizeHours(12, 17) },
        { name: 'evening', ...summarizeHours(17, 24) },
        { name: 'night', ...summarizeHours(0, 5) },
      ]);
    }));

  it('has the same means for days with and without each tag', () =>
    assertReport((report, samples) => {
      for (const tag of [...CONTEXTS, ...FACTORS]) {
        const markedDays = samples
          .filter(({ contexts, factors }) => contexts[0] === tag || factors[0] === tag)
          .map(({ daysAgo }) => daysAgo);
        const isMarked = ({ daysAgo }) => markedDays.includes(daysAgo);
        expect(compareDaysByTag(report.days, tag)).toMatchObject({
          marked: {
            ...summarizeSamples(samples.filter(isMarked), 2),
            dayCount: new Set(markedDays).size,
          },
          other: summarizeSamples(
            samples.filter((candidate) => !isMarked(candidate)),
            2,
          ),
        });
      }
    }));
});

describe('medicines', () => {
  const records = {
    medicines: [
      createMedicine(),
      createMedicine({ id: 'unused' }),
      createMedicine({ id: 'archived', archived: true }),
      createMedicine({ id: 'archived earlier', archived: true }),
    ],
    doses: [
      createDose(),
      createDose(),
      createDose({ medicineId: 'archived', takenAt: createTime('00:00', '2027-01-08') }),
      createDose({ medicineId: 'archived earlier', takenAt: createTime('23:59', '2027-01-07') }),
    ],
  };

  it('counts the doses of each active medicine, and of an archived one that has any', async () => {
    const report = await loadReport(await openDatabase(records), TODAY, 3, logError);
    expect(report.medicines).toMatchObject([
      { medicine: { id: 'medicine' }, dailyCounts: [null, null, 2], doneDayCount: 1 },
      { medicine: { id: 'unused' }, dailyCounts: [null, null, 0], doneDayCount: 0 },
      { medicine: { id: 'archived' }, dailyCounts: [1, 0, 0], doneDayCount: 1 },
    ]);
  });

  it.each([
    [[], 'Loxoprofen 120 mg'],
    [['120 mg', '120 mg'], 'Loxoprofen 120 mg'],
    [[null, '120 mg'], 'Loxoprofen 120 mg'],
    [['60 mg', '60 mg'], 'Loxoprofen 60 mg → 120 mg'],
    [['120 mg', '60 mg', '120 mg'], 'Loxoprofen 120 mg → 60 mg → 120 mg'],
  ])('labels a medicine of 120 mg whose doses had %j as %p', async (amounts, expected) => {
    const database = await openDatabase({
      medicines: [createMedicine({ amount: '120 mg' })],
      doses: amounts.map((amount) => createDose({ amount })),
    });
    const report = await loadReport(database, TODAY, 14, logError);

    expect(listMedicineRows(t, createFormatter(t, 'en', true), report)[0].label).toBe(expected);
  });

  it('counts a day with only a dose as recorded', async () => {
    const report = await loadReport(await openDatabase(records), TODAY, 3, logError);
    expect(report.recordedDays.map(({ date }) => date)).toEqual(['2027-01-08', TODAY]);
  });
});

describe('chart layout', () => {
  const values = [0, null, 6, 3];
  const layout = layOutChart({ width: 40, height: 100, maxValue: 10, bars: values, line: values });

  it('draws no bar for a missing day', () => {
    expect(layout.bars.map(({ value }) => value)).toEqual([0, 6, 3]);
  });

  it('draws a visible bar for 0', () => {
    expect(layout.bars[0].height).toBeGreaterThan(0);
  });

  it('does not draw the line across a gap', () => {
    expect(layout.lineRuns.map((run) => run.map(({ x }) => x))).toEqual([[5], [25, 35]]);
  });
});

it('has the questions whose local date of asking is within the range', async () => {
  const askedTimes = [
    '2026-12-27T23:59:00-10:00',
    '2026-12-28T00:00:00+14:00',
    '2027-01-10T23:59:00-10:00',
    '2027-01-11T00:00:00+14:00',
  ];
  const questions = askedTimes.map((askedAt) => createQuestion({ status: 'asked', askedAt }));
  const report = await loadReport(await openDatabase({ questions }), TODAY, 14, logError);
  expect(report.askedQuestions.map(({ askedAt }) => askedAt)).toEqual(askedTimes.slice(1, 3));
});
