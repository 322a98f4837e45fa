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
import type { Medicine } from './medicines';

export interface MedicineForm extends Record<'name' | 'amount' | 'note', string> {
  archived: boolean;
}

export const MEDICINE_FORM_SCHEMAS: FieldSchemas<MedicineForm> = {
  name: v.string(),
  amount: v.string(),
  note: v.string(),
  archived: v.boolean(),
};

export function createMedicineForm(medicine: Medicine | null): MedicineForm {
  return {
    name: medicine?.name ?? '',
    amount: medicine?.amount ?? '',
    note: medicine?.note ?? '',
    archived: medicine?.archived ?? false,
  };
}

export function validateMedicineForm(t: TFunction, form: MedicineForm): FormErrors<MedicineForm> {
  return {
    name: validateRequiredText(t, form.name, NAME_LIMIT, t('medicines.nameRequired')),
    amount: validateLength(t, form.amount, NAME_LIMIT),
    note: validateLength(t, form.note, TEXT_LIMIT),
  };
}

export function parseMedicineForm(
  form: MedicineForm,
  metadata: Omit<Medicine, keyof MedicineForm>,
): Medicine {
  return {
    ...metadata,
    name: sanitizeText(form.name),
    amount: parseOptionalText(form.amount),
    note: parseOptionalText(form.note),
    archived: form.archived,
  };
}
