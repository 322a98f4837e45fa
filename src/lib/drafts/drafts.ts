import type { SqlReader, Transaction } from '@/services/database';

import type { Timestamp } from '../time/timestamp';

const DRAFT_TYPES = [
  'pain',
  'summary',
  'exercise',
  'completion',
  'medicine',
  'dose',
  'question',
  'template',
  'provider',
] as const;

export type DraftType = (typeof DRAFT_TYPES)[number];

/** The state of an editor that was left without Save or Discard. */
export interface Draft {
  id: string;
  type: DraftType;
  /** The saved record that is being edited. Null for a new one. */
  recordId: string | null;
  /** What a new record will belong to, such as a completion's exercise. */
  parentId: string | null;
  /** The form's values. Read them with `parseFields`: nothing has validated them. */
  values: unknown;
  /** The values of the saved record that the edit started from, when known. */
  baseValues: unknown;
  /** Null for a draft from schema version 1. */
  updatedAt: Timestamp | null;
}

type DraftRow = Omit<Draft, 'values' | 'baseValues'> & {
  formValues: string;
  baseValues: string | null;
};

/** Damaged JSON is read as no values, so that its draft can still be opened and discarded. */
function parseValues(json: string | null): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** Returns the drafts, most recently written first. */
export async function listDrafts(reader: SqlReader): Promise<Draft[]> {
  const rows = await reader.getAllAsync<DraftRow>(
    `SELECT id, type, record_id AS recordId, parent_id AS parentId, form_values AS formValues,
       base_values AS baseValues, updated_at AS updatedAt
     FROM drafts ORDER BY rowid DESC`,
    [],
  );
  return rows
    .filter(({ type }) => DRAFT_TYPES.includes(type))
    .map(({ formValues, baseValues, ...row }) => ({
      ...row,
      values: parseValues(formValues),
      baseValues: parseValues(baseValues),
    }));
}

export async function saveDraft(transaction: Transaction, draft: Draft): Promise<void> {
  const { id, type, recordId, parentId, values, baseValues, updatedAt } = draft;
  // REPLACE assigns the highest rowid, which listDrafts sorts by.
  await transaction.runAsync(
    `REPLACE INTO drafts (id, type, record_id, parent_id, form_values, base_values, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, type, recordId, parentId, JSON.stringify(values), JSON.stringify(baseValues), updatedAt],
  );
}

export async function deleteDraft(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM drafts WHERE id = ?', [id]);
}
