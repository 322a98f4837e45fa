import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { DayScores } from '@/hooks/today/useDayScores';
import { type DateRange, getDayOfMonth, listWeeks } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { ScoreBadge } from '../ui/ScoreBadge';
import { ThemedText } from '../ui/ThemedText';
import { DayCell } from './DayCell';
import { WeekdayLabel } from './WeekdayLabel';

interface CalendarGridProps {
  month: DateRange;
  selectedDate: LocalDate;
  dayScores: DayScores;
  onSelect: (date: LocalDate) => void;
}

export function CalendarGrid({
  month,
  selectedDate,
  dayScores,
  onSelect,
}: CalendarGridProps): ReactNode {
  const weeks = listWeeks(month, useLocale().weekStartsOn);

  function renderDay(date: LocalDate): ReactNode {
    if (date < month.startDate || date > month.endDate) return null;
    const { score, isDisabled } = dayScores.getDay(date);
    return (
      <DayCell
        date={date}
        score={score}
        isSelected={date === selectedDate}
        isDisabled={isDisabled}
        onPress={() => onSelect(date)}
      >
        <ThemedText
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </ThemedText>
        {score !== undefined && <ScoreBadge score={score} size="small" />}
      </DayCell>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <View key={date} style={styles.column}>
            <WeekdayLabel date={date} />
          </View>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.dayColumn}>
              {renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginBottom: spacing.xs },
  week: { flexDirection: 'row', minHeight: 68 },
  column: { flex: 1 },
  dayColumn: { flex: 1, flexDirection: 'row' },
});
