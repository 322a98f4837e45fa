import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import type { DayScores } from '@/hooks/today/useDayScores';
import { getDayOfMonth } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate } from '@/stores/dateStore';
import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { ThemedText } from '../ui/ThemedText';
import { DayCell } from './DayCell';
import { WeekdayLabel } from './WeekdayLabel';

interface WeekStripProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  dayScores: DayScores;
}

export function WeekStrip({ dates, selectedDate, dayScores }: WeekStripProps): ReactNode {
  const colors = useColors();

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
            <ThemedText variant="bodyStrong" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
              {getDayOfMonth(date)}
            </ThemedText>
            <View
              style={[
                styles.marker,
                typeof score === 'number' && { backgroundColor: colors.intensity[score] },
                score === null && [styles.noEntry, { borderColor: colors.controlBorder }],
              ]}
            />
          </DayCell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  marker: { width: 26, height: 8, marginTop: 2, marginBottom: spacing.xs, borderRadius: 4 },
  noEntry: { borderWidth: 1, borderStyle: 'dashed' },
});
