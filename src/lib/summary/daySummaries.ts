import type { SqlReader } from '@/services/database';

import { defineBooleanColumn, defineTable } from '../database/defineTable';
import type { DateRange } from '../time/calendar';
import type { LocalDate, Timestamp } from '../time/timestamp';

/** The sleep fields describe the night that ended on `date`. */
export interface DaySummary {
  date: LocalDate;
  bedtime: Timestamp | null;
  wakeTime: Timestamp | null;
  sleepMinutes: number | null;
  sleepOverridden: boolean;
  fatigue: number | null;
  anxiety: number | null;
  positives: string | null;
  concerns: string | null;
  steps: number | null;
  walkingMinutes: number | null;
  activityNotes: string | null;
  falls: number | null;
  fallNote: string | null;
  difficulties: string | null;
  updatedAt: Timestamp;
}

export const SUMMARY_TEXT_FIELDS = [
  'positives',
  'concerns',
  'activityNotes',
  'fallNote',
  'difficulties',
] as const;

export type SummaryTextField = (typeof SUMMARY_TEXT_FIELDS)[number];

const summaryTable = defineTable<DaySummary>({
  name: 'day_summaries',
  keyColumn: 'date',
  columns: {
    date: 'date',
    bedtime: 'bedtime',
    wakeTime: 'wake_time',
    sleepMinutes: 'sleep_minutes',
    sleepOverridden: defineBooleanColumn('sleep_overridden'),
    fatigue: 'fatigue',
    anxiety: 'anxiety',
    positives: 'positives',
    concerns: 'concerns',
    steps: 'steps',
    walkingMinutes: 'walking_minutes',
    activityNotes: 'activity_notes',
    falls: 'falls',
    fallNote: 'fall_note',
    difficulties: 'difficulties',
    updatedAt: 'updated_at',
  },
  getSearchTexts: (summary) => SUMMARY_TEXT_FIELDS.map((field) => summary[field]),
});

export const getDaySummary = summaryTable.get;
export const saveDaySummaries = summaryTable.saveAll;
export const deleteDaySummary = summaryTable.delete;

/** Returns the summaries within `range`, oldest first. */
export function listDaySummaries(reader: SqlReader, range: DateRange): Promise<DaySummary[]> {
  const { startDate, endDate } = range;
  return summaryTable.list(reader, 'WHERE date BETWEEN ? AND ? ORDER BY date', [
    startDate,
    endDate,
  ]);
}

/** Returns the latest summary before `date` that has both a bedtime and a wake time. */
export function getLatestSleepSummary(
  reader: SqlReader,
  date: LocalDate,
): Promise<DaySummary | null> {
  return summaryTable.getFirst(
    reader,
    'WHERE date < ? AND bedtime IS NOT NULL AND wake_time IS NOT NULL ORDER BY date DESC',
    [date],
  );
}
