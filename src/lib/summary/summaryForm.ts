import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { Clock } from '@/services/clock';

import { parseInteger, validateInteger } from '../forms/integer';
import type { FieldSchemas } from '../forms/parseFields';
import { parseOptionalText, TEXT_LIMIT, validateLength } from '../forms/text';
import type { FormErrors } from '../forms/validation';
import { changeTimestamp } from '../time/recordTime';
import { CLOCK_TIME_SCHEMA, LOCAL_DATE_SCHEMA } from '../time/timeSchemas';
import {
  type ClockTime,
  getClockTime,
  type LocalDate,
  MINUTES_PER_DAY,
  type Timestamp,
} from '../time/timestamp';
import { type DaySummary, SUMMARY_TEXT_FIELDS, type SummaryTextField } from './daySummaries';
import { calculateSleepMinutes, getBedtimeDate, type SleepTimes } from './sleep';

export const SUMMARY_RANGES = {
  fatigue: { min: 0, max: 10 },
  anxiety: { min: 0, max: 10 },
  steps: { min: 0, max: 200_000 },
  walkingMinutes: { min: 0, max: MINUTES_PER_DAY },
  falls: { min: 0, max: 50 },
};

export type SummaryNumberField = keyof typeof SUMMARY_RANGES;
const NUMBER_FIELDS = Object.keys(SUMMARY_RANGES) as SummaryNumberField[];

export interface DurationInput {
  hours: string;
  minutes: string;
}

/** Numbers are held as typed, so that invalid input stays in the form. */
export interface SummaryForm
  extends SleepTimes, Record<SummaryNumberField | SummaryTextField, string> {
  date: LocalDate;
  /** Null while the duration is calculated from the times. */
  sleepOverride: DurationInput | null;
}

function mapFields<Field extends string, Value>(
  fields: readonly Field[],
  getValue: (field: Field) => Value,
): Record<Field, Value> {
  const entries = fields.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries);
}

export const SUMMARY_FORM_SCHEMAS: FieldSchemas<SummaryForm> = {
  date: LOCAL_DATE_SCHEMA,
  bedtime: v.nullable(CLOCK_TIME_SCHEMA),
  wakeTime: v.nullable(CLOCK_TIME_SCHEMA),
  sleepOverride: v.nullable(v.object({ hours: v.string(), minutes: v.string() })),
  ...mapFields([...NUMBER_FIELDS, ...SUMMARY_TEXT_FIELDS], () => v.string()),
};

export function createDurationInput(totalMinutes: number | null): DurationInput {
  if (totalMinutes === null) return { hours: '', minutes: '' };
  return { hours: String(Math.floor(totalMinutes / 60)), minutes: String(totalMinutes % 60) };
}

/** Returns null when both parts are blank, and NaN when either is not an integer. */
function parseDurationInput(input: DurationInput | null): number | null {
  const hours = parseInteger(input?.hours ?? '');
  const minutes = parseInteger(input?.minutes ?? '');
  return hours === null && minutes === null ? null : (hours ?? 0) * 60 + (minutes ?? 0);
}

export function createSummaryForm(summary: DaySummary | null, date: LocalDate): SummaryForm {
  return {
    date,
    bedtime: summary?.bedtime ? getClockTime(summary.bedtime) : null,
    wakeTime: summary?.wakeTime ? getClockTime(summary.wakeTime) : null,
    sleepOverride: summary?.sleepOverridden ? createDurationInput(summary.sleepMinutes) : null,
    ...mapFields(NUMBER_FIELDS, (field) => String(summary?.[field] ?? '')),
    ...mapFields(SUMMARY_TEXT_FIELDS, (field) => summary?.[field] ?? ''),
  };
}

export function validateSummaryForm(t: TFunction, form: SummaryForm): FormErrors<SummaryForm> {
  const isOverrideValid = (parseDurationInput(form.sleepOverride) ?? 0) <= MINUTES_PER_DAY;
  return {
    sleepOverride: isOverrideValid ? undefined : t('summary.sleepRange'),
    ...mapFields(NUMBER_FIELDS, (field) => validateInteger(t, form[field], SUMMARY_RANGES[field])),
    ...mapFields(SUMMARY_TEXT_FIELDS, (field) => validateLength(t, form[field], TEXT_LIMIT)),
  };
}

export interface SummaryContext {
  clock: Clock;
  savedSummary: DaySummary | null;
}

/** Returns null when every field of `form` is blank. */
export function parseSummaryForm(form: SummaryForm, context: SummaryContext): DaySummary | null {
  const { clock, savedSummary } = context;
  const { date, bedtime, wakeTime } = form;
  const overrideMinutes = parseDurationInput(form.sleepOverride);

  function resolveTime(field: keyof SleepTimes, day: LocalDate, time: ClockTime): Timestamp {
    const saved = savedSummary?.[field];
    return saved ? changeTimestamp(clock, saved, day, time) : clock.getTimestampAt(day, time);
  }

  const values = {
    bedtime: bedtime && resolveTime('bedtime', getBedtimeDate(date, bedtime, wakeTime), bedtime),
    wakeTime: wakeTime && resolveTime('wakeTime', date, wakeTime),
    sleepMinutes: overrideMinutes ?? calculateSleepMinutes(form),
    ...mapFields(NUMBER_FIELDS, (field) => parseInteger(form[field])),
    ...mapFields(SUMMARY_TEXT_FIELDS, (field) => parseOptionalText(form[field])),
  };
  if (Object.values(values).every((value) => value === null)) return null;
  return { ...values, date, sleepOverridden: overrideMinutes !== null, updatedAt: clock.getNow() };
}
