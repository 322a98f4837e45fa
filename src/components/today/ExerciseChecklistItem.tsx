import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useWrite } from '@/hooks/database/useWrite';
import { useMarkDone } from '@/hooks/exercises/useMarkDone';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useRepeatGuard } from '@/hooks/ui/useRepeatGuard';
import { deleteCompletion, type ExerciseCompletion } from '@/lib/exercises/completions';
import { getClockTime, type LocalDate } from '@/lib/time/timestamp';
import type { ChecklistItem } from '@/lib/today/dayRecords';
import { useToday } from '@/stores/dateStore';
import { openDialog } from '@/stores/dialogStore';

import { Button } from '../ui/Button';
import { CheckCircle } from '../ui/CheckCircle';
import { ConfirmationDialog } from '../ui/dialog/ConfirmationDialog';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { startRecord } from '../ui/time/startRecord';

export function ExerciseChecklistItem({
  date,
  exercise,
  completions,
}: ChecklistItem & { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const isLargeText = useIsLargeText();
  const markDone = useMarkDone(exercise.id);
  const today = useToday();
  const runWrite = useWrite();
  const runThrottled = useRepeatGuard();
  const { id, name } = exercise;
  const latest = completions.at(-1);
  const time = latest && formatTime(getClockTime(latest.completedAt));

  function confirmRemoval(completion: ExerciseCompletion): void {
    openDialog(
      <ConfirmationDialog
        title={t('completions.removeTitle')}
        message={t('completions.removeMessage', { time })}
        confirmLabel={t('completions.remove')}
        onConfirm={() => runWrite((transaction) => deleteCompletion(transaction, completion.id))}
      />,
    );
  }

  const addCompletion = (): void => startRecord(name, date, markDone);

  const againButton = latest && date <= today && (
    <Button
      variant="text"
      label={t('completions.again')}
      aria-label={t('completions.againLabel', { name })}
      onPress={() => runThrottled(addCompletion)}
    />
  );

  return (
    <View>
      <Row>
        <CheckCircle
          label={t('completions.markDoneLabel', { name })}
          isChecked={latest !== undefined}
          onPress={() => runThrottled(() => (latest ? confirmRemoval(latest) : addCompletion()))}
        />
        <ListRow
          title={name}
          subtitle={
            latest
              ? t('completions.done', { count: completions.length, time })
              : t('completions.notYet')
          }
          trailing={latest ? null : undefined}
          onPress={() =>
            router.navigate({ pathname: '/exercise', params: date < today ? { id, date } : { id } })
          }
          style={styles.details}
        />
        {!isLargeText && againButton}
      </Row>
      {isLargeText && againButton}
    </View>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
