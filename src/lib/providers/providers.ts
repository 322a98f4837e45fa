import type { TFunction } from 'i18next';

import type { SqlReader, Transaction } from '@/services/database';

import { type Columns, defineTable } from '../database/defineTable';
import { listExercises, saveExercise } from '../exercises/exercises';
import { joinDetails } from '../text/joinDetails';
import type { Timestamp } from '../time/timestamp';

export const PROVIDER_TYPES = ['institution', 'facility', 'staff'] as const;
export type ProviderType = (typeof PROVIDER_TYPES)[number];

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

type ProviderDetails = Omit<Provider, 'type' | 'parentId' | 'role'>;

const DETAIL_COLUMNS: Columns<ProviderDetails> = {
  id: 'id',
  name: 'name',
  note: 'note',
  createdAt: 'created_at',
};

const TABLES = {
  institution: defineTable<ProviderDetails>({
    name: 'institutions',
    columns: DETAIL_COLUMNS,
    getSearchTexts: ({ name, note }) => [name, note],
  }),
  facility: defineTable<Omit<Provider, 'type' | 'role'>>({
    name: 'facilities',
    columns: { ...DETAIL_COLUMNS, parentId: 'institution_id' },
    getSearchTexts: ({ name, note }) => [name, note],
  }),
  staff: defineTable<Omit<Provider, 'type'>>({
    name: 'staff',
    columns: { ...DETAIL_COLUMNS, parentId: 'facility_id', role: 'role' },
    getSearchTexts: ({ name, role, note }) => [name, role, note],
  }),
};

/** The three tables as one, for reading. */
export const ALL_PROVIDERS = `(
  SELECT 'institution' AS type, id, NULL AS parent_id, name, NULL AS role, note, search_text,
    created_at FROM institutions
  UNION ALL
  SELECT 'facility', id, institution_id, name, NULL, note, search_text, created_at FROM facilities
  UNION ALL
  SELECT 'staff', id, facility_id, name, role, note, search_text, created_at FROM staff
)`;

const providerView = defineTable<Provider>({
  name: ALL_PROVIDERS,
  columns: { ...DETAIL_COLUMNS, type: 'type', parentId: 'parent_id', role: 'role' },
});

export function listProviders(reader: SqlReader): Promise<Provider[]> {
  return providerView.list(reader, 'ORDER BY unixepoch(created_at)');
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

/** Returns a line such as "Physiotherapist · City hospital · Rehabilitation". */
export function describeProvider(
  t: TFunction,
  providers: Provider[],
  provider: Pick<Provider, 'parentId' | 'role'>,
): string {
  const parts = [provider.role, ...listAncestorNames(providers, provider)];
  return joinDetails(t, parts);
}

/** Also gives a staff member's name to the exercises that are linked to that member. */
export async function saveProvider(transaction: Transaction, provider: Provider): Promise<void> {
  await TABLES[provider.type].save(transaction, provider);
  const exercises = await listExercises(transaction);
  for (const exercise of exercises.filter(({ staffId }) => staffId === provider.id)) {
    await saveExercise(transaction, { ...exercise, taughtByText: provider.name });
  }
}

/** Returns the id of the institution's first facility. When it has none, `fallback` is added. */
export async function findOrAddFacility(
  transaction: Transaction,
  institutionId: string,
  fallback: Pick<Provider, 'id' | 'name' | 'createdAt'>,
): Promise<string> {
  const facility = (await listProviders(transaction)).find(
    ({ parentId }) => parentId === institutionId,
  );
  if (facility) return facility.id;
  await TABLES.facility.save(transaction, { ...fallback, parentId: institutionId, note: null });
  return fallback.id;
}

/** Also deletes what the provider contains, and clears the `staffId` of affected exercises. */
export function deleteProvider(
  transaction: Transaction,
  { type, id }: Pick<Provider, 'type' | 'id'>,
): Promise<void> {
  return TABLES[type].delete(transaction, id);
}
