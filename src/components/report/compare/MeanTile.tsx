import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { type ComparisonRow, describeGroup } from '@/lib/report/comparisonRows';
import { formatMean } from '@/lib/report/statistics';
import { radius, spacing } from '@/theme/metrics';

import { ThemedText } from '../../ui/ThemedText';
import { FigureText } from '../FigureText';

export function MeanTile({ row }: { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, mean, entryCount, detail } = row;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${describeGroup(t, row)}, ${detail}`}
      style={[styles.tile, { backgroundColor: colors.background }]}
    >
      <ThemedText variant="secondaryStrong">{label}</ThemedText>
      {mean === null ? (
        <ThemedText color="textMuted">{t('report.notEnoughData')}</ThemedText>
      ) : (
        <FigureText value={formatMean(mean)} unit={t('units.outOfTen')} />
      )}
      <ThemedText variant="caption" color="textMuted">
        {`${t('units.entries', { count: entryCount })}\n${detail}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
  },
});
