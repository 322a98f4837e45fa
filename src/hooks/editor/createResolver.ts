import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

import { type FormErrors, listErrors } from '@/lib/forms/validation';

/** Adapts a validation function from `lib` to react-hook-form. */
export function createResolver<Values extends FieldValues>(
  validate: (values: Values) => FormErrors<Values>,
): Resolver<Values> {
  return (values) => {
    const errors = listErrors(validate(values)).map(([name, message]) => [
      name,
      { type: 'validate', message },
    ]);
    return errors.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
  };
}
