import type { Language } from '@content/strings';
import type { TFunction } from 'i18next';

import type { Colors } from '@/theme/colors';

import type { PainTag } from '../report/comparisons';
import type { Report } from '../report/report';
import type { Formatter } from '../time/createFormatter';

export interface PdfContext {
  report: Report;
  t: TFunction;
  language: Language;
  formatter: Formatter;
  colors: Colors;
  /** The context or factor that the days are compared by. */
  comparisonTag: PainTag;
  /** Whether to print positive moments and concerns. */
  includesFeelings: boolean;
}
