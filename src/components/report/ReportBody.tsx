import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PainTag } from '@/lib/report/comparisons';
import type { Report } from '@/lib/report/report';

import { Deferred } from '../ui/Deferred';
import { EmptyState } from '../ui/EmptyState';
import { BodyFrequencyCard } from './BodyFrequencyCard';
import { ComparisonCard } from './ComparisonCard';
import { DailyCharts } from './DailyCharts';
import { FallsAndDifficulties } from './FallsAndDifficulties';
import { FrequentOptionsCard } from './FrequentOptionsCard';
import { HeadlineFigures } from './HeadlineFigures';
import { OpenQuestionsCard } from './OpenQuestionsCard';
import { PdfOptionsCard } from './PdfOptionsCard';
import { TwoDaysCard } from './TwoDaysCard';

interface ReportBodyProps {
  report: Report;
  comparisonTag: PainTag;
  onComparisonTagChange: (tag: PainTag) => void;
}

export const ReportBody = memo(function ReportBody({
  report,
  comparisonTag,
  onComparisonTagChange,
}: ReportBodyProps): ReactNode {
  const { t } = useTranslation();

  if (report.recordedDays.length === 0) {
    return (
      <>
        <EmptyState
          title={t('report.emptyTitle', { count: report.days.length })}
          message={t('report.emptyMessage')}
        />
        <OpenQuestionsCard questions={report.openQuestions} />
      </>
    );
  }
  return (
    <>
      <HeadlineFigures report={report} />
      <DailyCharts report={report} />
      <Deferred>
        <BodyFrequencyCard entries={report.entries} />
        <FrequentOptionsCard entries={report.entries} />
        {report.entries.length > 0 && (
          <ComparisonCard report={report} tag={comparisonTag} onTagChange={onComparisonTagChange} />
        )}
        <TwoDaysCard report={report} />
        <FallsAndDifficulties days={report.days} />
        <OpenQuestionsCard questions={report.openQuestions} />
        <PdfOptionsCard />
      </Deferred>
    </>
  );
});
