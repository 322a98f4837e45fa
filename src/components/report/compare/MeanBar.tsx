import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { type ComparisonRow, describeGroup } from '@/lib/report/comparisonRows';
import { formatMean } from '@/lib/report/statistics';
import { radius, spacing } from '@/theme/metrics';

import { Row } from '../../ui/Row';
import { ThemedText } from '../../ui/ThemedText';

export function MeanBar({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { label, mean, entryCount } = row;
  const cellStyle = !isLargeText && styles.cell;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${describeGroup(t, row)}`}
      style={!isLargeText && styles.columns}
    >
      <ThemedText variant="secondaryStrong" style={cellStyle}>
        {/* Only a string child gets the font and the line breaks of its own language. */}
        <ThemedText variant="secondaryStrong">{`${label} `}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('units.entries', { count: entryCount })}
        </ThemedText>
      </ThemedText>
      {mean === null ? (
        <ThemedText variant="secondary" color="textMuted" style={cellStyle}>
          {t('report.notEnoughData')}
        </ThemedText>
      ) : (
        <Row style={[styles.value, cellStyle]}>
          <View style={[styles.bar, styles.track, { backgroundColor: colors.bodyFill }]}>
            <View
              style={[styles.bar, { width: `${mean * 10}%`, backgroundColor: colors.primary }]}
            />
          </View>
          <ThemedText variant="secondaryStrong">{formatMean(mean)}</ThemedText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  value: { gap: spacing.sm },
  track: { flex: 1 },
  bar: { height: 10, minWidth: 4, borderRadius: radius.pill },
});
