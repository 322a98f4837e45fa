import type { SqlReader } from '@/services/database';

import { EXERCISE_LOG } from '../exercises/exerciseLog';
import { getDailyTarget } from '../exercises/exercises';
import { countOnDate, listItemsWithEntries } from '../logs/logKind';
import { listDaySummaries } from '../summary/daySummaries';
import { type DateRange, listDates } from '../time/calendar';
import type { LocalDate } from '../time/timestamp';

/** The dates that need no reminder of each kind. */
export type SkippedDates = Record<'summary' | 'exercises', LocalDate[]>;

const OFFER_DAY_COUNT = 3;

/** With no active exercise, every date of `range` is skipped for exercises. */
export async function listSkippedDates(reader: SqlReader, range: DateRange): Promise<SkippedDates> {
  const summaries = await listDaySummaries(reader, range);
  const rows = await listItemsWithEntries(reader, EXERCISE_LOG, range);
  const activeRows = rows.filter(({ item }) => !item.archived);

  return {
    summary: summaries.map(({ date }) => date),
    exercises: listDates(range).filter((date) =>
      activeRows.every(
        ({ item, entries }) =>
          countOnDate(entries.map(EXERCISE_LOG.getTime), date) >= getDailyTarget(item),
      ),
    ),
  };
}

/** Returns whether three dates have a record. Reads no more than three dates of each table. */
export async function isReminderOfferDue(reader: SqlReader): Promise<boolean> {
  const dates = await reader.getAllAsync(
    `SELECT * FROM (SELECT DISTINCT local_date FROM pain_entries LIMIT ?1)
     UNION SELECT * FROM (SELECT date FROM day_summaries LIMIT ?1)
     UNION SELECT * FROM (SELECT DISTINCT local_date FROM exercise_completions LIMIT ?1)
     UNION SELECT * FROM (SELECT DISTINCT local_date FROM medicine_doses LIMIT ?1)`,
    [OFFER_DAY_COUNT],
  );
  return dates.length >= OFFER_DAY_COUNT;
}
