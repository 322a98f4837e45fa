import * as fc from 'fast-check';

import { getRangeEndingOn, isLocalDate, listDates, listWeeks, getMonthRange } from './calendar';
import { createClock } from './createClock';
import { changeTimestamp, getTimestampAgo, resolveRecordTime } from './recordTime';

const MS_PER_DAY = 86_400_000;
const instant = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const timeZone = fc.constantFrom(
  'Asia/Tokyo',
  'America/New_York',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/St_Johns',
);

function createClockAt(now, zone) {
  jest.useFakeTimers({ now: new Date(now) });
  return createClock(() => zone);
}

describe('createClock', () => {
  it('returns the current instant with the wall clock of the time zone', () => {
    const property = fc.property(instant, timeZone, (now, zone) => {
      const timestamp = createClockAt(now, zone).getNow();
      const wallClock = now.toLocaleString('sv-SE', { timeZone: zone }).replace(' ', 'T');

      expect(timestamp.slice(0, 19)).toBe(wallClock);
      expect(Date.parse(timestamp)).toBe(now.getTime() - now.getMilliseconds());
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['2026-03-08', '01:59', '-05:00'],
    ['2026-03-08', '03:00', '-04:00'],
    ['2026-11-01', '00:00', '-04:00'],
    ['2026-11-01', '02:00', '-05:00'],
  ])('gives %s %s in New York the offset %s', (date, time, offset) => {
    const clock = createClock(() => 'America/New_York');
    expect(clock.getTimestampAt(date, time)).toBe(`${date}T${time}:00${offset}`);
  });
});

describe('calendar', () => {
  it('lists consecutive dates that end on the given date', () => {
    const property = fc.property(instant, fc.constantFrom(14, 30), (end, dayCount) => {
      const expected = Array.from({ length: dayCount }, (_, index) =>
        new Date(end.getTime() - (dayCount - 1 - index) * MS_PER_DAY).toISOString().slice(0, 10),
      );
      expect(listDates(getRangeEndingOn(expected.at(-1), dayCount))).toEqual(expected);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  it('starts the weeks of a month on the given weekday', () => {
    const weeks = listWeeks(getMonthRange('2027-01-10'), 0);
    expect([weeks[0][0], weeks.at(-1).at(-1)]).toEqual(['2026-12-27', '2027-02-06']);
  });

  it.each(['2027-02-30', '2027-1-1', '', undefined])('rejects %p as a date', (value) => {
    expect(isLocalDate(value)).toBe(false);
  });
});

describe('record times', () => {
  it.each([
    ['2027-01-01T00:10:30+05:45', 'Asia/Kathmandu', '2026-12-31T23:40:30+05:45'],
    ['2027-09-05T01:10:00-03:00', 'America/Santiago', '2027-09-04T23:40:00-04:00'],
  ])('subtracts 30 minutes from %s in %s', (now, zone, expected) => {
    expect(getTimestampAgo(createClockAt(now, zone), 30)).toBe(expected);
  });

  it.each([
    ['2027-11-07T01:00:00-05:00', '01:45', { timestamp: '2027-11-07T01:45:00-04:00' }],
    ['2027-11-07T01:50:00-05:00', '01:45', { timestamp: '2027-11-07T01:45:00-05:00' }],
    ['2027-11-07T01:00:00-04:00', '01:45', { errorCode: 'future' }],
    ['2027-03-14T12:00:00-04:00', '02:30', { errorCode: 'skipped' }],
  ])('at %s in New York resolves %s to %j', (now, time, expected) => {
    const clock = createClockAt(now, 'America/New_York');
    expect(resolveRecordTime(clock, now.slice(0, 10), time)).toEqual(expected);
  });

  it('resolves the clock time of the current minute to that minute', () => {
    const property = fc.property(instant, timeZone, (now, zone) => {
      const clock = createClockAt(now, zone);
      const [date, time] = clock.getNow().slice(0, 16).split('T');
      const { timestamp } = resolveRecordTime(clock, date, time);
      expect(Date.parse(timestamp)).toBe(Math.floor(now.getTime() / 60_000) * 60_000);
    });
    fc.assert(property, { seed: 3 });
  });

  it('keeps the offset of a record from another time zone', () => {
    const clock = createClock(() => 'America/New_York');
    expect(changeTimestamp(clock, '2027-01-10T08:00:00+09:00', '2027-01-10', '08:30')).toBe(
      '2027-01-10T08:30:00+09:00',
    );
  });

  it('takes the offset of the new date when a local record crosses a DST transition', () => {
    const clock = createClock(() => 'America/New_York');
    expect(changeTimestamp(clock, '2026-11-02T08:00:00-05:00', '2026-10-31', '08:00')).toBe(
      '2026-10-31T08:00:00-04:00',
    );
  });
});
