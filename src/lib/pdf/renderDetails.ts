import { listExerciseAmounts, listExerciseTexts } from '../exercises/describeExercise';
import type { Exercise } from '../exercises/exercises';
import type { Question } from '../questions/questions';
import {
  type CountRow,
  describeCounts,
  listExerciseRows,
  listMedicineRows,
} from '../report/countRows';
import { getIncidentTitle, listIncidents } from '../report/falls';
import type { ReportPart } from '../report/readReportRecords';
import { listRepetitionChanges } from '../report/repetitionChanges';
import { joinDetails } from '../text/joinDetails';
import type { LabelledText } from '../text/labelledText';
import { formatDateRange } from '../time/formatDateRange';
import { getLocalDate } from '../time/timestamp';
import { type Markup, markup, renderLabelledText, renderUserText } from './markup';
import { type PdfContext, renderEmptyLine } from './pdfContext';

const EXERCISE_FIELDS = [
  'repetitions',
  'sets',
  'taughtByText',
  'precautions',
  'instructions',
] as const;

function renderSection(
  context: PdfContext,
  { title, part, emptyText }: { title: string; part: ReportPart; emptyText: string },
  blocks: Markup[],
): Markup {
  const content = blocks.length > 0 ? blocks : renderEmptyLine(context, part, emptyText);
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

function renderOptionalText(label: string, value: string | null): Markup | null {
  return value === null ? null : renderLabelledText({ label, value });
}

/** Page 1 can shorten the name and the line about the user. */
export function renderProfile({ t, report }: PdfContext): Markup | null {
  const { name, about } = report.profile;
  if (name === null && about === null) return null;
  return markup`<section>${renderOptionalText(t('pdf.name'), name)}${about && markup`<p>${renderUserText(about)}</p>`}</section>`;
}

export function renderQuestions(context: PdfContext): Markup {
  const { t, formatter, report } = context;

  function renderQuestion(prefix: string, question: Pick<Question, 'text' | 'answerNote'>): Markup {
    return markup`<div class="paragraph">
      <p><b>${prefix}</b> ${renderUserText(question.text)}</p>
      ${renderOptionalText(t('questions.answerNote'), question.answerNote)}
    </div>`;
  }

  const open = report.openQuestions.map((item, index) => renderQuestion(`${index + 1}.`, item));
  const asked = report.askedQuestions.map((item) =>
    renderQuestion(formatter.formatDate(getLocalDate(item.askedAt), 'short'), item),
  );
  const labels = { title: t('report.questionsTitle'), emptyText: t('report.noQuestions') };
  return markup`${renderSection(context, { ...labels, part: 'questions' }, open)}
    ${asked.length > 0 && markup`<section><h2>${t('pdf.askedTitle')}</h2>${asked}</section>`}`;
}

export function renderIncidents(context: PdfContext): Markup {
  const { t, formatter, report } = context;
  const lines = listIncidents(report.days).map(
    (incident) =>
      markup`<p class="paragraph"><b class="item">${getIncidentTitle(t, formatter, incident)}</b>${incident.note && renderUserText(incident.note)}</p>`,
  );
  const labels = { title: t('report.incidentsTitle'), emptyText: t('report.noIncidents') };
  return renderSection(context, { ...labels, part: 'summaries' }, lines);
}

function renderCountBlock({ t }: PdfContext, row: CountRow, texts: LabelledText[]): Markup {
  const counts = joinDetails(t, [describeCounts(t, row), row.startText]);
  return markup`<h3>${renderUserText(row.label)} <small>${counts}</small></h3>
    <div class="indented">${texts.map(renderLabelledText)}</div>`;
}

function listRepetitionTexts(
  { t, formatter, report }: PdfContext,
  exercise: Exercise,
): LabelledText[] {
  return listRepetitionChanges(report.days, exercise).map((period) => ({
    label: t('pdf.doneDuring', { range: formatDateRange(t, formatter, period) }),
    value: joinDetails(t, listExerciseAmounts(t, period)) || t('pdf.noRepetitions'),
  }));
}

export function renderExercises(context: PdfContext): Markup {
  const { t, formatter, report } = context;
  const blocks = listExerciseRows(t, formatter, report).map(({ exercise, ...row }) => {
    const label = joinDetails(t, [row.label, exercise.archived && t('logs.archived')]);
    return renderCountBlock(context, { ...row, label }, [
      ...(row.schedule ? [{ label: t('exercises.fields.schedule'), value: row.schedule }] : []),
      ...listExerciseTexts(t, exercise, EXERCISE_FIELDS),
      ...listRepetitionTexts(context, exercise),
    ]);
  });
  const labels = { title: t('pdf.exercisesTitle'), emptyText: t('report.noExercises') };
  return renderSection(context, { ...labels, part: 'exerciseLog' }, blocks);
}

export function renderMedicines(context: PdfContext): Markup {
  const { t, formatter, report } = context;
  const blocks = listMedicineRows(t, formatter, report).map(({ note, ...row }) =>
    renderCountBlock(context, row, note ? [{ label: t('common.note'), value: note }] : []),
  );
  const labels = { title: t('report.parts.medicineLog'), emptyText: t('report.noMedicines') };
  return renderSection(context, { ...labels, part: 'medicineLog' }, blocks);
}
