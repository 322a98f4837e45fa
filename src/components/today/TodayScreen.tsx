import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getDayRecords } from '@/lib/today/dayRecords';
import { useDateStore, useToday } from '@/stores/dateStore';

import { QueryFallback } from '../ui/QueryFallback';
import { FloatingButton } from '../ui/screen/FloatingButton';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { DateNavigator } from './DateNavigator';
import { ExerciseChecklist } from './ExerciseChecklist';
import { PainEntriesCard } from './PainEntriesCard';
import { PreviousDayLink } from './PreviousDayLink';
import { QuestionsLink } from './QuestionsLink';
import { SummaryCard } from './SummaryCard';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const date = useDateStore((state) => state.selectedDate);
  const today = useToday();
  const result = useDatabaseQuery(['day', date], (reader) => getDayRecords(reader, date));
  const records = result.isSuccess && result.data;

  return (
    <Screen
      floatingButton={
        <FloatingButton
          label={t('today.addPain')}
          aria-label={t('today.addPainLabel')}
          onPress={() => router.navigate('/pain')}
        />
      }
    >
      <ScrollContent hasFloatingButton>
        <DateNavigator />
        <QueryFallback result={result} />
        {records && (
          <>
            <PainEntriesCard entries={records.entries} />
            <PreviousDayLink />
            <SummaryCard date={date} summary={records.summary} />
            {/* A later date is reachable after travel, but a completion cannot be in the future. */}
            {date <= today && <ExerciseChecklist date={date} items={records.checklist} />}
            <QuestionsLink openCount={records.openQuestionCount} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
