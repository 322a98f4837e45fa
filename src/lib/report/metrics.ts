import type { TFunction } from 'i18next';

import type { Formatter } from '../time/createFormatter';
import type { ReportDay } from './report';

/** One number per day, for the charts, the two-day comparison and the PDF's table. */
export interface Metric {
  label: string;
  /** Returns null when nothing was recorded, which is never shown as 0. */
  getValue: (day: ReportDay) => number | null;
  /** Formats `value` with its scale or unit. */
  format: (value: number) => string;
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
  | 'completions';

export function createMetrics(t: TFunction, formatter: Formatter): Record<MetricName, Metric> {
  const formatScore = (score: number | string): string => t('units.score', { score });

  return {
    highestPain: {
      label: t('report.highestPain'),
      getValue: (day) => day.pain.highest,
      format: formatScore,
    },
    meanPain: {
      label: t('report.averagePain'),
      getValue: (day) => day.pain.mean,
      format: (mean) => formatScore(mean.toFixed(1)),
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
    },
    anxiety: {
      label: t('summary.fields.anxiety'),
      getValue: (day) => day.summary?.anxiety ?? null,
      format: formatScore,
    },
    sleep: {
      label: t('summary.fields.sleep'),
      getValue: (day) => day.summary?.sleepMinutes ?? null,
      format: formatter.formatDuration,
    },
    steps: {
      label: t('summary.fields.steps'),
      getValue: (day) => day.summary?.steps ?? null,
      format: (count) => t('units.steps', { count }),
    },
    walking: {
      label: t('summary.fields.walking'),
      getValue: (day) => day.summary?.walkingMinutes ?? null,
      format: formatter.formatDuration,
    },
    completions: {
      label: t('report.exercisesTitle'),
      getValue: (day) => day.completions.length || null,
      format: (count) => t('units.times', { count }),
    },
  };
}
