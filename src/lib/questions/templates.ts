import { QUESTION_EXAMPLES, type QuestionTopic } from '@content/questionExamples';
import type { Language, Strings } from '@content/strings';

import type { SqlReader, Transaction } from '@/services/database';

import { defineBooleanColumn, defineTable } from '../database/defineTable';
import { findExampleId, getQuestionKey } from './questionKey';

/** A built-in example has a row only once it has been made a favourite. Its id is its key. */
export interface QuestionTemplate {
  id: string;
  text: string;
  source: 'builtin' | 'user';
  favourite: boolean;
}

export interface TemplateSection {
  name: keyof Strings['templates']['sections'];
  templates: QuestionTemplate[];
}

const templateTable = defineTable<QuestionTemplate>({
  name: 'question_templates',
  columns: {
    id: 'id',
    text: 'text',
    source: 'source',
    favourite: defineBooleanColumn('favourite'),
  },
  getSearchTexts: ({ source, text }) => (source === 'user' ? [text] : []),
});

export const saveTemplate = templateTable.save;
export const deleteTemplate = templateTable.delete;

export function listStoredTemplates(reader: SqlReader): Promise<QuestionTemplate[]> {
  return templateTable.list(reader, 'ORDER BY rowid');
}

/** A stored diary can hold several rows for one question. */
function findRows(stored: QuestionTemplate[], text: string): QuestionTemplate[] {
  const key = getQuestionKey(text);
  const exampleId = findExampleId(text);
  return stored.filter((row) => row.id === exampleId || getQuestionKey(row.text) === key);
}

export function isFavouriteText(stored: QuestionTemplate[], text: string): boolean {
  return findRows(stored, text).some(({ favourite }) => favourite);
}

/**
 * Returns the favourites, the user's other templates and each topic, with every question once.
 * Empty sections are omitted. `pinnedStates` keeps an id in, or out of, the favourites section
 * whatever its star.
 */
export function groupTemplates(
  stored: QuestionTemplate[],
  language: Language,
  pinnedStates: Record<string, boolean>,
): TemplateSection[] {
  const userTemplates = stored
    .filter((row) => row.source === 'user' && !findExampleId(row.text))
    .filter((row) => findRows(stored, row.text)[0] === row)
    .map((row) => ({ ...row, favourite: isFavouriteText(stored, row.text) }));
  const topics = Object.entries(QUESTION_EXAMPLES).map(([name, examples]) => ({
    name: name as QuestionTopic,
    templates: Object.entries(examples).map(([id, { [language]: text }]): QuestionTemplate => ({
      id,
      text,
      source: 'builtin',
      favourite: isFavouriteText(stored, text),
    })),
  }));
  const sections: TemplateSection[] = [{ name: 'saved', templates: userTemplates }, ...topics];
  const isAtTop = ({ id, favourite }: QuestionTemplate): boolean => pinnedStates[id] ?? favourite;

  return [
    {
      name: 'favourites' as const,
      templates: sections.flatMap(({ templates }) => templates).filter(isAtTop),
    },
    ...sections.map(({ name, templates }) => ({
      name,
      templates: templates.filter((template) => !isAtTop(template)),
    })),
  ].filter(({ templates }) => templates.length > 0);
}

/** Stores `template` as the only row of its question. An example's text is stored as that example. */
export async function saveUniqueTemplate(
  transaction: Transaction,
  template: Omit<QuestionTemplate, 'source'>,
): Promise<void> {
  const exampleId = findExampleId(template.text);
  const id = exampleId ?? template.id;
  const duplicates = findRows(await listStoredTemplates(transaction), template.text);
  const staleIds = [template, ...duplicates].map((row) => row.id).filter((rowId) => rowId !== id);
  for (const staleId of staleIds) await deleteTemplate(transaction, staleId);
  await saveTemplate(transaction, { ...template, id, source: exampleId ? 'builtin' : 'user' });
}

/** Stars or unstars the question `text`. `createId` is called when it has no row yet. */
export async function setFavouriteText(
  transaction: Transaction,
  text: string,
  favourite: boolean,
  createId: () => string,
): Promise<void> {
  const stored = await listStoredTemplates(transaction);
  if (isFavouriteText(stored, text) === favourite) return;
  const [row = { id: createId(), text }] = findRows(stored, text);
  await saveUniqueTemplate(transaction, { ...row, favourite });
}
