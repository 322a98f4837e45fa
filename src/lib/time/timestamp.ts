/** A Gregorian date, `YYYY-MM-DD`. Sorts chronologically as a string. */
export type LocalDate = string;
/** A 24-hour time, `HH:mm`. */
export type ClockTime = string;
/** ISO 8601 with seconds and a numeric offset: `2027-01-10T17:40:00+09:00`. */
export type Timestamp = string;

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

/** Returns the date on which `timestamp` was recorded, whatever the current time zone is. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the time that the clock showed at `timestamp`, whatever the current time zone is. */
export function getClockTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.slice(19);
}

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function createClockTime(hour: number, minute: number): ClockTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function getMinuteOfDay(time: ClockTime): number {
  const { hour, minute } = parseClockTime(time);
  return hour * 60 + minute;
}

export function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return sign + createClockTime(Math.floor(magnitude / 60), magnitude % 60);
}

export function isLaterThan(timestamp: Timestamp, other: Timestamp): boolean {
  return Date.parse(timestamp) > Date.parse(other);
}

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}
