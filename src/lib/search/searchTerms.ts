import type { SqlValue } from '@/services/database';

import { sanitizeText } from '../forms/text';
import type { SearchableOption } from './optionCatalog';
import { normalizeSearchText } from './searchText';

/** One word of a search, and the options whose labels contain it. */
export interface SearchTerm {
  word: string;
  options: SearchableOption[];
}

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export function parseSearchTerms(input: string, catalog: SearchableOption[]): SearchTerm[] {
  const words = normalizeSearchText(sanitizeText(input)).split(/\s+/).filter(Boolean);
  return [...new Set(words)].map((word) => ({
    word,
    options: catalog.filter((option) => option.searchText.includes(word)),
  }));
}

/** Returns the words, and the displayed labels of the options found through another spelling. */
export function listHighlightWords(terms: SearchTerm[]): string[] {
  return terms.flatMap(({ word, options }) => {
    const labels = options.map(({ label }) => normalizeSearchText(label));
    return [word, ...labels.filter((label) => !label.includes(word))];
  });
}

/** Matches the rows whose text contains every word. `instr` gives no character a special meaning. */
export function buildTextCondition(terms: SearchTerm[]): SqlCondition {
  return {
    sql: terms.map(() => 'instr(search_text, ?)').join(' AND '),
    parameters: terms.map(({ word }) => word),
  };
}

function buildOptionSql({ column, codes }: SearchableOption): string {
  return codes.map((code) => `instr(${column}, '"${code}"')`).join(' AND ');
}

/**
 * A word can match dozens of areas, so they are tested once per distinct list, not per entry.
 * `LIMIT -1` stops SQLite from moving the test into the subquery, which would undo that.
 */
function buildAreasSql(options: SearchableOption[]): string {
  return `body_areas IN (
    SELECT body_areas FROM (SELECT DISTINCT body_areas FROM pain_entries LIMIT -1)
    WHERE ${options.map(buildOptionSql).join(' OR ')}
  )`;
}

function buildPainTermSql({ options }: SearchTerm): string {
  const areaOptions = options.filter(({ column }) => column === 'body_areas');
  const alternatives = [
    'instr(search_text, ?)',
    ...options.filter(({ column }) => column !== 'body_areas').map(buildOptionSql),
    ...(areaOptions.length > 0 ? [buildAreasSql(areaOptions)] : []),
  ];
  return `(${alternatives.join(' OR ')})`;
}

/** Matches the pain entries in which every word is in the text or in the label of an option. */
export function buildPainCondition(terms: SearchTerm[]): SqlCondition {
  return {
    sql: terms.map(buildPainTermSql).join(' AND '),
    parameters: terms.map(({ word }) => word),
  };
}
