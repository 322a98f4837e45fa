import type { Language } from '@content/strings';
import type { TFunction } from 'i18next';

import type { Colors } from '@/theme/colors';

import type { PainOption } from '../pain/painOptions';
import type { PainTag } from '../report/comparisons';
import type { ReportPart } from '../report/readReportRecords';
import type { Report } from '../report/report';
import type { Formatter } from '../time/createFormatter';
import { type Markup, markup } from './markup';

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

/** The line of a section without records: `emptyText`, unless `part` could not be read. */
export function renderEmptyLine(
  { t, report }: PdfContext,
  part: ReportPart,
  emptyText: string,
): Markup {
  return report.unreadableParts.includes(part)
    ? markup`<p><b>${t('pdf.unreadable', { parts: t(`report.parts.${part}`) })}</b></p>`
    : markup`<p class="muted">${emptyText}</p>`;
}

/** Says how many items the following pages add. */
export function renderMoreNote({ t }: PdfContext, hiddenCount: number): Markup | null {
  return hiddenCount > 0
    ? markup`<small class="more">${t('pdf.more', { count: hiddenCount })}</small>`
    : null;
}
