import type { SqlReader } from '@/services/database';

/** A name, followed by every argument that the read depends on. */
export type DatabaseQueryKey = readonly [name: string, ...parameters: unknown[]];

export interface DatabaseQuery<Data = unknown> {
  key: DatabaseQueryKey;
  read: (reader: SqlReader) => Promise<Data>;
}
