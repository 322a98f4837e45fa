import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { getAxisMaximum } from '@/lib/report/chartLayout';
import { createMetrics, describeMetricMean } from '@/lib/report/metrics';

import { Surface } from '../ui/Surface';
import { ChartSurface } from './charts/ChartSurface';
import type { DaySelection } from './charts/DayChart';
import { SeriesChart } from './charts/SeriesChart';

const SERIES = [
  { name: 'fatigue', color: 'chartFatigue', axisStep: 10, axisMinimum: 10 },
  { name: 'anxiety', color: 'chartAnxiety', axisStep: 10, axisMinimum: 10 },
  { name: 'sleep', color: 'chartSleep', axisStep: 120, axisMinimum: 600 },
  { name: 'steps', color: 'chartSteps', axisStep: 1000, axisMinimum: 1000 },
] as const;

export function SummaryChartsCard({ selection }: { selection: DaySelection }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const metrics = createMetrics(t, useLocale());
  const title = t('report.summaryTitle');
  if (selection.days.every((day) => day.summary === null)) {
    return <Surface title={title} subtitle={t('report.noSummaries')} />;
  }

  return (
    <ChartSurface title={title} selection={selection}>
      {SERIES.map(({ name, color, axisStep, axisMinimum }) => {
        const { label, getValue, format, isScore } = metrics[name];
        const values = selection.days.map(getValue);
        return (
          <SeriesChart
            key={name}
            label={label}
            description={describeMetricMean(t, metrics[name], selection.days)}
            values={values}
            maxValue={getAxisMaximum(values, axisStep, axisMinimum)}
            format={format}
            formatMaximum={isScore ? String : undefined}
            color={colors[color]}
            selection={selection}
          />
        );
      })}
    </ChartSurface>
  );
}
