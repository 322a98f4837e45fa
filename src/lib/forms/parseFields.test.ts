import * as v from 'valibot';

import { parseFields } from './parseFields';

const SCHEMAS = { name: v.string(), count: v.number() };

it('keeps a valid field beside an invalid one', () => {
  expect(parseFields(SCHEMAS, { name: 'Knee', count: 'two' })).toEqual({ name: 'Knee' });
});

it('omits an unknown field', () => {
  expect(parseFields(SCHEMAS, { count: 2, extra: true })).toEqual({ count: 2 });
});

it.each([null, undefined, 'text', 7, []])('returns no field for %p', (input) => {
  expect(parseFields(SCHEMAS, input)).toEqual({});
});
