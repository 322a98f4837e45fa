import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { FieldSchemas } from '../forms/parseFields';
import { parseOptionalText, TEXT_LIMIT, validateLength } from '../forms/text';
import { type FormErrors, validateNotFuture } from '../forms/validation';
import { TIMESTAMP_SCHEMA } from '../time/timeSchemas';
import type { Timestamp } from '../time/timestamp';
import type { ExerciseCompletion } from './completions';

export interface CompletionForm {
  completedAt: Timestamp;
  note: string;
}

export const COMPLETION_FORM_SCHEMAS: FieldSchemas<CompletionForm> = {
  completedAt: TIMESTAMP_SCHEMA,
  note: v.string(),
};

/** `completion` is null for a new completion, which starts at `now`. */
export function createCompletionForm(
  completion: ExerciseCompletion | null,
  now: Timestamp,
): CompletionForm {
  return { completedAt: completion?.completedAt ?? now, note: completion?.note ?? '' };
}

export function validateCompletionForm(
  t: TFunction,
  form: CompletionForm,
  now: Timestamp,
  savedCompletion: ExerciseCompletion | null,
): FormErrors<CompletionForm> {
  return {
    completedAt: validateNotFuture(t, form.completedAt, now, savedCompletion?.completedAt),
    note: validateLength(t, form.note, TEXT_LIMIT),
  };
}

export function parseCompletionForm(
  form: CompletionForm,
  metadata: Omit<ExerciseCompletion, keyof CompletionForm>,
): ExerciseCompletion {
  return { ...metadata, completedAt: form.completedAt, note: parseOptionalText(form.note) };
}
