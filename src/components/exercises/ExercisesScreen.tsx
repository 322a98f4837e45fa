import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getFirstPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { type Exercise, listExercises } from '@/lib/exercises/exercises';
import type { SqlReader } from '@/services/database';

import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { FloatingButton } from '../ui/screen/FloatingButton';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { TabHeader } from '../ui/screen/TabHeader';
import { SegmentedButtons } from '../ui/SegmentedButtons';
import { ExerciseListItem } from './ExerciseListItem';

const FILTERS = ['active', 'archived'] as const;

async function loadExercises(
  reader: SqlReader,
): Promise<{ exercises: Exercise[]; photoPaths: Map<string, string> }> {
  return { exercises: await listExercises(reader), photoPaths: await getFirstPhotoPaths(reader) };
}

export function ExercisesScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(['exercises'], loadExercises);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const allExercises = result.data?.exercises ?? [];
  const hasExercises = allExercises.length > 0;
  const showsArchived = hasExercises && filter === 'archived';
  const exercises = allExercises.filter((exercise) => exercise.archived === showsArchived);
  const activeEmptyTitle = t(hasExercises ? 'exercises.noActiveTitle' : 'exercises.emptyTitle');

  function addExercise(): void {
    setFilter('active');
    router.navigate('/exercise/edit');
  }

  return (
    <Screen floatingButton={<FloatingButton label={t('exercises.add')} onPress={addExercise} />}>
      <ScrollContent hasFloatingButton>
        <TabHeader title={t('exercises.title')} />
        <QueryFallback result={result} />
        {hasExercises && (
          <SegmentedButtons
            label={t('exercises.filter')}
            options={FILTERS}
            getLabel={(option) => t(`exercises.${option}`)}
            value={filter}
            onChange={setFilter}
          />
        )}
        {exercises.map((exercise) => (
          <ExerciseListItem
            key={exercise.id}
            exercise={exercise}
            photoPath={result.data?.photoPaths.get(exercise.id)}
          />
        ))}
        {result.data && exercises.length === 0 && (
          <EmptyState
            title={showsArchived ? t('exercises.noArchivedTitle') : activeEmptyTitle}
            message={t(showsArchived ? 'exercises.noArchivedMessage' : 'exercises.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
