import type { Draft, DraftType } from '@/lib/drafts/drafts';
import type { FieldSchemas } from '@/lib/forms/parseFields';
import type { SqlReader } from '@/services/database';

/** The route parameters of an editor. With neither, it starts a new record. */
export type EditorParams = { id?: string; draftId?: string };

/** What an editor reads before it opens. Each editor adds its record and whatever else it shows. */
export interface EditorData<Values> {
  /** Null for a new record. */
  recordId: string | null;
  /** What a new record will belong to. */
  parentId?: string | null;
  /** The record as form values, or the defaults of a new one. */
  savedValues: Values;
}

export interface EditorSource<Data extends EditorData<object>> {
  type: DraftType;
  schemas: FieldSchemas<Data['savedValues']>;
  /** Resolves to null when the record or its parent does not exist. Save runs it again. */
  read: (reader: SqlReader) => Promise<Data | null>;
  data: Data;
  draft: Draft | null;
}
