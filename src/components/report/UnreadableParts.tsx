import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportPart } from '@/lib/report/readReportRecords';
import type { Report } from '@/lib/report/report';

import { SectionError } from '../ui/SectionError';

interface UnreadablePartsProps {
  report: Report;
  parts: ReportPart[];
  onRetry: () => void;
}

/** Shows an error for each of `parts` that could not be read. */
export function UnreadableParts({ report, parts, onRetry }: UnreadablePartsProps): ReactNode {
  const { t } = useTranslation();

  return parts
    .filter((part) => report.unreadableParts.includes(part))
    .map((part) => (
      <SectionError key={part} title={t(`report.parts.${part}`)} onRetry={() => onRetry()} />
    ));
}
