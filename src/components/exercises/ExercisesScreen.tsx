import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listExerciseAmounts, listScheduleTexts } from '@/lib/exercises/describeExercise';
import { EXERCISE_LOG } from '@/lib/exercises/exerciseLog';
import { getFirstPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { type Exercise, getDailyTarget } from '@/lib/exercises/exercises';

import type { LogItemFace } from '../logs/LogItemCard';
import { type LogFilter, LogItemList } from '../logs/LogItemList';
import { StoredPhoto } from '../photos/StoredPhoto';
import { IconBadge } from '../ui/IconBadge';
import { FloatingButton } from '../ui/screen/FloatingButton';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { TabHeader } from '../ui/screen/TabHeader';

const THUMBNAIL_SIZE = 56;

export function ExercisesScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LogFilter>('active');
  const { data: photoPaths } = useDatabaseQuery({
    key: ['firstPhotoPaths'],
    read: getFirstPhotoPaths,
  });

  function getFace(exercise: Exercise): LogItemFace {
    const path = photoPaths?.get(exercise.id);
    return {
      thumbnail: path ? (
        <StoredPhoto path={path} style={styles.thumbnail} />
      ) : (
        <IconBadge icon="body-outline" size={THUMBNAIL_SIZE} />
      ),
      details: [...listExerciseAmounts(t, exercise), ...listScheduleTexts(t, exercise)],
      fullCount: getDailyTarget(exercise),
    };
  }

  function addExercise(): void {
    setFilter('active');
    router.navigate('/exercise/edit');
  }

  return (
    <Screen floatingButton={<FloatingButton label={t('exercises.add')} onPress={addExercise} />}>
      <ScrollContent hasFloatingButton>
        <TabHeader title={t('exercises.title')} />
        <LogItemList
          kind={EXERCISE_LOG}
          stringGroup="exercises"
          filter={filter}
          onFilterChange={setFilter}
          getFace={getFace}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: THUMBNAIL_SIZE / 3 },
});
