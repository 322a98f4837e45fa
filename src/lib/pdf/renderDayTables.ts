import { buildChartSvg } from '../report/buildChartSvg';
import { getChartY } from '../report/chartLayout';
import { createMetrics } from '../report/metrics';
import { getPainSeries, PAIN_AXIS_VALUES } from '../report/painChart';
import type { ReportDay, ReportExercise } from '../report/report';
import { type Markup, markup, createRawMarkup } from './markup';
import { isCompactLayout, type PdfContext } from './pdfContext';

const MAX_COLUMN_COUNT = 15;
const METRIC_NAMES = [
  'highestPain',
  'meanPain',
  'entryCount',
  'fatigue',
  'anxiety',
  'sleep',
  'steps',
  'completions',
] as const;

function splitIntoRows<Item>(items: Item[]): Item[][] {
  const rowCount = Math.ceil(items.length / MAX_COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, index) =>
    items.slice(index * MAX_COLUMN_COUNT, (index + 1) * MAX_COLUMN_COUNT),
  );
}

function renderTable({ formatter }: PdfContext, days: ReportDay[], rows: Markup[]): Markup {
  const headings = days.map(
    ({ date }) =>
      markup`<th>${formatter.formatDate(date, 'weekdayShort')}<br>${formatter.formatDate(date, 'column')}</th>`,
  );
  return markup`<table><colgroup><col></colgroup><tr><td></td>${headings}</tr>${rows}</table>`;
}

function renderValueRow(label: string, values: (string | null)[]): Markup {
  const cells = values.map((value) => markup`<td>${value ?? '–'}</td>`);
  return markup`<tr class="values"><th scope="row">${label}</th>${cells}</tr>`;
}

function renderChartRow({ colors, report }: PdfContext, days: ReportDay[]): Markup {
  const data = { ...getPainSeries(days), width: 600, height: isCompactLayout(report) ? 58 : 130 };
  const svg = buildChartSvg(data, {
    getBarColor: () => colors.surfaceTinted,
    barOutline: colors.primary,
    gridValues: PAIN_AXIS_VALUES,
    gridColor: colors.border,
    lineColor: colors.text,
    markerColor: colors.text,
  });
  const labels = PAIN_AXIS_VALUES.map(
    (value) =>
      markup`<span style="top:${(getChartY(value, data) / data.height) * 100}%">${value}</span>`,
  );
  return markup`<tr><th class="axis">${labels}</th><td colspan="${days.length}">${createRawMarkup(svg)}</td></tr>`;
}

/** The pain chart with each day's values under it. Thirty days take two tables. */
export function renderDayByDay(context: PdfContext): Markup {
  const { t, formatter, report } = context;
  const metrics = createMetrics(t, formatter);

  const tables = splitIntoRows(report.days).map((days) => {
    const valueRows = METRIC_NAMES.map((name) => {
      const { getValue, formatCell = String } = metrics[name];
      const cells = days.map(getValue).map((value) => (value === null ? null : formatCell(value)));
      return renderValueRow(t(`pdf.rows.${name}`), cells);
    });
    return renderTable(context, days, [renderChartRow(context, days), ...valueRows]);
  });

  return markup`<section>
    <div class="row"><h2>${t('pdf.dayByDay')}</h2><small>${t('pdf.chartLegend')}</small></div>
    ${tables}
  </section>`;
}

export function renderCompletionTables(context: PdfContext, item: ReportExercise): Markup[] {
  const countRows = splitIntoRows(item.dailyCounts);
  return splitIntoRows(context.report.days).map((days, index) => {
    const cells = (countRows[index] ?? []).map((count) => (count > 0 ? String(count) : null));
    return renderTable(context, days, [renderValueRow(context.t('pdf.timesDone'), cells)]);
  });
}
