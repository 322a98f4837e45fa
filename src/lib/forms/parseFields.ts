import { type GenericSchema, safeParse } from 'valibot';

/** One schema for each field of `Values`, so that an omitted field fails to compile. */
export type FieldSchemas<Values> = {
  [Name in keyof Values]-?: GenericSchema<unknown, Values[Name]>;
};

/** Returns the fields of `input` that match their schema. Unknown and invalid fields are omitted. */
export function parseFields<Values>(
  schemas: FieldSchemas<Values>,
  input: unknown,
): Partial<Values> {
  const fields = new Map(Object.entries(input ?? {}));
  const entries = Object.entries<GenericSchema>(schemas).flatMap(([name, schema]) => {
    const result = safeParse(schema, fields.get(name));
    return result.success ? [[name, result.output]] : [];
  });
  return Object.fromEntries(entries);
}
