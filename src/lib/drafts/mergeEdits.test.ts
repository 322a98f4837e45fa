import * as v from 'valibot';

import { mergeEdits, restoreDraft } from './mergeEdits';

const SCHEMAS = { note: v.string(), tags: v.array(v.string()) };
const BASE = { note: 'First', tags: ['a'] };

describe('mergeEdits', () => {
  it('keeps a newer change to another field', () => {
    expect(mergeEdits({ ...BASE, note: 'Mine' }, BASE, { ...BASE, tags: [] })).toEqual({
      values: { note: 'Mine', tags: [] },
      hasConflict: false,
    });
  });

  it('reports a newer change to the same field', () => {
    const merged = mergeEdits({ ...BASE, note: 'Mine' }, BASE, { ...BASE, note: 'Newer' });
    expect(merged.hasConflict).toBe(true);
  });

  it('reports no conflict when both edits made the same change', () => {
    const merged = mergeEdits({ ...BASE, tags: [] }, BASE, { ...BASE, tags: [] });
    expect(merged.hasConflict).toBe(false);
  });
});

describe('restoreDraft', () => {
  const draft = { values: { ...BASE, note: 'Mine' }, baseValues: BASE };
  const savedValues = { note: 'Newer', tags: [] };

  it('takes the saved value of a field that the draft left unchanged', () => {
    expect(restoreDraft(SCHEMAS, savedValues, draft).values).toEqual({ note: 'Mine', tags: [] });
  });

  it('keeps the base of a changed field, so that the conflict is found on Save', () => {
    const { values, baseValues } = restoreDraft(SCHEMAS, savedValues, draft);
    expect(mergeEdits(values, baseValues, savedValues).hasConflict).toBe(true);
  });
});
