/** Space above and below the plot, so that a marker on 0 or on the maximum is not clipped. */
const CHART_PADDING = 6;
/** A recorded 0 is drawn at this height, which tells it from a missing day. */
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 28;

export interface ChartData {
  width: number;
  height: number;
  maxValue: number;
  /** One value per day. Null is a gap. */
  bars: (number | null)[];
  line?: (number | null)[];
}

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartLayout {
  bars: (ChartPoint & { width: number; height: number; value: number })[];
  /** Runs of consecutive days with a value. No run crosses a gap. */
  lineRuns: ChartPoint[][];
}

export function getChartY(
  value: number,
  { height, maxValue }: Pick<ChartData, 'height' | 'maxValue'>,
): number {
  return height - CHART_PADDING - (value / maxValue) * (height - 2 * CHART_PADDING);
}

/** Returns the smallest multiple of `step` that covers `values`, and at least `minimum`. */
export function getAxisMaximum(values: (number | null)[], step: number, minimum: number): number {
  const highest = Math.max(minimum, ...values.map((value) => value ?? 0));
  return Math.ceil(highest / step) * step;
}

export function layOutChart(data: ChartData): ChartLayout {
  const columnWidth = data.width / data.bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const baseline = getChartY(0, data);
  const getCenterX = (index: number): number => (index + 0.5) * columnWidth;

  const bars = data.bars.flatMap((value, index) => {
    if (value === null) return [];
    const height = Math.max(MIN_BAR_HEIGHT, baseline - getChartY(value, data));
    const x = getCenterX(index) - barWidth / 2;
    return [{ x, y: baseline - height, width: barWidth, height, value }];
  });

  const lineRuns: ChartPoint[][] = [[]];
  data.line?.forEach((value, index) => {
    if (value === null) lineRuns.push([]);
    else lineRuns.at(-1)?.push({ x: getCenterX(index), y: getChartY(value, data) });
  });

  return { bars, lineRuns: lineRuns.filter((run) => run.length > 0) };
}
