import { type ReactNode, useCallback } from 'react';

import { listStoredTemplates } from '@/lib/questions/templates';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { TemplateEditor } from './TemplateEditor';

export function TemplateEditorScreen({ id }: { id?: string }): ReactNode {
  const query = useCallback(
    async (reader: SqlReader) => {
      const templates = await listStoredTemplates(reader);
      return templates.find((template) => template.id === id && template.source === 'user') ?? null;
    },
    [id],
  );

  if (!id) return <TemplateEditor template={null} />;
  return (
    <RecordLoader query={query}>
      {(template) => <TemplateEditor template={template} />}
    </RecordLoader>
  );
}
