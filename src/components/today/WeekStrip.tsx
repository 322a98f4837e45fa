import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayScores } from '@/hooks/today/useDayScores';
import { getDayOfMonth } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate } from '@/stores/dateStore';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

import { ScoreBadge } from '../ui/ScoreBadge';
import { ThemedText } from '../ui/ThemedText';
import { DayCell } from './DayCell';
import { WeekdayLabel } from './WeekdayLabel';

interface WeekStripProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  dayScores: DayScores;
}

export function WeekStrip({ dates, selectedDate, dayScores }: WeekStripProps): ReactNode {
  return (
    <View style={styles.row}>
      {dates.map((date) => {
        const { score, isDisabled } = dayScores.getDay(date);
        return (
          <DayCell
            key={date}
            date={date}
            score={score}
            isSelected={date === selectedDate}
            isDisabled={isDisabled}
            onPress={() => selectDate(date)}
          >
            <WeekdayLabel date={date} />
            <ThemedText
              variant={date === selectedDate ? 'captionStrong' : 'caption'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {getDayOfMonth(date)}
            </ThemedText>
            <View style={styles.score}>
              {score !== undefined && <ScoreBadge score={score} size="small" />}
            </View>
          </DayCell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The height is kept while the scores load, so that the cards below do not move.
  score: { minHeight: 36, marginTop: 2 },
});
