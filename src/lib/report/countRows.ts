import type { TFunction } from 'i18next';

import { listExerciseAmounts, listScheduleTexts } from '../exercises/describeExercise';
import { type Exercise, getDailyTarget } from '../exercises/exercises';
import type { Medicine } from '../medicines/medicines';
import { joinDetails } from '../text/joinDetails';
import type { DateRange } from '../time/calendar';
import type { Formatter } from '../time/createFormatter';
import { getLocalDate, type LocalDate, type Timestamp } from '../time/timestamp';
import type { DailyCounts } from './dailyCounts';
import type { Report } from './report';

/** An exercise or a medicine, as the screen and the PDF show it. */
export interface CountRow extends DailyCounts {
  id: string;
  label: string;
  /** Such as "added Jan 5". Null when it was already there on the first day of the range. */
  startText: string | null;
  /** How often an exercise was taught to be done. */
  schedule: string | null;
  /** Such as "As taught · 10 each leg · 3 times a day". */
  taughtText: string | null;
  /** The count that completes a day of an exercise. Null for a medicine. */
  dailyTarget: number | null;
}

/** Returns a text such as "17 times on 10 days". */
export function describeCounts(t: TFunction, { totalCount, doneDayCount }: DailyCounts): string {
  if (totalCount === 0) return t('common.notRecorded');
  const times = t('units.times', { count: totalCount });
  return t('report.timesOnDays', { times, count: doneDayCount });
}

function describeTaught(t: TFunction, exercise: Exercise): string | null {
  const texts = [...listExerciseAmounts(t, exercise), ...listScheduleTexts(t, exercise)];
  return texts.length === 0 ? null : joinDetails(t, [t('report.taught'), ...texts]);
}

function describeStart(
  t: TFunction,
  { formatDate }: Formatter,
  range: DateRange,
  { startDate, createdAt }: { startDate: LocalDate; createdAt: Timestamp },
): string | null {
  if (startDate <= range.startDate) return null;
  const key = startDate === getLocalDate(createdAt) ? 'report.addedOn' : 'report.firstRecordedOn';
  return t(key, { date: formatDate(startDate, 'short') });
}

export function listExerciseRows(
  t: TFunction,
  formatter: Formatter,
  report: Report,
): (CountRow & { exercise: Exercise })[] {
  return report.exercises.map(({ exercise, ...counts }) => ({
    ...counts,
    exercise,
    id: exercise.id,
    label: exercise.name,
    startText: describeStart(t, formatter, report.range, { ...exercise, ...counts }),
    schedule: listScheduleTexts(t, exercise).join(t('common.listSeparator')) || null,
    taughtText: describeTaught(t, exercise),
    dailyTarget: getDailyTarget(exercise),
  }));
}

/** Returns the amounts of the report's doses and then the current one: "60 mg → 120 mg". */
function describeAmounts({ days }: Report, medicine: Medicine): string {
  const doses = days.flatMap((day) => day.doses).filter((dose) => dose.medicineId === medicine.id);
  const amounts = [...doses, medicine].flatMap(({ amount }) => amount ?? []);
  return amounts.filter((amount, index) => amount !== amounts[index - 1]).join(' → ');
}

export function listMedicineRows(
  t: TFunction,
  formatter: Formatter,
  report: Report,
): (CountRow & { note: string | null })[] {
  return report.medicines.map(({ medicine, ...counts }) => ({
    ...counts,
    note: medicine.note,
    id: medicine.id,
    label: [medicine.name, describeAmounts(report, medicine)].filter(Boolean).join(' '),
    startText: describeStart(t, formatter, report.range, { ...medicine, ...counts }),
    schedule: null,
    taughtText: null,
    dailyTarget: null,
  }));
}
