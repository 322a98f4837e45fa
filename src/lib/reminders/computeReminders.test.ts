import * as fc from 'fast-check';

import { addDaysToDate } from '../time/calendar';
import { createClock } from '../time/createClock';
import { createClockTime, getLocalDate } from '../time/timestamp';
import { computeReminders } from './computeReminders';
import { DEFAULT_REMINDERS, MAX_TIME_COUNTS } from './reminderSettings';

const IOS_PENDING_LIMIT = 64;
const DAY_MS = 86_400_000;
const TIME_ZONES = [
  'Asia/Tokyo',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const clockTime = fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => createClockTime(...parts));
const dayOffsets = fc.array(fc.nat(30), { maxLength: 4 });

function createSettingArbitrary(kind) {
  const times = fc.uniqueArray(clockTime, { minLength: 1, maxLength: MAX_TIME_COUNTS[kind] });
  return fc.record({ isEnabled: fc.boolean(), times });
}

// Any moment of a year, or one within a day of a DST transition in New York.
const epochMs = fc.oneof(
  ...[
    ['2027-07-01T00:00:00Z', 183 * DAY_MS],
    ['2027-03-14T07:00:00Z', DAY_MS],
    ['2027-11-07T06:00:00Z', DAY_MS],
  ].map(([center, radiusMs]) =>
    fc.integer({ min: Date.parse(center) - radiusMs, max: Date.parse(center) + radiusMs }),
  ),
);

const scheduleInput = fc
  .record({
    epochMs,
    timeZone: fc.constantFrom(...TIME_ZONES),
    summaryOffsets: dayOffsets,
    exerciseOffsets: dayOffsets,
    settings: fc.record({
      pain: createSettingArbitrary('pain'),
      summary: createSettingArbitrary('summary'),
      exercises: createSettingArbitrary('exercises'),
    }),
  })
  .map(({ epochMs, timeZone, summaryOffsets, exerciseOffsets, settings }) => {
    const { getTimestampOf, getTimestampAt } = createClock(() => timeZone);
    const now = getTimestampOf(epochMs);
    const getDate = (offset) => addDaysToDate(getLocalDate(now), offset);
    const skippedDates = {
      summary: summaryOffsets.map(getDate),
      exercises: exerciseOffsets.map(getDate),
    };
    return { settings, skippedDates, now, getTimestampAt };
  });

function checkProperty(assert) {
  fc.assert(
    fc.property(scheduleInput, (input) => {
      assert(computeReminders(input), input);
    }),
    { seed: 20270110, numRuns: 200 },
  );
}

it('schedules nothing in the past', () => {
  checkProperty((reminders, { now, getTimestampAt }) => {
    for (const { date, time } of reminders.filter(({ date }) => date)) {
      expect(Date.parse(getTimestampAt(date, time))).toBeGreaterThan(Date.parse(now));
    }
  });
});

it('schedules nothing twice', () => {
  checkProperty((reminders) => {
    const keys = reminders.map(({ kind, date, time }) => `${kind} ${date ?? time}`);
    expect(new Set(keys).size).toBe(reminders.length);
  });
});

it("stays within iOS's limit", () => {
  checkProperty((reminders) => expect(reminders.length).toBeLessThanOrEqual(IOS_PENDING_LIMIT));
});

it('schedules only enabled kinds, at their own clock times', () => {
  checkProperty((reminders, { settings }) => {
    for (const { kind, time } of reminders) {
      expect(settings[kind]).toEqual({ isEnabled: true, times: expect.arrayContaining([time]) });
    }
  });
});

it('covers each of the next 14 days that is not skipped', () => {
  checkProperty((reminders, { settings, skippedDates, now }) => {
    for (const kind of ['summary', 'exercises']) {
      for (let offset = 1; offset <= 14; offset += 1) {
        const date = addDaysToDate(getLocalDate(now), offset);
        expect(reminders.some((reminder) => reminder.kind === kind && reminder.date === date)).toBe(
          settings[kind].isEnabled && !skippedDates[kind].includes(date),
        );
      }
    }
  });
});

it.each([
  ['20:59', '2027-01-10'],
  ['21:00', '2027-01-11'],
])('at %s, starts a 21:00 reminder on %s', (time, expectedDate) => {
  const [first] = computeReminders({
    settings: { ...DEFAULT_REMINDERS, summary: { isEnabled: true, times: ['21:00'] } },
    skippedDates: { summary: [], exercises: [] },
    now: `2027-01-10T${time}:00+09:00`,
    getTimestampAt: createClock(() => 'Asia/Tokyo').getTimestampAt,
  });

  expect(first.date).toBe(expectedDate);
});
