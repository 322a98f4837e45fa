import type { Clock } from '@/services/clock';

import { isLocalDate } from './calendar';
import {
  type ClockTime,
  getClockTime,
  getLocalDate,
  getUtcOffset,
  isClockTime,
  isLaterThan,
  type LocalDate,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type Timestamp,
} from './timestamp';

/** The times offered for a record on an earlier day, which has no default. */
export const PRESET_TIMES = [
  { name: 'morning', time: '08:00' },
  { name: 'midday', time: '12:00' },
  { name: 'evening', time: '18:00' },
  { name: 'bedtime', time: '22:00' },
] as const;

/** `skipped` is a clock time that a DST transition jumped over. */
export type TimeErrorCode = 'future' | 'skipped';
export type ResolvedTime = { timestamp: Timestamp } | { errorCode: TimeErrorCode };

export function isTimestamp(value: unknown): value is Timestamp {
  return (
    typeof value === 'string' &&
    /^.{10}T.{5}:[0-5]\d[+-][01]\d:[0-5]\d$/.test(value) &&
    isLocalDate(getLocalDate(value)) &&
    isClockTime(getClockTime(value))
  );
}

export function getTimestampAgo(clock: Clock, minutes: number): Timestamp {
  return clock.getTimestampOf(Date.parse(clock.getNow()) - minutes * MS_PER_MINUTE);
}

function hasDateAndTime(timestamp: Timestamp, date: LocalDate, time: ClockTime): boolean {
  return getLocalDate(timestamp) === date && getClockTime(timestamp) === time;
}

function isInCurrentZone(clock: Clock, timestamp: Timestamp): boolean {
  return clock.getTimestampOf(Date.parse(timestamp)) === timestamp;
}

/**
 * Returns each moment at which the clock shows `date` and `time`, earliest first: none in the hour
 * that DST skips, and two in the hour that it repeats.
 */
function listOccurrences(clock: Clock, date: LocalDate, time: ClockTime): Timestamp[] {
  const wallClock = `${date}T${time}:00`;
  const offsets = [-1, 1].map((dayCount) => {
    const epochMs = Date.parse(`${wallClock}Z`) + dayCount * MINUTES_PER_DAY * MS_PER_MINUTE;
    return getUtcOffset(clock.getTimestampOf(epochMs));
  });
  return [...new Set(offsets)]
    .map((offset) => wallClock + offset)
    .filter((timestamp) => isInCurrentZone(clock, timestamp));
}

/**
 * Returns `original` changed to `date` and `time`. A record from another time zone keeps its
 * offset, so that it stays in order with the other records made there.
 */
export function changeTimestamp(
  clock: Clock,
  original: Timestamp,
  date: LocalDate,
  time: ClockTime,
): Timestamp {
  if (hasDateAndTime(original, date, time)) return original;
  return isInCurrentZone(clock, original)
    ? clock.getTimestampAt(date, time)
    : `${date}T${time}:00${getUtcOffset(original)}`;
}

/** Returns the latest past moment with `date` and `time`. `original` is the time being changed. */
export function resolveRecordTime(
  clock: Clock,
  date: LocalDate,
  time: ClockTime,
  original?: Timestamp,
): ResolvedTime {
  if (original && hasDateAndTime(original, date, time)) return { timestamp: original };
  const occurrences =
    original && !isInCurrentZone(clock, original)
      ? [changeTimestamp(clock, original, date, time)]
      : listOccurrences(clock, date, time);
  const timestamp = occurrences.filter((moment) => !isLaterThan(moment, clock.getNow())).at(-1);
  if (timestamp) return { timestamp };
  return { errorCode: occurrences.length === 0 ? 'skipped' : 'future' };
}

/** The route parameters with which an editor starts a record on an earlier day. */
export type StartTimeParams = {
  date?: string;
  time?: string;
};

export function toStartTimeParams(timestamp: Timestamp | undefined): StartTimeParams {
  return timestamp ? { date: getLocalDate(timestamp), time: getClockTime(timestamp) } : {};
}

/** Returns the current time without parameters, and null when they name no past moment. */
export function parseStartTime(clock: Clock, { date, time }: StartTimeParams): Timestamp | null {
  if (date === undefined && time === undefined) return clock.getNow();
  if (!isLocalDate(date) || !isClockTime(time)) return null;
  const resolved = resolveRecordTime(clock, date, time);
  return 'timestamp' in resolved ? resolved.timestamp : null;
}
