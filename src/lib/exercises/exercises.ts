import type { SqlReader, Transaction } from '@/services/database';

import { defineBooleanColumn, defineTable } from '../database/defineTable';
import type { Timestamp } from '../time/timestamp';

export interface Exercise {
  id: string;
  name: string;
  /** `instructions` and `repetitions` are empty when the user left them blank. */
  instructions: string;
  repetitions: string;
  sets: string | null;
  timesPerDay: number | null;
  daysPerWeek: number | null;
  precautions: string | null;
  taughtByText: string | null;
  staffId: string | null;
  archived: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export const EXERCISE_TEXT_FIELDS = [
  'name',
  'instructions',
  'repetitions',
  'sets',
  'precautions',
  'taughtByText',
] as const;

export type ExerciseTextField = (typeof EXERCISE_TEXT_FIELDS)[number];

const exerciseTable = defineTable<Exercise>({
  name: 'exercises',
  columns: {
    id: 'id',
    name: 'name',
    instructions: 'instructions',
    repetitions: 'repetitions',
    sets: 'sets',
    timesPerDay: 'times_per_day',
    daysPerWeek: 'days_per_week',
    precautions: 'precautions',
    taughtByText: 'taught_by_text',
    staffId: 'staff_id',
    archived: defineBooleanColumn('archived'),
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
  getSearchTexts: (exercise) => EXERCISE_TEXT_FIELDS.map((field) => exercise[field]),
});

export const getExercise = exerciseTable.get;
/** Also deletes the photo rows and completions. `deleteUnreferencedPhotos` deletes the files. */
export const deleteExercise = exerciseTable.delete;

/** Returns the number of completions that complete a day. */
export function getDailyTarget(exercise: Exercise): number {
  return exercise.timesPerDay ?? 1;
}

/** Returns active and archived exercises in the order in which they were added. */
export function listExercises(reader: SqlReader): Promise<Exercise[]> {
  return exerciseTable.list(reader, 'ORDER BY rowid');
}

/** Clears a `staffId` whose staff member was deleted while the form or its draft held it. */
export async function saveExercise(transaction: Transaction, exercise: Exercise): Promise<void> {
  const staff = await transaction.getFirstAsync<{ id: string }>(
    'SELECT id FROM staff WHERE id = ?',
    [exercise.staffId],
  );
  await exerciseTable.save(transaction, { ...exercise, staffId: staff?.id ?? null });
}
