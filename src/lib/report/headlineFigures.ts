import type { TFunction } from 'i18next';

import type { Report } from './report';
import { formatMean } from './statistics';

export interface HeadlineFigure {
  value: string;
  unit: string;
  label: string;
  /** The size of the sample behind a mean. */
  detail?: string;
}

export function describeFigure(t: TFunction, { label, detail }: HeadlineFigure): string {
  return detail === undefined ? label : label + t('common.listSeparator') + detail;
}

export function listHeadlineFigures(t: TFunction, report: Report): HeadlineFigure[] {
  const { mean, highest, entryCount } = report.pain;
  const unit = t('units.outOfTen');
  const entries = t('units.entries', { count: entryCount });

  return [
    {
      value: mean === null ? '–' : formatMean(mean),
      unit,
      label: t('report.averagePain'),
      detail: entries,
    },
    { value: String(highest ?? '–'), unit, label: t('report.highestPain') },
    {
      value: String(report.recordedDays.length),
      unit: t('report.ofDays', { total: report.days.length }),
      label: t('report.daysRecorded'),
    },
  ];
}
