import type { TFunction } from 'i18next';

import type { LabelledText } from '../text/labelledText';
import type { Exercise, ExerciseTextField } from './exercises';

/** Returns the label and text of each of `fields` that is not blank. */
export function listExerciseTexts(
  t: TFunction,
  exercise: Exercise,
  fields: readonly ExerciseTextField[],
): LabelledText[] {
  return fields.flatMap((field) => {
    const value = exercise[field];
    return value ? [{ label: t(`exercises.fields.${field}`), value }] : [];
  });
}

/** A number or a range without a unit, such as "10" or "10〜15". */
const BARE_NUMBER = /^[\d\s~〜–-]+$/;

/** Returns the repetitions and sets that are not blank. A bare number gets its label. */
export function listExerciseAmounts(
  t: TFunction,
  amounts: Record<'repetitions' | 'sets', string | null>,
): string[] {
  return (['repetitions', 'sets'] as const).flatMap((field) => {
    const value = amounts[field];
    if (!value) return [];
    return BARE_NUMBER.test(value.normalize('NFKC'))
      ? t(`exercises.bareNumber.${field}`, { value })
      : value;
  });
}

/** Returns the parts of the taught schedule that are set, such as "3 times a day". */
export function listScheduleTexts(t: TFunction, exercise: Exercise): string[] {
  return (['timesPerDay', 'daysPerWeek'] as const).flatMap((field) => {
    const count = exercise[field];
    return count === null ? [] : t(`exercises.schedule.${field}`, { count });
  });
}
