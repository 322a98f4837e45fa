import type { ChartData } from './chartLayout';
import type { ReportDay } from './report';

export const PAIN_AXIS_VALUES = [0, 5, 10];

/** A bar for each day's highest score, and a line through the means. */
export function getPainSeries(days: ReportDay[]): Omit<ChartData, 'width' | 'height'> {
  return {
    maxValue: 10,
    bars: days.map(({ pain }) => pain.highest),
    line: days.map(({ pain }) => pain.mean),
  };
}
