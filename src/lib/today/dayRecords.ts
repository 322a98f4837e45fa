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

/** Returns the dates after `today` on which travel or a wrong clock has left a record, in order. */
export async function listLaterDates(reader: SqlReader, today: LocalDate): Promise<LocalDate[]> {
  const rows = await reader.getAllAsync<{ date: LocalDate }>(
    `SELECT local_date AS date FROM pain_entries WHERE local_date > ?1
     UNION SELECT date FROM day_summaries WHERE date > ?1
     UNION SELECT local_date FROM exercise_completions WHERE local_date > ?1
     ORDER BY date`,
    [today],
  );
  return rows.map((row) => row.date);
}
