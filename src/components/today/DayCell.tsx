import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import type { LocalDate } from '@/lib/time/timestamp';
import { radius, spacing } from '@/theme/metrics';

import { Touchable } from '../ui/Touchable';

interface DayCellProps extends PropsWithChildren {
  date: LocalDate;
  score: number | null | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** One of the seven columns of the week strip or the calendar. */
export function DayCell({
  date,
  score,
  isSelected,
  isDisabled,
  onPress,
  children,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const dateLabel = useLocale().formatDate(date, 'long');

  function getLabel(): string {
    if (score === undefined || isDisabled) return dateLabel;
    if (score === null) return t('today.dayWithoutPain', { date: dateLabel });
    return t('today.dayWithPain', { date: dateLabel, score });
  }

  return (
    <Touchable
      accessibilityRole="radio"
      aria-label={getLabel()}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.surface },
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
