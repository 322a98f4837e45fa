import { BODY_VIEWS, SIDES_BY_VIEW } from '../pain/bodyRegions';
import { buildBodyFigureSvg } from '../pain/buildBodyFigureSvg';
import { OPTION_GROUPS } from '../pain/painOptions';
import { type ComparisonRow, listPeriodRows, listTagRows } from '../report/comparisonRows';
import { getRegionOpacities, listFrequentAreas, listFrequentOptions } from '../report/frequencies';
import { formatMean } from '../report/statistics';
import { type Markup, markup, createRawMarkup } from './markup';
import type { PdfContext } from './pdfContext';

const AREA_LIMIT = 3;
const OPTION_LIMIT = 2;

function renderBodyFigures({ t, report, colors }: PdfContext): Markup {
  const opacities = getRegionOpacities(report.entries);
  const figures = BODY_VIEWS.map((view) => {
    const highlightColor = colors.chartFrequency;
    const svg = buildBodyFigureSvg({ id: view, view, opacities, highlightColor, colors });
    const sides = SIDES_BY_VIEW[view].map(
      (side) => markup`<span>${t(`body.sidesShort.${side}`)}</span>`,
    );
    return markup`<div class="muted">
      <div class="row sides">${sides}</div>${createRawMarkup(svg)}${t(`body.views.${view}`)}
    </div>`;
  });
  return markup`<div class="bodies">
    <h2>${t('pdf.where')} <small>${t('pdf.whereLegend')}</small></h2>
    <div class="figure-pair">${figures}</div>
  </div>`;
}

function renderFrequencies({ t, report, options }: PdfContext): Markup {
  const groups = [
    listFrequentAreas(t, report.entries, AREA_LIMIT),
    ...OPTION_GROUPS.map(({ name }) =>
      listFrequentOptions(options, report.entries, name, OPTION_LIMIT),
    ),
  ].filter((group) => group.length > 0);
  const lists = groups.map((group) => {
    const rows = group.map(
      ({ label, entryCount }) =>
        markup`<div class="row"><span>${label}</span><b>${t('units.entries', { count: entryCount })}</b></div>`,
    );
    return markup`<div class="group">${rows}</div>`;
  });
  const emptyNote = lists.length === 0 && markup`<p class="muted">${t('common.notRecorded')}</p>`;
  return markup`<div><h2>${t('report.frequentTitle')}</h2>${lists}${emptyNote}</div>`;
}

function renderComparisons({ t, formatter, report, options, comparisonTag }: PdfContext): Markup {
  function renderRow({ label, sampleSize, mean }: ComparisonRow): Markup {
    const value =
      mean === null ? markup`<small>${t('report.notEnoughData')}</small>` : formatMean(mean);
    return markup`<div class="row"><span>${label} <small class="size">${sampleSize}</small></span><b>${value}</b></div>`;
  }

  return markup`<div class="comparisons">
    <h2>${t('pdf.comparison')}</h2>
    <div class="group">${listPeriodRows(t, formatter, report.entries).map(renderRow)}</div>
    ${listTagRows(t, options, report.days, comparisonTag).map(renderRow)}
  </div>`;
}

/** The body map, the most recorded options and the comparisons, in three columns. */
export function renderPatterns(context: PdfContext): Markup {
  return markup`<section class="band columns">
    ${renderBodyFigures(context)}${renderFrequencies(context)}${renderComparisons(context)}
  </section>`;
}
