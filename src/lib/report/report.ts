import type { SqlReader } from '@/services/database';
import type { LogError } from '@/services/services';

import type { ExerciseCompletion } from '../exercises/completions';
import type { Exercise } from '../exercises/exercises';
import type { MedicineDose } from '../medicines/doses';
import type { Medicine } from '../medicines/medicines';
import type { PainEntry } from '../pain/painEntries';
import type { CustomOption } from '../pain/painOptions';
import type { Question } from '../questions/questions';
import type { DaySummary } from '../summary/daySummaries';
import { type DateRange, getRangeEndingOn, listDates } from '../time/calendar';
import { getLocalDate, type LocalDate } from '../time/timestamp';
import { countByDay, type DailyCounts } from './dailyCounts';
import type { Profile } from './profile';
import { type AskedQuestion, readReportRecords, type ReportPart } from './readReportRecords';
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
  /** The questions that were asked within `range`. */
  askedQuestions: AskedQuestion[];
  profile: Profile;
  /** These parts are empty because their read failed, which whatever shows them must say. */
  unreadableParts: ReportPart[];
}

/** Returns the range that applies when `chosenDayCount` is asked for. */
export function getAllowedDayCount(chosenDayCount: number, isPro: boolean): number {
  return isPro && chosenDayCount === PRO_REPORT_DAY_COUNT
    ? PRO_REPORT_DAY_COUNT
    : FREE_REPORT_DAY_COUNT;
}

/** Rejects only when no part can be read. */
export async function loadReport(
  reader: SqlReader,
  today: LocalDate,
  dayCount: number,
  logError: LogError,
): Promise<Report> {
  const range = getRangeEndingOn(today, dayCount);
  const { entries, summaries, exerciseLog, medicineLog, questions, ...otherRecords } =
    await readReportRecords(reader, range, logError);

  const days = listDates(range).map((date): ReportDay => {
    const dayEntries = entries.filter(({ occurredAt }) => getLocalDate(occurredAt) === date);
    return {
      date,
      entries: dayEntries,
      pain: calculatePainStatistics(dayEntries),
      summary: summaries.find((summary) => summary.date === date) ?? null,
      completions: exerciseLog.records.filter((item) => getLocalDate(item.completedAt) === date),
      doses: medicineLog.records.filter(({ takenAt }) => getLocalDate(takenAt) === date),
    };
  });
  const exerciseDays = days.map(({ date, completions }) => ({
    date,
    parentIds: completions.map(({ exerciseId }) => exerciseId),
  }));
  const medicineDays = days.map(({ date, doses }) => ({
    date,
    parentIds: doses.map(({ medicineId }) => medicineId),
  }));

  return {
    ...otherRecords,
    range,
    days,
    recordedDays: days.filter(
      (day) =>
        day.summary !== null || day.entries.length + day.completions.length + day.doses.length > 0,
    ),
    entries,
    pain: calculatePainStatistics(entries),
    exercises: exerciseLog.parents
      .map((exercise) => ({
        exercise,
        ...countByDay(exerciseDays, exercise, exerciseLog.firstDates),
      }))
      .filter(({ exercise, totalCount }) => !exercise.archived || totalCount > 0),
    medicines: medicineLog.parents
      .map((medicine) => ({
        medicine,
        ...countByDay(medicineDays, medicine, medicineLog.firstDates),
      }))
      .filter(({ medicine, totalCount }) => !medicine.archived || totalCount > 0),
    openQuestions: questions.open,
    askedQuestions: questions.asked,
  };
}
