import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { toStartTimeParams } from '@/lib/time/recordTime';
import type { Timestamp } from '@/lib/time/timestamp';
import { getDayRecords } from '@/lib/today/dayRecords';
import { selectDate, useDateStore, useToday } from '@/stores/dateStore';

import { Banner } from '../ui/Banner';
import { QueryFallback } from '../ui/QueryFallback';
import { FloatingButton } from '../ui/screen/FloatingButton';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { startRecord } from '../ui/time/startRecord';
import { DateNavigator } from './DateNavigator';
import { DraftRows } from './DraftRows';
import { ExerciseChecklist } from './ExerciseChecklist';
import { PainEntriesCard } from './PainEntriesCard';
import { PreviousDayLink } from './PreviousDayLink';
import { QuestionsLink } from './QuestionsLink';
import { SummaryCard } from './SummaryCard';

function openPainEditor(timestamp?: Timestamp): void {
  router.navigate({ pathname: '/pain', params: toStartTimeParams(timestamp) });
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { appendDateUnlessToday } = useDateLabels();
  const date = useDateStore((state) => state.selectedDate);
  const today = useToday();
  // Travel or a wrong clock can leave records on a later day, which accepts no new one.
  const isLaterDay = date > today;
  const result = useDatabaseQuery(['day', date], (reader) => getDayRecords(reader, date));
  const records = result.isSuccess && result.data;

  return (
    <Screen
      floatingButton={
        !isLaterDay && (
          <FloatingButton
            label={appendDateUnlessToday(t('today.addPain'), date)}
            aria-label={appendDateUnlessToday(t('today.addPainLabel'), date)}
            onPress={() => startRecord(t('today.painTitle'), date, openPainEditor)}
          />
        )
      }
    >
      <ScrollContent hasFloatingButton>
        <DateNavigator />
        {isLaterDay && (
          <Banner
            message={t('today.laterDate')}
            action={{ label: t('today.backToToday'), onPress: () => selectDate(today) }}
          />
        )}
        <DraftRows />
        <QueryFallback result={result} />
        {records && (
          <>
            {(!isLaterDay || records.entries.length > 0) && (
              <PainEntriesCard entries={records.entries} />
            )}
            <PreviousDayLink />
            {(!isLaterDay || records.summary) && (
              <SummaryCard date={date} summary={records.summary} />
            )}
            <ExerciseChecklist
              date={date}
              items={records.checklist.filter((item) => !isLaterDay || item.completions.length > 0)}
            />
            <QuestionsLink openCount={records.openQuestionCount} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
