import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useEditorPrefetch } from '@/hooks/today/useEditorPrefetch';
import { useTodayPrefetch } from '@/hooks/today/useTodayPrefetch';
import { toStartTimeParams } from '@/lib/time/recordTime';
import type { Timestamp } from '@/lib/time/timestamp';
import { selectDate, useDateStore, useToday } from '@/stores/dateStore';

import { ReminderOffer } from '../reminders/ReminderOffer';
import { Banner } from '../ui/Banner';
import { Deferred } from '../ui/Deferred';
import { FloatingButton } from '../ui/screen/FloatingButton';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { startRecord } from '../ui/time/startRecord';
import { DateNavigator } from './DateNavigator';
import { DraftRows } from './DraftRows';
import { ExerciseSection } from './ExerciseSection';
import { MedicineSection } from './MedicineSection';
import { PainSection } from './PainSection';
import { PreviousDayLink } from './PreviousDayLink';
import { QuestionsLink } from './QuestionsLink';
import { SummarySection } from './SummarySection';

function openPainEditor(timestamp?: Timestamp): void {
  router.navigate({ pathname: '/pain', params: toStartTimeParams(timestamp) });
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { appendDateUnlessToday } = useDateLabels();
  const date = useDateStore((state) => state.selectedDate);
  const today = useToday();
  const isLaterDay = date > today;
  useTodayPrefetch(date);
  useEditorPrefetch();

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
      {/* The key makes a new day start at the top, where its date is. */}
      <ScrollContent key={today} hasFloatingButton>
        <DateNavigator />
        {isLaterDay && (
          <Banner
            message={t('today.laterDate')}
            action={{ label: t('today.backToToday'), onPress: () => selectDate(today) }}
          />
        )}
        <DraftRows />
        <PainSection date={date} isLaterDay={isLaterDay} />
        <PreviousDayLink />
        <SummarySection date={date} isLaterDay={isLaterDay} />
        <Deferred>
          <ExerciseSection date={date} isLaterDay={isLaterDay} />
          <MedicineSection date={date} isLaterDay={isLaterDay} />
          <ReminderOffer />
          <QuestionsLink />
        </Deferred>
      </ScrollContent>
    </Screen>
  );
}
