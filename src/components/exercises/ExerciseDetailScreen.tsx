import type { ReactNode } from 'react';

import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { getExercise } from '@/lib/exercises/exercises';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { ExerciseDetail, type ExerciseDetailProps } from './ExerciseDetail';

export function ExerciseDetailScreen({ id }: { id: string }): ReactNode {
  const read = async (reader: SqlReader): Promise<ExerciseDetailProps | null> => {
    const exercise = await getExercise(reader, id);
    return exercise && { exercise, photoPaths: await listPhotoPaths(reader, id) };
  };

  return (
    <RecordLoader isLive queryKey={['exercise', id]} read={read}>
      {(props) => <ExerciseDetail {...props} />}
    </RecordLoader>
  );
}
