import type { LogKind } from '../logs/logKind';
import {
  buildDose,
  deleteDose,
  getDose,
  listDoses,
  listMedicineDoses,
  type MedicineDose,
  saveDoses,
} from './doses';
import { getMedicine, listMedicines, type Medicine, saveMedicine } from './medicines';

export const MEDICINE_LOG: LogKind<Medicine, MedicineDose> = {
  name: 'dose',
  getItem: getMedicine,
  listItems: listMedicines,
  saveItem: saveMedicine,
  getEntry: getDose,
  listEntries: listDoses,
  listItemEntries: listMedicineDoses,
  saveEntries: saveDoses,
  deleteEntry: deleteDose,
  buildEntry: buildDose,
  getItemId: (dose) => dose.medicineId,
  getTime: (dose) => dose.takenAt,
  changeTime: (dose, takenAt) => ({ ...dose, takenAt }),
  listAmounts: (_, { amount }) => (amount ? [amount] : []),
};
