import { NUMBER_UNITS } from '@content/numberUnits';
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

export const BLANK_DURATION: DurationInput = { hours: '', minutes: '' };

/** Numbers are held as typed, so that invalid input stays in the form. */
export interface SummaryForm
  extends SleepTimes, Record<SummaryNumberField | SummaryTextField, string> {
  date: LocalDate;
  /** The duration is calculated from the times while this is null or both its parts are blank. */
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

function createDurationInput(totalMinutes: number | null): DurationInput {
  if (totalMinutes === null) return BLANK_DURATION;
  return { hours: String(Math.floor(totalMinutes / 60)), minutes: String(totalMinutes % 60) };
}

/** Returns null for blank text, and NaN for text that is not an integer. */
export function parseNumberField(field: keyof typeof NUMBER_UNITS, text: string): number | null {
  return parseInteger(text, NUMBER_UNITS[field]);
}

function parseDurationParts(
  input: DurationInput | null,
): Record<keyof DurationInput, number | null> {
  const { hours, minutes } = input ?? BLANK_DURATION;
  return {
    hours: parseNumberField('sleepHours', hours),
    minutes: parseNumberField('sleepMinutes', minutes),
  };
}

/** Returns null when both parts are blank, and NaN when either is not an integer. */
function parseDurationInput(input: DurationInput | null): number | null {
  const { hours, minutes } = parseDurationParts(input);
  return hours === null && minutes === null ? null : (hours ?? 0) * 60 + (minutes ?? 0);
}

function findDurationError(
  input: DurationInput | null,
): 'minutesBesideHours' | 'sleepRange' | null {
  const { hours, minutes } = parseDurationParts(input);
  if (hours && minutes && minutes >= 60) return 'minutesBesideHours';
  return (parseDurationInput(input) ?? 0) <= MINUTES_PER_DAY ? null : 'sleepRange';
}

/** Returns the duration that saving would store, or null when there is none or it is invalid. */
export function getSleepMinutes(
  form: SleepTimes & Pick<SummaryForm, 'sleepOverride'>,
): number | null {
  if (findDurationError(form.sleepOverride)) return null;
  return parseDurationInput(form.sleepOverride) ?? calculateSleepMinutes(form);
}

export function getSleepTimes(summary: DaySummary | null): SleepTimes {
  return {
    bedtime: summary?.bedtime ? getClockTime(summary.bedtime) : null,
    wakeTime: summary?.wakeTime ? getClockTime(summary.wakeTime) : null,
  };
}

export function createSummaryForm(summary: DaySummary | null, date: LocalDate): SummaryForm {
  return {
    date,
    ...getSleepTimes(summary),
    sleepOverride: summary?.sleepOverridden ? createDurationInput(summary.sleepMinutes) : null,
    ...mapFields(NUMBER_FIELDS, (field) => String(summary?.[field] ?? '')),
    ...mapFields(SUMMARY_TEXT_FIELDS, (field) => summary?.[field] ?? ''),
  };
}

/** Schema 1 allowed a fall note without a count. Such a summary stays valid while both are unchanged. */
function isFallCountMissing(form: SummaryForm, savedSummary: DaySummary | null): boolean {
  const falls = parseNumberField('falls', form.falls);
  const fallNote = parseOptionalText(form.fallNote);
  const isUnchanged = falls === savedSummary?.falls && fallNote === savedSummary.fallNote;
  return fallNote !== null && !falls && !isUnchanged;
}

export function validateSummaryForm(
  t: TFunction,
  form: SummaryForm,
  savedSummary: DaySummary | null,
): FormErrors<SummaryForm> {
  const durationError = findDurationError(form.sleepOverride);
  const numberErrors = mapFields(NUMBER_FIELDS, (field) =>
    validateInteger(t, form[field], SUMMARY_RANGES[field], NUMBER_UNITS[field]),
  );
  const fallCountError = isFallCountMissing(form, savedSummary)
    ? t('summary.fallCountRequired')
    : undefined;
  return {
    sleepOverride: durationError ? t(`summary.${durationError}`) : undefined,
    ...numberErrors,
    falls: numberErrors.falls ?? fallCountError,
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
  const sleepOverridden = parseDurationInput(form.sleepOverride) !== null;

  function resolveTime(field: keyof SleepTimes, day: LocalDate, time: ClockTime): Timestamp {
    const saved = savedSummary?.[field];
    return saved ? changeTimestamp(clock, saved, day, time) : clock.getTimestampAt(day, time);
  }

  const values = {
    bedtime: bedtime && resolveTime('bedtime', getBedtimeDate(date, bedtime, wakeTime), bedtime),
    wakeTime: wakeTime && resolveTime('wakeTime', date, wakeTime),
    sleepMinutes: getSleepMinutes(form),
    ...mapFields(NUMBER_FIELDS, (field) => parseNumberField(field, form[field])),
    ...mapFields(SUMMARY_TEXT_FIELDS, (field) => parseOptionalText(form[field])),
  };
  if (Object.values(values).every((value) => value === null)) return null;
  return { ...values, date, sleepOverridden, updatedAt: clock.getNow() };
}
