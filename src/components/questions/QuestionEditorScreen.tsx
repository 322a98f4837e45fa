import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import {
  createQuestionForm,
  parseQuestionForm,
  QUESTION_FORM_SCHEMAS,
  type QuestionForm,
  validateQuestionForm,
} from '@/lib/questions/questionForm';
import {
  deleteQuestion,
  getQuestion,
  type Question,
  saveQuestion,
} from '@/lib/questions/questions';
import { saveFavouriteText } from '@/lib/questions/templates';
import type { SqlReader } from '@/services/database';
import { useIsPro } from '@/stores/settingsStore';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';

interface QuestionEditorData extends EditorData<QuestionForm> {
  question: Question | null;
}

async function readQuestionEditor(
  reader: SqlReader,
  { id }: EditorParams,
): Promise<QuestionEditorData | null> {
  const question = id ? await getQuestion(reader, id) : null;
  if (id && !question) return null;
  return { recordId: question?.id ?? null, savedValues: createQuestionForm(question), question };
}

function QuestionEditor({ source }: { source: EditorSource<QuestionEditorData> }): ReactNode {
  const { recordId, question } = source.data;
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const isPro = useIsPro();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: (values) => validateQuestionForm(t, values),
    async write(transaction, values, current) {
      const parsed = parseQuestionForm(values, {
        id,
        now: clock.getNow(),
        savedQuestion: current.question,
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

export function QuestionEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();

  return (
    <EditorLoader
      type="question"
      schemas={QUESTION_FORM_SCHEMAS}
      params={params}
      read={(reader) => readQuestionEditor(reader, params)}
    >
      {(source) => <QuestionEditor source={source} />}
    </EditorLoader>
  );
}
