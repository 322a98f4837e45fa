import { type ReactNode, useState } from 'react';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { usePdfSharing } from '@/hooks/report/usePdfSharing';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { PainTag } from '@/lib/report/comparisons';
import { FREE_REPORT_DAY_COUNT, loadReport } from '@/lib/report/report';
import { useToday } from '@/stores/dateStore';
import { useIsPro } from '@/stores/settingsStore';

import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { RangeSelector } from './RangeSelector';
import { ReportBody } from './ReportBody';
import { ReportHeader } from './ReportHeader';

const DEFAULT_TAG: PainTag = 'walking';

export function ReportScreen(): ReactNode {
  const today = useToday();
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();
  const [chosenDayCount, setChosenDayCount] = useState(FREE_REPORT_DAY_COUNT);
  const [chosenTag, setChosenTag] = useState(DEFAULT_TAG);
  const options = usePainOptions();
  // Deleting all data also deletes a chosen custom option.
  const comparisonTag = options.some(({ code }) => code === chosenTag) ? chosenTag : DEFAULT_TAG;
  const dayCount = isPro ? chosenDayCount : FREE_REPORT_DAY_COUNT;
  const result = useDatabaseQuery(['report', today, dayCount], (reader) =>
    loadReport(reader, today, dayCount),
  );
  const report = result.isSuccess ? result.data : undefined;
  const pdf = usePdfSharing(report, comparisonTag);

  return (
    <Screen>
      {/* With large text a pinned header would leave too little room for the charts. */}
      <ScrollContent stickyHeaderIndices={isLargeText ? [] : [0]}>
        <ReportHeader dayCount={dayCount} pdf={pdf} isPdfDisabled={!report} />
        <RangeSelector dayCount={dayCount} onChange={setChosenDayCount} />
        <QueryFallback result={result} />
        {report && (
          <ReportBody
            report={report}
            comparisonTag={comparisonTag}
            onComparisonTagChange={setChosenTag}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
