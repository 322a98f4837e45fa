import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { type DateRange, listWeeks } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { spacing } from '@/theme/metrics';

import { LiveText } from '../LiveText';
import { StepperRow } from '../StepperRow';
import { Surface } from '../Surface';
import { WeekdayLabel } from './WeekdayLabel';

/** Below this width, the card's margins would make the seven columns narrower than 44 pt. */
const MIN_WIDTH_WITH_MARGINS = 360;

interface CalendarGridProps {
  month: DateRange;
  hasNextMonth: boolean;
  onStepMonth: (step: 1 | -1) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

/** A card with one month, which `renderDay` fills. */
export function CalendarGrid({
  month,
  hasNextMonth,
  onStepMonth,
  renderDay,
}: CalendarGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, weekStartsOn } = useLocale();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const weeks = listWeeks(month, weekStartsOn);

  return (
    <Surface style={[styles.card, width < MIN_WIDTH_WITH_MARGINS && styles.fullBleed]}>
      <StepperRow
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        hasNext={hasNextMonth}
        onStep={onStepMonth}
      >
        <LiveText
          accessibilityRole="header"
          variant={isLargeText ? 'bodyStrong' : 'heading'}
          align="center"
        >
          {formatDate(month.startDate, 'month')}
        </LiveText>
      </StepperRow>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <View key={date} style={styles.column}>
            <WeekdayLabel date={date} />
          </View>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={[styles.column, styles.week]}>
              {date >= month.startDate && date <= month.endDate && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  fullBleed: { marginHorizontal: -spacing.lg },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
