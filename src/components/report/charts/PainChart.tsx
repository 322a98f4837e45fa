import type { ReactNode } from 'react';

import { useColors } from '@/context/ColorsProvider';
import { getPainSeries, PAIN_AXIS_VALUES } from '@/lib/report/painChart';
import type { ReportDay } from '@/lib/report/report';

import { DayChart } from './DayChart';

/** A bar for each day's highest score, in that score's colour, and a line through the means. */
export function PainChart({ days, height }: { days: ReportDay[]; height: number }): ReactNode {
  const colors = useColors();

  return (
    <DayChart
      data={{ ...getPainSeries(days), height }}
      gridValues={PAIN_AXIS_VALUES}
      getBarColor={(score) => colors.intensity[score] ?? colors.primary}
      barOutline={colors.controlBorder}
    />
  );
}
