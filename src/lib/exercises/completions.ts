import { defineLogQueries } from '../database/defineLogQueries';
import { defineTable } from '../database/defineTable';
import type { Timestamp } from '../time/timestamp';
import type { Exercise } from './exercises';

export interface ExerciseCompletion {
  id: string;
  exerciseId: string;
  completedAt: Timestamp;
  /** Copied from the exercise when recorded. Empty if it had none, and null if unknown. */
  repetitions: string | null;
  sets: string | null;
  note: string | null;
}

const completionTable = defineTable<ExerciseCompletion>({
  name: 'exercise_completions',
  columns: {
    id: 'id',
    exerciseId: 'exercise_id',
    completedAt: 'completed_at',
    repetitions: 'repetitions',
    sets: 'sets',
    note: 'note',
  },
  getSearchTexts: (completion) => [completion.note],
});

const completionLog = defineLogQueries(completionTable, {
  parentTable: 'exercises',
  parentColumn: 'exercise_id',
  timeColumn: 'completed_at',
});

export const getCompletion = completionTable.get;
export const saveCompletions = completionTable.saveAll;
export const deleteCompletion = completionTable.delete;
export const countCompletions = completionLog.count;
/** Returns the completions within a range, oldest first. */
export const listCompletions = completionLog.listInRange;
/** Returns an exercise's completions within a range, oldest first. */
export const listExerciseCompletions = completionLog.listByParent;

/** Returns a new completion that keeps the current repetitions and sets of `exercise`. */
export function buildCompletion(
  exercise: Exercise,
  id: string,
  completedAt: Timestamp,
): ExerciseCompletion {
  const { repetitions, sets } = exercise;
  return { id, exerciseId: exercise.id, completedAt, repetitions, sets, note: null };
}
