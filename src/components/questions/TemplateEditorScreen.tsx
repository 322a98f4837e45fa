import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { sanitizeText } from '@/lib/forms/text';
import {
  TEMPLATE_FORM_SCHEMAS,
  type TemplateForm,
  validateQuestionText,
} from '@/lib/questions/questionForm';
import { addOpenQuestionOnce, createOpenQuestion } from '@/lib/questions/questions';
import {
  deleteTemplate,
  isFavouriteText,
  listStoredTemplates,
  saveUniqueTemplate,
} from '@/lib/questions/templates';
import type { SqlReader } from '@/services/database';
import { showToast } from '@/stores/toastStore';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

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
  const { clock, createId } = useServices();
  const id = useRecordId(recordId);
  const isNew = recordId === null;
  const editor = useEditor(source, {
    validate: ({ text }) => ({ text: validateQuestionText(t, text) }),
    async write(transaction, values, current) {
      const text = sanitizeText(values.text);
      // The new text can be that of another favourite, which then keeps its star.
      const favourite =
        current.favourite || isFavouriteText(await listStoredTemplates(transaction), text);
      await saveUniqueTemplate(transaction, { id, text, favourite });
      if (isNew) {
        await addOpenQuestionOnce(
          transaction,
          createOpenQuestion(createId(), text, clock.getNow()),
        );
      }
    },
    onSaved: isNew ? () => showToast({ message: t('templates.created') }) : undefined,
  });

  return (
    <EditorScreen editor={editor} title={t(isNew ? 'templates.create' : 'templates.editTitle')}>
      <Surface>
        <FormTextInput
          control={editor.form.control}
          name="text"
          multiline
          autoFocus={isNew}
          label={t('questions.text')}
        />
        {isNew && (
          <ThemedText variant="secondary" color="textMuted">
            {t('templates.createHint')}
          </ThemedText>
        )}
      </Surface>
      {!isNew && (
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
