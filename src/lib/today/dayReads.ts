import type { SqlReader } from '@/services/database';

import type { ExerciseCompletion } from '../exercises/completions';
import { EXERCISE_LOG } from '../exercises/exerciseLog';
import type { Exercise } from '../exercises/exercises';
import { type ItemEntries, listItemsWithEntries } from '../logs/logKind';
import { listLatestDoses, type MedicineDose } from '../medicines/doses';
import { MEDICINE_LOG } from '../medicines/medicineLog';
import type { Medicine } from '../medicines/medicines';
import { listPainEntries, type PainEntry } from '../pain/painEntries';
import { type DaySummary, getDaySummary } from '../summary/daySummaries';
import { getRangeEndingOn } from '../time/calendar';
import type { LocalDate } from '../time/timestamp';

export interface MedicineDay extends ItemEntries<Medicine, MedicineDose> {
  /** On the day or before it. */
  latest: MedicineDose | undefined;
}

export interface DaySections {
  dayPain: PainEntry[];
  daySummary: DaySummary | null;
  dayExercises: ItemEntries<Exercise, ExerciseCompletion>[];
  dayMedicines: MedicineDay[];
}

type DayReads = {
  [Name in keyof DaySections]: (reader: SqlReader, date: LocalDate) => Promise<DaySections[Name]>;
};

/** One read for each section of Today, so that a damaged table fails only its own. */
export const DAY_READS: DayReads = {
  dayPain: (reader, date) => listPainEntries(reader, getRangeEndingOn(date, 1)),
  daySummary: getDaySummary,
  dayExercises: (reader, date) =>
    listItemsWithEntries(reader, EXERCISE_LOG, getRangeEndingOn(date, 1)),
  async dayMedicines(reader, date) {
    const rows = await listItemsWithEntries(reader, MEDICINE_LOG, getRangeEndingOn(date, 1));
    const latestDoses = await listLatestDoses(reader, date);
    return rows.map((row) => ({
      ...row,
      latest: latestDoses.find(({ medicineId }) => medicineId === row.item.id),
    }));
  },
};
