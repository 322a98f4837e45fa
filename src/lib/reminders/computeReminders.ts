import type { Clock } from '@/services/clock';
import type { Reminder } from '@/services/reminders';

import { addDaysToDate, type DateRange, listDates } from '../time/calendar';
import { getLocalDate, isLaterThan, type Timestamp } from '../time/timestamp';
import type { SkippedDates } from './reminderRecords';
import type { ReminderSettings } from './reminderSettings';

/** iOS keeps 64 pending notifications: 4 daily ones and 2 on each of 28 dates make 60. */
const SCHEDULED_DAY_COUNT = 28;

export function getScheduleRange(now: Timestamp): DateRange {
  const startDate = getLocalDate(now);
  return { startDate, endDate: addDaysToDate(startDate, SCHEDULED_DAY_COUNT - 1) };
}

interface ScheduleInput {
  settings: ReminderSettings;
  skippedDates: SkippedDates;
  now: Timestamp;
  getTimestampAt: Clock['getTimestampAt'];
}

/**
 * Returns the reminders that are due after `now`, the daily ones first and then by date. A pain
 * reminder repeats. The others have one per date, because a repeating one cannot skip a day.
 */
export function computeReminders(input: ScheduleInput): Reminder[] {
  const { settings, skippedDates, now, getTimestampAt } = input;
  const range = getScheduleRange(now);
  const painTimes = settings.pain.isEnabled ? settings.pain.times : [];
  const datedKinds = (['summary', 'exercises'] as const).filter((kind) => settings[kind].isEnabled);

  const datedReminders = listDates(range).flatMap((date) =>
    datedKinds
      .filter((kind) => !skippedDates[kind].includes(date))
      .flatMap((kind) => settings[kind].times.map((time) => ({ kind, date, time })))
      .filter(({ time }) => date > range.startDate || isLaterThan(getTimestampAt(date, time), now)),
  );
  return [
    ...painTimes.map((time): Reminder => ({ kind: 'pain', date: null, time })),
    ...datedReminders,
  ];
}
