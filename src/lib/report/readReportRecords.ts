import type { SqlReader } from '@/services/database';
import type { LogError } from '@/services/services';

import { type ExerciseCompletion, listCompletions } from '../exercises/completions';
import { type Exercise, listExercises } from '../exercises/exercises';
import { listDoses, type MedicineDose } from '../medicines/doses';
import { listMedicines, type Medicine } from '../medicines/medicines';
import { listCustomOptions } from '../pain/customOptions';
import { listPainEntries, type PainEntry } from '../pain/painEntries';
import type { CustomOption } from '../pain/painOptions';
import { listOpenQuestions, type Question } from '../questions/questions';
import { type DaySummary, listDaySummaries } from '../summary/daySummaries';
import type { DateRange } from '../time/calendar';
import type { LocalDate, Timestamp } from '../time/timestamp';
import { getProfile, type Profile } from './profile';

export interface AskedQuestion extends Pick<Question, 'text' | 'answerNote'> {
  askedAt: Timestamp;
}

/** Exercises and their completions, or medicines and their doses. */
interface Log<Parent, Item> {
  parents: Parent[];
  records: Item[];
  /** The date of each parent's first record, which can be before the range. */
  firstDates: Map<string, LocalDate | null>;
}

interface ReportRecords {
  entries: PainEntry[];
  summaries: DaySummary[];
  exerciseLog: Log<Exercise, ExerciseCompletion>;
  medicineLog: Log<Medicine, MedicineDose>;
  questions: { open: Question[]; asked: AskedQuestion[] };
  customOptions: CustomOption[];
  profile: Profile;
}

/** A group of records whose read succeeds or fails as one. */
export type ReportPart = keyof ReportRecords;

const EMPTY_LOG: Log<never, never> = { parents: [], records: [], firstDates: new Map() };
const EMPTY_RECORDS: ReportRecords = {
  entries: [],
  summaries: [],
  exerciseLog: EMPTY_LOG,
  medicineLog: EMPTY_LOG,
  questions: { open: [], asked: [] },
  customOptions: [],
  profile: { name: null, about: null },
};

async function getFirstDates(
  reader: SqlReader,
  parentTable: string,
  table: string,
  parentColumn: string,
): Promise<Map<string, LocalDate | null>> {
  const rows = await reader.getAllAsync<{ id: string; date: LocalDate | null }>(
    `SELECT id, (SELECT min(local_date) FROM ${table} WHERE ${parentColumn} = parent.id) AS date
     FROM ${parentTable} AS parent`,
    [],
  );
  return new Map(rows.map(({ id, date }) => [id, date]));
}

/** The condition on the instant, which allows for any UTC offset, is the one that has an index. */
function listQuestionsAskedWithin(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
): Promise<AskedQuestion[]> {
  return reader.getAllAsync<AskedQuestion>(
    `SELECT text, answer_note AS answerNote, asked_at AS askedAt FROM questions
     WHERE status = 'asked'
       AND unixepoch(asked_at) BETWEEN unixepoch(?, '-1 day') AND unixepoch(?, '+2 days')
       AND substr(asked_at, 1, 10) BETWEEN ? AND ?
     ORDER BY unixepoch(asked_at), rowid`,
    [startDate, endDate, startDate, endDate],
  );
}

/** A part that cannot be read is logged and left empty. Rejects when that is true of every part. */
export async function readReportRecords(
  reader: SqlReader,
  range: DateRange,
  logError: LogError,
): Promise<ReportRecords & { unreadableParts: ReportPart[] }> {
  const unreadableParts: ReportPart[] = [];
  let lastError: unknown;

  async function readPart<Part extends ReportPart>(
    part: Part,
    read: () => Promise<ReportRecords[Part]>,
  ): Promise<ReportRecords[Part]> {
    try {
      return await read();
    } catch (error) {
      logError(`readReportRecords ${part}`, error);
      unreadableParts.push(part);
      lastError = error;
      return EMPTY_RECORDS[part];
    }
  }

  const records: ReportRecords = {
    entries: await readPart('entries', () => listPainEntries(reader, range)),
    summaries: await readPart('summaries', () => listDaySummaries(reader, range)),
    exerciseLog: await readPart('exerciseLog', async () => ({
      parents: await listExercises(reader),
      records: await listCompletions(reader, range),
      firstDates: await getFirstDates(reader, 'exercises', 'exercise_completions', 'exercise_id'),
    })),
    medicineLog: await readPart('medicineLog', async () => ({
      parents: await listMedicines(reader),
      records: await listDoses(reader, range),
      firstDates: await getFirstDates(reader, 'medicines', 'medicine_doses', 'medicine_id'),
    })),
    questions: await readPart('questions', async () => ({
      open: await listOpenQuestions(reader),
      asked: await listQuestionsAskedWithin(reader, range),
    })),
    customOptions: await readPart('customOptions', () => listCustomOptions(reader)),
    profile: await readPart('profile', () => getProfile(reader)),
  };
  if (unreadableParts.length === Object.keys(records).length) throw lastError;
  return { ...records, unreadableParts };
}
