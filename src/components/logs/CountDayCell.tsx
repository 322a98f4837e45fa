import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { getDayOfMonth } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { GRID_MAX_FONT_SCALE, radius } from '@/theme/metrics';

import { ThemedText } from '../ui/ThemedText';
import { DayCell } from '../ui/time/DayCell';

/** A higher count is written as a numeral. */
const MAX_DOT_COUNT = 3;

interface CountDayCellProps {
  date: LocalDate;
  count: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** A day of a history calendar, with a dot for each entry. */
export function CountDayCell({ count, ...cellProps }: CountDayCellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dots = Array.from({ length: count }, (_, index) => (
    <View key={index} style={[styles.dot, { backgroundColor: colors.secondary }]} />
  ));

  return (
    <DayCell
      {...cellProps}
      description={count > 0 ? t('units.times', { count }) : undefined}
      fillColor={count > 0 ? colors.secondaryTinted : undefined}
    >
      <ThemedText variant="secondary" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {getDayOfMonth(cellProps.date)}
      </ThemedText>
      <View style={styles.marks}>
        {count <= MAX_DOT_COUNT ? (
          dots
        ) : (
          <ThemedText
            variant="captionStrong"
            color="secondary"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {count}
          </ThemedText>
        )}
      </View>
    </DayCell>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 18 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
