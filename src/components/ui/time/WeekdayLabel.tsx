import type { ReactNode } from 'react';

import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { LocalDate } from '@/lib/time/timestamp';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

import { ThemedText } from '../ThemedText';

export function WeekdayLabel({ date }: { date: LocalDate }): ReactNode {
  const { formatDate } = useLocale();
  const isLargeText = useIsLargeText();

  return (
    <ThemedText
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
    >
      {formatDate(date, isLargeText ? 'weekdayNarrow' : 'weekdayShort')}
    </ThemedText>
  );
}
