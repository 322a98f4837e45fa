import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/lib/time/timestamp';
import type { ChecklistItem } from '@/lib/today/dayRecords';

import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';
import { ExerciseChecklistItem } from './ExerciseChecklistItem';

interface ExerciseChecklistProps {
  date: LocalDate;
  items: ChecklistItem[];
}

export const ExerciseChecklist = memo(function ExerciseChecklist({
  date,
  items,
}: ExerciseChecklistProps): ReactNode {
  const { t } = useTranslation();

  if (items.length === 0) {
    return (
      <Surface isList>
        <ListRow
          icon="body-outline"
          title={t('exercises.title')}
          subtitle={t('exercises.todayEmpty')}
          onPress={() => router.navigate('/exercise/edit')}
        />
      </Surface>
    );
  }
  return (
    <Surface isList title={t('exercises.title')}>
      <DividedList>
        {items.map((item) => (
          <ExerciseChecklistItem key={item.exercise.id} date={date} {...item} />
        ))}
      </DividedList>
    </Surface>
  );
});
