import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { LocalDate } from '@/lib/time/timestamp';
import { type ChecklistItem, listChecklistItems } from '@/lib/today/dayRecords';

import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';
import { QuerySection } from '../ui/QuerySection';
import { Surface } from '../ui/Surface';
import type { DaySectionProps } from './daySectionProps';
import { ExerciseChecklistItem } from './ExerciseChecklistItem';

interface ExerciseChecklistProps {
  date: LocalDate;
  items: ChecklistItem[];
}

function ChecklistCard({ date, items }: ExerciseChecklistProps): ReactNode {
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
}

export function ExerciseChecklist({ date, isLaterDay }: DaySectionProps): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(['checklist', date], (reader) =>
    listChecklistItems(reader, date),
  );

  return (
    <QuerySection title={t('exercises.title')} result={result}>
      {(allItems) => {
        const items = allItems.filter((item) => !isLaterDay || item.completions.length > 0);
        return (items.length > 0 || !isLaterDay) && <ChecklistCard date={date} items={items} />;
      }}
    </QuerySection>
  );
}
