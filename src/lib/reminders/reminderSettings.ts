import * as v from 'valibot';

import type { ReminderKind } from '@/services/reminders';

import { CLOCK_TIME_SCHEMA } from '../time/timeSchemas';
import type { ClockTime } from '../time/timestamp';

export interface ReminderSetting {
  /** The user's choice, which is kept while the permission is missing. */
  isEnabled: boolean;
  /** At least one, without duplicates. */
  times: ClockTime[];
}

export type ReminderSettings = Record<ReminderKind, ReminderSetting>;

export const REMINDER_KINDS: readonly ReminderKind[] = ['pain', 'summary', 'exercises'];

export const MAX_TIME_COUNTS: Record<ReminderKind, number> = { pain: 4, summary: 1, exercises: 1 };

export const DEFAULT_REMINDERS: ReminderSettings = {
  pain: { isEnabled: false, times: ['08:00', '19:00'] },
  summary: { isEnabled: false, times: ['21:00'] },
  exercises: { isEnabled: false, times: ['10:00'] },
};

const SUGGESTED_TIMES: ClockTime[] = ['12:00', '15:00', '08:00'];

/** A damaged setting becomes its default, and leaves the other kinds intact. */
function createSettingSchema(kind: ReminderKind): v.GenericSchema<unknown, ReminderSetting> {
  const times = v.pipe(
    v.array(CLOCK_TIME_SCHEMA),
    v.minLength(1),
    v.maxLength(MAX_TIME_COUNTS[kind]),
    v.check((values) => new Set(values).size === values.length),
  );
  return v.fallback(v.object({ isEnabled: v.boolean(), times }), DEFAULT_REMINDERS[kind]);
}

export const REMINDER_SETTINGS_SCHEMA = v.object({
  pain: createSettingSchema('pain'),
  summary: createSettingSchema('summary'),
  exercises: createSettingSchema('exercises'),
});

export function hasEnabledReminder(settings: ReminderSettings): boolean {
  return REMINDER_KINDS.some((kind) => settings[kind].isEnabled);
}

/** Returns a time that is not in `times`, which has at most three. */
export function suggestTime(times: ClockTime[]): ClockTime {
  return SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? '19:00';
}

/** Returns `times` in order. A null `previousTime` adds a time, and a null `nextTime` removes one. */
export function replaceTime(
  times: ClockTime[],
  previousTime: ClockTime | null,
  nextTime: ClockTime | null,
): ClockTime[] {
  const otherTimes = times.filter((time) => time !== previousTime);
  return (nextTime === null ? otherTimes : [...otherTimes, nextTime]).sort();
}
