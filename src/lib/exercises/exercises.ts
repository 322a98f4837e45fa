import type { SqlReader, Transaction } from '@/services/database';

import { upsertRows } from '../database/upsertRows';
import { buildSearchText } from '../search/searchText';
import type { Timestamp } from '../time/timestamp';

export interface Exercise {
  id: string;
  name: string;
  instructions: string;
  /** Empty when the user left it blank. */
  repetitions: string;
  sets: string | null;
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

type ExerciseRow = Omit<Exercise, 'archived'> & { archived: number };

const SELECT_EXERCISES = `
  SELECT id, name, instructions, repetitions, sets, precautions, taught_by_text AS taughtByText,
    staff_id AS staffId, archived, created_at AS createdAt, updated_at AS updatedAt
  FROM exercises`;

function parseExerciseRow(row: ExerciseRow): Exercise {
  return { ...row, archived: row.archived === 1 };
}

/** Returns active and archived exercises in the order in which they were added. */
export async function listExercises(reader: SqlReader): Promise<Exercise[]> {
  const rows = await reader.getAllAsync<ExerciseRow>(`${SELECT_EXERCISES} ORDER BY rowid`, []);
  return rows.map(parseExerciseRow);
}

export async function getExercise(reader: SqlReader, id: string): Promise<Exercise | null> {
  const row = await reader.getFirstAsync<ExerciseRow>(`${SELECT_EXERCISES} WHERE id = ?`, [id]);
  return row && parseExerciseRow(row);
}

/** Clears a `staffId` whose staff member was deleted while the form or its draft held it. */
export async function saveExercise(transaction: Transaction, exercise: Exercise): Promise<void> {
  const staff = await transaction.getFirstAsync<{ id: string }>(
    'SELECT id FROM staff WHERE id = ?',
    [exercise.staffId],
  );
  await upsertRows(transaction, 'exercises', [
    {
      id: exercise.id,
      name: exercise.name,
      instructions: exercise.instructions,
      repetitions: exercise.repetitions,
      sets: exercise.sets,
      precautions: exercise.precautions,
      taught_by_text: exercise.taughtByText,
      staff_id: staff?.id ?? null,
      archived: Number(exercise.archived),
      search_text: buildSearchText(EXERCISE_TEXT_FIELDS.map((field) => exercise[field])),
      created_at: exercise.createdAt,
      updated_at: exercise.updatedAt,
    },
  ]);
}

/** Also deletes the photo rows and completions. `deleteUnreferencedPhotos` deletes the files. */
export async function deleteExercise(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM exercises WHERE id = ?', [id]);
}
