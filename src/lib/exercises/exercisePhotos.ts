import type { SqlReader, Transaction } from '@/services/database';

import type { Exercise } from './exercises';

export async function listPhotoPaths(reader: SqlReader, exerciseId: string): Promise<string[]> {
  const rows = await reader.getAllAsync<{ file_path: string }>(
    'SELECT file_path FROM exercise_photos WHERE exercise_id = ? ORDER BY sort_order',
    [exerciseId],
  );
  return rows.map((row) => row.file_path);
}

export async function listAllPhotoPaths(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAllAsync<{ file_path: string }>(
    'SELECT file_path FROM exercise_photos',
    [],
  );
  return rows.map((row) => row.file_path);
}

/** Returns the path of each exercise's first photo, by exercise id. */
export async function getFirstPhotoPaths(reader: SqlReader): Promise<Map<string, string>> {
  const rows = await reader.getAllAsync<{ exercise_id: string; file_path: string }>(
    'SELECT exercise_id, file_path FROM exercise_photos WHERE sort_order = 0',
    [],
  );
  return new Map(rows.map((row) => [row.exercise_id, row.file_path]));
}

/** Makes `paths` the photos of `exercise`, in that order. Their files must already exist. */
export async function savePhotoPaths(
  transaction: Transaction,
  exercise: Exercise,
  paths: string[],
  createId: () => string,
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM exercise_photos
     WHERE exercise_id = ? AND file_path NOT IN (SELECT value FROM json_each(?))`,
    [exercise.id, JSON.stringify(paths)],
  );
  for (const [index, path] of paths.entries()) {
    await transaction.runAsync(
      `INSERT INTO exercise_photos (id, exercise_id, file_path, sort_order, created_at)
       VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (file_path) DO UPDATE SET sort_order = excluded.sort_order`,
      [createId(), exercise.id, path, index, exercise.updatedAt],
    );
  }
}
