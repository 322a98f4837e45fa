import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabasePages } from '@/hooks/database/useDatabasePages';
import { useMarkDone } from '@/hooks/exercises/useMarkDone';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import { listCompletionHistory } from '@/lib/exercises/completions';
import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { type Exercise, getExercise } from '@/lib/exercises/exercises';
import { isLocalDate } from '@/lib/time/calendar';
import { toStartTimeParams } from '@/lib/time/recordTime';
import type { LocalDate, Timestamp } from '@/lib/time/timestamp';
import type { SqlReader } from '@/services/database';
import { useToday } from '@/stores/dateStore';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { QueryFallback } from '../ui/QueryFallback';
import { ListContent } from '../ui/screen/ListContent';
import { RecordLoader } from '../ui/screen/RecordLoader';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { SectionHeading } from '../ui/SectionHeading';
import { ThemedText } from '../ui/ThemedText';
import { startRecord } from '../ui/time/startRecord';
import { CompletionListItem } from './CompletionListItem';
import { ExerciseOverview } from './ExerciseOverview';

interface ExerciseData {
  exercise: Exercise;
  photoPaths: string[];
}

async function readExercise(reader: SqlReader, id: string): Promise<ExerciseData | null> {
  const exercise = await getExercise(reader, id);
  return exercise && { exercise, photoPaths: await listPhotoPaths(reader, id) };
}

function ExerciseDetail({
  exercise,
  photoPaths,
  date,
}: ExerciseData & { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { appendDateUnlessToday } = useDateLabels();
  const markDone = useMarkDone(exercise.id);
  const runThrottled = useRepeatGuard();
  const { id } = exercise;
  const history = useDatabasePages(['completionHistory', id], (reader, limit, offset) =>
    listCompletionHistory(reader, id, limit, offset),
  );

  function openCompletionEditor(timestamp?: Timestamp): void {
    const params = { parentId: id, ...toStartTimeParams(timestamp) };
    router.navigate({ pathname: '/exercise/completion', params });
  }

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
          label={appendDateUnlessToday(t('completions.markDone'), date)}
          onPress={() => runThrottled(() => startRecord(exercise.name, date, markDone))}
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
              onPress={() => startRecord(exercise.name, date, openCompletionEditor)}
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

/** `date` is the earlier day from which the exercise was opened. Without it, records are for today. */
export function ExerciseDetailScreen(): ReactNode {
  const { id = '', date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const today = useToday();

  return (
    <RecordLoader isLive queryKey={['exercise', id]} read={(reader) => readExercise(reader, id)}>
      {(data) => (
        <ExerciseDetail {...data} date={isLocalDate(date) && date < today ? date : today} />
      )}
    </RecordLoader>
  );
}
