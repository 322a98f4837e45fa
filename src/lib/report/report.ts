import type { SqlReader } from '@/services/database';

import { type ExerciseCompletion, listCompletions } from '../exercises/completions';
import { type Exercise, listExercises } from '../exercises/exercises';
import { listPainEntries, type PainEntry } from '../pain/painEntries';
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
}

export interface ReportExercise {
  exercise: Exercise;
  /** The completion count of each day of the report. */
  dailyCounts: number[];
  doneDayCount: number;
}

/** The one model behind the Report screen and the PDF. */
export interface Report {
  range: DateRange;
  /** Every date of `range`, oldest first. */
  days: ReportDay[];
  /** The days with a pain entry, a summary or a completion. */
  recordedDays: ReportDay[];
  entries: PainEntry[];
  pain: PainStatistics;
  /** The active exercises, and the archived ones that have a completion within `range`. */
  exercises: ReportExercise[];
  openQuestions: Question[];
}

function countCompletionsByDay(exercise: Exercise, days: ReportDay[]): ReportExercise {
  const dailyCounts = days.map(
    (day) => day.completions.filter(({ exerciseId }) => exerciseId === exercise.id).length,
  );
  return { exercise, dailyCounts, doneDayCount: dailyCounts.filter(Boolean).length };
}

export async function loadReport(
  reader: SqlReader,
  today: LocalDate,
  dayCount: number,
): Promise<Report> {
  const range = getRangeEndingOn(today, dayCount);
  const [entries, summaries, exercises, completions, openQuestions] = await Promise.all([
    listPainEntries(reader, range),
    listDaySummaries(reader, range),
    listExercises(reader),
    listCompletions(reader, range),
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
    };
  });

  return {
    range,
    days,
    recordedDays: days.filter(
      (day) => day.entries.length > 0 || day.summary !== null || day.completions.length > 0,
    ),
    entries,
    pain: calculatePainStatistics(entries),
    exercises: exercises
      .map((exercise) => countCompletionsByDay(exercise, days))
      .filter(({ exercise, doneDayCount }) => !exercise.archived || doneDayCount > 0),
    openQuestions,
  };
}
