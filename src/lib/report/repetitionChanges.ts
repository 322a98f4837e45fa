import type { Exercise } from '../exercises/exercises';
import type { DateRange } from '../time/calendar';
import type { ReportDay } from './report';

type Amount = Pick<Exercise, 'repetitions' | 'sets'>;

/** Consecutive completions that have the same repetitions and sets. */
export type RepetitionPeriod = Amount & DateRange;

function isSameAmount(first: Amount, second: Amount): boolean {
  return first.repetitions === second.repetitions && first.sets === second.sets;
}

/**
 * Returns the periods of the completions of `exercise`, oldest first, or none when they all match
 * the exercise as it is now. A completion whose repetitions are unknown is skipped.
 */
export function listRepetitionChanges(days: ReportDay[], exercise: Exercise): RepetitionPeriod[] {
  const periods: RepetitionPeriod[] = [];
  for (const { date, completions } of days) {
    for (const { exerciseId, repetitions, sets } of completions) {
      if (exerciseId !== exercise.id || repetitions === null) continue;
      const lastPeriod = periods.at(-1);
      if (lastPeriod && isSameAmount(lastPeriod, { repetitions, sets })) lastPeriod.endDate = date;
      else periods.push({ repetitions, sets, startDate: date, endDate: date });
    }
  }
  return periods.every((period) => isSameAmount(period, exercise)) ? [] : periods;
}
