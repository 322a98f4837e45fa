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
import {
  isFavouriteText,
  listStoredTemplates,
  type QuestionTemplate,
  setFavouriteText,
} from '@/lib/questions/templates';
import type { SqlReader } from '@/services/database';
import { useIsPro } from '@/stores/settingsStore';

import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';
import { QuestionTextFields } from './QuestionTextFields';

interface QuestionEditorData extends EditorData<QuestionForm> {
  question: Question | null;
  templates: QuestionTemplate[];
}

async function readQuestionEditor(
  reader: SqlReader,
  { id }: EditorParams,
): Promise<QuestionEditorData | null> {
  const question = id ? await getQuestion(reader, id) : null;
  if (id && !question) return null;
  const templates = await listStoredTemplates(reader);
  const isFavourite = question !== null && isFavouriteText(templates, question.text);
  const savedValues = createQuestionForm(question, isFavourite);
  return { recordId: question?.id ?? null, savedValues, question, templates };
}

function QuestionEditor({ source }: { source: EditorSource<QuestionEditorData> }): ReactNode {
  const { recordId, question, templates } = source.data;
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
      if (isPro) await setFavouriteText(transaction, parsed.text, values.isFavourite, createId);
    },
  });
  const { control } = editor.form;

  return (
    <EditorScreen
      editor={editor}
      title={t(question ? 'questions.editTitle' : 'questions.newTitle')}
    >
      <QuestionTextFields form={editor.form} templates={templates} autoFocus={!question} />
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
              {(field) => <SwitchRow {...field} title={t('questions.isAsked')} />}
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
