import { sanitizeText } from '../forms/text';
import type { SearchableOption } from './optionCatalog';
import { normalizeSearchText } from './searchText';

/** One word of a search, and the options whose labels contain it. */
export interface SearchTerm {
  word: string;
  options: SearchableOption[];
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
