import { groupBodyAreas } from '../pain/bodyAreaLabels';
import { type AreaStatistics, findPeak, listAreaStatistics, type Peak } from '../report/areas';
import type { ComparisonRow } from '../report/comparisonRows';
import { compareContexts } from '../report/comparisons';
import { type CountRow, listExerciseRows, listMedicineRows } from '../report/countRows';
import { type Incident, isFall, listIncidents } from '../report/falls';
import { type Frequency, listFrequentOptions } from '../report/frequencies';
import type { LocalDate } from '../time/timestamp';
import type { PdfContext } from './pdfContext';

// Page 1 fits on Letter paper when every one of these limits is reached at once.
const QUESTION_LIMIT = 4;
export const QUESTION_LINE_COUNT = 2;
const INCIDENT_LIMIT = 5;
/** Applies when there are more falls than `INCIDENT_LIMIT`, whose dates then take the other lines. */
const FALL_LIMIT = 2;
/** Medicines and exercises together. */
const COUNT_ROW_LIMIT = 8;
/** An exercise's schedule can take a second line. */
const EXERCISE_LIMIT = 6;
const AREA_LIMIT = 5;
const OPTION_LIMIT = 2;
const CONTEXT_LIMIT = 3;
/** More areas than this take a line of their own under the figures. */
const INLINE_PEAK_AREA_LIMIT = 2;
/** The rows of the two boxes, the medicines and the exercises that fit in the larger type. */
const MAX_REGULAR_ROW_COUNT = 10;

/** The items that a page shows, and how many more the following pages have. */
export interface Excerpt<Item> {
  items: Item[];
  hiddenCount: number;
}

export interface Patterns {
  areas: Excerpt<AreaStatistics>;
  sensations: Excerpt<Frequency>;
  factors: Excerpt<Frequency>;
  contexts: Excerpt<ComparisonRow>;
}

export interface CountRows {
  medicines: Excerpt<CountRow>;
  exercises: Excerpt<CountRow>;
}

/** What page 1 shows. */
export interface Overview extends CountRows {
  questions: Excerpt<string>;
  incidents: Excerpt<Incident>;
  /** The falls that `incidents` leaves out, newest first. */
  earlierFallDates: LocalDate[];
  peak: Peak | null;
  hasPeakLine: boolean;
  patterns: Patterns;
  allAreas: AreaStatistics[];
  /** True when the rows need the smaller type and chart. */
  isDense: boolean;
}

function takeExcerpt<Item>(items: Item[], limit = Infinity): Excerpt<Item> {
  return { items: items.slice(0, limit), hiddenCount: Math.max(0, items.length - limit) };
}

function isRecorded({ totalCount }: CountRow): boolean {
  return totalCount > 0;
}

/** Leaves out the rows without a record. They count as hidden, because the details list them. */
function takeRecordedRows(rows: CountRow[], limit: number): Excerpt<CountRow> {
  const items = rows.filter(isRecorded).slice(0, limit);
  return { items, hiddenCount: rows.length - items.length };
}

/** The areas of the highest score get a row first. The rows keep the order of `areas`. */
function takeAreas(areas: AreaStatistics[], peak: Peak | null): Excerpt<AreaStatistics> {
  const getPriority = (area: AreaStatistics): number => (area.highest === peak?.score ? 1 : 0);
  const { items, hiddenCount } = takeExcerpt(
    [...areas].sort((a, b) => getPriority(b) - getPriority(a)),
    AREA_LIMIT,
  );
  return { items: areas.filter((area) => items.includes(area)), hiddenCount };
}

/** Medicines have half of the rows, and whatever the exercises leave. */
function selectCountRows({ t, formatter, report }: PdfContext): CountRows {
  const exerciseRows = listExerciseRows(t, formatter, report);
  const reservedCount = takeRecordedRows(exerciseRows, COUNT_ROW_LIMIT / 2).items.length;
  const medicineRows = listMedicineRows(t, formatter, report);
  const medicines = takeRecordedRows(medicineRows, COUNT_ROW_LIMIT - reservedCount);
  const freeCount = COUNT_ROW_LIMIT - medicines.items.length;
  const exercises = takeRecordedRows(exerciseRows, Math.min(freeCount, EXERCISE_LIMIT));
  return { medicines, exercises };
}

export function selectAllCountRows({ t, formatter, report }: PdfContext): CountRows {
  return {
    medicines: takeExcerpt(listMedicineRows(t, formatter, report).filter(isRecorded)),
    exercises: takeExcerpt(listExerciseRows(t, formatter, report).filter(isRecorded)),
  };
}

export function selectAllPatterns({ t, report, options }: PdfContext): Patterns {
  return {
    areas: takeExcerpt(listAreaStatistics(t, report.entries)),
    sensations: takeExcerpt(listFrequentOptions(options, report.entries, 'sensations')),
    factors: takeExcerpt(listFrequentOptions(options, report.entries, 'factors')),
    contexts: takeExcerpt(compareContexts(options, report.entries)),
  };
}

/** Bounds page 1 by row counts. The styles bound each row's height by line clamping. */
export function selectOverview(context: PdfContext, allPatterns: Patterns): Overview {
  const { t, report } = context;
  const questionTexts = report.openQuestions.map(({ text }) => text);
  const questions = takeExcerpt(questionTexts, QUESTION_LIMIT);
  const allIncidents = listIncidents(report.days);
  const falls = allIncidents.filter(isFall);
  const incidents = takeExcerpt(
    allIncidents,
    falls.length > INCIDENT_LIMIT ? FALL_LIMIT : INCIDENT_LIMIT,
  );
  const earlierFallDates = falls.slice(incidents.items.length).map(({ date }) => date);
  const { medicines, exercises } = selectCountRows(context);
  const peak = findPeak(report.entries);
  const hasPeakLine = groupBodyAreas(t, peak?.areas ?? []).length > INLINE_PEAK_AREA_LIMIT;
  const rowCount =
    Math.max(questions.items.length * QUESTION_LINE_COUNT, incidents.items.length) +
    medicines.items.length +
    exercises.items.length +
    exercises.items.filter(({ schedule }) => schedule !== null).length;

  return {
    questions,
    incidents,
    earlierFallDates,
    medicines,
    exercises,
    peak,
    hasPeakLine,
    allAreas: allPatterns.areas.items,
    patterns: {
      areas: takeAreas(allPatterns.areas.items, peak),
      sensations: takeExcerpt(allPatterns.sensations.items, OPTION_LIMIT),
      factors: takeExcerpt(allPatterns.factors.items, OPTION_LIMIT),
      contexts: takeExcerpt(allPatterns.contexts.items, CONTEXT_LIMIT),
    },
    isDense:
      rowCount > MAX_REGULAR_ROW_COUNT ||
      hasPeakLine ||
      earlierFallDates.length > 0 ||
      report.unreadableParts.length > 0,
  };
}
