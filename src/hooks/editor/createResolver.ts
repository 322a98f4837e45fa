import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

import type { FormErrors } from '@/lib/forms/validation';

/** Adapts a validation function from `lib` to react-hook-form. */
export function createResolver<Values extends FieldValues>(
  validate: (values: Values) => FormErrors<Values>,
): Resolver<Values> {
  return (values) => {
    const errors = Object.entries(validate(values))
      .filter(([, message]) => message !== undefined)
      .map(([name, message]) => [name, { type: 'validate', message }]);
    return errors.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
  };
}
