import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabasePages } from '@/hooks/database/useDatabasePages';
import { useMarkDone } from '@/hooks/exercises/useMarkDone';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import { listCompletionHistory } from '@/lib/exercises/completions';
import type { Exercise } from '@/lib/exercises/exercises';
import { useToday } from '@/stores/dateStore';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { QueryFallback } from '../ui/QueryFallback';
import { ListContent } from '../ui/screen/ListContent';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { SectionHeading } from '../ui/SectionHeading';
import { ThemedText } from '../ui/ThemedText';
import { CompletionListItem } from './CompletionListItem';
import { ExerciseOverview } from './ExerciseOverview';

export interface ExerciseDetailProps {
  exercise: Exercise;
  photoPaths: string[];
}

export function ExerciseDetail({ exercise, photoPaths }: ExerciseDetailProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const markDone = useMarkDone();
  const runThrottled = useRepeatGuard();
  const { id } = exercise;
  const history = useDatabasePages(['completionHistory', id], (reader, limit, offset) =>
    listCompletionHistory(reader, id, limit, offset),
  );

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('exercises.editTitle')}
      onPress={() => router.navigate({ pathname: '/exercise/edit', params: { id } })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader trailing={editButton} />}
      footer={
        <Button
          icon="checkmark"
          label={t('completions.markDone')}
          onPress={() => runThrottled(() => markDone(id, today))}
        />
      }
    >
      <ListContent
        header={
          <>
            <ExerciseOverview exercise={exercise} photoPaths={photoPaths} />
            <Button
              variant="outlined"
              icon="pencil-outline"
              label={t('completions.addWithNote')}
              onPress={() =>
                router.navigate({ pathname: '/exercise/completion', params: { exerciseId: id } })
              }
            />
            <SectionHeading title={t('completions.history')} />
            <QueryFallback result={history} />
            {history.data?.length === 0 && (
              <ThemedText color="textMuted">{t('completions.historyEmpty')}</ThemedText>
            )}
          </>
        }
        data={history.data}
        renderItem={({ item }) => <CompletionListItem completion={item} />}
        onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
      />
    </Screen>
  );
}
