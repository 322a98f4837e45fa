import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import {
  createQuestionForm,
  parseQuestionForm,
  validateQuestionForm,
} from '@/lib/questions/questionForm';
import { deleteQuestion, type Question, saveQuestion } from '@/lib/questions/questions';
import { saveFavouriteText } from '@/lib/questions/templates';
import { useIsPro } from '@/stores/settingsStore';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';

/** `question` is null for a new question. */
export function QuestionEditor({ question }: { question: Question | null }): ReactNode {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const isPro = useIsPro();
  const id = useRecordId(question?.id);
  const editor = useEditor({
    savedValues: createQuestionForm(question),
    validate: (values) => validateQuestionForm(t, values),
    async write(transaction, values) {
      const parsed = parseQuestionForm(values, {
        id,
        now: clock.getNow(),
        savedQuestion: question,
      });
      await saveQuestion(transaction, parsed);
      if (values.isFavourite) await saveFavouriteText(transaction, parsed.text, createId);
    },
  });
  const { control } = editor.form;

  return (
    <EditorScreen
      editor={editor}
      title={t(question ? 'questions.editTitle' : 'questions.newTitle')}
    >
      <Surface>
        <FormTextInput
          control={control}
          name="text"
          multiline
          autoFocus={!question}
          label={t('questions.text')}
        />
        {isPro && (
          <FormField control={control} name="isFavourite">
            {(field) => <SwitchRow {...field} title={t('templates.keep')} />}
          </FormField>
        )}
      </Surface>
      {question && (
        <>
          <Surface>
            <FormTextInput
              control={control}
              name="answerNote"
              multiline
              label={t('questions.answerNote')}
            />
            <FormField control={control} name="isAsked">
              {(field) => <SwitchRow {...field} title={t('questions.asked')} />}
            </FormField>
          </Surface>
          <DeleteButton
            label={t('questions.delete')}
            title={t('questions.deleteTitle')}
            onConfirm={() => editor.deleteRecord((transaction) => deleteQuestion(transaction, id))}
          />
        </>
      )}
    </EditorScreen>
  );
}
