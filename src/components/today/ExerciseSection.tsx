import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { ExerciseCompletion } from '@/lib/exercises/completions';
import { listExerciseAmounts } from '@/lib/exercises/describeExercise';
import { EXERCISE_LOG } from '@/lib/exercises/exerciseLog';
import { type Exercise, getDailyTarget } from '@/lib/exercises/exercises';
import type { ItemEntries } from '@/lib/logs/logKind';
import { getDayQueries } from '@/lib/queries/dayQueries';
import { getClockTime, type LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import { CompletionRing } from '../exercises/CompletionRing';
import { LogChecklist } from '../logs/LogChecklist';
import { LogChecklistRow } from '../logs/LogChecklistRow';
import { QuerySection } from '../ui/QuerySection';
import type { DaySectionProps } from './daySectionProps';

function ExerciseRow({
  item,
  entries,
  date,
}: ItemEntries<Exercise, ExerciseCompletion> & { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const today = useToday();
  const latest = entries.at(-1);
  const count = entries.length;
  const total = getDailyTarget(item);
  // An earlier day shows the repetitions that were then in force, when they are known.
  const repetitions = date < today && latest ? latest.repetitions : item.repetitions;

  function describeCount(): string {
    if (total > 1 && count <= total) {
      return t(date === today ? 'completions.progressToday' : 'completions.progress', {
        count,
        total,
      });
    }
    if (!latest) return t('logs.notYet');
    const time = formatTime(getClockTime(latest.completedAt));
    // Japanese has no plural form to select the sentence for a single completion.
    return t(count === 1 ? 'completions.doneOnce' : 'completions.done', { count, time });
  }

  return (
    <LogChecklistRow
      kind={EXERCISE_LOG}
      item={item}
      date={date}
      title={item.name}
      details={[describeCount(), ...listExerciseAmounts(t, { repetitions, sets: null })]}
    >
      <CompletionRing count={count} total={total} />
    </LogChecklistRow>
  );
}

export function ExerciseSection({ date, isLaterDay }: DaySectionProps): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(getDayQueries(date).exercises);
  const title = t('exercises.title');

  return (
    <QuerySection title={title} result={result}>
      {(rows) => (
        <LogChecklist
          title={title}
          rows={rows}
          isLaterDay={isLaterDay}
          invitation={{
            icon: 'body-outline',
            subtitle: t('exercises.todayEmpty'),
            onPress: () => router.navigate('/exercise/edit'),
          }}
          renderRow={(row) => <ExerciseRow {...row} date={date} />}
        />
      )}
    </QuerySection>
  );
}
