import type { SqlReader, SqlValue, Transaction } from '@/services/database';

import { buildSearchText } from '../search/searchText';

interface Column<Value> {
  name: string;
  encode(value: Value): SqlValue;
  decode(stored: SqlValue): Value;
}

/** The column of every field of `Item`: a name, or a `Column` for a value that SQL cannot hold. */
export type Columns<Item> = {
  [Field in keyof Item]-?: Item[Field] extends SqlValue ? string : Column<Item[Field]>;
};

interface TableDefinition<Item> {
  name: string;
  /** Defaults to `id`. */
  keyColumn?: string;
  columns: Columns<Item>;
  /** Returns the texts that make up `search_text`. Omitted for a table without that column. */
  getSearchTexts?: (item: Item) => (string | null)[];
}

/** `clauses` is the SQL that follows `FROM`, such as `WHERE …`. Values go in `parameters`. */
export interface Table<Item> {
  name: string;
  list: (reader: SqlReader, clauses: string, parameters?: SqlValue[]) => Promise<Item[]>;
  getFirst: (reader: SqlReader, clauses: string, parameters?: SqlValue[]) => Promise<Item | null>;
  get: (reader: SqlReader, key: string) => Promise<Item | null>;
  save: (transaction: Transaction, item: Item) => Promise<void>;
  saveAll: (transaction: Transaction, items: Item[]) => Promise<void>;
  delete: (transaction: Transaction, key: string) => Promise<void>;
}

export function defineBooleanColumn(name: string): Column<boolean> {
  return { name, encode: Number, decode: Boolean };
}

export function defineJsonColumn<Value>(name: string): Column<Value> {
  return { name, encode: JSON.stringify, decode: (stored) => JSON.parse(String(stored)) };
}

function defineScalarColumn(name: string): Column<SqlValue> {
  return { name, encode: (value) => value, decode: (stored) => stored };
}

/** Derives a record type's reads and writes from one list of its columns. */
export function defineTable<Item>(definition: TableDefinition<Item>): Table<Item> {
  const { name, keyColumn = 'id', getSearchTexts } = definition;
  const columns = Object.entries<string | Column<unknown>>(definition.columns).map(
    ([field, column]): [keyof Item, Column<unknown>] => [
      field as keyof Item,
      typeof column === 'string' ? defineScalarColumn(column) : column,
    ],
  );
  const readNames = columns.map(([, column]) => column.name);
  const writeNames = getSearchTexts ? [...readNames, 'search_text'] : readNames;

  function decodeRow(row: Record<string, SqlValue>): Item {
    return Object.fromEntries(
      columns.map(([field, column]) => [field, column.decode(row[column.name] ?? null)]),
    ) as Item;
  }

  function encodeItem(item: Item): SqlValue[] {
    const values = columns.map(([field, column]) => column.encode(item[field]));
    return getSearchTexts ? [...values, buildSearchText(getSearchTexts(item))] : values;
  }

  const table: Table<Item> = {
    name,
    async list(reader, clauses, parameters = []) {
      const sql = `SELECT ${readNames.join(', ')} FROM ${name} ${clauses}`;
      return (await reader.getAllAsync<Record<string, SqlValue>>(sql, parameters)).map(decodeRow);
    },
    getFirst: async (reader, clauses, parameters) =>
      (await table.list(reader, `${clauses} LIMIT 1`, parameters))[0] ?? null,
    get: (reader, key) => table.getFirst(reader, `WHERE ${keyColumn} = ?`, [key]),
    save: (transaction, item) => table.saveAll(transaction, [item]),
    async saveAll(transaction, items) {
      if (items.length === 0) return;
      const placeholders = items.map(() => `(${writeNames.map(() => '?').join(', ')})`);
      const assignments = writeNames.map((column) => `${column} = excluded.${column}`);
      // Unlike REPLACE, an update in place does not cascade to dependent rows.
      await transaction.runAsync(
        `INSERT INTO ${name} (${writeNames.join(', ')}) VALUES ${placeholders.join(', ')}
         ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
        items.flatMap(encodeItem),
      );
    },
    async delete(transaction, key) {
      await transaction.runAsync(`DELETE FROM ${name} WHERE ${keyColumn} = ?`, [key]);
    },
  };
  return table;
}
