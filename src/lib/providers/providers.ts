import type { SqlReader, Transaction } from '@/services/database';

import { upsertRows } from '../database/upsertRows';
import { buildSearchText } from '../search/searchText';
import type { Timestamp } from '../time/timestamp';

export type ProviderType = 'institution' | 'facility' | 'staff';

/** An institution contains facilities, and a facility contains staff. */
export interface Provider {
  type: ProviderType;
  id: string;
  /** Null for an institution. */
  parentId: string | null;
  name: string;
  /** Only staff have a role. */
  role: string | null;
  note: string | null;
  createdAt: Timestamp;
}

const TABLES = { institution: 'institutions', facility: 'facilities', staff: 'staff' };

/** The three tables as one. */
export const ALL_PROVIDERS = `(
  SELECT 'institution' AS type, id, NULL AS parentId, name, NULL AS role, note, search_text,
    created_at FROM institutions
  UNION ALL
  SELECT 'facility', id, institution_id, name, NULL, note, search_text, created_at FROM facilities
  UNION ALL
  SELECT 'staff', id, facility_id, name, role, note, search_text, created_at FROM staff
)`;

export function listProviders(reader: SqlReader): Promise<Provider[]> {
  return reader.getAllAsync(
    `SELECT type, id, parentId, name, role, note, created_at AS createdAt FROM ${ALL_PROVIDERS}
     ORDER BY unixepoch(created_at)`,
    [],
  );
}

/** Returns the type of the providers that `parent` contains. Undefined is the top level. */
export function getChildType(parent: Provider | undefined): ProviderType | null {
  if (!parent) return 'institution';
  return ({ institution: 'facility', facility: 'staff', staff: null } as const)[parent.type];
}

/** Returns the names of the institution and facility that contain `provider`. */
export function listAncestorNames(
  providers: Provider[],
  provider: Pick<Provider, 'parentId'>,
): string[] {
  const parent = providers.find(({ id }) => id === provider.parentId);
  return parent ? [...listAncestorNames(providers, parent), parent.name] : [];
}

export function saveProvider(transaction: Transaction, provider: Provider): Promise<void> {
  const { type, id, parentId, name, role, note, createdAt } = provider;
  const row = {
    id,
    name,
    note,
    search_text: buildSearchText([name, role, note]),
    created_at: createdAt,
  };
  const rowsByType = {
    institution: row,
    facility: { ...row, institution_id: parentId },
    staff: { ...row, facility_id: parentId, role },
  };
  return upsertRows(transaction, TABLES[type], [rowsByType[type]]);
}

/** Also deletes what the provider contains, and clears the `staffId` of affected exercises. */
export async function deleteProvider(
  transaction: Transaction,
  { type, id }: Pick<Provider, 'type' | 'id'>,
): Promise<void> {
  await transaction.runAsync(`DELETE FROM ${TABLES[type]} WHERE id = ?`, [id]);
}
