import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { compareHalves } from '@/lib/report/comparisons';
import type { ReportDay } from '@/lib/report/report';
import { formatMean } from '@/lib/report/statistics';
import { spacing } from '@/theme/metrics';

import { ThemedText } from '../../ui/ThemedText';

/** The mean of each half of the period, under its half of the date axis. */
export function HalfMeans({ days }: { days: ReportDay[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [first, second] = compareHalves(days);
  const count = { days: days.length / 2 };
  const halves = [
    { label: t('report.halves.first', count), mean: first.mean },
    { label: t('report.halves.second', count), mean: second.mean },
  ];

  return (
    <View style={styles.halves}>
      {halves.map(({ label, mean }) => {
        const value = mean === null ? t('report.notEnoughData') : formatMean(mean);
        const title = t('report.halfMean', count);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${t('report.average')}: ${value}`}
            style={[styles.half, { borderColor: colors.controlBorder }]}
          >
            <ThemedText variant="caption" color="textMuted" align="center">
              {mean === null ? (
                value
              ) : (
                <>
                  {`${title} `}
                  <ThemedText variant="captionStrong">{value}</ThemedText>
                </>
              )}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  half: { flex: 1, paddingTop: 2, borderTopWidth: 2 },
});
