import type { TFunction } from 'i18next';

import type { PainEntry } from '../pain/painEntries';
import { listOptionLabels, type PainOption } from '../pain/painOptions';
import type { Formatter } from '../time/createFormatter';
import {
  compareDayPeriods,
  compareDaysByTag,
  type ComparisonGroup,
  type DAY_PERIODS,
  type PainTag,
} from './comparisons';
import { formatMeanScore } from './metrics';
import type { ReportDay } from './report';

/** One group of a comparison, as the screen and the PDF show it. */
export interface ComparisonRow extends ComparisonGroup {
  label: string;
  /** The clock times of a period of the day, or the number of days in a group of days. */
  detail?: string;
}

export function getTagLabel(options: PainOption[], tag: PainTag): string {
  return listOptionLabels(options, [tag])[0] ?? '';
}

export function listPeriodRows(
  t: TFunction,
  { formatTime }: Formatter,
  entries: PainEntry[],
): (ComparisonRow & { name: (typeof DAY_PERIODS)[number]['name']; detail: string })[] {
  return compareDayPeriods(entries).map(({ name, start, end, ...group }) => ({
    ...group,
    name,
    label: t(`report.periods.${name}`),
    detail: t('report.timeRange', { start: formatTime(start), end: formatTime(end) }),
  }));
}

/** Returns the row of the days with `tag`, and that of the other days. */
export function listTagRows(
  t: TFunction,
  options: PainOption[],
  days: ReportDay[],
  tag: PainTag,
): ComparisonRow[] {
  const { marked, other } = compareDaysByTag(days, tag);
  return [
    { ...marked, label: t('report.markedDays', { tag: getTagLabel(options, tag) }) },
    { ...other, label: t('report.otherDays') },
  ].map(({ dayCount, ...row }) => ({ ...row, detail: t('units.days', { count: dayCount }) }));
}

/** Returns a text such as "3.7/10, 12 entries". */
export function describeGroup(t: TFunction, { mean, entryCount }: ComparisonGroup): string {
  const value = mean === null ? t('report.notEnoughData') : formatMeanScore(t, mean);
  return [value, t('units.entries', { count: entryCount })].join(t('common.listSeparator'));
}
