import type { TFunction } from 'i18next';
import * as v from 'valibot';

import type { IntegerRange } from '../forms/integer';
import type { FieldSchemas } from '../forms/parseFields';
import { parseOptionalText, TEXT_LIMIT, validateLength } from '../forms/text';
import { type FormErrors, validateNotFuture } from '../forms/validation';
import { TIMESTAMP_SCHEMA } from '../time/timeSchemas';
import type { Timestamp } from '../time/timestamp';
import { BODY_AREAS } from './bodyRegions';
import type { PainEntry } from './painEntries';
import { isOptionCode, type OptionCode, type OptionGroupName } from './painOptions';

export const INTENSITY_RANGE: IntegerRange = { min: 0, max: 10 };

export interface PainForm extends Pick<
  PainEntry,
  'occurredAt' | 'bodyAreas' | 'sensations' | 'contexts' | 'factors'
> {
  intensity: number | null;
  contextOther: string;
  factorOther: string;
  note: string;
}

function createCodesSchema(group: OptionGroupName): v.GenericSchema<unknown, OptionCode[]> {
  return v.array(v.custom<OptionCode>((value) => isOptionCode(group, value)));
}

export const PAIN_FORM_SCHEMAS: FieldSchemas<PainForm> = {
  intensity: v.nullable(
    v.pipe(
      v.number(),
      v.integer(),
      v.minValue(INTENSITY_RANGE.min),
      v.maxValue(INTENSITY_RANGE.max),
    ),
  ),
  occurredAt: TIMESTAMP_SCHEMA,
  bodyAreas: v.array(v.picklist(BODY_AREAS)),
  sensations: createCodesSchema('sensations'),
  contexts: createCodesSchema('contexts'),
  contextOther: v.string(),
  factors: createCodesSchema('factors'),
  factorOther: v.string(),
  note: v.string(),
};

/** `entry` is null for a new entry, which starts at `defaultTime`. */
export function createPainForm(entry: PainEntry | null, defaultTime: Timestamp): PainForm {
  return {
    intensity: entry?.intensity ?? null,
    occurredAt: entry?.occurredAt ?? defaultTime,
    bodyAreas: entry?.bodyAreas ?? [],
    sensations: entry?.sensations ?? [],
    contexts: entry?.contexts ?? [],
    contextOther: entry?.contextOther ?? '',
    factors: entry?.factors ?? [],
    factorOther: entry?.factorOther ?? '',
    note: entry?.note ?? '',
  };
}

export function validatePainForm(
  t: TFunction,
  form: PainForm,
  now: Timestamp,
  savedEntry: PainEntry | null,
): FormErrors<PainForm> {
  return {
    intensity: form.intensity === null ? t('pain.intensityRequired') : undefined,
    occurredAt: validateNotFuture(t, form.occurredAt, now, savedEntry?.occurredAt),
    contextOther: validateLength(t, form.contextOther, TEXT_LIMIT),
    factorOther: validateLength(t, form.factorOther, TEXT_LIMIT),
    note: validateLength(t, form.note, TEXT_LIMIT),
  };
}

export function parsePainForm(
  form: PainForm,
  metadata: Pick<PainEntry, 'id' | 'createdAt' | 'updatedAt'>,
): PainEntry {
  if (form.intensity === null) {
    throw new RangeError('intensity must be an integer from 0 to 10, received null');
  }
  return {
    ...form,
    ...metadata,
    intensity: form.intensity,
    contextOther: parseOptionalText(form.contextOther),
    factorOther: parseOptionalText(form.factorOther),
    note: parseOptionalText(form.note),
  };
}
