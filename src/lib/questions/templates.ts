import { QUESTION_EXAMPLES, type QuestionTopic } from '@content/questionExamples';
import type { Language, Strings } from '@content/strings';

import type { SqlReader, Transaction } from '@/services/database';

import { defineBooleanColumn, defineTable } from '../database/defineTable';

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

/** Returns the favourites, the user's own templates and each topic. Empty sections are omitted. */
export function groupTemplates(stored: QuestionTemplate[], language: Language): TemplateSection[] {
  const topics = Object.entries(QUESTION_EXAMPLES).map(([name, examples]) => ({
    name: name as QuestionTopic,
    templates: Object.entries(examples).map(([id, texts]): QuestionTemplate => {
      const favourite = stored.some((template) => template.id === id && template.favourite);
      return { id, text: texts[language], source: 'builtin', favourite };
    }),
  }));
  const userTemplates = stored.filter(({ source }) => source === 'user');
  const allTemplates = [...userTemplates, ...topics.flatMap(({ templates }) => templates)];

  const sections: TemplateSection[] = [
    { name: 'favourites', templates: allTemplates.filter(({ favourite }) => favourite) },
    { name: 'saved', templates: userTemplates.filter(({ favourite }) => !favourite) },
    ...topics,
  ];
  return sections.filter(({ templates }) => templates.length > 0);
}

/** Makes `text` a favourite, reusing the user's template with the same text if there is one. */
export async function saveFavouriteText(
  transaction: Transaction,
  text: string,
  createId: () => string,
): Promise<void> {
  const existing = await templateTable.getFirst(transaction, "WHERE source = 'user' AND text = ?", [
    text,
  ]);
  const id = existing?.id ?? createId();
  await saveTemplate(transaction, { id, text, source: 'user', favourite: true });
}
