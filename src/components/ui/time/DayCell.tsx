import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import type { LocalDate } from '@/lib/time/timestamp';
import { radius, spacing } from '@/theme/metrics';

import { Touchable } from '../Touchable';

interface DayCellProps extends PropsWithChildren {
  date: LocalDate;
  /** What a screen reader says after the date. */
  description?: string;
  fillColor?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** One of the seven columns of the week strip or the calendar. */
export function DayCell({
  date,
  description,
  fillColor,
  isSelected,
  isDisabled,
  onPress,
  children,
}: DayCellProps): ReactNode {
  const colors = useColors();
  const dateLabel = useLocale().formatDate(date, 'long');

  return (
    <Touchable
      accessibilityRole="radio"
      aria-label={[dateLabel, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.surface },
        fillColor !== undefined && {
          backgroundColor: fillColor,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.button,
  },
});
