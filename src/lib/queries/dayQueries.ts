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
import type { DatabaseQuery } from './databaseQuery';

export interface MedicineDay extends ItemEntries<Medicine, MedicineDose> {
  /** On the day or before it. */
  latest: MedicineDose | undefined;
}

type DayQueries = {
  pain: DatabaseQuery<PainEntry[]>;
  summary: DatabaseQuery<DaySummary | null>;
  exercises: DatabaseQuery<ItemEntries<Exercise, ExerciseCompletion>[]>;
  medicines: DatabaseQuery<MedicineDay[]>;
};

async function listMedicineDays(reader: SqlReader, date: LocalDate): Promise<MedicineDay[]> {
  const rows = await listItemsWithEntries(reader, MEDICINE_LOG, getRangeEndingOn(date, 1));
  const latestDoses = await listLatestDoses(reader, date);
  return rows.map((row) => ({
    ...row,
    latest: latestDoses.find(({ medicineId }) => medicineId === row.item.id),
  }));
}

/** One query for each section of Today, so that a damaged table fails only its own. */
export function getDayQueries(date: LocalDate): DayQueries {
  const range = getRangeEndingOn(date, 1);
  return {
    pain: { key: ['dayPain', date], read: (reader) => listPainEntries(reader, range) },
    summary: { key: ['daySummary', date], read: (reader) => getDaySummary(reader, date) },
    exercises: {
      key: ['dayExercises', date],
      read: (reader) => listItemsWithEntries(reader, EXERCISE_LOG, range),
    },
    medicines: { key: ['dayMedicines', date], read: (reader) => listMedicineDays(reader, date) },
  };
}
