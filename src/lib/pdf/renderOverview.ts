import { PLUM_BRANCH_SVG } from '@content/plumBranch';

import { describeBodyAreas } from '../pain/bodyAreaLabels';
import { listPeriodRows } from '../report/comparisonRows';
import { compareHalves } from '../report/comparisons';
import { countFalls, getIncidentTitle } from '../report/falls';
import {
  createDayCountFigure,
  createMeanFigure,
  describePeak,
  type Figure,
  formatOptionalMean,
  MISSING_VALUE,
} from '../report/painFigures';
import { joinDetails } from '../text/joinDetails';
import { formatDateRange } from '../time/formatDateRange';
import { createRawMarkup, type Markup, markup, renderFlowingText } from './markup';
import { type PdfContext, renderEmptyLine, renderMoreNote } from './pdfContext';
import { renderDayByDay } from './renderDayTables';
import { renderPatterns } from './renderPatterns';
import type { Overview } from './selectOverview';

function renderHeader({ t, formatter, report }: PdfContext): Markup {
  const { name, about } = report.profile;
  const range = formatDateRange(t, formatter, report.range, 'shortWithYear');
  const nameLine =
    name === null
      ? markup`<p class="muted">${t('pdf.name')} <span class="name-line"></span></p>`
      : markup`<h2 class="one-line">${renderFlowingText(name)}</h2>`;

  return markup`<header>
    <div>
      <h1>${t('pdf.title')}</h1>
      <p class="muted">${joinDetails(t, [range, t('units.period', { days: report.days.length })])}</p>
    </div>
    <div class="profile">
      ${nameLine}${about && markup`<p class="muted clamped">${renderFlowingText(about)}</p>`}
    </div>
    ${createRawMarkup(PLUM_BRANCH_SVG)}
  </header>`;
}

function renderUnreadableNotice({ t, report }: PdfContext): Markup | null {
  if (report.unreadableParts.length === 0) return null;
  const names = report.unreadableParts.map((part) => t(`report.parts.${part}`));
  const parts = names.join(t('common.listSeparator'));
  return markup`<p class="notice"><b>${t('pdf.unreadable', { parts })}</b></p>`;
}

function listPainFigures({ t, formatter, report }: PdfContext, overview: Overview): Figure[] {
  const { peak, hasPeakLine } = overview;
  if (!peak) return [];
  const entries = t('units.entries', { count: report.pain.entryCount });
  const halfMeans = compareHalves(report.days).map(({ mean }) => formatOptionalMean(mean));

  return [
    createMeanFigure(t, report.pain, t('pdf.meanOfEntries', { entries })),
    {
      value: halfMeans.join(' → '),
      unit: '',
      label: t('pdf.halves', { days: report.days.length / 2 }),
    },
    {
      value: String(peak.score),
      unit: t('units.outOfTen'),
      label: describePeak(t, formatter, hasPeakLine ? { ...peak, areas: [] } : peak),
    },
  ];
}

function renderFigures(context: PdfContext, overview: Overview): Markup {
  const { t, report } = context;
  const { peak, hasPeakLine } = overview;
  const fallCount = countFalls(report.days);
  const figures = [
    ...listPainFigures(context, overview),
    {
      value: String(fallCount ?? MISSING_VALUE),
      unit: '',
      label: t('pdf.fallCount', { count: fallCount ?? 0 }),
    },
    createDayCountFigure(t, report.recordedDays.length, report.days.length),
  ].map(
    ({ value, unit, label }) =>
      markup`<div class="muted"><p class="value"><strong>${value}</strong> ${unit}</p><small>${label}</small></div>`,
  );
  const peakLine =
    hasPeakLine &&
    peak &&
    markup`<p class="peak"><b class="label">${t('pdf.peakAreas', { score: peak.score })}</b>${describeBodyAreas(t, peak.areas)}</p>`;

  return markup`<section class="figures">${figures}</section>${peakLine}`;
}

function renderQuestionBox(context: PdfContext, { questions }: Overview): Markup {
  const { t } = context;
  const lines = questions.items.map(
    (text, index) => markup`<p class="clamped">${index + 1}. ${renderFlowingText(text)}</p>`,
  );
  return markup`<div class="box tinted">
    <div class="row"><h2 class="one-line">${t('report.questionsTitle')}</h2>${renderMoreNote(context, questions.hiddenCount)}</div>
    ${lines.length > 0 ? lines : renderEmptyLine(context, 'questions', t('report.noQuestions'))}
  </div>`;
}

function renderIncidentBox(context: PdfContext, { incidents, earlierFallDates }: Overview): Markup {
  const { t, formatter } = context;
  const lines = incidents.items.map(
    (incident) =>
      markup`<p class="one-line"><b class="item">${getIncidentTitle(t, formatter, incident)}</b>${incident.note && renderFlowingText(incident.note)}</p>`,
  );
  const dates = earlierFallDates.map(
    (date, index) =>
      markup`${index > 0 && t('common.listSeparator')}<span class="date">${formatter.formatDate(date, 'column')}</span>`,
  );
  return markup`<div class="box">
    <div class="row"><h2 class="one-line">${t('report.incidentsTitle')}</h2>${renderMoreNote(context, incidents.hiddenCount)}</div>
    ${lines.length > 0 ? lines : renderEmptyLine(context, 'summaries', t('report.noIncidents'))}
    ${dates.length > 0 && markup`<p><b class="label">${t('pdf.earlierFalls')}</b>${dates}</p>`}
  </div>`;
}

function renderFooter({ t, formatter, includesFeelings }: PdfContext): Markup {
  const periods = listPeriodRows(t, formatter, [])
    .map(({ label, detail }) => `${label} ${detail}`)
    .join(t('common.listSeparator'));
  return markup`<footer class="band muted">${t('pdf.footer', { periods })} ${!includesFeelings && t('pdf.feelingsLeftOut')}</footer>`;
}

/** Page 1. */
export function renderOverview(context: PdfContext, overview: Overview): Markup {
  const { t, report } = context;
  const patterns =
    report.entries.length > 0
      ? renderPatterns(context, overview)
      : markup`<section class="band">${renderEmptyLine(context, 'entries', t('report.noPain'))}</section>`;

  return markup`<div class="overview${overview.isDense && ' dense'}">
    ${renderHeader(context)}
    ${renderUnreadableNotice(context)}
    ${renderFigures(context, overview)}
    <section class="boxes">${renderQuestionBox(context, overview)}${renderIncidentBox(context, overview)}</section>
    ${renderDayByDay(context, overview)}
    ${patterns}
    ${renderFooter(context)}
  </div>`;
}
