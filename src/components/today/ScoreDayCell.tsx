import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayScores } from '@/hooks/today/useDayScores';
import { getDayOfMonth } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

import { ScoreBadge } from '../ui/ScoreBadge';
import { ThemedText } from '../ui/ThemedText';
import { DayCell } from '../ui/time/DayCell';
import { WeekdayLabel } from '../ui/time/WeekdayLabel';

interface ScoreDayCellProps {
  date: LocalDate;
  dayScores: DayScores;
  isSelected: boolean;
  hasWeekday?: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A day of the strip or the calendar, with its highest score. */
export function ScoreDayCell({
  date,
  dayScores,
  isSelected,
  hasWeekday = false,
  onSelect,
}: ScoreDayCellProps): ReactNode {
  const { t } = useTranslation();
  const { score, isDisabled } = dayScores.getDay(date);
  const description =
    score === null ? t('today.dayWithoutPain') : t('today.dayWithPain', { score });

  return (
    <DayCell
      date={date}
      description={score === undefined ? undefined : description}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
    >
      {hasWeekday && <WeekdayLabel date={date} />}
      <ThemedText
        variant={isSelected ? 'captionStrong' : 'caption'}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </ThemedText>
      <View style={styles.score}>
        {score !== undefined && <ScoreBadge score={score} size="small" />}
      </View>
    </DayCell>
  );
}

// The height is kept while the scores load, so that the content below does not move.
const styles = StyleSheet.create({
  score: { minHeight: 36, flexGrow: 1, justifyContent: 'center', marginTop: 2 },
});
