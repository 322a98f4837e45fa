import type { SearchTerm } from './searchTerms';

export interface SqlCondition {
  sql: string;
  parameters: string[];
}

function joinConditions(conditions: SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** `instr` gives no character a special meaning. */
function matchSubstrings(column: string, parameters: string[]): SqlCondition {
  return { sql: parameters.map(() => `instr(${column}, ?)`).join(' AND '), parameters };
}

/** Matches the rows that have, for every term, its word in their text or one of its options. */
export function buildSearchCondition(terms: SearchTerm[]): SqlCondition {
  const conditions = terms.map(({ word, options }) => {
    const optionMatches = options.map(({ column, codes }) =>
      matchSubstrings(
        column,
        codes.map((code) => `"${code}"`),
      ),
    );
    return joinConditions([matchSubstrings('search_text', [word]), ...optionMatches], 'OR');
  });
  return joinConditions(conditions, 'AND');
}
