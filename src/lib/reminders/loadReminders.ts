import type { Reminder } from '@/services/reminders';
import type { Services } from '@/services/services';

import { computeReminders, getScheduleRange } from './computeReminders';
import { listSkippedDates } from './reminderRecords';
import { hasEnabledReminder, type ReminderSettings } from './reminderSettings';

/** Returns the reminders that the phone is to hold now: none without the permission. */
export async function loadReminders(
  { database, clock, reminders }: Services,
  settings: ReminderSettings,
): Promise<Reminder[]> {
  if (!hasEnabledReminder(settings) || !(await reminders.hasPermission())) return [];
  const now = clock.getNow();
  const skippedDates = await listSkippedDates(database, getScheduleRange(now));
  return computeReminders({ settings, skippedDates, now, getTimestampAt: clock.getTimestampAt });
}
