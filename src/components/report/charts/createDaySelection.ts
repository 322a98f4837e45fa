import type { Report, ReportDay } from '@/lib/report/report';
import type { LocalDate } from '@/lib/time/timestamp';

/** The day that the charts share. */
export interface DaySelection {
  days: ReportDay[];
  day: ReportDay;
  index: number;
  onSelect: (index: number) => void;
}

/** Selects `chosenDate`, or else the latest day with a record. Undefined when no day has one. */
export function createDaySelection(
  { days, recordedDays }: Report,
  chosenDate: LocalDate | undefined,
  onChange: (date: LocalDate | undefined) => void,
): DaySelection | undefined {
  const latestDay = recordedDays.at(-1);
  if (!latestDay) return undefined;
  const day = days.find(({ date }) => date === chosenDate) ?? latestDay;
  return { days, day, index: days.indexOf(day), onSelect: (index) => onChange(days[index]?.date) };
}
