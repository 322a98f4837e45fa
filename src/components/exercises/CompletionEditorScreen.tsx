import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { useResumeTime } from '@/hooks/editor/useResumeTime';
import { useSavedToast } from '@/hooks/editor/useSavedToast';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import {
  COMPLETION_FORM_SCHEMAS,
  type CompletionForm,
  createCompletionForm,
  parseCompletionForm,
  validateCompletionForm,
} from '@/lib/exercises/completionForm';
import {
  buildCompletion,
  deleteCompletion,
  type ExerciseCompletion,
  getCompletion,
  saveCompletions,
} from '@/lib/exercises/completions';
import { type Exercise, getExercise } from '@/lib/exercises/exercises';
import { parseStartTime, type StartTimeParams } from '@/lib/time/recordTime';
import { getLocalDate } from '@/lib/time/timestamp';
import type { Clock } from '@/services/clock';
import type { SqlReader } from '@/services/database';

import { DateTimeField } from '../ui/form/DateTimeField';
import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

/** `parentId` is the exercise of a new completion. */
type CompletionParams = EditorParams & StartTimeParams & { parentId?: string };

interface CompletionEditorData extends EditorData<CompletionForm> {
  exercise: Exercise;
  completion: ExerciseCompletion | null;
  startsNow: boolean;
}

async function readCompletionEditor(
  reader: SqlReader,
  clock: Clock,
  params: CompletionParams,
): Promise<CompletionEditorData | null> {
  const completion = params.id ? await getCompletion(reader, params.id) : null;
  const exercise = await getExercise(reader, completion?.exerciseId ?? params.parentId ?? '');
  const startTime = parseStartTime(clock, params);
  if ((params.id && !completion) || !exercise || !startTime) return null;
  return {
    recordId: completion?.id ?? null,
    parentId: exercise.id,
    savedValues: createCompletionForm(completion, startTime),
    exercise,
    completion,
    startsNow: !completion && !params.date,
  };
}

function CompletionEditor({ source }: { source: EditorSource<CompletionEditorData> }): ReactNode {
  const { recordId, exercise, completion, startsNow } = source.data;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { appendDateUnlessToday } = useDateLabels();
  const showSavedToast = useSavedToast();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
    validate: (values) => validateCompletionForm(t, values, clock.getNow(), completion),
    write: (transaction, values) =>
      saveCompletions(transaction, [
        parseCompletionForm(
          values,
          completion ?? buildCompletion(exercise, id, values.completedAt),
        ),
      ]),
    onSaved: ({ completedAt }) =>
      showSavedToast(
        t(completion ? 'editor.saved' : 'completions.recorded'),
        getLocalDate(completedAt),
      ),
  });
  useResumeTime(editor, 'completedAt', startsNow);
  const { control } = editor.form;
  const date = getLocalDate(useWatch({ control, name: 'completedAt' }));

  return (
    <EditorScreen
      editor={editor}
      title={t('completions.editTitle')}
      saveLabel={appendDateUnlessToday(
        t(completion ? 'common.save' : 'completions.markDone'),
        date,
      )}
    >
      <ThemedText variant="title">{exercise.name}</ThemedText>
      <FormField control={control} name="completedAt">
        {(field) => <DateTimeField {...field} />}
      </FormField>
      <Surface>
        <FormTextInput control={control} name="note" multiline label={t('common.note')} />
      </Surface>
      {completion && (
        <DeleteButton
          label={t('completions.delete')}
          title={t('completions.deleteTitle')}
          onConfirm={() => editor.deleteRecord((transaction) => deleteCompletion(transaction, id))}
        />
      )}
    </EditorScreen>
  );
}

export function CompletionEditorScreen(): ReactNode {
  const params = useLocalSearchParams<CompletionParams>();
  const { clock } = useServices();

  return (
    <EditorLoader
      type="completion"
      schemas={COMPLETION_FORM_SCHEMAS}
      params={params}
      read={(reader) => readCompletionEditor(reader, clock, params)}
    >
      {(source) => <CompletionEditor source={source} />}
    </EditorLoader>
  );
}
