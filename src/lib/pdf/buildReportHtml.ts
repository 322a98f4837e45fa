import { listPainOptions } from '../pain/painOptions';
import { buildStyles } from './buildStyles';
import { markup, createRawMarkup } from './markup';
import { isCompactLayout, type PdfContext } from './pdfContext';
import { renderDailyRecords } from './renderDailyRecords';
import { renderExercises } from './renderExercises';
import { renderOverview } from './renderOverview';
import { renderQuestions } from './renderQuestions';

/** Returns a self-contained document: no script, and no reference to a file or an address. */
export function buildReportHtml(input: Omit<PdfContext, 'options'>): string {
  const options = listPainOptions(input.language, input.report.customOptions);
  const context = { ...input, options };
  const questions = renderQuestions(context);

  return markup`<!DOCTYPE html>
<html lang="${context.language}">
<head>
  <meta charset="utf-8">
  <title>${context.t('pdf.title')}</title>
  <style>${createRawMarkup(buildStyles(context.colors, isCompactLayout(context.report)))}</style>
</head>
<body>
  ${renderOverview(context, questions.leading)}
  <div class="details">
    ${questions.remaining}${renderExercises(context)}${renderDailyRecords(context)}
  </div>
</body>
</html>`.source;
}
