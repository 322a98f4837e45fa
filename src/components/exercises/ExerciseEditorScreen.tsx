import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import type { EditorData, EditorParams, EditorSource } from '@/hooks/editor/editorSource';
import { useEditor } from '@/hooks/editor/useEditor';
import { useRecordId } from '@/hooks/editor/useRecordId';
import { usePhotoPicking } from '@/hooks/photos/usePhotoPicking';
import { countCompletions } from '@/lib/exercises/completions';
import {
  createExerciseForm,
  EXERCISE_FORM_SCHEMAS,
  type ExerciseForm,
  parseExerciseForm,
  validateExerciseForm,
} from '@/lib/exercises/exerciseForm';
import { listPhotoPaths, savePhotoPaths } from '@/lib/exercises/exercisePhotos';
import {
  deleteExercise,
  type Exercise,
  getExercise,
  saveExercise,
} from '@/lib/exercises/exercises';
import { deleteUnreferencedPhotos } from '@/lib/exercises/photoFiles';
import type { SqlReader } from '@/services/database';

import { ArchiveFields } from '../logs/ArchiveFields';
import { PhotosField } from '../photos/PhotosField';
import { EditorLoader } from '../ui/form/EditorLoader';
import { EditorScreen } from '../ui/form/EditorScreen';
import { FormField } from '../ui/form/FormField';
import { ExerciseFields } from './ExerciseFields';

interface ExerciseEditorData extends EditorData<ExerciseForm> {
  exercise: Exercise | null;
  completionCount: number;
}

async function readExerciseEditor(
  reader: SqlReader,
  { id }: EditorParams,
): Promise<ExerciseEditorData | null> {
  const exercise = id ? await getExercise(reader, id) : null;
  if (id && !exercise) return null;
  return {
    recordId: exercise?.id ?? null,
    savedValues: createExerciseForm(exercise, id ? await listPhotoPaths(reader, id) : []),
    exercise,
    completionCount: id ? await countCompletions(reader, id) : 0,
  };
}

/** Returns undefined when both counts are 0. */
function describeDeletion(
  t: TFunction,
  photoCount: number,
  completionCount: number,
): string | undefined {
  const count = photoCount + completionCount;
  if (count === 0) return undefined;
  const records = [
    photoCount > 0 && t('exercises.photoCount', { count: photoCount }),
    completionCount > 0 && t('exercises.completionCount', { count: completionCount }),
  ]
    .filter(Boolean)
    .join(t('exercises.deleteSeparator'));
  return t('exercises.deleteMessage', { count, records });
}

function ExerciseEditor({ source }: { source: EditorSource<ExerciseEditorData> }): ReactNode {
  const { recordId, savedValues, exercise, completionCount } = source.data;
  const { t } = useTranslation();
  const services = useServices();
  const id = useRecordId(recordId);
  const editor = useEditor(source, {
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
  useEffect(
    () => () =>
      void deleteUnreferencedPhotos(services).catch((error) =>
        services.logError('deleteUnreferencedPhotos', error),
      ),
    [services],
  );

  const deletion = {
    label: t('exercises.delete'),
    title: t('exercises.deleteTitle'),
    message: describeDeletion(t, savedValues.photoPaths.length, completionCount),
    onConfirm: () => editor.deleteRecord((transaction) => deleteExercise(transaction, id)),
  };

  return (
    <EditorScreen
      editor={editor}
      title={t(exercise ? 'exercises.editTitle' : 'exercises.newTitle')}
      hasPendingChange={picking.isPicking}
    >
      <ExerciseFields form={form} />
      <FormField control={form.control} name="photoPaths">
        {(field) => <PhotosField {...field} picking={picking} />}
      </FormField>
      {exercise && (
        <FormField control={form.control} name="archived">
          {(field) => (
            <ArchiveFields
              {...field}
              deletion={picking.isPicking ? null : deletion}
              saveRecord={editor.saveRecord}
            />
          )}
        </FormField>
      )}
    </EditorScreen>
  );
}

export function ExerciseEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();

  return (
    <EditorLoader
      type="exercise"
      schemas={EXERCISE_FORM_SCHEMAS}
      params={params}
      read={(reader) => readExerciseEditor(reader, params)}
    >
      {(source) => <ExerciseEditor source={source} />}
    </EditorLoader>
  );
}
