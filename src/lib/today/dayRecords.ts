import type { SqlReader } from '@/services/database';

import { type ExerciseCompletion, listCompletions } from '../exercises/completions';
import { type Exercise, listExercises } from '../exercises/exercises';
import { listPainEntries, type PainEntry } from '../pain/painEntries';
import { listOpenQuestions } from '../questions/questions';
import { type DaySummary, getDaySummary } from '../summary/daySummaries';
import type { LocalDate } from '../time/timestamp';

export interface ChecklistItem {
  exercise: Exercise;
  /** The day's completions, oldest first. */
  completions: ExerciseCompletion[];
}

export interface DayRecords {
  entries: PainEntry[];
  summary: DaySummary | null;
  checklist: ChecklistItem[];
  openQuestionCount: number;
}

export async function getDayRecords(reader: SqlReader, date: LocalDate): Promise<DayRecords> {
  const range = { startDate: date, endDate: date };
  const [entries, summary, exercises, completions, openQuestions] = await Promise.all([
    listPainEntries(reader, range),
    getDaySummary(reader, date),
    listExercises(reader),
    listCompletions(reader, range),
    listOpenQuestions(reader),
  ]);
  const checklist = exercises
    .filter((exercise) => !exercise.archived)
    .map((exercise) => ({
      exercise,
      completions: completions.filter((completion) => completion.exerciseId === exercise.id),
    }));
  return { entries, summary, checklist, openQuestionCount: openQuestions.length };
}

/** Returns `today`, or a later date when travel across time zones has left a record on one. */
export async function getLastSelectableDate(
  reader: SqlReader,
  today: LocalDate,
): Promise<LocalDate> {
  const row = await reader.getFirstAsync<{ date: LocalDate }>(
    `SELECT max(date) AS date FROM (
       SELECT ? AS date
       UNION ALL SELECT max(local_date) FROM pain_entries
       UNION ALL SELECT max(date) FROM day_summaries
       UNION ALL SELECT max(local_date) FROM exercise_completions
     )`,
    [today],
  );
  return row?.date ?? today;
}
