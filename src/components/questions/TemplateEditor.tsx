import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { sanitizeText } from '@/lib/forms/text';
import { validateQuestionText } from '@/lib/questions/questionForm';
import { deleteTemplate, type QuestionTemplate, saveTemplate } from '@/lib/questions/templates';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';

/** `template` is null for a new template, which starts as a favourite. */
export function TemplateEditor({ template }: { template: QuestionTemplate | null }): ReactNode {
  const { t } = useTranslation();
  const id = useRecordId(template?.id);
  const favourite = template?.favourite ?? true;
  const editor = useEditor({
    savedValues: { text: template?.text ?? '' },
    validate: ({ text }) => ({ text: validateQuestionText(t, text) }),
    write: (transaction, { text }) =>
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
      {template && (
        <DeleteButton
          label={t('questions.delete')}
          title={t('questions.deleteTitle')}
          onConfirm={() => editor.deleteRecord((transaction) => deleteTemplate(transaction, id))}
        />
      )}
    </EditorScreen>
  );
}
