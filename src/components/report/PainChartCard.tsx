import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { radius, spacing } from '@/theme/metrics';

import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { ChartSurface } from './charts/ChartSurface';
import { DayChart, type DaySelection } from './charts/DayChart';

interface PainChartCardProps {
  selection: DaySelection;
  entryCount: number;
}

export function PainChartCard({ selection, entryCount }: PainChartCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t('report.painTitle');
  if (entryCount === 0) return <Surface title={title} subtitle={t('report.noPain')} />;

  const { days, day } = selection;
  const dayText =
    day.pain.mean === null
      ? t('report.dayWithoutPain')
      : t('report.dayPain', {
          highest: day.pain.highest,
          mean: day.pain.mean.toFixed(1),
          entries: t('units.entries', { count: day.pain.entryCount }),
        });
  const legend = [
    { label: t('report.highest'), style: [styles.bar, { backgroundColor: colors.intensity[6] }] },
    { label: t('report.average'), style: [styles.marker, { borderColor: colors.text }] },
  ];

  return (
    <ChartSurface
      title={title}
      subtitle={t('report.painDescription', {
        entries: t('units.entries', { count: entryCount }),
        days: t('units.days', { count: days.filter(({ entries }) => entries.length > 0).length }),
      })}
      accessory={
        <Row aria-hidden layout="spread">
          {legend.map(({ label, style }) => (
            <Row key={label} style={styles.legendItem}>
              <View style={style} />
              <ThemedText variant="caption" color="textMuted">
                {label}
              </ThemedText>
            </Row>
          ))}
        </Row>
      }
      selection={selection}
      dayText={dayText}
    >
      <DayChart
        label={title}
        valueText={dayText}
        data={{
          height: 150,
          maxValue: 10,
          bars: days.map(({ pain }) => pain.highest),
          line: days.map(({ pain }) => pain.mean),
        }}
        axisValues={[0, 5, 10]}
        getBarColor={(score) => colors.intensity[score] ?? colors.primary}
        barOutline={colors.controlBorder}
        selection={selection}
      />
    </ChartSurface>
  );
}

const styles = StyleSheet.create({
  legendItem: { gap: spacing.xs },
  bar: { width: 7, height: 13, borderRadius: radius.marker },
  marker: { width: 9, height: 9, borderWidth: 1.5, borderRadius: radius.pill },
});
