import type { ReactNode } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorSource } from '@/hooks/editor/editorSource';
import { type Draft, listDrafts } from '@/lib/drafts/drafts';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../screen/RecordLoader';
import { OrphanDraftScreen } from './OrphanDraftScreen';

interface EditorLoaderProps<Data extends EditorData<object>> extends Pick<
  EditorSource<Data>,
  'type' | 'schemas' | 'read'
> {
  /** The route's parameters. `draftId` opens that draft. */
  params: { draftId?: string };
  /** Selects the draft to restore without a `draftId`. By default a new record has none. */
  isOwnDraft?: (draft: Draft, data: Data) => boolean;
  children: (source: EditorSource<Data>) => ReactNode;
}

function isDraftOfRecord(draft: Draft, { recordId }: EditorData<object>): boolean {
  return recordId !== null && draft.recordId === recordId;
}

/** Reads an editor's record and its draft. */
export function EditorLoader<Data extends EditorData<object>>({
  params,
  isOwnDraft = isDraftOfRecord,
  children,
  ...definition
}: EditorLoaderProps<Data>): ReactNode {
  const { logError } = useServices();
  const { draftId } = params;

  async function readSource(
    reader: SqlReader,
  ): Promise<{ data: Data | null; draft: Draft | null } | null> {
    const data = await definition.read(reader);
    // Drafts that cannot be read must not block the editor.
    const drafts = await listDrafts(reader).catch((error) => {
      logError('listDrafts', error);
      return [];
    });
    const draft = drafts.find(
      (candidate) =>
        candidate.type === definition.type &&
        (draftId ? candidate.id === draftId : data && isOwnDraft(candidate, data)),
    );
    if (draft) return { data, draft };
    return data && !draftId ? { data, draft: null } : null;
  }

  return (
    <RecordLoader queryKey={[`${definition.type}Editor`, params]} read={readSource}>
      {({ data, draft }) => {
        const isOrphan = !data || (draft?.recordId && draft.recordId !== data.recordId);
        if (isOrphan) return draft && <OrphanDraftScreen draftId={draft.id} />;
        return children({ ...definition, data, draft });
      }}
    </RecordLoader>
  );
}
