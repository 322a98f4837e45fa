import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { usePdfSharing } from '@/hooks/report/usePdfSharing';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { PainTag } from '@/lib/report/comparisons';
import {
  FREE_REPORT_DAY_COUNT,
  getAllowedDayCount,
  PRO_REPORT_DAY_COUNT,
} from '@/lib/report/report';
import { getRangeEndingOn } from '@/lib/time/calendar';
import { formatDateRange } from '@/lib/time/formatDateRange';
import { useToday } from '@/stores/dateStore';
import { useIsPro } from '@/stores/settingsStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SelectButton } from '../ui/SelectButton';
import { ThemedText } from '../ui/ThemedText';
import { PdfErrorBanner } from './PdfErrorBanner';

interface ReportHeaderProps {
  dayCount: number;
  chosenTag: PainTag;
  isPdfDisabled: boolean;
  onDayCountChange: (dayCount: number) => void;
}

export function ReportHeader({
  dayCount,
  chosenTag,
  isPdfDisabled,
  onDayCountChange,
}: ReportHeaderProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();
  const today = useToday();
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();
  const pdf = usePdfSharing(dayCount, chosenTag);
  const isLocked = (days: number): boolean => getAllowedDayCount(days, isPro) !== days;

  // A locked range is remembered, so that it applies as soon as Pro has been bought.
  function selectRange(days: number): void {
    onDayCountChange(days);
    if (isLocked(days)) router.navigate('/paywall?feature=report');
  }

  return (
    <>
      <Row layout="spread" style={styles.header}>
        <View style={styles.titles}>
          <ThemedText accessibilityRole="header" variant="headline">
            {t('report.title')}
          </ThemedText>
          <View style={!isLargeText && styles.tightRange}>
            <SelectButton
              title={t('report.rangeLabel')}
              options={[FREE_REPORT_DAY_COUNT, PRO_REPORT_DAY_COUNT]}
              getLabel={(days) => t('report.lastDays', { days })}
              getDescription={(days) =>
                isLocked(days)
                  ? t('report.withPro')
                  : formatDateRange(t, formatter, getRangeEndingOn(today, days))
              }
              value={dayCount}
              onSelect={selectRange}
            />
          </View>
        </View>
        <Row style={[styles.actions, isLargeText && styles.fill]}>
          <IconButton
            icon="search"
            label={t('search.title')}
            onPress={() => router.navigate('/search')}
          />
          <IconButton
            icon="options-outline"
            label={t('pdf.optionsTitle')}
            onPress={() =>
              router.navigate({ pathname: '/pdf-options', params: { dayCount, tag: chosenTag } })
            }
          />
          <Button
            variant="pill"
            label={t('pdf.create')}
            isBusy={pdf.runningAction !== null}
            disabled={isPdfDisabled}
            onPress={() => pdf.createPdf('sharePdf')}
            style={[styles.pdfButton, isLargeText && styles.fill]}
          />
        </Row>
      </Row>
      <PdfErrorBanner pdf={pdf} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: 0 },
  titles: { flexShrink: 1, alignItems: 'flex-start' },
  tightRange: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  actions: { gap: 0, maxWidth: '100%' },
  pdfButton: { flexShrink: 1 },
  fill: { flexGrow: 1 },
});
