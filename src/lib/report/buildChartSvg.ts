import { type ChartData, type ChartPoint, getChartY, layOutChart } from './chartLayout';

export interface ChartStyle {
  getBarColor: (value: number) => string;
  /** Keeps pale bars visible, also in greyscale. */
  barOutline?: string;
  gridValues: number[];
  gridColor: string;
  lineColor: string;
  markerColor: string;
}

function formatPoint({ x, y }: ChartPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function formatCircle({ x, y }: ChartPoint, radius: number): string {
  const [left, right] = [x - radius, x + radius].map((edgeX) => formatPoint({ x: edgeX, y }));
  const halfArc = `A${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 0`;
  return `M${left}${halfArc} ${right}${halfArc} ${left}Z`;
}

/** The one drawing of a day chart, used by the Report screen and the PDF. */
export function buildChartSvg(data: ChartData, style: ChartStyle): string {
  const { bars, lineRuns } = layOutChart(data);
  const outline = style.barOutline ? `stroke="${style.barOutline}" stroke-width="0.7"` : '';
  const markerRadius = Math.min(3.2, data.width / data.bars.length / 3.4);
  const gridPath = style.gridValues.map((value) => `M0 ${getChartY(value, data)}H${data.width}`);
  const linePath = lineRuns.map((run) => `M${run.map(formatPoint).join('L')}`).join('');
  // One path for all markers, because each element is a native view.
  const markerPath = lineRuns
    .flat()
    .map((point) => formatCircle(point, markerRadius))
    .join('');

  return [
    `<svg viewBox="0 0 ${data.width} ${data.height}">`,
    `<path d="${gridPath.join('')}" stroke="${style.gridColor}"/>`,
    ...bars.map(
      ({ x, y, width, height, value }) =>
        `<rect x="${x.toFixed(1)}" y="${y.toFixed(1)}" width="${width.toFixed(1)}" height="${height.toFixed(1)}" rx="${Math.min(4, width / 3, height / 2).toFixed(1)}" fill="${style.getBarColor(value)}" ${outline}/>`,
    ),
    linePath &&
      `<path d="${linePath}" fill="none" stroke="${style.lineColor}" stroke-width="1.5"/>`,
    markerPath &&
      `<path d="${markerPath}" fill="${style.markerColor}" stroke="${style.lineColor}" stroke-width="1.4"/>`,
    '</svg>',
  ].join('');
}
