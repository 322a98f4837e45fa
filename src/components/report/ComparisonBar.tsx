import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { ComparisonRow } from '@/lib/report/comparisonRows';
import { formatMeanScore } from '@/lib/report/metrics';
import { radius, spacing } from '@/theme/metrics';

import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

export function ComparisonBar({ label, timeRange, sampleSize, mean }: ComparisonRow): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const value = mean === null ? t('report.notEnoughData') : formatMeanScore(t, mean);
  const detail = [timeRange, sampleSize].filter(Boolean).join(t('common.detailSeparator'));

  return (
    <View accessible role="group" aria-label={`${label}, ${value}, ${detail}`} style={styles.group}>
      <Row layout="spread">
        <ThemedText variant="bodyStrong" style={isLargeText ? styles.text : styles.label}>
          {label}
        </ThemedText>
        <ThemedText
          variant={mean === null ? 'secondary' : 'bodyStrong'}
          color={mean === null ? 'textMuted' : 'text'}
          style={styles.text}
        >
          {value}
        </ThemedText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.bodyFill }]}>
        {mean !== null && (
          <View style={[styles.bar, { width: `${mean * 10}%`, backgroundColor: colors.primary }]} />
        )}
      </View>
      <ThemedText variant="caption" color="textMuted">
        {detail}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  label: { flex: 1 },
  text: { flexShrink: 1 },
  bar: { height: 10, minWidth: 4, borderRadius: radius.pill },
});
