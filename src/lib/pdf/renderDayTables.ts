import { buildChartSvg } from '../report/buildChartSvg';
import { getChartY } from '../report/chartLayout';
import type { CountRow } from '../report/countRows';
import { calculateMetricMean, createMetrics } from '../report/metrics';
import { getPainSeries, PAIN_AXIS_VALUES } from '../report/painChart';
import { MISSING_VALUE } from '../report/painFigures';
import type { ReportDay } from '../report/report';
import { formatMean } from '../report/statistics';
import { joinDetails } from '../text/joinDetails';
import { getDayOfMonth } from '../time/calendar';
import { createRawMarkup, type Markup, markup, renderFlowingText } from './markup';
import { type PdfContext, renderMoreNote } from './pdfContext';
import { type CountRows, type Overview, selectAllCountRows } from './selectOverview';

/** More columns than this are too narrow for a decimal or a step count. */
const MAX_WIDE_COLUMN_COUNT = 15;
/** A longer value, such as 12,000 steps, takes a smaller type. */
const MAX_CELL_LENGTH = 5;
const METRIC_NAMES = ['highestPain', 'meanPain', 'fatigue', 'anxiety', 'sleep', 'steps'] as const;
const WHOLE_NUMBER_METRIC_NAMES = ['highestPain', 'fatigue', 'anxiety'] as const;
const CHART_WIDTH = 450;
const CHART_HEIGHTS = { regular: 104, dense: 56 };

type TableMetricName = (typeof METRIC_NAMES)[number];

/** The days of the report that one table shows. */
interface Columns {
  days: ReportDay[];
  startIndex: number;
}

function hasNarrowColumns(days: ReportDay[]): boolean {
  return days.length > MAX_WIDE_COLUMN_COUNT;
}

function renderTable({ formatter }: PdfContext, { days }: Columns, rows: Markup): Markup {
  const weekdayStyle = hasNarrowColumns(days) ? 'weekdayNarrow' : 'weekdayShort';
  const headings = days.map(
    ({ date }) =>
      markup`<th>${formatter.formatDate(date, weekdayStyle)}<br>${getDayOfMonth(date)}</th>`,
  );
  return markup`<table class="days">
    <colgroup><col class="names"><col span="${days.length}"><col class="totals" span="2"></colgroup>
    <tr><td></td>${headings}<td colspan="2"></td></tr>${rows}
  </table>`;
}

function renderValueRow(label: Markup, values: string[], totals: Markup): Markup {
  const cells = values.map((value) =>
    value.length > MAX_CELL_LENGTH
      ? markup`<td class="long">${value}</td>`
      : markup`<td>${value}</td>`,
  );
  return markup`<tr class="values"><th scope="row">${label}</th>${cells}${totals}</tr>`;
}

function renderChartRow({ colors, report }: PdfContext, height: number): Markup {
  const data = { ...getPainSeries(report.days), width: CHART_WIDTH, height };
  const svg = buildChartSvg(data, {
    getBarColor: () => colors.surfaceTinted,
    barOutline: colors.primary,
    gridValues: PAIN_AXIS_VALUES,
    gridColor: colors.border,
    lineColor: colors.text,
    markerColor: colors.surface,
  });
  const labels = PAIN_AXIS_VALUES.map(
    (value) =>
      markup`<span style="top:${(getChartY(value, data) / height) * 100}%">${value}</span>`,
  );
  return markup`<tr><td></td><td colspan="${report.days.length}"><div class="chart">${labels}${createRawMarkup(svg)}</div></td><td colspan="2"></td></tr>`;
}

/** A metric without a value on any day of the report has no row. */
function renderMetricRows(
  { t, formatter, report }: PdfContext,
  { days }: Columns,
  names: readonly TableMetricName[],
): Markup | null {
  const metrics = createMetrics(t, formatter);
  const rows = names.flatMap((name) => {
    const { getValue, isScore, formatCell = String } = metrics[name];
    const mean =
      name === 'meanPain' ? report.pain.mean : calculateMetricMean(metrics[name], report.days);
    if (mean === null) return [];
    const meanText = isScore ? formatMean(mean) : formatCell(mean);
    const total = name === 'highestPain' ? report.pain.highest : meanText;
    return renderValueRow(
      markup`<b>${t(`pdf.rows.${name}`)}</b>`,
      days.map(getValue).map((value) => (value === null ? MISSING_VALUE : formatCell(value))),
      markup`<td class="total" colspan="2">${total}</td>`,
    );
  });
  if (rows.length === 0) return null;
  return markup`<tbody><tr><th class="group" colspan="${days.length + 1}">${t('pdf.metricsGroup')}</th><th class="total" colspan="2">${t('pdf.period')}</th></tr>${rows}</tbody>`;
}

function renderCountRow({ t }: PdfContext, { days, startIndex }: Columns, row: CountRow): Markup {
  const details = joinDetails(t, [row.startText, row.schedule]);
  const counts = row.dailyCounts.slice(startIndex, startIndex + days.length);
  return renderValueRow(
    markup`<div class="name${row.schedule && ' scheduled'}"><b class="one-line">${renderFlowingText(row.label)}</b><span class="one-line muted">${details}</span></div>`,
    counts.map((count) => (count === 0 ? MISSING_VALUE : String(count ?? ''))),
    markup`<td class="total">${row.totalCount}</td><td class="total">${row.doneDayCount}</td>`,
  );
}

function renderCountGroups(context: PdfContext, columns: Columns, rows: CountRows): Markup[] {
  const { t } = context;
  return (['medicines', 'exercises'] as const).flatMap((name) => {
    const { items, hiddenCount } = rows[name];
    if (items.length === 0) return [];
    return markup`<tbody>
      <tr><th class="group" colspan="${columns.days.length + 1}"><span class="item">${t(`pdf.countGroups.${name}`)}</span>${renderMoreNote(context, hiddenCount)}</th><th class="total">${t('pdf.times')}</th><th class="total">${t('report.days')}</th></tr>
      ${items.map((row) => renderCountRow(context, columns, row))}
    </tbody>`;
  });
}

/** Page 1's pain chart, with each day's values under it in one row of columns. */
export function renderDayByDay(context: PdfContext, overview: Overview): Markup | null {
  const { t, report } = context;
  const columns = { days: report.days, startIndex: 0 };
  const names = hasNarrowColumns(report.days) ? WHOLE_NUMBER_METRIC_NAMES : METRIC_NAMES;
  const metricRows = renderMetricRows(context, columns, names);
  const countGroups = renderCountGroups(context, columns, overview);
  if (!metricRows && countGroups.length === 0) return null;

  const hasPain = report.entries.length > 0;
  const chart =
    hasPain && renderChartRow(context, CHART_HEIGHTS[overview.isDense ? 'dense' : 'regular']);
  const legend = joinDetails(t, [hasPain && t('pdf.chartLegend'), t('pdf.dashLegend')]);
  return markup`<section>
    <div class="row"><h2>${t('pdf.dayByDay')}</h2><small>${legend}</small></div>
    ${renderTable(context, columns, markup`${chart}${metricRows}${countGroups}`)}
  </section>`;
}

/** Every row, in tables of wide columns. Returns null when page 1 already has all of it. */
export function renderFullDayTables(context: PdfContext, overview: Overview): Markup | null {
  const { t, formatter, report } = context;
  const rows = selectAllCountRows(context);
  const hasHiddenRows =
    rows.medicines.items.length > overview.medicines.items.length ||
    rows.exercises.items.length > overview.exercises.items.length;
  if (report.recordedDays.length === 0) return null;
  if (!hasNarrowColumns(report.days) && !hasHiddenRows) return null;

  const tables = report.days.flatMap(({ date }, startIndex) => {
    if (startIndex % MAX_WIDE_COLUMN_COUNT !== 0) return [];
    const days = report.days.slice(startIndex, startIndex + MAX_WIDE_COLUMN_COUNT);
    const columns = { days, startIndex };
    const body = markup`${renderMetricRows(context, columns, METRIC_NAMES)}${renderCountGroups(context, columns, rows)}`;
    return markup`<div class="unsplit">
      ${startIndex === 0 && markup`<h2>${t('pdf.fullTable')}</h2><small>${t('pdf.fullTableNote')}</small>`}
      <h3>${t('pdf.fromDate', { date: formatter.formatDate(date, 'shortWithYear') })}</h3>
      ${renderTable(context, columns, body)}
    </div>`;
  });
  return markup`<section>${tables}</section>`;
}
