import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useDayScores } from '@/hooks/today/useDayScores';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { getSevenDayPage, listDates } from '@/lib/time/calendar';
import { selectDate, useDateStore, useToday } from '@/stores/dateStore';
import { spacing } from '@/theme/metrics';

import { Banner } from '../ui/Banner';
import { DropdownTitle } from '../ui/DropdownTitle';
import { StepperRow } from '../ui/StepperRow';
import { ThemedText } from '../ui/ThemedText';
import { ScoreDayCell } from './ScoreDayCell';

export const DateNavigator = memo(function DateNavigator(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { getAgeLabel, getDateLabel } = useDateLabels();
  const isLargeText = useIsLargeText();
  const selectedDate = useDateStore((state) => state.selectedDate);
  const week = getSevenDayPage(selectedDate, today);
  const dayScores = useDayScores(week);
  const title = getAgeLabel(selectedDate);
  const subtitle = getDateLabel(selectedDate, isLargeText ? 'medium' : 'long');

  return (
    <>
      <View style={styles.fullBleed}>
        <StepperRow
          previousLabel={t('time.previousDay')}
          nextLabel={t('time.nextDay')}
          hasNext={dayScores.findAdjacentDate(selectedDate, 1) !== undefined}
          onStep={(step) =>
            selectDate(dayScores.findAdjacentDate(selectedDate, step) ?? selectedDate)
          }
        >
          <DropdownTitle
            subtitle={subtitle}
            aria-label={`${title}, ${subtitle}, ${t('calendar.title')}`}
            onPress={() => router.navigate('/calendar')}
          >
            <ThemedText variant={isLargeText ? 'heading' : 'title'} align="center">
              {title}
            </ThemedText>
          </DropdownTitle>
        </StepperRow>
        <View style={styles.strip}>
          {listDates(week).map((date) => (
            <ScoreDayCell
              key={date}
              hasWeekday
              date={date}
              dayScores={dayScores}
              isSelected={date === selectedDate}
              onSelect={selectDate}
            />
          ))}
        </View>
      </View>
      {dayScores.hasFailed && (
        <Banner
          type="error"
          message={t('today.weekFailed')}
          action={{ label: t('common.retry'), onPress: dayScores.retry }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Seven 44 pt targets need nearly the whole width of a 320 pt screen.
  fullBleed: { marginHorizontal: 6 - spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
  strip: { flexDirection: 'row' },
});
