import { type ReactNode, useCallback } from 'react';

import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { getExercise } from '@/lib/exercises/exercises';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { ExerciseDetail } from './ExerciseDetail';

export function ExerciseDetailScreen({ id }: { id: string }): ReactNode {
  const query = useCallback(
    async (reader: SqlReader) => {
      const exercise = await getExercise(reader, id);
      return exercise && { exercise, photoPaths: await listPhotoPaths(reader, id) };
    },
    [id],
  );

  return (
    <RecordLoader isLive query={query}>
      {(props) => <ExerciseDetail {...props} />}
    </RecordLoader>
  );
}
