import type { TFunction } from 'i18next';

import { isLaterThan, type Timestamp } from '../time/timestamp';

/** Localized messages by field name. A valid field is absent or undefined. */
export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

export function listErrors<Values>(errors: FormErrors<Values>): [name: string, message: unknown][] {
  return Object.entries(errors).filter(([, message]) => message !== undefined);
}

/** An unchanged `savedValue` is valid even when the device clock has since been set back. */
export function validateNotFuture(
  t: TFunction,
  value: Timestamp,
  now: Timestamp,
  savedValue: Timestamp | undefined,
): string | undefined {
  return value !== savedValue && isLaterThan(value, now) ? t('validation.future') : undefined;
}
