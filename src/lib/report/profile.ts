import type { SqlReader, Transaction } from '@/services/database';

import { defineTable } from '../database/defineTable';

/** What the PDF says about the user. */
export interface Profile {
  name: string | null;
  about: string | null;
}

const PROFILE_ID = 1;

const profileTable = defineTable<Profile & { id: number }>({
  name: 'profile',
  columns: { id: 'id', name: 'name', about: 'about' },
});

/** Both fields are null until a profile has been saved. */
export async function getProfile(reader: SqlReader): Promise<Profile> {
  const row = await profileTable.getFirst(reader, 'WHERE id = ?', [PROFILE_ID]);
  return { name: row?.name ?? null, about: row?.about ?? null };
}

/** Changes the given fields and keeps the others. */
export async function updateProfile(
  transaction: Transaction,
  fields: Partial<Profile>,
): Promise<void> {
  await saveProfile(transaction, { ...(await getProfile(transaction)), ...fields });
}

export function saveProfile(transaction: Transaction, profile: Profile): Promise<void> {
  return profileTable.save(transaction, { ...profile, id: PROFILE_ID });
}
