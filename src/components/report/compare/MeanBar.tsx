import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { type ComparisonRow, describeGroup } from '@/lib/report/comparisonRows';
import { formatMean } from '@/lib/report/statistics';
import { radius, spacing } from '@/theme/metrics';

import { Columns } from '../../ui/Columns';
import { Row } from '../../ui/Row';
import { ThemedText } from '../../ui/ThemedText';

export function MeanBar({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, mean, entryCount } = row;

  return (
    <View accessible role="group" aria-label={`${label}, ${describeGroup(t, row)}`}>
      <Columns>
        <ThemedText variant="secondaryStrong">
          {`${label} `}
          <ThemedText variant="caption" color="textMuted">
            {t('units.entries', { count: entryCount })}
          </ThemedText>
        </ThemedText>
        {mean === null ? (
          <ThemedText variant="secondary" color="textMuted">
            {t('report.notEnoughData')}
          </ThemedText>
        ) : (
          <Row style={styles.value}>
            <View style={[styles.bar, styles.track, { backgroundColor: colors.bodyFill }]}>
              <View
                style={[styles.bar, { width: `${mean * 10}%`, backgroundColor: colors.primary }]}
              />
            </View>
            <ThemedText variant="secondaryStrong">{formatMean(mean)}</ThemedText>
          </Row>
        )}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { gap: spacing.sm },
  track: { flex: 1 },
  bar: { height: 10, minWidth: 4, borderRadius: radius.pill },
});
