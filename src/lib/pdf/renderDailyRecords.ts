import type { ExerciseCompletion } from '../exercises/completions';
import type { MedicineDose } from '../medicines/doses';
import { describeBodyAreas } from '../pain/bodyAreaLabels';
import { listGroupLabels } from '../pain/describePainEntry';
import type { PainEntry } from '../pain/painEntries';
import { OPTION_GROUPS } from '../pain/painOptions';
import type { ReportDay } from '../report/report';
import type { DaySummary } from '../summary/daySummaries';
import { listSleepTimes, listSummaryFigures, listSummaryNotes } from '../summary/describeSummary';
import type { LabelledText } from '../text/labelledText';
import { getClockTime, type Timestamp } from '../time/timestamp';
import { type Markup, markup, renderLabelledText, renderUserText } from './markup';
import { type PdfContext, renderEmptyLine } from './pdfContext';

/** A longer record may span pages: moving it whole would leave much of a page empty. */
const MAX_UNSPLIT_CHARACTER_COUNT = 800;
const MAX_UNSPLIT_LINE_COUNT = 20;

interface DayRecord {
  /** A pain score, or the type of the record. */
  heading: Markup;
  title: string;
  /** These follow `title` on its line. */
  details: LabelledText[];
  notes: LabelledText[];
}

type TimedRecord = DayRecord & { time: Timestamp };

function listNote({ t }: PdfContext, note: string | null): LabelledText[] {
  return note === null ? [] : [{ label: t('common.note'), value: note }];
}

function describeEntry(context: PdfContext, entry: PainEntry): TimedRecord {
  const { t, options } = context;
  return {
    time: entry.occurredAt,
    heading: markup`<b>${t('report.pain')} ${t('units.score', { score: entry.intensity })}</b>`,
    title: describeBodyAreas(t, entry.bodyAreas),
    details: OPTION_GROUPS.map((group) => ({
      label: t(`report.tagGroups.${group.name}`),
      value: listGroupLabels(options, entry, group).join(t('common.listSeparator')),
    })),
    notes: listNote(context, entry.note),
  };
}

function describeDose(context: PdfContext, dose: MedicineDose): TimedRecord {
  const item = context.report.medicines.find(({ medicine }) => medicine.id === dose.medicineId);
  return {
    time: dose.takenAt,
    heading: markup`${context.t('pdf.dose')}`,
    title: [item?.medicine.name, dose.amount].filter(Boolean).join(' '),
    details: [],
    notes: listNote(context, dose.note),
  };
}

function describeCompletion(context: PdfContext, completion: ExerciseCompletion): TimedRecord {
  const { t, report } = context;
  const item = report.exercises.find(({ exercise }) => exercise.id === completion.exerciseId);
  return {
    time: completion.completedAt,
    heading: markup`${t('pdf.completion')}`,
    title: item?.exercise.name ?? '',
    details: (['repetitions', 'sets'] as const).map((field) => ({
      label: t(`exercises.fields.${field}`),
      value: completion[field] ?? '',
    })),
    notes: listNote(context, completion.note),
  };
}

function describeSummary(context: PdfContext, summary: DaySummary): DayRecord | null {
  const { t, formatter, includesFeelings } = context;
  const details = [
    ...listSleepTimes(t, formatter, summary),
    ...listSummaryFigures(t, formatter, summary),
  ];
  const notes = listSummaryNotes(
    t,
    includesFeelings ? summary : { ...summary, positives: null, concerns: null },
  );
  if (details.length + notes.length === 0) return null;
  return { heading: markup`${t('summary.title')}`, title: '', details, notes };
}

function isShort({ details, notes }: DayRecord): boolean {
  const text = [...details, ...notes].map(({ value }) => value).join('\n');
  return (
    text.length <= MAX_UNSPLIT_CHARACTER_COUNT && text.split('\n').length <= MAX_UNSPLIT_LINE_COUNT
  );
}

function renderRecord(date: string, time: string, record: DayRecord): Markup {
  const { heading, title, notes } = record;
  const details = record.details
    .filter(({ value }) => value !== '')
    .map(
      ({ label, value }) =>
        markup`<span class="item"><span class="label">${label}</span>${renderUserText(value)}</span> `,
    );
  return markup`<tr class="${isShort(record) && 'unsplit'}"><td class="muted">${date}</td><td>${time}</td><td>${heading}</td>
    <td><p>${title && markup`<b class="item">${renderUserText(title)}</b> `}${details}</p>${notes.map(renderLabelledText)}</td></tr>`;
}

/** Each record has its date, because WebKit does not repeat a table's head on the next page. */
function renderDay(context: PdfContext, day: ReportDay): Markup | null {
  const { formatDate, formatTime } = context.formatter;
  const date = formatDate(day.date, 'column');
  const rows = [
    ...day.entries.map((entry) => describeEntry(context, entry)),
    ...day.doses.map((dose) => describeDose(context, dose)),
    ...day.completions.map((completion) => describeCompletion(context, completion)),
  ]
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .map((record) => renderRecord(date, formatTime(getClockTime(record.time)), record));
  const summary = day.summary && describeSummary(context, day.summary);
  if (summary) rows.push(renderRecord(date, '', summary));
  if (rows.length === 0) return null;

  return markup`<table class="records">
    <colgroup><col class="dates"><col class="times"><col class="types"><col></colgroup>
    <thead><tr><td colspan="4"><h3>${formatDate(day.date, 'longWithYear')}</h3></td></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}

export function renderDailyRecords(context: PdfContext): Markup {
  const { t, report, includesFeelings } = context;
  const hasSummaries = report.days.some((day) => day.summary !== null);

  return markup`<section>
    <h2>${t('pdf.recordsTitle')} ${!includesFeelings && markup`<small>${t('pdf.feelingsLeftOut')}</small>`}</h2>
    ${report.entries.length === 0 && renderEmptyLine(context, 'entries', t('report.noPain'))}
    ${!hasSummaries && renderEmptyLine(context, 'summaries', t('report.noSummaries'))}
    ${report.recordedDays.map((day) => renderDay(context, day))}
  </section>`;
}
