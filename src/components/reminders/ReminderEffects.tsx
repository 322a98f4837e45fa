import { useReminderSchedule } from '@/hooks/reminders/useReminderSchedule';
import { useReminderTaps } from '@/hooks/reminders/useReminderTaps';

/** A component of its own, so that it can mount late and rerender without the navigator. */
export function ReminderEffects(): null {
  useReminderSchedule();
  useReminderTaps();
  return null;
}
