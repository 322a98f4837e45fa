import { listExerciseTexts } from '../exercises/describeExercise';
import { type Markup, markup, renderLabelledText, renderUserText } from './markup';
import type { PdfContext } from './pdfContext';
import { renderCompletionTables } from './renderDayTables';

const FIELDS = ['taughtByText', 'repetitions', 'sets', 'precautions', 'instructions'] as const;

export function renderExercises(context: PdfContext): Markup {
  const { t, report } = context;
  const exercises = report.exercises.map((item) => {
    const { exercise } = item;
    const archivedNote = exercise.archived && markup` <small>${t('exercises.archived')}</small>`;
    return markup`<h3>${renderUserText(exercise.name)}${archivedNote}</h3>
      <div class="indented">${listExerciseTexts(t, exercise, FIELDS).map(renderLabelledText)}</div>
      ${renderCompletionTables(context, item)}`;
  });

  return markup`<section>
    <h2>${t('pdf.exercisesTitle')}</h2>
    ${exercises}${exercises.length === 0 && markup`<p class="muted">${t('report.noExercises')}</p>`}
  </section>`;
}
