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
