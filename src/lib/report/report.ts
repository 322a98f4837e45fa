import type { SqlReader } from '@/services/database';

import { type ExerciseCompletion, listCompletions } from '../exercises/completions';
import { type Exercise, listExercises } from '../exercises/exercises';
import { listDoses, type MedicineDose } from '../medicines/doses';
import { listMedicines, type Medicine } from '../medicines/medicines';
import { listCustomOptions } from '../pain/customOptions';
import { listPainEntries, type PainEntry } from '../pain/painEntries';
import type { CustomOption } from '../pain/painOptions';
import { listOpenQuestions, type Question } from '../questions/questions';
import { type DaySummary, listDaySummaries } from '../summary/daySummaries';
import { type DateRange, getRangeEndingOn, listDates } from '../time/calendar';
import { getLocalDate, type LocalDate } from '../time/timestamp';
import { calculatePainStatistics, type PainStatistics } from './statistics';

export const FREE_REPORT_DAY_COUNT = 14;
export const PRO_REPORT_DAY_COUNT = 30;

export interface ReportDay {
  date: LocalDate;
  entries: PainEntry[];
  pain: PainStatistics;
  summary: DaySummary | null;
  completions: ExerciseCompletion[];
  doses: MedicineDose[];
}

interface DailyCounts {
  /** The number of completions or doses on each day of the report. */
  dailyCounts: number[];
  /** The number of days that have at least one. */
  doneDayCount: number;
}

export interface ReportExercise extends DailyCounts {
  exercise: Exercise;
}

export interface ReportMedicine extends DailyCounts {
  medicine: Medicine;
}

/** The one model behind the Report screen and the PDF. */
export interface Report {
  range: DateRange;
  /** Every date of `range`, oldest first. */
  days: ReportDay[];
  /** The days with a pain entry, a summary, a completion or a dose. */
  recordedDays: ReportDay[];
  entries: PainEntry[];
  pain: PainStatistics;
  /** The active exercises, and the archived ones that have a completion within `range`. */
  exercises: ReportExercise[];
  /** The active medicines, and the archived ones that have a dose within `range`. */
  medicines: ReportMedicine[];
  customOptions: CustomOption[];
  openQuestions: Question[];
}

/** `dailyParentIds` holds, for each day, the exercise or medicine id of each of its records. */
function countByDay(dailyParentIds: string[][], parentId: string): DailyCounts {
  const dailyCounts = dailyParentIds.map((ids) => ids.filter((id) => id === parentId).length);
  return { dailyCounts, doneDayCount: dailyCounts.filter(Boolean).length };
}

export async function loadReport(
  reader: SqlReader,
  today: LocalDate,
  dayCount: number,
): Promise<Report> {
  const range = getRangeEndingOn(today, dayCount);
  const [
    entries,
    summaries,
    exercises,
    completions,
    medicines,
    doses,
    customOptions,
    openQuestions,
  ] = await Promise.all([
    listPainEntries(reader, range),
    listDaySummaries(reader, range),
    listExercises(reader),
    listCompletions(reader, range),
    listMedicines(reader),
    listDoses(reader, range),
    listCustomOptions(reader),
    listOpenQuestions(reader),
  ]);

  const days = listDates(range).map((date): ReportDay => {
    const dayEntries = entries.filter(({ occurredAt }) => getLocalDate(occurredAt) === date);
    return {
      date,
      entries: dayEntries,
      pain: calculatePainStatistics(dayEntries),
      summary: summaries.find((summary) => summary.date === date) ?? null,
      completions: completions.filter(({ completedAt }) => getLocalDate(completedAt) === date),
      doses: doses.filter(({ takenAt }) => getLocalDate(takenAt) === date),
    };
  });
  const dailyExerciseIds = days.map((day) => day.completions.map(({ exerciseId }) => exerciseId));
  const dailyMedicineIds = days.map((day) => day.doses.map(({ medicineId }) => medicineId));

  return {
    range,
    days,
    recordedDays: days.filter(
      (day) =>
        day.summary !== null || day.entries.length + day.completions.length + day.doses.length > 0,
    ),
    entries,
    pain: calculatePainStatistics(entries),
    exercises: exercises
      .map((exercise) => ({ exercise, ...countByDay(dailyExerciseIds, exercise.id) }))
      .filter(({ exercise, doneDayCount }) => !exercise.archived || doneDayCount > 0),
    medicines: medicines
      .map((medicine) => ({ medicine, ...countByDay(dailyMedicineIds, medicine.id) }))
      .filter(({ medicine, doneDayCount }) => !medicine.archived || doneDayCount > 0),
    customOptions,
    openQuestions,
  };
}
