import type { ExerciseCompletion } from '../exercises/completions';
import { describeBodyAreas } from '../pain/bodyAreaLabels';
import { listGroupLabels } from '../pain/describePainEntry';
import type { PainEntry } from '../pain/painEntries';
import { OPTION_GROUPS } from '../pain/painOptions';
import type { ReportDay } from '../report/report';
import type { DaySummary } from '../summary/daySummaries';
import { listSleepTimes, listSummaryFigures, listSummaryNotes } from '../summary/describeSummary';
import type { LabelledText } from '../text/labelledText';
import { getClockTime } from '../time/timestamp';
import { estimateLineCount } from './countFittingTexts';
import { type Markup, markup, renderLabelledText, renderUserText } from './markup';
import type { PdfContext } from './pdfContext';

/** A longer record or day may span pages: moving it whole would leave much of a page empty. */
const MAX_UNSPLIT_LINE_COUNT = 20;
const LINE_WIDTH = 90;

function renderBlock(className: string, content: Markup): Markup {
  const printedText = content.source.replace(/<\/p>\s*/g, '\n').replace(/<[^>]*>/g, '');
  const isShort = estimateLineCount(printedText, LINE_WIDTH) <= MAX_UNSPLIT_LINE_COUNT;
  return markup`<div class="${className}${isShort && ' unsplit'}">${content}</div>`;
}

function renderRecord(margin: Markup, body: Markup): Markup {
  return renderBlock('record', markup`<div class="row">${margin}</div>${body}`);
}

function renderInline(texts: LabelledText[]): Markup[] {
  return texts
    .filter(({ value }) => value !== '')
    .map(
      ({ label, value }) =>
        markup`<span class="item"><span class="label">${label}</span>${renderUserText(value)}</span> `,
    );
}

function renderPainRecord({ t, formatter, options }: PdfContext, entry: PainEntry): Markup {
  const time = formatter.formatTime(getClockTime(entry.occurredAt));
  const areas = describeBodyAreas(t, entry.bodyAreas);
  const details = renderInline(
    OPTION_GROUPS.map((group) => ({
      label: t(`report.tagGroups.${group.name}`),
      value: listGroupLabels(options, entry, group).join(t('common.listSeparator')),
    })),
  );

  return renderRecord(
    markup`<span>${time}</span><b>${t('units.score', { score: entry.intensity })}</b>`,
    markup`<p>${areas && markup`<b class="item">${areas}</b> `}${details}</p>
      ${entry.note && renderLabelledText({ label: t('common.note'), value: entry.note })}`,
  );
}

function renderSummary(context: PdfContext, summary: DaySummary): Markup | null {
  const { t, formatter, includesFeelings } = context;
  const figures = [
    ...listSleepTimes(t, formatter, summary),
    ...listSummaryFigures(t, formatter, summary),
  ];
  const notes = listSummaryNotes(
    t,
    includesFeelings ? summary : { ...summary, positives: null, concerns: null },
  );
  if (figures.length + notes.length === 0) return null;

  return renderRecord(
    markup`<b>${t('summary.title')}</b>`,
    markup`${figures.length > 0 && markup`<p>${renderInline(figures)}</p>`}${notes.map(renderLabelledText)}`,
  );
}

function renderCompletionNote(context: PdfContext, completion: ExerciseCompletion): Markup | null {
  const { formatter, report } = context;
  const item = report.exercises.find(({ exercise }) => exercise.id === completion.exerciseId);
  if (!item || completion.note === null) return null;
  return renderRecord(
    markup`${formatter.formatTime(getClockTime(completion.completedAt))}`,
    renderLabelledText({ label: item.exercise.name, value: completion.note }),
  );
}

function renderDay(context: PdfContext, day: ReportDay): Markup | null {
  const records = [
    ...day.entries.map((entry) => renderPainRecord(context, entry)),
    day.summary && renderSummary(context, day.summary),
    ...day.completions.map((completion) => renderCompletionNote(context, completion)),
  ].filter(Boolean);
  if (records.length === 0) return null;
  const heading = context.formatter.formatDate(day.date, 'longWithYear');
  return renderBlock('day', markup`<h3>${heading}</h3>${records}`);
}

export function renderDailyRecords(context: PdfContext): Markup {
  const { t, report } = context;
  const hasSummaries = report.days.some((day) => day.summary !== null);

  return markup`<section>
    <h2>${t('pdf.recordsTitle')}</h2>
    ${report.entries.length === 0 && markup`<p class="muted">${t('report.noPain')}</p>`}
    ${!hasSummaries && markup`<p class="muted">${t('report.noSummaries')}</p>`}
    ${report.recordedDays.map((day) => renderDay(context, day))}
  </section>`;
}
