import type { TFunction } from 'i18next';

import type { SqlReader } from '@/services/database';

import { describeBodyAreas } from '../pain/bodyAreaLabels';
import { listDetailLabels } from '../pain/describePainEntry';
import { painEntryTable } from '../pain/painEntries';
import type { PainOption } from '../pain/painOptions';
import { ALL_PROVIDERS } from '../providers/providers';
import type { LocalDate, Timestamp } from '../time/timestamp';
import { buildSearchCondition } from './searchConditions';
import type { SearchTerm } from './searchTerms';

/** Each query selects a hit's `id`, its `name` or `time`, and its other fields as JSON `texts`. */
const TEXT_QUERIES = {
  summary: {
    select: `date AS id, NULL AS name, date AS time,
      json_array(positives, concerns, activity_notes, fall_note, difficulties) AS texts
      FROM day_summaries`,
    order: 'date DESC',
  },
  exercise: {
    select: `id, name, NULL AS time,
      json_array(instructions, repetitions, sets, precautions, taught_by_text) AS texts
      FROM exercises`,
    order: 'rowid DESC',
  },
  completion: {
    select: `id, (SELECT name FROM exercises WHERE id = exercise_id) AS name, completed_at AS time,
      json_array(note) AS texts
      FROM exercise_completions`,
    order: 'local_date DESC, unixepoch(completed_at) DESC',
  },
  medicine: {
    select: 'id, name, NULL AS time, json_array(amount, note) AS texts FROM medicines',
    order: 'rowid DESC',
  },
  dose: {
    select: `id, (SELECT name FROM medicines WHERE id = medicine_id) AS name, taken_at AS time,
      json_array(note) AS texts
      FROM medicine_doses`,
    order: 'local_date DESC, unixepoch(taken_at) DESC',
  },
  question: {
    select: 'id, text AS name, NULL AS time, json_array(answer_note) AS texts FROM questions',
    order: 'rowid DESC',
  },
  template: {
    select: 'id, text AS name, NULL AS time, json_array() AS texts FROM question_templates',
    order: 'rowid DESC',
  },
  provider: {
    select: `id, name, NULL AS time, json_array(role, note) AS texts FROM ${ALL_PROVIDERS}`,
    order: 'unixepoch(created_at) DESC',
  },
};

export type SearchType = 'pain' | keyof typeof TEXT_QUERIES;
const SEARCH_TYPES = ['pain', ...Object.keys(TEXT_QUERIES)] as SearchType[];

export interface SearchHit {
  /** The record's id, or its date for a summary. */
  id: string;
  name: string | null;
  time: Timestamp | LocalDate | null;
  texts: string[];
  score?: number;
}

export interface SearchGroup {
  type: SearchType;
  hits: SearchHit[];
  hasMore: boolean;
}

export interface SearchRequest {
  t: TFunction;
  options: PainOption[];
  terms: SearchTerm[];
  /** Returns how many hits of `type` to load. */
  getLimit: (type: SearchType) => number;
}

async function findPainHits(
  reader: SqlReader,
  { t, options, terms }: SearchRequest,
  limit: number,
): Promise<SearchHit[]> {
  const { sql, parameters } = buildSearchCondition(terms);
  const entries = await painEntryTable.list(
    reader,
    `WHERE ${sql} ORDER BY local_date DESC, unixepoch(occurred_at) DESC LIMIT ?`,
    [...parameters, limit],
  );
  return entries.map((entry) => {
    const labels = [describeBodyAreas(t, entry.bodyAreas), ...listDetailLabels(options, entry)];
    const details = labels.filter(Boolean).join(t('common.detailSeparator'));
    const texts = [details, entry.note ?? ''].filter(Boolean);
    return { id: entry.id, name: null, time: entry.occurredAt, texts, score: entry.intensity };
  });
}

async function findTextHits(
  reader: SqlReader,
  { select, order }: (typeof TEXT_QUERIES)['summary'],
  terms: SearchTerm[],
  limit: number,
): Promise<SearchHit[]> {
  // Only pain entries have option columns.
  const { sql, parameters } = buildSearchCondition(terms.map((term) => ({ ...term, options: [] })));
  const rows = await reader.getAllAsync<Omit<SearchHit, 'texts'> & { texts: string }>(
    `SELECT ${select} WHERE ${sql} ORDER BY ${order} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => ({ ...row, texts: JSON.parse(row.texts).filter(Boolean) }));
}

/** Returns the groups that have hits, each newest first. */
export async function searchRecords(
  reader: SqlReader,
  request: SearchRequest,
): Promise<SearchGroup[]> {
  if (request.terms.length === 0) return [];

  const groups = await Promise.all(
    SEARCH_TYPES.map(async (type) => {
      const limit = request.getLimit(type);
      // One extra row tells whether there are more.
      const hits = await (type === 'pain'
        ? findPainHits(reader, request, limit + 1)
        : findTextHits(reader, TEXT_QUERIES[type], request.terms, limit + 1));
      return { type, hits: hits.slice(0, limit), hasMore: hits.length > limit };
    }),
  );
  return groups.filter(({ hits }) => hits.length > 0);
}
