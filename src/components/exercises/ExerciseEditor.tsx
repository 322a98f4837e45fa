import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { usePhotoPicking } from '@/hooks/photos/usePhotoPicking';
import type { Draft } from '@/lib/database/drafts';
import {
  createExerciseForm,
  type ExerciseForm,
  parseExerciseForm,
  validateExerciseForm,
} from '@/lib/exercises/exerciseForm';
import { savePhotoPaths } from '@/lib/exercises/exercisePhotos';
import { deleteExercise, type Exercise, saveExercise } from '@/lib/exercises/exercises';
import { deleteUnreferencedPhotos } from '@/lib/exercises/photoFiles';

import { PhotosField } from '../photos/PhotosField';
import { DialogButton } from '../ui/dialog/DialogButton';
import { DeleteButton } from '../ui/form/DeleteButton';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';
import { ExerciseTextFields } from './ExerciseTextFields';

export interface ExerciseEditorProps {
  /** Null for a new exercise. */
  exercise: Exercise | null;
  photoPaths: string[];
  completionCount: number;
  draft: Draft<ExerciseForm>;
}

export function ExerciseEditor(props: ExerciseEditorProps): ReactNode {
  const { exercise, photoPaths, completionCount, draft } = props;
  const { t } = useTranslation();
  const services = useServices();
  const id = useRecordId(exercise?.id);
  const editor = useEditor({
    savedValues: createExerciseForm(exercise, photoPaths),
    draft,
    validate: (values) => validateExerciseForm(t, values),
    async write(transaction, values) {
      const now = services.clock.getNow();
      const metadata = { id, createdAt: exercise?.createdAt ?? now, updatedAt: now };
      const parsed = parseExerciseForm(values, metadata);
      await saveExercise(transaction, parsed);
      await savePhotoPaths(transaction, parsed, values.photoPaths, services.createId);
    },
  });
  const picking = usePhotoPicking(editor);
  const { form } = editor;

  // However the editor closes, files that it dropped are deleted. The next launch retries a failure.
  useEffect(() => () => void deleteUnreferencedPhotos(services).catch(() => undefined), [services]);

  function archiveExercise(): void {
    form.setValue('archived', true, { shouldDirty: true });
    void editor.saveRecord();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(exercise ? 'exercises.editTitle' : 'exercises.newTitle')}
      hasPendingChange={picking.isPicking}
    >
      <ExerciseTextFields form={form} />
      <FormField control={form.control} name="photoPaths">
        {(field) => <PhotosField {...field} picking={picking} />}
      </FormField>
      <Surface isList>
        <FormField control={form.control} name="archived">
          {(field) => (
            <SwitchRow
              {...field}
              title={t('exercises.archive')}
              subtitle={t('exercises.archiveHint')}
            />
          )}
        </FormField>
      </Surface>
      {exercise && !picking.isPicking && (
        <DeleteButton
          label={t('exercises.delete')}
          title={t('exercises.deleteTitle')}
          message={t('exercises.deleteMessage', {
            photos: t('exercises.photoCount', { count: photoPaths.length }),
            completions: t('exercises.completionCount', { count: completionCount }),
          })}
          onConfirm={() => editor.deleteRecord((transaction) => deleteExercise(transaction, id))}
        >
          <DialogButton
            variant="outlined"
            label={t('exercises.archive')}
            onPress={archiveExercise}
          />
        </DeleteButton>
      )}
    </EditorScreen>
  );
}
