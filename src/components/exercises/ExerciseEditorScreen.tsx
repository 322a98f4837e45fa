import type { ReactNode } from 'react';

import { getDraft, getDraftKey } from '@/lib/database/drafts';
import { countCompletions } from '@/lib/exercises/completions';
import type { ExerciseForm } from '@/lib/exercises/exerciseForm';
import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { getExercise } from '@/lib/exercises/exercises';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { ExerciseEditor, type ExerciseEditorProps } from './ExerciseEditor';

export function ExerciseEditorScreen({ id }: { id?: string }): ReactNode {
  const read = async (reader: SqlReader): Promise<ExerciseEditorProps | null> => {
    const exercise = id ? await getExercise(reader, id) : null;
    if (id && !exercise) return null;
    return {
      exercise,
      photoPaths: id ? await listPhotoPaths(reader, id) : [],
      completionCount: id ? await countCompletions(reader, id) : 0,
      draft: await getDraft<ExerciseForm>(reader, getDraftKey('exercise', exercise?.id)),
    };
  };

  return (
    <RecordLoader queryKey={['exerciseEditor', id]} read={read}>
      {(props) => <ExerciseEditor {...props} />}
    </RecordLoader>
  );
}
