import { defineLogQueries } from '../database/defineLogQueries';
import { defineTable } from '../database/defineTable';
import type { Timestamp } from '../time/timestamp';
import type { Medicine } from './medicines';

export interface MedicineDose {
  id: string;
  medicineId: string;
  takenAt: Timestamp;
  /** The medicine's amount when the dose was recorded. */
  amount: string | null;
  note: string | null;
}

const doseTable = defineTable<MedicineDose>({
  name: 'medicine_doses',
  columns: {
    id: 'id',
    medicineId: 'medicine_id',
    takenAt: 'taken_at',
    amount: 'amount',
    note: 'note',
  },
  getSearchTexts: (dose) => [dose.note],
});

const doseLog = defineLogQueries(doseTable, {
  parentTable: 'medicines',
  parentColumn: 'medicine_id',
  timeColumn: 'taken_at',
});

export const getDose = doseTable.get;
export const saveDoses = doseTable.saveAll;
export const deleteDose = doseTable.delete;
export const countDoses = doseLog.count;
/** Returns the doses within a range, oldest first. */
export const listDoses = doseLog.listInRange;
/** Returns a medicine's doses within a range, oldest first. */
export const listMedicineDoses = doseLog.listByParent;
/** Returns each medicine's latest dose on or before a date. */
export const listLatestDoses = doseLog.listLatest;

/** Returns a new dose that keeps the current amount of `medicine`. */
export function buildDose(medicine: Medicine, id: string, takenAt: Timestamp): MedicineDose {
  return { id, medicineId: medicine.id, takenAt, amount: medicine.amount, note: null };
}
