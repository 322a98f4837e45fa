import type { ReactNode } from 'react';

import { getQuestion } from '@/lib/questions/questions';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { QuestionEditor } from './QuestionEditor';

export function QuestionEditorScreen({ id }: { id?: string }): ReactNode {
  const read = async (reader: SqlReader) => getQuestion(reader, id ?? '');

  if (!id) return <QuestionEditor question={null} />;
  return (
    <RecordLoader queryKey={['questionEditor', id]} read={read}>
      {(question) => <QuestionEditor question={question} />}
    </RecordLoader>
  );
}
