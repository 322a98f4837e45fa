import type { ReactNode } from 'react';

import { listStoredTemplates } from '@/lib/questions/templates';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { TemplateEditor } from './TemplateEditor';

export function TemplateEditorScreen({ id }: { id?: string }): ReactNode {
  const read = async (reader: SqlReader) => {
    const templates = await listStoredTemplates(reader);
    return templates.find((template) => template.id === id && template.source === 'user') ?? null;
  };

  if (!id) return <TemplateEditor template={null} />;
  return (
    <RecordLoader queryKey={['templateEditor', id]} read={read}>
      {(template) => <TemplateEditor template={template} />}
    </RecordLoader>
  );
}
