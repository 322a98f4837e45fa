import { type FieldSchemas, parseFields } from '../forms/parseFields';
import type { Draft } from './drafts';

/** Form values are JSON data. */
export function listChangedFields<Values extends object>(
  values: Values,
  base: Values,
): (keyof Values)[] {
  const names = Object.keys(values) as (keyof Values)[];
  return names.filter((name) => JSON.stringify(values[name]) !== JSON.stringify(base[name]));
}

function copyFields<Values>(target: Values, source: Values, names: (keyof Values)[]): Values {
  return names.reduce((result, name) => ({ ...result, [name]: source[name] }), target);
}

/**
 * Applies the fields in which `edited` differs from `base` to `current`, the record as it is now.
 * `hasConflict` is true when that replaces another value which was saved after `base`.
 */
export function mergeEdits<Values extends object>(
  edited: Values,
  base: Values,
  current: Values,
): { values: Values; hasConflict: boolean } {
  const values = copyFields(current, edited, listChangedFields(edited, base));
  const replacedFields = listChangedFields(values, current);
  const hasConflict = listChangedFields(current, base).some((name) =>
    replacedFields.includes(name),
  );
  return { values, hasConflict };
}

/**
 * Returns the values with which an editor opens, and the `baseValues` that `mergeEdits` later
 * compares them with. A field that `draft` lacks, has damaged or left unchanged has its saved value.
 */
export function restoreDraft<Values extends object>(
  schemas: FieldSchemas<Values>,
  savedValues: Values,
  draft: Pick<Draft, 'values' | 'baseValues'> | null,
): { values: Values; baseValues: Values } {
  const base = { ...savedValues, ...parseFields(schemas, draft?.baseValues) };
  const edited = { ...base, ...parseFields(schemas, draft?.values) };
  const editedFields = listChangedFields(edited, base);
  return {
    values: copyFields(savedValues, edited, editedFields),
    baseValues: copyFields(savedValues, base, editedFields),
  };
}
