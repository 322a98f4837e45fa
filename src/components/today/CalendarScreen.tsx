import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useDayScores } from '@/hooks/today/useDayScores';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { getMonthRange } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate, useDateStore } from '@/stores/dateStore';
import { spacing } from '@/theme/metrics';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LiveText } from '../ui/LiveText';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { StepperRow } from '../ui/StepperRow';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { CalendarGrid } from './CalendarGrid';

/** Below this width, the card's margins would make the seven columns narrower than 44 pt. */
const MIN_WIDTH_WITH_MARGINS = 360;

function showDate(date: LocalDate): void {
  selectDate(date);
  router.dismissTo('/');
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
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
        <Surface style={[styles.card, width < MIN_WIDTH_WITH_MARGINS && styles.fullBleed]}>
          <StepperRow
            previousLabel={t('calendar.previousMonth')}
            nextLabel={t('calendar.nextMonth')}
            hasNext={dayScores.findAdjacentDate(month.endDate, 1) !== undefined}
            onStep={stepMonth}
          >
            <LiveText
              accessibilityRole="header"
              variant={isLargeText ? 'bodyStrong' : 'title'}
              align="center"
            >
              {formatDate(month.startDate, 'month')}
            </LiveText>
          </StepperRow>
          <CalendarGrid
            month={month}
            selectedDate={selectedDate}
            dayScores={dayScores}
            onSelect={showDate}
          />
        </Surface>
        <ThemedText variant="secondary" color="textMuted" style={styles.legend}>
          {t('calendar.legend')}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  fullBleed: { marginHorizontal: -spacing.lg },
  legend: { paddingHorizontal: spacing.sm },
});
