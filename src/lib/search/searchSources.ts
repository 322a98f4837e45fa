import { EXAMPLE_TEXTS } from '@content/questionExamples';
import type { Language } from '@content/strings';
import type { TFunction } from 'i18next';

import type { SqlReader, SqlValue } from '@/services/database';

import { describeBodyAreas } from '../pain/bodyAreaLabels';
import { listDetailLabels } from '../pain/describePainEntry';
import { painEntryTable } from '../pain/painEntries';
import type { PainOption } from '../pain/painOptions';
import {
  ALL_PROVIDERS,
  describeProvider,
  listProviders,
  type Provider,
} from '../providers/providers';
import { joinDetails } from '../text/joinDetails';
import type { LocalDate, Timestamp } from '../time/timestamp';
import type { SearchableOption } from './optionCatalog';

export interface SearchHit {
  /** The record's id, or its date for a summary. */
  id: string;
  name: string | null;
  time: Timestamp | LocalDate | null;
  /** Shown whether or not they match. */
  details: string[];
  /** Shown only when they match. */
  texts: string[];
  score?: number;
}

export interface HitLabels {
  t: TFunction;
  language: Language;
  options: PainOption[];
}

interface HitQuery extends HitLabels {
  reader: SqlReader;
  table: string;
  /** The SQL that follows the table's name. */
  clauses: string;
  parameters: SqlValue[];
}

export interface SearchSource {
  table: string;
  order: string;
  optionKinds?: SearchableOption['kind'][];
  listHits: (query: HitQuery) => Promise<SearchHit[]>;
}

/** `columns` selects a hit's `id`, its `name` and `time`, and its other fields as JSON `texts`. */
async function selectHits<Extra>(
  { reader, table, clauses, parameters }: HitQuery,
  columns: string,
): Promise<(SearchHit & Extra)[]> {
  const rows = await reader.getAllAsync<
    Pick<SearchHit, 'id' | 'name' | 'time'> & Extra & { texts: string }
  >(`SELECT ${columns} FROM ${table} ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, details: [], texts: JSON.parse(row.texts).filter(Boolean) }));
}

function defineTextSource(table: string, order: string, columns: string): SearchSource {
  return { table, order, listHits: (query) => selectHits(query, columns) };
}

async function listPainHits({
  reader,
  clauses,
  parameters,
  t,
  options,
}: HitQuery): Promise<SearchHit[]> {
  const entries = await painEntryTable.list(reader, clauses, parameters);
  return entries.map((entry) => {
    const labels = [describeBodyAreas(t, entry.bodyAreas), ...listDetailLabels(options, entry)];
    const labelLine = joinDetails(t, labels);
    const details = [labelLine, entry.note ?? ''].filter(Boolean);
    return {
      id: entry.id,
      name: null,
      time: entry.occurredAt,
      details,
      texts: [],
      score: entry.intensity,
    };
  });
}

async function listSummaryHits(query: HitQuery): Promise<SearchHit[]> {
  const hits = await selectHits<{ count: number | null; note: string | null }>(
    query,
    `date AS id, NULL AS name, date AS time, nullif(falls, 0) AS count, fall_note AS note,
      json_array(positives, concerns, activity_notes, difficulties) AS texts`,
  );
  return hits.map(({ count, note, ...hit }) => {
    const falls = count !== null && query.t('units.falls', { count });
    return { ...hit, details: [joinDetails(query.t, [falls, note])].filter(Boolean) };
  });
}

async function listTemplateHits(query: HitQuery): Promise<SearchHit[]> {
  const hits = await selectHits<object>(
    query,
    'id, text AS name, NULL AS time, json_array() AS texts',
  );
  return hits.map((hit) => ({
    ...hit,
    name: EXAMPLE_TEXTS.get(hit.id)?.[query.language] ?? hit.name,
  }));
}

async function listProviderHits(query: HitQuery): Promise<SearchHit[]> {
  const hits = await selectHits<Pick<Provider, 'parentId' | 'role'>>(
    query,
    'id, name, NULL AS time, json_array(note) AS texts, parent_id AS parentId, role',
  );
  const providers = await listProviders(query.reader);
  return hits.map(({ parentId, role, ...hit }) => ({
    ...hit,
    details: [describeProvider(query.t, providers, { parentId, role })].filter(Boolean),
  }));
}

/** In the order in which their groups are shown. */
export const SEARCH_SOURCES = {
  pain: {
    table: painEntryTable.name,
    order: 'local_date DESC, unixepoch(occurred_at) DESC',
    optionKinds: ['body_areas', 'sensations', 'contexts', 'factors'],
    listHits: listPainHits,
  },
  summary: {
    table: 'day_summaries',
    order: 'date DESC',
    optionKinds: ['falls'],
    listHits: listSummaryHits,
  },
  exercise: defineTextSource(
    'exercises',
    'rowid DESC',
    `id, name, NULL AS time,
      json_array(instructions, repetitions, sets, precautions, taught_by_text) AS texts`,
  ),
  completion: defineTextSource(
    'exercise_completions',
    'local_date DESC, unixepoch(completed_at) DESC',
    `id, (SELECT name FROM exercises WHERE id = exercise_id) AS name, completed_at AS time,
      json_array(note) AS texts`,
  ),
  medicine: defineTextSource(
    'medicines',
    'rowid DESC',
    'id, name, NULL AS time, json_array(amount, note) AS texts',
  ),
  dose: defineTextSource(
    'medicine_doses',
    'local_date DESC, unixepoch(taken_at) DESC',
    `id, (SELECT name FROM medicines WHERE id = medicine_id) AS name, taken_at AS time,
      json_array(note) AS texts`,
  ),
  question: defineTextSource(
    'questions',
    'rowid DESC',
    'id, text AS name, NULL AS time, json_array(answer_note) AS texts',
  ),
  template: {
    table: 'question_templates',
    order: 'rowid DESC',
    optionKinds: ['example'],
    listHits: listTemplateHits,
  },
  provider: {
    table: ALL_PROVIDERS,
    order: 'unixepoch(created_at) DESC',
    listHits: listProviderHits,
  },
} satisfies Record<string, SearchSource>;

export type SearchType = keyof typeof SEARCH_SOURCES;
