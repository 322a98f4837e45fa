import { CONTEXTS, SENSATIONS } from '@content/painOptions';
import * as fc from 'fast-check';

import { calculateExpectedMean } from '../../../test/support/calculateExpectedMean';
import { logError } from '../../../test/support/loggedErrors';
import { openDatabase } from '../../../test/support/openDatabase';
import {
  createCompletion,
  createDose,
  createEntry,
  createExercise,
  createMedicine,
  createSummary,
  createTime,
  t,
} from '../../../test/support/records';
import { listOptionLabels, listPainOptions } from '../pain/painOptions';
import { filterDaysByAreas, findPeak, listAreaStatistics } from './areas';
import { compareContexts, compareHalves } from './comparisons';
import { countFalls, isFall, listIncidents } from './falls';
import { listFrequentOptions, takeWithTies } from './frequencies';
import { listRepetitionChanges } from './repetitionChanges';
import { loadReport } from './report';

const OPTIONS = listPainOptions('en', []);
const AREAS = ['front_knee_left', 'front_knee_right', 'front_head', 'whole_body'];
const LAST_DAY = 30;

// A sample's `day` is a day of January 2027, and 0 is the day before. The report ends on the 30th.
const getDate = (day) => new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10);
const getTime = (day) => createTime('08:00', getDate(day));
const countDistinct = (values) => new Set(values).size;
const getLabel = (code) => listOptionLabels(OPTIONS, [code])[0];
const day = fc.integer({ min: 0, max: 31 });

/** `check` receives the report, the samples within its range, its first day and every sample. */
function assertReport(samples, toRecords, check) {
  const property = fc.asyncProperty(samples, fc.constantFrom(14, 30), async (all, dayCount) => {
    const database = await openDatabase(toRecords(all));
    const report = await loadReport(database, getDate(LAST_DAY), dayCount, logError);
    const firstDay = LAST_DAY - dayCount + 1;
    const inRange = all.filter((sample) => sample.day >= firstDay && sample.day <= LAST_DAY);
    check(report, inRange, firstDay, all);
  });
  return fc.assert(property, { seed: 14, numRuns: 40 });
}

describe('pain figures, against a plain calculation', () => {
  const sample = fc.record({
    day,
    intensity: fc.nat(10),
    bodyAreas: fc.subarray(AREAS),
    contexts: fc.subarray([...CONTEXTS]),
    sensations: fc.subarray([...SENSATIONS]),
  });
  const assertEntries = (check) =>
    assertReport(
      fc.array(sample, { maxLength: 40, size: 'max' }),
      (all) => ({
        entries: all.map((item) => createEntry({ ...item, occurredAt: getTime(item.day) })),
      }),
      check,
    );
  const listScores = (samples, isIncluded) =>
    samples.filter(isIncluded).map((item) => item.intensity);

  it('has the mean of each half', () =>
    assertEntries((report, samples, firstDay) => {
      const middleDay = firstDay === 1 ? 16 : 24;
      expect(compareHalves(report.days).map(({ mean }) => mean)).toEqual([
        calculateExpectedMean(
          listScores(samples, (item) => item.day < middleDay),
          2,
        ),
        calculateExpectedMean(
          listScores(samples, (item) => item.day >= middleDay),
          2,
        ),
      ]);
    }));

  it('has the days, mean and highest score of every area', () =>
    assertEntries((report, samples) => {
      const statistics = listAreaStatistics(t, report.entries);
      for (const area of AREAS) {
        const marked = samples.filter(({ bodyAreas }) => bodyAreas.includes(area));
        const scores = marked.map(({ intensity }) => intensity);
        const dayCount = countDistinct(marked.map((item) => item.day));
        expect(statistics.filter(({ areas }) => areas.includes(area))).toMatchObject(
          dayCount === 0
            ? []
            : [{ dayCount, mean: calculateExpectedMean(scores), highest: Math.max(...scores) }],
        );
      }
    }));

  it('has the daily means of one area', () =>
    assertEntries((report, samples, firstDay) => {
      filterDaysByAreas(report.days, ['front_head']).forEach(({ pain }, index) => {
        const isIncluded = (item) =>
          item.day === firstDay + index && item.bodyAreas.includes('front_head');
        expect(pain.mean).toBe(calculateExpectedMean(listScores(samples, isIncluded)));
      });
    }));

  it('has the dates and areas of the highest score', () =>
    assertEntries((report, samples) => {
      const highest = samples.filter((item) =>
        samples.every((other) => other.intensity <= item.intensity),
      );
      const peak = findPeak(report.entries);
      expect([peak?.score, new Set(peak?.dates), new Set(peak?.areas)]).toEqual([
        highest[0]?.intensity,
        new Set(highest.map((item) => getDate(item.day))),
        new Set(highest.flatMap((item) => item.bodyAreas)),
      ]);
    }));

  it('has the mean of each context', () =>
    assertEntries((report, samples) => {
      const expected = CONTEXTS.map((code) => {
        const scores = listScores(samples, ({ contexts }) => contexts.includes(code));
        return {
          label: getLabel(code),
          entryCount: scores.length,
          mean: calculateExpectedMean(scores, 2),
        };
      }).filter(({ entryCount }) => entryCount > 0);
      expect(new Set(compareContexts(OPTIONS, report.entries))).toEqual(new Set(expected));
    }));

  it('has each option that fewer than three others outnumber', () =>
    assertEntries((report, samples) => {
      const count = (code) => samples.filter(({ sensations }) => sensations.includes(code)).length;
      const expected = SENSATIONS.filter(
        (code) =>
          count(code) > 0 && SENSATIONS.filter((other) => count(other) > count(code)).length < 3,
      ).map((code) => ({ label: getLabel(code), entryCount: count(code) }));
      const frequencies = listFrequentOptions(OPTIONS, report.entries, 'sensations');
      expect(new Set(takeWithTies(frequencies, 3))).toEqual(new Set(expected));
    }));
});

describe('falls, against a plain calculation', () => {
  const sample = fc.record({
    day,
    falls: fc.constantFrom(null, 0, 1, 3),
    fallNote: fc.constantFrom(null, 'Slipped'),
    difficulties: fc.constantFrom(null, 'Socks'),
  });
  const assertSummaries = (check) =>
    assertReport(
      fc.uniqueArray(sample, { selector: (item) => item.day }),
      (all) => ({
        summaries: all.map((item) => createSummary({ ...item, date: getDate(item.day) })),
      }),
      check,
    );
  const isUncounted = ({ falls, fallNote }) => falls === null && fallNote !== null;

  it('has the total, in which a note without a count is one fall', () =>
    assertSummaries((report, samples) => {
      let total = samples.filter(isUncounted).length;
      for (const { falls } of samples) total += falls ?? 0;
      const isRecorded = samples.some((item) => item.falls !== null || item.fallNote !== null);
      expect(countFalls(report.days)).toBe(isRecorded ? total : null);
    }));

  it('has the date of every fall, newest first', () =>
    assertSummaries((report, samples) => {
      const dates = samples
        .filter((item) => item.falls > 0 || isUncounted(item))
        .map((item) => getDate(item.day));
      const falls = listIncidents(report.days).filter(isFall);
      expect(falls.map(({ date }) => date)).toEqual(dates.sort().reverse());
    }));
});

describe('exercises and medicines, against a plain calculation', () => {
  const ADDED_DAY = 22;
  const samples = fc.array(fc.record({ day, repetitions: fc.constantFrom('10', '25', null) }), {
    maxLength: 8,
  });
  const toRecords = (all) => ({
    exercises: [createExercise({ repetitions: '25', createdAt: getTime(ADDED_DAY) })],
    medicines: [createMedicine({ createdAt: getTime(ADDED_DAY) })],
    completions: all.map((item) => createCompletion({ ...item, completedAt: getTime(item.day) })),
    doses: all.map((item) => createDose({ takenAt: getTime(item.day) })),
  });

  it.each(['exercises', 'medicines'])('counts %s from the day of adding or first record', (name) =>
    assertReport(samples, toRecords, (report, inRange, firstDay, all) => {
      const startDay = Math.min(ADDED_DAY, ...all.map((item) => item.day));
      const dailyCounts = [];
      for (let current = firstDay; current <= LAST_DAY; current += 1) {
        dailyCounts.push(
          current < startDay ? null : inRange.filter((item) => item.day === current).length,
        );
      }
      expect(report[name][0]).toMatchObject({
        startDate: getDate(startDay),
        dailyCounts,
        totalCount: inRange.length,
        doneDayCount: countDistinct(inRange.map((item) => item.day)),
        dailyMean: calculateExpectedMean(dailyCounts.filter((count) => count !== null)),
      });
    }),
  );

  it('has a period for each change of repetitions', () =>
    assertReport(samples, toRecords, (report, inRange) => {
      const known = inRange
        .filter((item) => item.repetitions !== null)
        .sort((a, b) => a.day - b.day);
      const starts = known.filter(
        (item, index) => item.repetitions !== known[index - 1]?.repetitions,
      );
      const ends = known.filter(
        (item, index) => item.repetitions !== known[index + 1]?.repetitions,
      );
      const periods = starts.map((start, index) => ({
        repetitions: start.repetitions,
        startDate: getDate(start.day),
        endDate: getDate(ends[index].day),
      }));
      const hasChanged = known.some((item) => item.repetitions === '10');
      expect(listRepetitionChanges(report.days, report.exercises[0].exercise)).toMatchObject(
        hasChanged ? periods : [],
      );
    }));
});

describe('the two sides of an area', () => {
  const KNEES = ['front_knee_left', 'front_knee_right'];
  const listLabels = (...areaLists) =>
    listAreaStatistics(
      t,
      areaLists.map((bodyAreas) => createEntry({ bodyAreas })),
    ).map(({ label }) => label);

  it('share a row when they were always marked together', () => {
    expect(listLabels(KNEES, KNEES)).toEqual(['Both knees']);
  });

  it('have a row each when one was also marked alone', () => {
    expect(listLabels(KNEES, ['front_knee_right'])).toEqual(['Left knee', 'Right knee']);
  });
});
