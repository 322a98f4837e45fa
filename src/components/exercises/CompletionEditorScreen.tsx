import type { ReactNode } from 'react';

import { getCompletion } from '@/lib/exercises/completions';
import { getExercise } from '@/lib/exercises/exercises';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { CompletionEditor } from './CompletionEditor';

interface CompletionEditorScreenProps {
  id?: string;
  /** Given instead of `id` to record a new completion. */
  exerciseId?: string;
}

export function CompletionEditorScreen({ id, exerciseId }: CompletionEditorScreenProps): ReactNode {
  const read = async (reader: SqlReader) => {
    const completion = id ? await getCompletion(reader, id) : null;
    const exercise = await getExercise(reader, completion?.exerciseId ?? exerciseId ?? '');
    return exercise && { exercise, completion };
  };

  return (
    <RecordLoader queryKey={['completionEditor', id, exerciseId]} read={read}>
      {(props) => <CompletionEditor {...props} />}
    </RecordLoader>
  );
}
