import type { TFunction } from 'i18next';

import type { Formatter } from '../time/createFormatter';
import type { ReportDay } from './report';
import { calculateMean, formatMean } from './statistics';

/** One number per day, for the charts, the two-day comparison and the PDF's table. */
export interface Metric {
  label: string;
  /** Returns null when nothing was recorded, which is never shown as 0. */
  getValue: (day: ReportDay) => number | null;
  /** Formats `value` with its scale or unit. */
  format: (value: number) => string;
  /** Formats `value` for a table whose row heading has the unit. Defaults to `String`. */
  formatCell?: (value: number) => string;
  /** A score from 0 to 10, whose mean has one decimal place. */
  isScore?: boolean;
}

export type MetricName =
  | 'highestPain'
  | 'meanPain'
  | 'entryCount'
  | 'fatigue'
  | 'anxiety'
  | 'sleep'
  | 'steps'
  | 'walking'
  | 'completions'
  | 'doses';

export function formatMeanScore(t: TFunction, mean: number): string {
  return t('units.score', { score: formatMean(mean) });
}

/** Returns the mean of `metric` over those of `days` that have a value. */
export function calculateMetricMean(metric: Metric, days: ReportDay[]): number | null {
  const values = days.flatMap((day) => metric.getValue(day) ?? []);
  return calculateMean(values, metric.isScore ? 1 : 0);
}

export function describeMetricMean(t: TFunction, metric: Metric, days: ReportDay[]): string {
  const mean = calculateMetricMean(metric, days);
  if (mean === null) return t('common.notRecorded');
  return t('report.seriesAverage', {
    value: metric.isScore ? formatMeanScore(t, mean) : metric.format(mean),
  });
}

export function createMetrics(t: TFunction, formatter: Formatter): Record<MetricName, Metric> {
  const formatScore = (score: number): string => t('units.score', { score });
  const formatTimes = (count: number): string => t('units.times', { count });

  return {
    highestPain: {
      label: t('report.highestPain'),
      getValue: (day) => day.pain.highest,
      format: formatScore,
      isScore: true,
    },
    meanPain: {
      label: t('report.averagePain'),
      getValue: (day) => day.pain.mean,
      format: (mean) => formatMeanScore(t, mean),
      formatCell: formatMean,
      isScore: true,
    },
    entryCount: {
      label: t('report.entryCount'),
      getValue: (day) => day.pain.entryCount || null,
      format: (count) => t('units.entries', { count }),
    },
    fatigue: {
      label: t('summary.fields.fatigue'),
      getValue: (day) => day.summary?.fatigue ?? null,
      format: formatScore,
      isScore: true,
    },
    anxiety: {
      label: t('summary.fields.anxiety'),
      getValue: (day) => day.summary?.anxiety ?? null,
      format: formatScore,
      isScore: true,
    },
    sleep: {
      label: t('summary.fields.sleep'),
      getValue: (day) => day.summary?.sleepMinutes ?? null,
      format: formatter.formatDuration,
      formatCell: (minutes) => (Math.round(minutes / 6) / 10).toFixed(1),
    },
    steps: {
      label: t('summary.fields.steps'),
      getValue: (day) => day.summary?.steps ?? null,
      format: (count) => t('units.steps', { count }),
      formatCell: formatter.formatInteger,
    },
    walking: {
      label: t('summary.fields.walking'),
      getValue: (day) => day.summary?.walkingMinutes ?? null,
      format: formatter.formatDuration,
    },
    completions: {
      label: t('report.parts.exerciseLog'),
      getValue: (day) => day.completions.length || null,
      format: formatTimes,
    },
    doses: {
      label: t('report.parts.medicineLog'),
      getValue: (day) => day.doses.length || null,
      format: formatTimes,
    },
  };
}
