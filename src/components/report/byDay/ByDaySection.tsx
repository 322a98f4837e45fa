import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { getAxisMaximum } from '@/lib/report/chartLayout';
import { describeCounts, listExerciseRows, listMedicineRows } from '@/lib/report/countRows';
import { createMetrics, describeMetricMean, formatMeanScore } from '@/lib/report/metrics';
import { formatOptionalMean } from '@/lib/report/painFigures';
import type { Report } from '@/lib/report/report';
import { formatMean } from '@/lib/report/statistics';
import { joinDetails } from '@/lib/text/joinDetails';
import { spacing } from '@/theme/metrics';

import { Divider } from '../../ui/Divider';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { CountCells } from '../charts/CountCells';
import type { DaySelection } from '../charts/createDaySelection';
import { DayChart } from '../charts/DayChart';
import { PainChart } from '../charts/PainChart';
import { ValueRow } from '../ValueRow';
import { SeriesRow } from './SeriesRow';

const PAIN_CHART_HEIGHT = 76;
const SUMMARY_CHART_HEIGHT = 44;
const SUMMARY_SERIES = [
  { name: 'fatigue', color: 'chartFatigue', axisStep: 10, axisMinimum: 10 },
  { name: 'anxiety', color: 'chartAnxiety', axisStep: 10, axisMinimum: 10 },
  { name: 'sleep', color: 'chartSleep', axisStep: 120, axisMinimum: 600 },
  { name: 'steps', color: 'chartSteps', axisStep: 1000, axisMinimum: 1000 },
] as const;

interface ByDaySectionProps {
  report: Report;
  selection: DaySelection;
}

function PainSeries({ report, selection }: ByDaySectionProps): ReactNode {
  const { t } = useTranslation();
  const { highest, mean } = selection.day.pain;
  if (report.pain.mean === null) return null;

  return (
    <SeriesRow
      label={t('report.pain')}
      description={t('report.seriesAverage', { value: formatMeanScore(t, report.pain.mean) })}
      valueText={
        mean === null
          ? t('report.dayWithoutPain')
          : t('report.dayPainShort', { highest, mean: formatMean(mean) })
      }
      selection={selection}
    >
      <PainChart days={report.days} height={PAIN_CHART_HEIGHT} />
    </SeriesRow>
  );
}

function SummarySeries({ report, selection }: ByDaySectionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const metrics = createMetrics(t, useLocale());

  return SUMMARY_SERIES.map(({ name, color, axisStep, axisMinimum }) => {
    const metric = metrics[name];
    const bars = report.days.map(metric.getValue);
    if (bars.every((bar) => bar === null)) return null;
    const value = metric.getValue(selection.day);
    const maxValue = getAxisMaximum(bars, axisStep, axisMinimum);
    return (
      <SeriesRow
        key={name}
        label={metric.label}
        description={describeMetricMean(t, metric, report.days)}
        valueText={value === null ? t('common.notRecorded') : metric.format(value)}
        selection={selection}
      >
        <DayChart
          data={{ bars, maxValue, height: SUMMARY_CHART_HEIGHT }}
          gridValues={[0]}
          getBarColor={() => colors[color]}
        />
      </SeriesRow>
    );
  });
}

function CountSeries({ report, selection }: ByDaySectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();

  function describeCount(count: number | null): string {
    if (count === null) return t('report.beforeStart');
    return count === 0 ? t('common.notRecorded') : t('units.times', { count });
  }

  return [...listExerciseRows(t, formatter, report), ...listMedicineRows(t, formatter, report)].map(
    (row) => {
      if (row.totalCount === 0) {
        return <ValueRow key={row.id} label={row.label} value={describeCounts(t, row)} />;
      }
      const mean = t('report.dailyMean', { mean: formatOptionalMean(row.dailyMean) });
      return (
        <SeriesRow
          key={row.id}
          label={row.label}
          description={joinDetails(t, [mean, row.startText])}
          valueText={describeCount(row.dailyCounts[selection.index] ?? null)}
          selection={selection}
        >
          <CountCells row={row} />
        </SeriesRow>
      );
    },
  );
}

/** Continues the card that `ByDayHeader` starts. A series without a value draws no chart. */
export function ByDaySection(props: ByDaySectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Surface style={styles.surface}>
      <PainSeries {...props} />
      <SummarySeries {...props} />
      <CountSeries {...props} />
      <Divider />
      <ThemedText variant="caption" color="textMuted">
        {t('report.byDayLegend')}
      </ThemedText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingTop: spacing.md,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
