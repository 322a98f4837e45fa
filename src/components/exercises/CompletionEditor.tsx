import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import {
  createCompletionForm,
  parseCompletionForm,
  validateCompletionForm,
} from '@/lib/exercises/completionForm';
import {
  deleteCompletion,
  type ExerciseCompletion,
  saveCompletions,
} from '@/lib/exercises/completions';
import type { Exercise } from '@/lib/exercises/exercises';
import { showToast } from '@/stores/toastStore';

import { DateTimeField } from '../ui/form/DateTimeField';
import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { FormTextInput } from '../ui/form/FormTextInput';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

interface CompletionEditorProps {
  exercise: Exercise;
  /** Null for a new completion. */
  completion: ExerciseCompletion | null;
}

export function CompletionEditor({ exercise, completion }: CompletionEditorProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const id = useRecordId(completion?.id);
  const editor = useEditor({
    savedValues: createCompletionForm(completion, clock.getNow()),
    validate: (values) => validateCompletionForm(t, values, clock.getNow(), completion),
    write: (transaction, values) =>
      saveCompletions(transaction, [parseCompletionForm(values, { id, exerciseId: exercise.id })]),
    onSaved() {
      if (!completion) showToast({ message: t('completions.recorded') });
    },
  });
  const { control } = editor.form;

  return (
    <EditorScreen
      editor={editor}
      title={t('completions.editTitle')}
      saveLabel={completion ? undefined : t('completions.markDone')}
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
