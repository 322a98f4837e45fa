import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { FieldSchemas } from '../forms/parseFields';
import { TEXT_LIMIT, validateLength } from '../forms/text';
import { type FormErrors, validateNotFuture } from '../forms/validation';
import { TIMESTAMP_SCHEMA } from '../time/timeSchemas';
import type { Timestamp } from '../time/timestamp';

export interface LogEntryForm {
  occurredAt: Timestamp;
  note: string;
}

export const LOG_ENTRY_FORM_SCHEMAS: FieldSchemas<LogEntryForm> = {
  occurredAt: TIMESTAMP_SCHEMA,
  note: v.string(),
};

/** `savedTime` is undefined for a new entry. */
export function validateLogEntryForm(
  t: TFunction,
  form: LogEntryForm,
  now: Timestamp,
  savedTime: Timestamp | undefined,
): FormErrors<LogEntryForm> {
  return {
    occurredAt: validateNotFuture(t, form.occurredAt, now, savedTime),
    note: validateLength(t, form.note, TEXT_LIMIT),
  };
}
