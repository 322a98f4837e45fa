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

/** Matches the pain entries in which every word is in the text or in the label of an option. */
export function buildPainCondition(terms: SearchTerm[]): SqlCondition {
  const buildOptionSql = ({ column, codes }: SearchableOption): string =>
    codes.map((code) => `instr(${column}, '"${code}"')`).join(' AND ');
  // SQLite tests the terms in order, so the cheapest goes first.
  const sortedTerms = [...terms].sort((a, b) => a.options.length - b.options.length);

  return {
    sql: sortedTerms
      .map(({ options }) => ['instr(search_text, ?)', ...options.map(buildOptionSql)].join(' OR '))
      .map((sql) => `(${sql})`)
      .join(' AND '),
    parameters: sortedTerms.map(({ word }) => word),
  };
}
