import type { Language } from '@content/strings';

import { SAMPLE_TEXTS, type SampleTexts } from './sampleTexts';

export interface TextOptions {
  language: Language;
  /** Repeats each text this many times, and the open questions 15 times, for layout checks. */
  textRepeatCount?: number;
  /** Repeats the notes of the dated records this many times. */
  noteRepeatCount?: number;
  /** The number of active exercises, at least 2. */
  exerciseCount?: number;
  /** The number of active medicines, at least 2. */
  medicineCount?: number;
  /** The number of custom options in each group. */
  customOptionCount?: number;
}

const NOTE_KEYS = [
  'painNotes',
  'positives',
  'concerns',
  'activityNotes',
  'fallNotes',
  'difficulties',
  'completionNotes',
  'doseNotes',
] as const;

const ARCHIVED_COUNT = 1;

function repeatText(text: string, count: number): string {
  return Array(count).fill(text).join(' ').trim();
}

function repeatAllTexts(texts: SampleTexts, count: number): SampleTexts {
  const repeated: SampleTexts = JSON.parse(JSON.stringify(texts), (_key, value: unknown) =>
    typeof value === 'string' ? repeatText(value, count) : value,
  );
  return { ...repeated, openQuestions: Array(15).fill(repeated.openQuestions).flat() };
}

/** Returns `count` items by cycling through `items`. Each copy gets a suffix: "Heel raises 2". */
function extendList<Item>(
  items: Item[],
  count: number,
  addSuffix: (item: Item, suffix: string) => Item,
): Item[] {
  const extended = [...items];
  for (let copyNumber = 2; extended.length < count; copyNumber += 1) {
    extended.push(...items.map((item) => addSuffix(item, ` ${copyNumber}`)));
  }
  return extended.slice(0, count);
}

function addNameSuffix<Item extends { name: string }>(item: Item, suffix: string): Item {
  return { ...item, name: item.name + suffix };
}

export function buildSampleTexts({
  language,
  textRepeatCount,
  noteRepeatCount = 1,
  exerciseCount = 2,
  medicineCount = 2,
  customOptionCount = 1,
}: TextOptions): SampleTexts {
  const baseTexts = SAMPLE_TEXTS[language];
  const extendLabels = (labels: string[]): string[] =>
    extendList(labels, customOptionCount, (label, suffix) => label + suffix);
  const texts: SampleTexts = {
    ...baseTexts,
    exercises: extendList(baseTexts.exercises, exerciseCount + ARCHIVED_COUNT, addNameSuffix),
    medicines: extendList(baseTexts.medicines, medicineCount + ARCHIVED_COUNT, addNameSuffix),
    customOptions: {
      sensations: extendLabels(baseTexts.customOptions.sensations),
      contexts: extendLabels(baseTexts.customOptions.contexts),
      factors: extendLabels(baseTexts.customOptions.factors),
    },
  };
  for (const key of NOTE_KEYS) {
    texts[key] = texts[key].map((note) => repeatText(note, noteRepeatCount));
  }
  return textRepeatCount ? repeatAllTexts(texts, textRepeatCount) : texts;
}
