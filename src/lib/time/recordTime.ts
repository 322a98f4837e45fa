import type { Clock } from '@/services/clock';

import {
  type ClockTime,
  getClockTime,
  getLocalDate,
  getUtcOffset,
  type LocalDate,
  type Timestamp,
} from './timestamp';

/** Returns the time of a new record on `date`: the current clock time, never in the future. */
export function getDefaultTimestamp(clock: Clock, date: LocalDate): Timestamp {
  const now = clock.getNow();
  return date < getLocalDate(now) ? clock.getTimestampAt(date, getClockTime(now)) : now;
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
  const originalDate = getLocalDate(original);
  const originalTime = getClockTime(original);
  if (date === originalDate && time === originalTime) return original;

  const localOffset = getUtcOffset(clock.getTimestampAt(originalDate, originalTime));
  return getUtcOffset(original) === localOffset
    ? clock.getTimestampAt(date, time)
    : `${date}T${time}:00${getUtcOffset(original)}`;
}
