import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { FieldSchemas } from '../forms/parseFields';
import {
  parseOptionalText,
  sanitizeText,
  TEXT_LIMIT,
  validateLength,
  validateRequiredText,
} from '../forms/text';
import type { FormErrors } from '../forms/validation';
import type { Timestamp } from '../time/timestamp';
import type { Question } from './questions';

export interface QuestionForm {
  text: string;
  isAsked: boolean;
  answerNote: string;
  /** Whether the text is a favourite template. */
  isFavourite: boolean;
}

export const QUESTION_FORM_SCHEMAS: FieldSchemas<QuestionForm> = {
  text: v.string(),
  isAsked: v.boolean(),
  answerNote: v.string(),
  isFavourite: v.boolean(),
};

export type TemplateForm = Pick<QuestionForm, 'text'>;

export const TEMPLATE_FORM_SCHEMAS: FieldSchemas<TemplateForm> = { text: v.string() };

export function createQuestionForm(question: Question | null, isFavourite: boolean): QuestionForm {
  return {
    text: question?.text ?? '',
    isAsked: question?.status === 'asked',
    answerNote: question?.answerNote ?? '',
    isFavourite,
  };
}

export function validateQuestionText(t: TFunction, text: string): string | undefined {
  return validateRequiredText(t, text, TEXT_LIMIT, t('questions.textRequired'));
}

export function validateQuestionForm(t: TFunction, form: QuestionForm): FormErrors<QuestionForm> {
  return {
    text: validateQuestionText(t, form.text),
    answerNote: validateLength(t, form.answerNote, TEXT_LIMIT),
  };
}

export function parseQuestionForm(
  form: QuestionForm,
  { id, now, savedQuestion }: { id: string; now: Timestamp; savedQuestion: Question | null },
): Question {
  return {
    id,
    text: sanitizeText(form.text),
    status: form.isAsked ? 'asked' : 'open',
    askedAt: form.isAsked ? (savedQuestion?.askedAt ?? now) : null,
    answerNote: parseOptionalText(form.answerNote),
    createdAt: savedQuestion?.createdAt ?? now,
  };
}
