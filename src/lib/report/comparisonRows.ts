import type { TFunction } from 'i18next';

import type { PainEntry } from '../pain/painEntries';
import { listOptionLabels, type PainOption } from '../pain/painOptions';
import type { Formatter } from '../time/createFormatter';
import { compareDayPeriods, compareDaysByTag, type DayGroup, type PainTag } from './comparisons';
import type { ReportDay } from './report';

/** One group of a comparison, as the screen and the PDF show it. */
export interface ComparisonRow {
  label: string;
  /** The clock times of a period of the day. */
  timeRange?: string;
  sampleSize: string;
  /** Null when the group has too few entries. */
  mean: number | null;
}

export function getTagLabel(options: PainOption[], tag: PainTag): string {
  return listOptionLabels(options, [tag])[0] ?? '';
}

export function listPeriodRows(
  t: TFunction,
  { formatTime }: Formatter,
  entries: PainEntry[],
): ComparisonRow[] {
  return compareDayPeriods(entries).map(({ name, start, end, entryCount, mean }) => ({
    label: t(`report.periods.${name}`),
    timeRange: t('report.range', { start: formatTime(start), end: formatTime(end) }),
    sampleSize: t('units.entries', { count: entryCount }),
    mean,
  }));
}

/** Returns the row of the days with `tag`, and that of the other days. */
export function listTagRows(
  t: TFunction,
  options: PainOption[],
  days: ReportDay[],
  tag: PainTag,
): ComparisonRow[] {
  function createRow(label: string, { dayCount, entryCount, mean }: DayGroup): ComparisonRow {
    const counts = [
      t('units.days', { count: dayCount }),
      t('units.entries', { count: entryCount }),
    ];
    return { label, sampleSize: counts.join(t('common.listSeparator')), mean };
  }

  const { marked, other } = compareDaysByTag(days, tag);
  return [
    createRow(t('report.markedDays', { tag: getTagLabel(options, tag) }), marked),
    createRow(t('report.otherDays'), other),
  ];
}
