import type { SqlReader } from '@/services/database';

import { defineBooleanColumn, defineTable } from '../database/defineTable';
import type { Timestamp } from '../time/timestamp';

export interface Medicine {
  id: string;
  name: string;
  /** Free text, such as "60 mg". */
  amount: string | null;
  note: string | null;
  archived: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

const medicineTable = defineTable<Medicine>({
  name: 'medicines',
  columns: {
    id: 'id',
    name: 'name',
    amount: 'amount',
    note: 'note',
    archived: defineBooleanColumn('archived'),
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
  getSearchTexts: ({ name, amount, note }) => [name, amount, note],
});

export const getMedicine = medicineTable.get;
export const saveMedicine = medicineTable.save;
/** Also deletes the doses. */
export const deleteMedicine = medicineTable.delete;

/** Returns active and archived medicines in the order in which they were added. */
export function listMedicines(reader: SqlReader): Promise<Medicine[]> {
  return medicineTable.list(reader, 'ORDER BY rowid');
}
