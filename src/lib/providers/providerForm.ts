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
import { type Provider, PROVIDER_TYPES, type ProviderType } from './providers';

export interface ProviderForm extends Record<'name' | 'role' | 'note', string> {
  /** Not editable. A draft needs it, since an institution can get a facility or a staff member. */
  type: ProviderType;
}

export const PROVIDER_FORM_SCHEMAS: FieldSchemas<ProviderForm> = {
  type: v.picklist(PROVIDER_TYPES),
  name: v.string(),
  role: v.string(),
  note: v.string(),
};

export function createProviderForm(type: ProviderType, provider: Provider | null): ProviderForm {
  return {
    type,
    name: provider?.name ?? '',
    role: provider?.role ?? '',
    note: provider?.note ?? '',
  };
}

export function validateProviderForm(t: TFunction, form: ProviderForm): FormErrors<ProviderForm> {
  return {
    name: validateRequiredText(t, form.name, NAME_LIMIT, t('providers.nameRequired')),
    role: validateLength(t, form.role, TEXT_LIMIT),
    note: validateLength(t, form.note, TEXT_LIMIT),
  };
}

export function parseProviderForm(
  form: ProviderForm,
  metadata: Pick<Provider, 'id' | 'parentId' | 'createdAt'>,
): Provider {
  return {
    ...metadata,
    type: form.type,
    name: sanitizeText(form.name),
    role: parseOptionalText(form.role),
    note: parseOptionalText(form.note),
  };
}
