import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { getReportQuery } from '@/lib/queries/sharedQueries';
import { DEFAULT_TAG } from '@/lib/report/comparisons';
import type { ReportPart } from '@/lib/report/readReportRecords';
import { FREE_REPORT_DAY_COUNT, getAllowedDayCount, type Report } from '@/lib/report/report';
import type { LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';
import { useIsPro } from '@/stores/settingsStore';
import { spacing } from '@/theme/metrics';

import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { SegmentedButtons } from '../ui/SegmentedButtons';
import { ByDayHeader } from './byDay/ByDayHeader';
import { ByDaySection } from './byDay/ByDaySection';
import { createDaySelection } from './charts/createDaySelection';
import { CompareSection } from './compare/CompareSection';
import { OverviewSection } from './overview/OverviewSection';
import { ReportHeader } from './ReportHeader';
import { UnreadableParts } from './UnreadableParts';

const SECTIONS = ['overview', 'byDay', 'compare'] as const;

type Section = (typeof SECTIONS)[number];

/** What By day and Compare draw on. The Overview shows each error in the place of its card. */
const DATED_PARTS: ReportPart[] = ['entries', 'summaries', 'exerciseLog', 'medicineLog'];

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { logError } = useServices();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const scrollView = useRef<ScrollView>(null);
  const [section, setSection] = useState<Section>('overview');
  const [chosenDayCount, setChosenDayCount] = useState(FREE_REPORT_DAY_COUNT);
  const [chosenTag, setChosenTag] = useState(DEFAULT_TAG);
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const dayCount = getAllowedDayCount(chosenDayCount, useIsPro());
  const result = useDatabaseQuery(getReportQuery(today, dayCount, logError));
  const report = result.isSuccess ? result.data : undefined;
  const selection = report && createDaySelection(report, chosenDate, setChosenDate);
  const hasDayAxis = section === 'byDay' && selection !== undefined;

  function selectSection(nextSection: Section): void {
    setSection(nextSection);
    if (!isLargeText) scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  function renderSection(loadedReport: Report): ReactNode {
    const props = { report: loadedReport, onRetry: result.refetch };
    if (section === 'overview') return <OverviewSection {...props} selection={selection} />;
    return (
      <>
        {section === 'byDay' && selection && (
          <ByDaySection report={loadedReport} selection={selection} />
        )}
        <UnreadableParts
          {...props}
          parts={section === 'compare' ? [...DATED_PARTS, 'customOptions'] : DATED_PARTS}
        />
        {section === 'compare' && selection && (
          <CompareSection report={loadedReport} chosenTag={chosenTag} onTagChange={setChosenTag} />
        )}
      </>
    );
  }

  const header = (
    <View style={[styles.header, !isLargeText && styles.pinnedHeader]}>
      <ReportHeader
        dayCount={dayCount}
        chosenTag={chosenTag}
        isPdfDisabled={!report}
        onDayCountChange={setChosenDayCount}
      />
      <SegmentedButtons
        label={t('report.sectionLabel')}
        options={SECTIONS}
        getLabel={(name) => t(`report.sections.${name}`)}
        value={section}
        onChange={selectSection}
      />
    </View>
  );

  return (
    // With large text a pinned header would leave too little room for the charts.
    <Screen header={!isLargeText && header}>
      <ScrollContent
        ref={scrollView}
        stickyHeaderIndices={hasDayAxis ? [1] : []}
        contentContainerStyle={styles.content}
      >
        {/* Always present, so that the axis is child 1. */}
        <View>{isLargeText && header}</View>
        {hasDayAxis && <ByDayHeader selection={selection} />}
        <View style={styles.section}>
          <QueryFallback result={result} />
          {report && !selection && report.unreadableParts.length === 0 && (
            <EmptyState
              title={t('report.emptyTitle', { count: dayCount })}
              message={t('report.emptyMessage')}
            />
          )}
          {report && renderSection(report)}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  pinnedHeader: { paddingHorizontal: spacing.lg },
  content: { gap: 0, paddingTop: 0 },
  section: { gap: spacing.md },
});
