import { BODY_VIEWS, SIDES_BY_VIEW } from '../pain/bodyRegions';
import { buildBodyFigureSvg } from '../pain/buildBodyFigureSvg';
import { OPTION_GROUPS } from '../pain/painOptions';
import {
  compareDayPeriods,
  compareDaysByTag,
  type ComparisonGroup,
  describeDayGroupSize,
  getTagLabel,
} from '../report/comparisons';
import { getRegionOpacities, listFrequentAreas, listFrequentOptions } from '../report/frequencies';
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

function renderComparisons({ t, report, options, comparisonTag }: PdfContext): Markup {
  function renderGroup(label: string, size: string, { mean }: ComparisonGroup): Markup {
    const value =
      mean === null ? markup`<small>${t('report.notEnoughData')}</small>` : mean.toFixed(1);
    return markup`<div class="row"><span>${label} <small class="size">${size}</small></span><b>${value}</b></div>`;
  }

  const periods = compareDayPeriods(report.entries).map((period) =>
    renderGroup(
      t(`report.periods.${period.name}`),
      t('units.entries', { count: period.entryCount }),
      period,
    ),
  );
  const { marked, other } = compareDaysByTag(report.days, comparisonTag);
  const markedLabel = t('report.markedDays', { tag: getTagLabel(options, comparisonTag) });

  return markup`<div class="comparisons">
    <h2>${t('pdf.comparison')}</h2>
    <div class="group">${periods}</div>
    ${renderGroup(markedLabel, describeDayGroupSize(t, marked), marked)}
    ${renderGroup(t('report.otherDays'), describeDayGroupSize(t, other), other)}
  </div>`;
}

/** The body map, the most recorded options and the comparisons, in three columns. */
export function renderPatterns(context: PdfContext): Markup {
  return markup`<section class="band columns">
    ${renderBodyFigures(context)}${renderFrequencies(context)}${renderComparisons(context)}
  </section>`;
}
