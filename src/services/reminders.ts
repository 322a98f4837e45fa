import type { ClockTime, LocalDate } from '@/lib/time/timestamp';

export type ReminderKind = 'pain' | 'summary' | 'exercises';

export interface Reminder {
  kind: ReminderKind;
  /** Null for a reminder that repeats every day. */
  date: LocalDate | null;
  time: ClockTime;
}

export type ReminderTap = Pick<Reminder, 'kind' | 'date'>;

/** The same for every reminder, so that a notification reveals nothing about the diary. */
export interface ReminderText {
  title: string;
  body: string;
}

export interface ReminderSchedule {
  reminders: Reminder[];
  text: ReminderText;
  /** What Android's notification settings call the reminders. */
  channelName: string;
  /** The current offset. When it changes, an alarm that is an instant has to be set again. */
  utcOffset: string;
}

/** Local notifications. Each call rejects only when the operating system fails. */
export interface Reminders {
  /** False before the first request, after a denial, and once the user has revoked it. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can, and resolves to `hasPermission()`. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Makes `schedule` the only pending notifications. Calls must not overlap. */
  replaceSchedule(schedule: ReminderSchedule): Promise<void>;
  /** Removes the pending notifications and the delivered ones. */
  removeAll(): Promise<void>;
  /**
   * Calls `listener` once for each tap, starting with one that launched the app. Returns the
   * function that unsubscribes it.
   */
  subscribeToTaps(listener: (tap: ReminderTap) => void): () => void;
}
