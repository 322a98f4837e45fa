import { EXAMPLE_TEXTS } from '@content/questionExamples';

import { sanitizeText } from '../forms/text';
import { normalizeSearchText } from '../search/searchText';

function normalizeQuestionText(text: string): string {
  return normalizeSearchText(sanitizeText(text))
    .replace(/\s+/g, ' ')
    .replace(/[ ?.。]+$/, '');
}

const EXAMPLE_IDS_BY_TEXT = new Map(
  [...EXAMPLE_TEXTS].flatMap(([id, texts]) =>
    Object.values(texts).map((text) => [normalizeQuestionText(text), id] as const),
  ),
);

export function findExampleId(text: string): string | undefined {
  return EXAMPLE_IDS_BY_TEXT.get(normalizeQuestionText(text));
}

/** Equal for texts that differ only in case, width, spacing, end mark, or an example's language. */
export function getQuestionKey(text: string): string {
  const exampleId = findExampleId(text);
  return exampleId ? `example:${exampleId}` : `text:${normalizeQuestionText(text)}`;
}
