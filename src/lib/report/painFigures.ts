import type { TFunction } from 'i18next';

import { describeBodyAreas } from '../pain/bodyAreaLabels';
import type { Formatter } from '../time/createFormatter';
import type { Peak } from './areas';
import { formatMean, type PainStatistics } from './statistics';

export interface Figure {
  value: string;
  unit: string;
  label: string;
}

export const MISSING_VALUE = '–';

export function formatOptionalMean(mean: number | null): string {
  return mean === null ? MISSING_VALUE : formatMean(mean);
}

export function createMeanFigure(t: TFunction, { mean }: PainStatistics, label: string): Figure {
  return { value: formatOptionalMean(mean), unit: t('units.outOfTen'), label };
}

export function createDayCountFigure(t: TFunction, dayCount: number, total: number): Figure {
  const unit = t('report.ofDays', { total });
  return { value: String(dayCount), unit, label: t('report.daysRecorded') };
}

/** Returns a text such as "Highest: Jan 2, forehead" or "Highest: on 4 days, forehead". */
export function describePeak(t: TFunction, { formatDate }: Formatter, peak: Peak): string {
  const [date, ...otherDates] = peak.dates;
  const days =
    date && otherDates.length === 0
      ? formatDate(date, 'short')
      : t('report.onDays', { days: peak.dates.length });
  const areas = describeBodyAreas(t, peak.areas).toLowerCase();
  const value = [days, areas].filter(Boolean).join(t('common.listSeparator'));
  return t('common.labelled', { label: t('report.highestPain'), value });
}
