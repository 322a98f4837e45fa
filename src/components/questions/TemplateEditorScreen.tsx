import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { sanitizeText } from '@/lib/forms/text';
import {
  TEMPLATE_FORM_SCHEMAS,
  type TemplateForm,
  validateQuestionText,
} from '@/lib/questions/questionForm';
import { deleteTemplate, listStoredTemplates, saveTemplate } from '@/lib/questions/templates';
import type { SqlReader } from '@/services/database';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';

interface TemplateEditorData extends EditorData<TemplateForm> {
  favourite: boolean;
}

async function readTemplateEditor(
  reader: SqlReader,
  { id }: EditorParams,
): Promise<TemplateEditorData | null> {
  if (!id) return { recordId: null, savedValues: { text: '' }, favourite: true };
  const templates = await listStoredTemplates(reader);
  const template = templates.find((stored) => stored.id === id && stored.source === 'user');
  if (!template) return null;
  return { recordId: id, savedValues: { text: template.text }, favourite: template.favourite };
}

function TemplateEditor({ source }: { source: EditorSource<TemplateEditorData> }): ReactNode {
  const { recordId } = source.data;
  const { t } = useTranslation();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: ({ text }) => ({ text: validateQuestionText(t, text) }),
    write: (transaction, { text }, { favourite }) =>
      saveTemplate(transaction, { id, text: sanitizeText(text), source: 'user', favourite }),
  });

  return (
    <EditorScreen editor={editor} title={t('templates.editTitle')}>
      <Surface>
        <FormTextInput
          control={editor.form.control}
          name="text"
          multiline
          label={t('questions.text')}
        />
      </Surface>
      {recordId !== null && (
        <DeleteButton
          label={t('questions.delete')}
          title={t('questions.deleteTitle')}
          onConfirm={() => editor.deleteRecord((transaction) => deleteTemplate(transaction, id))}
        />
      )}
    </EditorScreen>
  );
}

export function TemplateEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();

  return (
    <EditorLoader
      type="template"
      schemas={TEMPLATE_FORM_SCHEMAS}
      params={params}
      read={(reader) => readTemplateEditor(reader, params)}
    >
      {(source) => <TemplateEditor source={source} />}
    </EditorLoader>
  );
}
