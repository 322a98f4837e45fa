import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { type AreaStatistics, listAreaStatistics } from '@/lib/report/areas';
import { listExerciseRows, listMedicineRows } from '@/lib/report/countRows';
import type { ReportPart } from '@/lib/report/readReportRecords';
import type { Report } from '@/lib/report/report';

import { Deferred } from '../../ui/Deferred';
import type { DaySelection } from '../charts/createDaySelection';
import { UnreadableParts } from '../UnreadableParts';
import { AreasCard } from './AreasCard';
import { CountsCard } from './CountsCard';
import { FrequentOptionsCard } from './FrequentOptionsCard';
import { IncidentsCard } from './IncidentsCard';
import { PainCard } from './PainCard';
import { QuestionsCard } from './QuestionsCard';

interface CardsProps {
  report: Report;
  onRetry: () => void;
}

/** Memoized, because selecting a day in the pain card changes none of these. */
const OtherCards = memo(function OtherCards(
  props: CardsProps & { areas: AreaStatistics[] },
): ReactNode {
  const { report, areas } = props;
  const { t } = useTranslation();
  const formatter = useLocale();
  const isReadable = (part: ReportPart): boolean => !report.unreadableParts.includes(part);

  return (
    <>
      <UnreadableParts {...props} parts={['questions']} />
      {isReadable('questions') && <QuestionsCard questions={report.openQuestions} />}
      <UnreadableParts {...props} parts={['summaries']} />
      {isReadable('summaries') && report.recordedDays.length > 0 && (
        <IncidentsCard days={report.days} />
      )}
      <AreasCard areas={areas} />
      <UnreadableParts {...props} parts={['medicineLog']} />
      <CountsCard
        title={t('report.parts.medicineLog')}
        rows={listMedicineRows(t, formatter, report)}
      />
      <UnreadableParts {...props} parts={['exerciseLog']} />
      <CountsCard
        title={t('report.parts.exerciseLog')}
        rows={listExerciseRows(t, formatter, report)}
      />
      <UnreadableParts {...props} parts={['customOptions']} />
      <FrequentOptionsCard report={report} />
    </>
  );
});

/** `selection` is undefined when no day has a record. */
export function OverviewSection({
  selection,
  ...props
}: CardsProps & { selection: DaySelection | undefined }): ReactNode {
  const { t } = useTranslation();
  const { report } = props;
  const areas = useMemo(() => listAreaStatistics(t, report.entries), [t, report.entries]);

  return (
    <>
      <UnreadableParts {...props} parts={['entries']} />
      {selection && !report.unreadableParts.includes('entries') && (
        <PainCard report={report} areas={areas} selection={selection} />
      )}
      <Deferred>
        <OtherCards {...props} areas={areas} />
      </Deferred>
    </>
  );
}
