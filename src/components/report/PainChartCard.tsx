import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { getPainSeries, PAIN_AXIS_VALUES } from '@/lib/report/painChart';
import { formatMean } from '@/lib/report/statistics';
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
          mean: formatMean(day.pain.mean),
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
        data={{ ...getPainSeries(days), height: 150 }}
        axisValues={PAIN_AXIS_VALUES}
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
