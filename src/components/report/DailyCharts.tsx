import { type ReactNode, useState } from 'react';

import type { Report } from '@/lib/report/report';
import type { LocalDate } from '@/lib/time/timestamp';

import { Deferred } from '../ui/Deferred';
import type { DaySelection } from './charts/DayChart';
import { ExerciseChartsCard } from './ExerciseChartsCard';
import { PainChartCard } from './PainChartCard';
import { SummaryChartsCard } from './SummaryChartsCard';

/** The charts that share the day axis and one selected day: at first, the latest with a record. */
export function DailyCharts({ report }: { report: Report }): ReactNode {
  const { days, recordedDays } = report;
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const day = days.find(({ date }) => date === chosenDate) ?? recordedDays.at(-1);
  if (!day) return null;

  const selection: DaySelection = {
    days,
    day,
    index: days.indexOf(day),
    onSelect: (index) => setChosenDate(days[index]?.date),
  };

  return (
    <>
      <PainChartCard selection={selection} entryCount={report.pain.entryCount} />
      <Deferred>
        <SummaryChartsCard selection={selection} />
        <ExerciseChartsCard selection={selection} exercises={report.exercises} />
      </Deferred>
    </>
  );
}
