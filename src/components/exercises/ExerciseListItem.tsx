import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { listExerciseTexts } from '@/lib/exercises/describeExercise';
import type { Exercise } from '@/lib/exercises/exercises';

import { StoredPhoto } from '../photos/StoredPhoto';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

const THUMBNAIL_SIZE = 60;

interface ExerciseListItemProps {
  exercise: Exercise;
  photoPath?: string;
}

export function ExerciseListItem({ exercise, photoPath }: ExerciseListItemProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const thumbnail = photoPath ? (
    <StoredPhoto path={photoPath} style={styles.thumbnail} />
  ) : (
    <IconBadge icon="body-outline" size={THUMBNAIL_SIZE} />
  );

  return (
    <Surface isList>
      <ListRow
        leading={!isLargeText && thumbnail}
        title={exercise.name}
        subtitle={listExerciseTexts(t, exercise, ['repetitions', 'sets'])
          .map((text) => t('common.labelled', { ...text }))
          .join('\n')}
        onPress={() => router.navigate({ pathname: '/exercise', params: { id: exercise.id } })}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: THUMBNAIL_SIZE / 3 },
});
