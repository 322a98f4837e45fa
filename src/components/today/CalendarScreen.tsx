import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDayScores } from '@/hooks/today/useDayScores';
import { getMonthRange } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate, useDateStore } from '@/stores/dateStore';
import { spacing } from '@/theme/metrics';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { ThemedText } from '../ui/ThemedText';
import { CalendarGrid } from '../ui/time/CalendarGrid';
import { ScoreDayCell } from './ScoreDayCell';

function showDate(date: LocalDate): void {
  selectDate(date);
  router.dismissTo('/');
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, selectedDate } = useDateStore();
  const [month, setMonth] = useState(() => getMonthRange(selectedDate));
  const dayScores = useDayScores(month);

  function stepMonth(step: 1 | -1): void {
    const date = dayScores.findAdjacentDate(step === 1 ? month.endDate : month.startDate, step);
    if (date) setMonth(getMonthRange(date));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('calendar.title')} exit="close" />}
      footer={
        <Button variant="outlined" label={t('today.backToToday')} onPress={() => showDate(today)} />
      }
    >
      <ScrollContent>
        {dayScores.hasFailed && (
          <Banner
            type="error"
            message={t('errors.readTitle')}
            action={{ label: t('common.retry'), onPress: dayScores.retry }}
          />
        )}
        <CalendarGrid
          month={month}
          hasNextMonth={dayScores.findAdjacentDate(month.endDate, 1) !== undefined}
          onStepMonth={stepMonth}
          renderDay={(date) => (
            <ScoreDayCell
              date={date}
              dayScores={dayScores}
              isSelected={date === selectedDate}
              onSelect={showDate}
            />
          )}
        />
        <ThemedText variant="secondary" color="textMuted" style={styles.legend}>
          {t('calendar.legend')}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.sm },
});
