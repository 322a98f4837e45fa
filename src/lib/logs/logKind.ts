import type { TFunction } from 'i18next';

import type { SqlReader, Transaction } from '@/services/database';

import type { DateRange } from '../time/calendar';
import { getLocalDate, type LocalDate, type Timestamp } from '../time/timestamp';

/** Something that the user ticks off: an exercise or a medicine. */
export interface LogItem {
  id: string;
  name: string;
  archived: boolean;
  createdAt: Timestamp;
}

/** One tick: a completion or a dose. */
export interface LogEntry {
  id: string;
  note: string | null;
}

/** What the screens that exercises and medicines share need from each of them. */
export interface LogKind<Item extends LogItem, Entry extends LogEntry> {
  /** The entries' draft type. Their strings are under its plural. */
  name: 'completion' | 'dose';
  getItem: (reader: SqlReader, id: string) => Promise<Item | null>;
  listItems: (reader: SqlReader) => Promise<Item[]>;
  saveItem: (transaction: Transaction, item: Item) => Promise<void>;
  getEntry: (reader: SqlReader, id: string) => Promise<Entry | null>;
  listEntries: (reader: SqlReader, range: DateRange) => Promise<Entry[]>;
  listItemEntries: (reader: SqlReader, itemId: string, range: DateRange) => Promise<Entry[]>;
  saveEntries: (transaction: Transaction, entries: Entry[]) => Promise<void>;
  deleteEntry: (transaction: Transaction, id: string) => Promise<void>;
  /** Returns a new entry, which keeps the item's current amounts. */
  buildEntry: (item: Item, id: string, time: Timestamp) => Entry;
  getItemId: (entry: Entry) => string;
  getTime: (entry: Entry) => Timestamp;
  changeTime: (entry: Entry, time: Timestamp) => Entry;
  /** Returns the amounts that `entry` keeps, as text. */
  listAmounts: (t: TFunction, entry: Entry) => string[];
}

export interface ItemEntries<Item, Entry> {
  item: Item;
  /** Oldest first. */
  entries: Entry[];
}

/** Returns every item with its entries within `range`. */
export async function listItemsWithEntries<Item extends LogItem, Entry extends LogEntry>(
  reader: SqlReader,
  kind: LogKind<Item, Entry>,
  range: DateRange,
): Promise<ItemEntries<Item, Entry>[]> {
  const items = await kind.listItems(reader);
  const entries = await kind.listEntries(reader, range);
  return items.map((item) => ({
    item,
    entries: entries.filter((entry) => kind.getItemId(entry) === item.id),
  }));
}

export function countOnDate(times: Timestamp[], date: LocalDate): number {
  return times.filter((time) => getLocalDate(time) === date).length;
}
