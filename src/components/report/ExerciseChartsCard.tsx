import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColors } from '@/context/ColorsProvider';
import { getAxisMaximum } from '@/lib/report/chartLayout';
import type { ReportExercise } from '@/lib/report/report';
import { sumValues } from '@/lib/report/statistics';

import { Surface } from '../ui/Surface';
import { ChartSurface } from './charts/ChartSurface';
import type { DaySelection } from './charts/DayChart';
import { SeriesChart } from './charts/SeriesChart';

interface ExerciseChartsCardProps {
  selection: DaySelection;
  exercises: ReportExercise[];
}

export function ExerciseChartsCard({ selection, exercises }: ExerciseChartsCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const title = t('report.exercisesTitle');
  if (exercises.length === 0) return <Surface title={title} subtitle={t('report.noExercises')} />;

  const formatCount = (count: number): string => t('units.times', { count });
  const totals = selection.days.map((day) => day.completions.length);

  function renderChart(
    key: string,
    label: string,
    description: string,
    counts: number[],
  ): ReactNode {
    return (
      <SeriesChart
        key={key}
        label={label}
        description={description}
        values={counts.map((count) => count || null)}
        maxValue={getAxisMaximum(counts, 1, 2)}
        format={formatCount}
        color={colors.secondary}
        selection={selection}
      />
    );
  }

  return (
    <ChartSurface title={title} selection={selection}>
      {exercises.length > 1 &&
        renderChart(
          'total',
          t('report.allExercises'),
          t('report.exerciseTotal', { times: formatCount(sumValues(totals)) }),
          totals,
        )}
      {exercises.map(({ exercise, dailyCounts, doneDayCount }) =>
        renderChart(
          exercise.id,
          exercise.name,
          t('report.exerciseDays', { count: doneDayCount, total: dailyCounts.length }),
          dailyCounts,
        ),
      )}
    </ChartSurface>
  );
}
