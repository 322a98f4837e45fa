import type { Clock } from '@/services/clock';

import { formatUtcOffset, MS_PER_MINUTE, type Timestamp } from './timestamp';

/**
 * Hermes caches the time zone behind `Date` until the app restarts. A new `Intl.DateTimeFormat`
 * asks the operating system, so the offset is derived from one.
 */
function getOffsetMinutes(epochMs: number, timeZone: string | undefined): number {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).format(epochMs);
  const [month = 1, day, year = 0, hour = 0, minute] = wallClock.match(/\d+/g)?.map(Number) ?? [];
  // With hour12: false, some engines print midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

/** `getTimeZone` returns an IANA name, or undefined for the device's time zone. */
export function createClock(getTimeZone: () => string | undefined = () => undefined): Clock {
  function getTimestampOf(epochMs: number): Timestamp {
    const offsetMinutes = getOffsetMinutes(epochMs, getTimeZone());
    const wallClock = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString();
    return wallClock.slice(0, 19) + formatUtcOffset(offsetMinutes);
  }

  return {
    getTimestampOf,
    getNow: () => getTimestampOf(Date.now()),

    getTimestampAt(date, time) {
      const wallClockMs = Date.parse(`${date}T${time}:00Z`);
      // The first estimate can lie on the other side of a DST transition; the second corrects it.
      const estimate = getOffsetMinutes(wallClockMs, getTimeZone());
      const offsetMinutes = getOffsetMinutes(wallClockMs - estimate * MS_PER_MINUTE, getTimeZone());
      return `${date}T${time}:00${formatUtcOffset(offsetMinutes)}`;
    },
  };
}
