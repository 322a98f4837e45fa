import { BODY_VIEWS, SIDES_BY_VIEW } from '../pain/bodyRegions';
import { buildBodyFigureSvg } from '../pain/buildBodyFigureSvg';
import { type AreaStatistics, getScoreHighlights } from '../report/areas';
import { type ComparisonRow, listPeriodRows, listTagRows } from '../report/comparisonRows';
import { formatOptionalMean } from '../report/painFigures';
import { formatMean } from '../report/statistics';
import { createRawMarkup, type Markup, markup, renderUserText } from './markup';
import { type PdfContext, renderMoreNote } from './pdfContext';
import type { Overview, Patterns } from './selectOverview';

function renderBodyFigures({ t, colors }: PdfContext, areas: AreaStatistics[]): Markup {
  const highlights = getScoreHighlights(areas, colors);
  const figures = BODY_VIEWS.map((view) => {
    const svg = buildBodyFigureSvg({ ...highlights, id: view, view, colors });
    const sides = SIDES_BY_VIEW[view].map(
      (side) => markup`<span>${t(`body.sidesShort.${side}`)}</span>`,
    );
    return markup`<div class="muted">
      <div class="row sides">${sides}</div>${createRawMarkup(svg)}${t(`body.views.${view}`)}
    </div>`;
  });
  return markup`<div class="bodies">
    <h2>${t('report.bodyTitle')}</h2>
    <div class="figure-pair">${figures}</div>
    <small>${t('pdf.bodyLegend')}</small>
  </div>`;
}

function renderAreas(context: PdfContext, { areas }: Patterns): Markup | null {
  const { t, colors } = context;
  if (areas.items.length === 0) return null;
  const rows = areas.items.map(({ label, dayCount, mean, highest }) => {
    const score = highest ?? 0;
    const style = `background:${colors.intensity[score]};color:${colors.onIntensity[score]}`;
    return markup`<div class="area"><b class="one-line">${label}</b><span>${dayCount}</span><span>${formatOptionalMean(mean)}</span><span><b class="score" style="${style}">${score}</b></span></div>`;
  });
  return markup`<div class="list">
    <div class="area"><span class="one-line">${renderMoreNote(context, areas.hiddenCount)}</span><small>${t('report.days')}</small><small>${t('report.average')}</small><small>${t('report.highest')}</small></div>
    ${rows}
  </div>`;
}

function renderList(
  context: PdfContext,
  title: string,
  rows: Markup[],
  hiddenCount = 0,
): Markup | null {
  if (rows.length === 0) return null;
  return markup`<div class="list">
    <div class="row"><b class="one-line">${title}</b>${renderMoreNote(context, hiddenCount)}</div>${rows}
  </div>`;
}

function renderFrequencies(context: PdfContext, patterns: Patterns): (Markup | null)[] {
  const { t } = context;
  return (['sensations', 'factors'] as const).map((group) => {
    const { items, hiddenCount } = patterns[group];
    const rows = items.map(
      ({ label, entryCount }) =>
        markup`<div class="row"><span class="one-line">${renderUserText(label)}</span><b class="value">${t('units.entries', { count: entryCount })}</b></div>`,
    );
    return renderList(context, t(`report.tagGroups.${group}`), rows, hiddenCount);
  });
}

/** A group without entries has no row. */
function renderMeanRows({ t }: PdfContext, rows: ComparisonRow[]): Markup[] {
  return rows
    .filter(({ entryCount }) => entryCount > 0)
    .map(({ label, entryCount, mean }) => {
      const value =
        mean === null
          ? markup`<small class="value">${t('report.notEnoughData')}</small>`
          : markup`<b class="value">${formatMean(mean)}</b>`;
      return markup`<div class="row mean"><span class="one-line">${renderUserText(label)}</span><small class="size">(${entryCount})</small>${value}</div>`;
    });
}

function renderContextMeans(context: PdfContext, { contexts }: Patterns): Markup | null {
  const rows = renderMeanRows(context, contexts.items);
  return renderList(context, context.t('report.tagGroups.contexts'), rows, contexts.hiddenCount);
}

function renderMeansHeading({ t }: PdfContext): Markup {
  return markup`${t('report.averagePain')} <small>${t('pdf.sampleSizeLegend')}</small>`;
}

/** Page 1's body map, areas, options and comparisons, in three columns. */
export function renderPatterns(context: PdfContext, { patterns, allAreas }: Overview): Markup {
  const { t, formatter, report, options, comparisonTag } = context;
  const periodRows = listPeriodRows(t, formatter, report.entries);
  const tagRows = listTagRows(t, options, report.days, comparisonTag);
  const hasMarkedDays = tagRows[0]?.entryCount !== 0;

  return markup`<section class="band columns">
    ${allAreas.length > 0 && renderBodyFigures(context, allAreas)}
    <div class="areas">${renderAreas(context, patterns)}${renderFrequencies(context, patterns)}</div>
    <div>
      <h2>${renderMeansHeading(context)}</h2>
      ${renderList(context, t('pdf.timeOfDay'), renderMeanRows(context, periodRows))}
      ${renderContextMeans(context, patterns)}
      ${hasMarkedDays && renderList(context, t('report.tagTitle'), renderMeanRows(context, tagRows))}
    </div>
  </section>`;
}

/** The lists that page 1 shortens, in full. */
export function renderFullPatterns(context: PdfContext, patterns: Patterns): Markup {
  const contextMeans = renderContextMeans(context, patterns);
  return markup`<section>
    <h2>${context.t('pdf.patternsTitle')}</h2>
    <div class="lists">
      ${renderAreas(context, patterns)}${renderFrequencies(context, patterns)}
      ${contextMeans && markup`<div class="unsplit"><p class="list"><b>${renderMeansHeading(context)}</b></p>${contextMeans}</div>`}
    </div>
  </section>`;
}
