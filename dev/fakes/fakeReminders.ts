import type { Reminders, ReminderSchedule, ReminderTap } from '@/services/reminders';

import { type Outcomes, simulateOutcome } from './outcomes';

export interface FakeReminders extends Reminders {
  /** Returns the schedule that the phone would hold, or null when none has been applied. */
  getSchedule(): ReminderSchedule | null;
  /** Simulates a tap on a delivered reminder. Without a subscriber, it waits as at a cold start. */
  tapReminder(tap: ReminderTap): void;
}

/** `outcomes.notificationPermission` is the system's setting, and the answer to its prompt. */
export function createFakeReminders(outcomes: Outcomes): FakeReminders {
  let schedule: ReminderSchedule | null = null;
  let tapListener: ((tap: ReminderTap) => void) | null = null;
  let pendingTap: ReminderTap | null = null;

  async function hasPermission(): Promise<boolean> {
    await simulateOutcome('notificationPermission', outcomes.notificationPermission);
    return outcomes.notificationPermission === 'granted';
  }

  async function storeSchedule(nextSchedule: ReminderSchedule | null): Promise<void> {
    await simulateOutcome('reminders', outcomes.reminders);
    schedule = nextSchedule;
  }

  return {
    hasPermission,
    requestPermission() {
      if (outcomes.notificationPermission === 'grantOnRequest') {
        outcomes.notificationPermission = 'granted';
      }
      return hasPermission();
    },
    replaceSchedule: storeSchedule,
    removeAll: () => storeSchedule(null),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) listener(pendingTap);
      pendingTap = null;
      return () => {
        tapListener = null;
      };
    },
    getSchedule: () => schedule,
    tapReminder(tap) {
      if (tapListener) tapListener(tap);
      else pendingTap = tap;
    },
  };
}
