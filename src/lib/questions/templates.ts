import { QUESTION_EXAMPLES, type QuestionTopic } from '@content/questionExamples';
import type { Language, Strings } from '@content/strings';

import type { SqlReader, Transaction } from '@/services/database';

import { upsertRows } from '../database/upsertRows';
import { buildSearchText } from '../search/searchText';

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

export async function listStoredTemplates(reader: SqlReader): Promise<QuestionTemplate[]> {
  const rows = await reader.getAllAsync<
    Omit<QuestionTemplate, 'favourite'> & { favourite: number }
  >('SELECT id, text, source, favourite FROM question_templates ORDER BY rowid', []);
  return rows.map((row) => ({ ...row, favourite: row.favourite === 1 }));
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

export function saveTemplate(transaction: Transaction, template: QuestionTemplate): Promise<void> {
  const { id, text, source, favourite } = template;
  const searchText = source === 'user' ? buildSearchText([text]) : '';
  return upsertRows(transaction, 'question_templates', [
    { id, text, source, favourite: Number(favourite), search_text: searchText },
  ]);
}

/** Makes `text` a favourite, reusing the user's template with the same text if there is one. */
export async function saveFavouriteText(
  transaction: Transaction,
  text: string,
  createId: () => string,
): Promise<void> {
  const existing = await transaction.getFirstAsync<{ id: string }>(
    "SELECT id FROM question_templates WHERE source = 'user' AND text = ?",
    [text],
  );
  const id = existing?.id ?? createId();
  await saveTemplate(transaction, { id, text, source: 'user', favourite: true });
}

export async function deleteTemplate(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM question_templates WHERE id = ?', [id]);
}
