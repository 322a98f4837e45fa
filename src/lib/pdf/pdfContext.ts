import type { Language } from '@content/strings';
import type { TFunction } from 'i18next';

import type { Colors } from '@/theme/colors';

import type { PainOption } from '../pain/painOptions';
import type { PainTag } from '../report/comparisons';
import { FREE_REPORT_DAY_COUNT, type Report } from '../report/report';
import type { Formatter } from '../time/createFormatter';

export interface PdfContext {
  report: Report;
  t: TFunction;
  language: Language;
  formatter: Formatter;
  colors: Colors;
  options: PainOption[];
  /** The context or factor that the days are compared by. */
  comparisonTag: PainTag;
  /** Whether to print positive moments and concerns. */
  includesFeelings: boolean;
}

/** A longer report needs smaller type and charts for its overview to fit on one page. */
export function isCompactLayout(report: Report): boolean {
  return report.days.length > FREE_REPORT_DAY_COUNT;
}
