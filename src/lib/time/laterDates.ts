import type { SqlReader } from '@/services/database';

import type { LocalDate } from './timestamp';

/** Returns the dates after `today` on which travel or a wrong clock has left a record, in order. */
export async function listLaterDates(reader: SqlReader, today: LocalDate): Promise<LocalDate[]> {
  const rows = await reader.getAllAsync<{ date: LocalDate }>(
    `SELECT local_date AS date FROM pain_entries WHERE local_date > ?1
     UNION SELECT date FROM day_summaries WHERE date > ?1
     UNION SELECT local_date FROM exercise_completions WHERE local_date > ?1
     UNION SELECT local_date FROM medicine_doses WHERE local_date > ?1
     ORDER BY date`,
    [today],
  );
  return rows.map((row) => row.date);
}
