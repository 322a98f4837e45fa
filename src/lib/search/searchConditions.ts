import type { SearchableOption } from './optionCatalog';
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
function matchSubstring(column: string, text: string): SqlCondition {
  return { sql: `instr(${column}, ?)`, parameters: [text] };
}

function matchOption({ kind, codes }: SearchableOption): SqlCondition {
  if (kind === 'falls') return { sql: '(falls > 0 OR fall_note IS NOT NULL)', parameters: [] };
  if (kind === 'example') return { sql: '(id = ? AND favourite)', parameters: codes };
  return joinConditions(
    codes.map((code) => matchSubstring(kind, `"${code}"`)),
    'AND',
  );
}

/** Whether `option` is a pair of sides, one of which `options` already accepts alone. */
function isRedundantPair(option: SearchableOption, options: SearchableOption[]): boolean {
  return (
    option.codes.length === 2 &&
    options.some(
      ({ codes }) => codes.length === 1 && codes.every((code) => option.codes.includes(code)),
    )
  );
}

/** Matches the rows that match every term. `optionKinds` are the kinds that the table stores. */
export function buildSearchCondition(
  terms: SearchTerm[],
  optionKinds: SearchableOption['kind'][],
): SqlCondition {
  const conditions = terms.map(({ spellingsByWord, options }) => {
    const wordMatches = spellingsByWord.map((spellings) =>
      joinConditions(
        spellings.map((spelling) => matchSubstring('search_text', spelling)),
        'OR',
      ),
    );
    const optionMatches = options
      .filter((option) => optionKinds.includes(option.kind) && !isRedundantPair(option, options))
      .map(matchOption);
    return joinConditions([joinConditions(wordMatches, 'AND'), ...optionMatches], 'OR');
  });
  return joinConditions(conditions, 'AND');
}
