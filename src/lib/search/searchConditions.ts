import type { SqlValue } from '@/services/database';

import type { SearchableOption } from './optionCatalog';
import type { SearchTerm } from './searchTerms';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function joinConditions(conditions: SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** `instr` gives no character a special meaning. Most rows have no text, and skip the call. */
function matchWord({ word }: SearchTerm): SqlCondition {
  return { sql: "(search_text != '' AND instr(search_text, ?))", parameters: [word] };
}

function matchOption({ column, codes }: SearchableOption): SqlCondition {
  const conditions = codes.map((code) => ({
    sql: `instr(${column}, ?)`,
    parameters: [`"${code}"`],
  }));
  return joinConditions(conditions, 'AND');
}

function isAreaOption(option: SearchableOption): boolean {
  return option.column === 'body_areas';
}

/** A word can match dozens of areas, so they are tested once per distinct list, not per entry. */
function matchAreas(options: SearchableOption[], areaLists: string[]): SqlCondition[] {
  const matchingLists = areaLists.filter((list) =>
    options.some(({ codes }) => codes.every((code) => list.includes(`"${code}"`))),
  );
  const sql = 'body_areas IN (SELECT value FROM json_each(?))';
  return matchingLists.length > 0 ? [{ sql, parameters: [JSON.stringify(matchingLists)] }] : [];
}

export function hasAreaOptions(terms: SearchTerm[]): boolean {
  return terms.some(({ options }) => options.some(isAreaOption));
}

/** Matches the rows whose text contains every word. */
export function buildTextCondition(terms: SearchTerm[]): SqlCondition {
  return joinConditions(terms.map(matchWord), 'AND');
}

/**
 * Matches the pain entries in which every word is in the text or in the label of an option.
 * `areaLists` holds the distinct values of the `body_areas` column.
 */
export function buildPainCondition(terms: SearchTerm[], areaLists: string[]): SqlCondition {
  const conditions = terms.map((term) => {
    const alternatives = [
      matchWord(term),
      ...term.options.filter((option) => !isAreaOption(option)).map(matchOption),
      ...matchAreas(term.options.filter(isAreaOption), areaLists),
    ];
    return joinConditions(alternatives, 'OR');
  });
  // SQLite tests the conditions in order, so the one with the fewest alternatives goes first.
  conditions.sort((a, b) => a.parameters.length - b.parameters.length);
  return joinConditions(conditions, 'AND');
}
