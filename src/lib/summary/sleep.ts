import { addDaysToDate } from '../time/calendar';
import { type ClockTime, getMinuteOfDay, type LocalDate, MINUTES_PER_DAY } from '../time/timestamp';

export interface SleepTimes {
  bedtime: ClockTime | null;
  wakeTime: ClockTime | null;
}

/** Uses the clock times alone, so a DST transition during the night does not change the result. */
export function calculateSleepMinutes({ bedtime, wakeTime }: SleepTimes): number | null {
  if (bedtime === null || wakeTime === null) return null;
  const difference = getMinuteOfDay(wakeTime) - getMinuteOfDay(bedtime);
  return difference < 0 ? difference + MINUTES_PER_DAY : difference;
}

/** Without a wake time, a bedtime after noon belongs to the previous evening. */
export function getBedtimeDate(
  summaryDate: LocalDate,
  bedtime: ClockTime,
  wakeTime: ClockTime | null,
): LocalDate {
  return bedtime > (wakeTime ?? '12:00') ? addDaysToDate(summaryDate, -1) : summaryDate;
}
