import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import type { PdfSharing } from '@/hooks/report/usePdfSharing';
import { getRangeEndingOn } from '@/lib/time/calendar';
import { useToday } from '@/stores/dateStore';
import { spacing } from '@/theme/metrics';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { TabHeader } from '../ui/screen/TabHeader';

interface ReportHeaderProps {
  dayCount: number;
  pdf: PdfSharing;
  isPdfDisabled: boolean;
}

export function ReportHeader({ dayCount, pdf, isPdfDisabled }: ReportHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useLocale();
  const { startDate, endDate } = getRangeEndingOn(useToday(), dayCount);
  const range = t('report.range', {
    start: formatDate(startDate, 'short'),
    end: formatDate(endDate, 'short'),
  });

  return (
    <View style={[styles.header, { backgroundColor: colors.background }]}>
      <TabHeader title={t('report.title')} subtitle={range}>
        <Row style={styles.actions}>
          <IconButton
            icon="search"
            label={t('search.title')}
            onPress={() => router.navigate('/search')}
          />
          <Button
            variant="pill"
            icon="share-outline"
            label={t('pdf.create')}
            isBusy={pdf.isCreating}
            disabled={isPdfDisabled}
            onPress={pdf.sharePdf}
            style={styles.pdfButton}
          />
        </Row>
      </TabHeader>
      {pdf.hasFailed && (
        <Banner
          type="error"
          message={t('pdf.failed')}
          action={{ label: t('common.retry'), onPress: pdf.sharePdf }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  actions: { gap: 0, maxWidth: '100%' },
  pdfButton: { flexShrink: 1 },
});
