import type { PainEntry } from '../pain/painEntries';
import type { OptionCode, PainOption } from '../pain/painOptions';
import { getClockTime } from '../time/timestamp';
import type { ReportDay } from './report';
import { calculatePainStatistics } from './statistics';

const MIN_GROUP_ENTRY_COUNT = 2;

/** Both ends are inclusive, and together they cover the whole day. */
export const DAY_PERIODS = [
  { name: 'morning', start: '05:00', end: '11:59' },
  { name: 'afternoon', start: '12:00', end: '16:59' },
  { name: 'evening', start: '17:00', end: '23:59' },
  { name: 'night', start: '00:00', end: '04:59' },
] as const;

/** The code of a context or a factor. */
export type PainTag = OptionCode;

export const DEFAULT_TAG: PainTag = 'walking';

export interface ComparisonGroup {
  entryCount: number;
  /** Null when the group has too few entries. */
  mean: number | null;
}

export interface DayGroup extends ComparisonGroup {
  dayCount: number;
}

function summarizeGroup(entries: PainEntry[]): ComparisonGroup {
  const { entryCount, mean } = calculatePainStatistics(entries);
  return { entryCount, mean: entryCount >= MIN_GROUP_ENTRY_COUNT ? mean : null };
}

function summarizeDays(days: ReportDay[]): DayGroup {
  return { ...summarizeGroup(days.flatMap((day) => day.entries)), dayCount: days.length };
}

export function compareDayPeriods(
  entries: PainEntry[],
): ((typeof DAY_PERIODS)[number] & ComparisonGroup)[] {
  return DAY_PERIODS.map((period) => {
    const periodEntries = entries.filter((entry) => {
      const time = getClockTime(entry.occurredAt);
      return time >= period.start && time <= period.end;
    });
    return { ...period, ...summarizeGroup(periodEntries) };
  });
}

/** `days` has an even length. */
export function compareHalves(days: ReportDay[]): [first: DayGroup, second: DayGroup] {
  const middleIndex = days.length / 2;
  return [summarizeDays(days.slice(0, middleIndex)), summarizeDays(days.slice(middleIndex))];
}

/** Returns each recorded context, by mean and then by entries. Those without a mean come last. */
export function compareContexts(
  options: PainOption[],
  entries: PainEntry[],
): (ComparisonGroup & { label: string })[] {
  return options
    .filter(({ group }) => group === 'contexts')
    .map(({ code, shortLabel }) => ({
      label: shortLabel,
      ...summarizeGroup(entries.filter((entry) => entry.contexts.includes(code))),
    }))
    .filter(({ entryCount }) => entryCount > 0)
    .sort((a, b) => (b.mean ?? -1) - (a.mean ?? -1) || b.entryCount - a.entryCount);
}

/** Splits the days that have entries by whether any of their entries carries `tag`. */
export function compareDaysByTag(
  days: ReportDay[],
  tag: PainTag,
): { marked: DayGroup; other: DayGroup } {
  const isMarked = (day: ReportDay): boolean =>
    day.entries.some((entry) => [...entry.contexts, ...entry.factors].includes(tag));
  return {
    marked: summarizeDays(days.filter(isMarked)),
    other: summarizeDays(days.filter((day) => day.entries.length > 0 && !isMarked(day))),
  };
}

/** Returns the contexts and factors. A removed one is included only if one of `entries` has it. */
export function listPainTags(options: PainOption[], entries: PainEntry[]): PainTag[] {
  return options
    .filter(({ group }) => group !== 'sensations')
    .filter(
      ({ group, code, isRemoved }) =>
        !isRemoved || entries.some((entry) => entry[group].includes(code)),
    )
    .map(({ code }) => code);
}

/** Returns `chosenTag`, or the default when no option has that code, as after Delete all data. */
export function resolveTag(options: PainOption[], chosenTag: string | undefined): PainTag {
  const option = options.find(({ group, code }) => group !== 'sensations' && code === chosenTag);
  return option?.code ?? DEFAULT_TAG;
}
