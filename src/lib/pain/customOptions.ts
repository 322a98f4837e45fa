import type { SqlReader, Transaction } from '@/services/database';

import { defineBooleanColumn, defineTable } from '../database/defineTable';
import { sanitizeText } from '../forms/text';
import { normalizeSearchText } from '../search/searchText';
import {
  type CustomOption,
  getCustomCode,
  listPainOptions,
  type OptionCode,
  type OptionGroupName,
  type PainOption,
} from './painOptions';

export const OPTION_LABEL_LIMIT = 40;
/** The number of custom options that one group can offer. Removed ones do not count. */
export const CUSTOM_OPTION_LIMIT = 30;

const customOptionTable = defineTable<CustomOption>({
  name: 'custom_options',
  columns: {
    id: 'id',
    group: 'option_group',
    label: 'label',
    removed: defineBooleanColumn('removed'),
  },
});

/** Applies neither the duplicate rule nor `CUSTOM_OPTION_LIMIT`. */
export const saveCustomOptions = customOptionTable.saveAll;

/** Returns active and removed options in the order in which they were added. */
export function listCustomOptions(reader: SqlReader): Promise<CustomOption[]> {
  return customOptionTable.list(reader, 'ORDER BY rowid');
}

function parseLabel(input: string): string {
  return sanitizeText(input).replace(/\s+/g, ' ');
}

/** Returns the built-in or custom option of `group` that has `label` in any language. */
function findByLabel(
  customOptions: CustomOption[],
  group: OptionGroupName,
  label: string,
): PainOption | undefined {
  const normalizedLabel = normalizeSearchText(label);
  // `spellings` is the same for every UI language.
  return listPainOptions('en', customOptions).find(
    (option) =>
      option.group === group && option.spellings.map(normalizeSearchText).includes(normalizedLabel),
  );
}

/**
 * Returns the code to select. An option that already has the label is reused, and restored if it
 * was removed. Returns null, without writing, when that would exceed `CUSTOM_OPTION_LIMIT`.
 */
export async function addCustomOption(
  transaction: Transaction,
  { id, group, label: input }: Omit<CustomOption, 'removed'>,
): Promise<OptionCode | null> {
  const label = parseLabel(input);
  const customOptions = await listCustomOptions(transaction);
  const existing = findByLabel(customOptions, group, label);
  if (existing && !existing.isRemoved) return existing.code;

  const activeOptions = customOptions.filter((option) => option.group === group && !option.removed);
  if (activeOptions.length >= CUSTOM_OPTION_LIMIT) return null;

  const removedOption = customOptions.find((option) => getCustomCode(option.id) === existing?.code);
  const option = { id, group, label, ...removedOption, removed: false };
  await customOptionTable.save(transaction, option);
  return getCustomCode(option.id);
}

/** Writes nothing when another option of the group, including a removed one, has the label. */
export async function renameCustomOption(
  transaction: Transaction,
  { id, group }: Pick<CustomOption, 'id' | 'group'>,
  input: string,
): Promise<'renamed' | 'duplicate'> {
  const label = parseLabel(input);
  const otherOptions = (await listCustomOptions(transaction)).filter((option) => option.id !== id);
  if (findByLabel(otherOptions, group, label)) return 'duplicate';

  await transaction.runAsync('UPDATE custom_options SET label = ? WHERE id = ?', [label, id]);
  return 'renamed';
}

/** Keeps the row, which holds the label that past entries show. */
export async function removeCustomOption(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync('UPDATE custom_options SET removed = 1 WHERE id = ?', [id]);
}
