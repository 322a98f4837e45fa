import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { FieldSchemas } from '../forms/parseFields';
import {
  NAME_LIMIT,
  parseOptionalText,
  sanitizeText,
  TEXT_LIMIT,
  validateLength,
  validateRequiredText,
} from '../forms/text';
import type { FormErrors } from '../forms/validation';
import type { Exercise, ExerciseTextField } from './exercises';

function listIntegersUpTo(max: number): number[] {
  return Array.from({ length: max }, (_, index) => index + 1);
}

export const SCHEDULE_OPTIONS = {
  timesPerDay: listIntegersUpTo(12),
  daysPerWeek: listIntegersUpTo(7),
};

export interface ExerciseForm extends Record<ExerciseTextField, string> {
  timesPerDay: number | null;
  daysPerWeek: number | null;
  staffId: string | null;
  archived: boolean;
  /** Includes the photos that are hidden without Pro, so that saving keeps them. */
  photoPaths: string[];
}

export const EXERCISE_FORM_SCHEMAS: FieldSchemas<ExerciseForm> = {
  name: v.string(),
  instructions: v.string(),
  repetitions: v.string(),
  sets: v.string(),
  precautions: v.string(),
  taughtByText: v.string(),
  timesPerDay: v.nullable(v.picklist(SCHEDULE_OPTIONS.timesPerDay)),
  daysPerWeek: v.nullable(v.picklist(SCHEDULE_OPTIONS.daysPerWeek)),
  staffId: v.nullable(v.string()),
  archived: v.boolean(),
  photoPaths: v.array(v.string()),
};

export function createExerciseForm(exercise: Exercise | null, photoPaths: string[]): ExerciseForm {
  return {
    name: exercise?.name ?? '',
    instructions: exercise?.instructions ?? '',
    repetitions: exercise?.repetitions ?? '',
    sets: exercise?.sets ?? '',
    precautions: exercise?.precautions ?? '',
    taughtByText: exercise?.taughtByText ?? '',
    timesPerDay: exercise?.timesPerDay ?? null,
    daysPerWeek: exercise?.daysPerWeek ?? null,
    staffId: exercise?.staffId ?? null,
    archived: exercise?.archived ?? false,
    photoPaths,
  };
}

export function validateExerciseForm(t: TFunction, form: ExerciseForm): FormErrors<ExerciseForm> {
  const { name, instructions } = form;
  return {
    name: validateRequiredText(t, name, NAME_LIMIT, t('exercises.nameRequired')),
    instructions:
      form.photoPaths.length > 0
        ? validateLength(t, instructions, TEXT_LIMIT)
        : validateRequiredText(t, instructions, TEXT_LIMIT, t('exercises.instructionsRequired')),
    repetitions: validateLength(t, form.repetitions, TEXT_LIMIT),
    sets: validateLength(t, form.sets, TEXT_LIMIT),
    precautions: validateLength(t, form.precautions, TEXT_LIMIT),
    taughtByText: validateLength(t, form.taughtByText, NAME_LIMIT),
  };
}

export function parseExerciseForm(
  form: ExerciseForm,
  metadata: Pick<Exercise, 'id' | 'createdAt' | 'updatedAt'>,
): Exercise {
  return {
    ...metadata,
    name: sanitizeText(form.name),
    instructions: sanitizeText(form.instructions),
    repetitions: sanitizeText(form.repetitions),
    sets: parseOptionalText(form.sets),
    precautions: parseOptionalText(form.precautions),
    taughtByText: parseOptionalText(form.taughtByText),
    timesPerDay: form.timesPerDay,
    daysPerWeek: form.daysPerWeek,
    staffId: form.staffId,
    archived: form.archived,
  };
}
