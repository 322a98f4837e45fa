import { type ReactNode, useCallback } from 'react';

import { getQuestion } from '@/lib/questions/questions';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { QuestionEditor } from './QuestionEditor';

export function QuestionEditorScreen({ id }: { id?: string }): ReactNode {
  const query = useCallback(async (reader: SqlReader) => getQuestion(reader, id ?? ''), [id]);

  if (!id) return <QuestionEditor question={null} />;
  return (
    <RecordLoader query={query}>
      {(question) => <QuestionEditor question={question} />}
    </RecordLoader>
  );
}
