import { openDatabase } from '../../../test/support/openDatabase';
import { createCustomOption, createEntry } from '../../../test/support/records';
import {
  addCustomOption,
  listCustomOptions,
  removeCustomOption,
  renameCustomOption,
} from './customOptions';
import { listDetailLabels } from './describePainEntry';
import { isOptionCode, listPainOptions } from './painOptions';

const FULL_GROUP = Array.from({ length: 30 }, (_, index) =>
  createCustomOption({ id: `option-${index}`, label: `Option ${index}` }),
);

function addLabel(database, label, group = 'factors') {
  return database.runTransaction((transaction) =>
    addCustomOption(transaction, { id: 'new', group, label }),
  );
}

function renameOption(database, label) {
  return database.runTransaction((transaction) =>
    renameCustomOption(transaction, createCustomOption(), label),
  );
}

async function describeEntry(database) {
  const options = listPainOptions('en', await listCustomOptions(database));
  return listDetailLabels(options, createEntry({ factors: ['cold', 'custom_option'] }));
}

describe('adding', () => {
  it('stores a new label on one line, and returns its code', async () => {
    const database = await openDatabase();
    expect(await addLabel(database, ' Brain \n fog ')).toBe('custom_new');
    expect(await listCustomOptions(database)).toEqual([createCustomOption({ id: 'new' })]);
  });

  it.each([
    ['factors', 'lack of SLEEP', 'lack_of_sleep'],
    ['factors', '寝不足', 'lack_of_sleep'],
    ['sensations', 'ひりひり', 'burning'],
    ['factors', 'ＢＲＡＩＮ　ＦＯＧ', 'custom_option'],
  ])('reuses the option of %s that has the label %p', async (group, label, expected) => {
    const database = await openDatabase({ customOptions: [createCustomOption()] });
    expect(await addLabel(database, label, group)).toBe(expected);
    expect(await listCustomOptions(database)).toEqual([createCustomOption()]);
  });

  it('accepts a label that only another group has', async () => {
    expect(await addLabel(await openDatabase(), 'Stairs')).toBe('custom_new');
  });

  it('restores a removed option that has the label', async () => {
    const database = await openDatabase({ customOptions: [createCustomOption({ removed: true })] });
    expect(await addLabel(database, 'brain fog')).toBe('custom_option');
    expect(await listCustomOptions(database)).toEqual([createCustomOption()]);
  });

  it.each([
    ['a new label', 'New', 'factors', null],
    ['a removed label', 'Brain fog', 'factors', null],
    ['an active label', 'Option 3', 'factors', 'custom_option-3'],
    ['a label of another group', 'New', 'contexts', 'custom_new'],
  ])('handles %s when a group has 30 options', async (_, label, group, expected) => {
    const customOptions = [...FULL_GROUP, createCustomOption({ removed: true })];
    expect(await addLabel(await openDatabase({ customOptions }), label, group)).toBe(expected);
  });

  it('does not count a removed option against the limit', async () => {
    const customOptions = [...FULL_GROUP.slice(1), createCustomOption({ removed: true })];
    expect(await addLabel(await openDatabase({ customOptions }), 'New')).toBe('custom_new');
  });

  it('accepts 40 emoji', async () => {
    expect(await addLabel(await openDatabase(), '😀'.repeat(40))).toBe('custom_new');
  });

  it.each(['a'.repeat(41), '\u200B'])('rejects the label %j', async (label) => {
    await expect(addLabel(await openDatabase(), label)).rejects.toThrow('CHECK');
  });
});

describe('renaming', () => {
  const customOptions = [
    createCustomOption(),
    createCustomOption({ id: 'other', label: 'Humid', removed: true }),
  ];

  it.each(['Foggy head', 'BRAIN FOG'])('shows %p in past entries', async (label) => {
    const database = await openDatabase({ customOptions });
    expect(await renameOption(database, label)).toBe('renamed');
    expect(await describeEntry(database)).toEqual(['Cold', label]);
  });

  it.each(['humid', '天気'])('refuses %p, which another option has', async (label) => {
    const database = await openDatabase({ customOptions });
    expect(await renameOption(database, label)).toBe('duplicate');
    expect(await listCustomOptions(database)).toEqual(customOptions);
  });
});

it('keeps the label of a removed option in past entries', async () => {
  const database = await openDatabase({ customOptions: [createCustomOption()] });
  await database.runTransaction((transaction) => removeCustomOption(transaction, 'option'));
  expect(await listCustomOptions(database)).toMatchObject([{ removed: true }]);
  expect(await describeEntry(database)).toEqual(['Cold', 'Brain fog']);
});

it.each([
  ['cold', true],
  ['custom_option', true],
  ['stairs', false],
  [7, false],
])('tells whether %p is a code of the factors', (value, expected) => {
  expect(isOptionCode('factors', value)).toBe(expected);
});
