import type { TFunction } from 'i18next';

import type { DateRange } from './calendar';
import type { Formatter } from './createFormatter';

export function formatDateRange(
  t: TFunction,
  { formatDate }: Formatter,
  { startDate, endDate }: DateRange,
  style: 'short' | 'shortWithYear' = 'short',
): string {
  const [start, end] = [formatDate(startDate, style), formatDate(endDate, style)];
  return startDate === endDate ? start : t('report.range', { start, end });
}
