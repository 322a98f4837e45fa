import type { SqlReader, Transaction } from '@/services/database';

export type DraftType = 'pain' | 'summary' | 'exercise';
export type DraftKey = `${DraftType}:${string}`;

export interface Draft<Values> {
  key: DraftKey;
  /** Null when no draft is stored under `key`. */
  values: Values | null;
}

/** `recordId` is undefined for a record that has not been saved yet. */
export function getDraftKey(type: DraftType, recordId: string | undefined): DraftKey {
  return `${type}:${recordId ?? 'new'}`;
}

export async function getDraft<Values>(reader: SqlReader, key: DraftKey): Promise<Draft<Values>> {
  const row = await reader.getFirstAsync<{ form_values: string }>(
    'SELECT form_values FROM drafts WHERE key = ?',
    [key],
  );
  return { key, values: row && JSON.parse(row.form_values) };
}

/** Returns the drafts of `type`, most recently written first. */
export async function listDrafts<Values>(
  reader: SqlReader,
  type: DraftType,
): Promise<{ key: DraftKey; values: Values }[]> {
  const rows = await reader.getAllAsync<{ key: DraftKey; form_values: string }>(
    'SELECT key, form_values FROM drafts WHERE key GLOB ? ORDER BY rowid DESC',
    [`${type}:*`],
  );
  return rows.map((row) => ({ key: row.key, values: JSON.parse(row.form_values) }));
}

export async function saveDraft(
  transaction: Transaction,
  key: DraftKey,
  values: object,
): Promise<void> {
  // REPLACE assigns the highest rowid, which listDrafts sorts by.
  await transaction.runAsync('REPLACE INTO drafts (key, form_values) VALUES (?, ?)', [
    key,
    JSON.stringify(values),
  ]);
}

export async function deleteDraft(transaction: Transaction, key: DraftKey): Promise<void> {
  await transaction.runAsync('DELETE FROM drafts WHERE key = ?', [key]);
}
