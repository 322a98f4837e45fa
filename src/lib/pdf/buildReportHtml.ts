import { listPainOptions } from '../pain/painOptions';
import { resolveTag } from '../report/comparisons';
import { joinDetails } from '../text/joinDetails';
import { buildStyles } from './buildStyles';
import { createRawMarkup, markup } from './markup';
import type { PdfContext } from './pdfContext';
import { renderDailyRecords } from './renderDailyRecords';
import { renderFullDayTables } from './renderDayTables';
import {
  renderExercises,
  renderIncidents,
  renderMedicines,
  renderProfile,
  renderQuestions,
} from './renderDetails';
import { renderOverview } from './renderOverview';
import { renderFullPatterns } from './renderPatterns';
import { selectAllPatterns, selectOverview } from './selectOverview';

type PdfInput = Omit<PdfContext, 'options' | 'comparisonTag'> & { chosenTag?: string };

/** Returns a self-contained document: no script, and no reference to a file or an address. */
export function buildReportHtml({ chosenTag, ...input }: PdfInput): string {
  const { t, language, report, colors } = input;
  const options = listPainOptions(language, report.customOptions);
  const context = { ...input, options, comparisonTag: resolveTag(options, chosenTag) };
  const allPatterns = selectAllPatterns(context);
  const overview = selectOverview(context, allPatterns);
  const hasHiddenPatterns = Object.values(overview.patterns).some((list) => list.hiddenCount > 0);
  const range = t('report.range', { start: report.range.startDate, end: report.range.endDate });
  const pageLabel = joinDetails(t, [t('common.appName'), range]);

  return markup`<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <title>${t('pdf.title')}</title>
  <style>${createRawMarkup(buildStyles(colors, pageLabel))}</style>
</head>
<body>
  ${renderOverview(context, overview)}
  <div class="details">
    ${renderProfile(context)}
    ${renderQuestions(context)}
    ${renderIncidents(context)}
    ${renderExercises(context)}
    ${renderMedicines(context)}
    ${renderFullDayTables(context, overview)}
    ${hasHiddenPatterns && renderFullPatterns(context, allPatterns)}
    ${renderDailyRecords(context)}
  </div>
</body>
</html>`.source;
}
