import type { ReactNode } from 'react';

import type { Figure } from '@/lib/report/painFigures';

import { ThemedText } from '../ui/ThemedText';

/** A large number, followed by its unit. */
export function FigureText({ value, unit }: Pick<Figure, 'value' | 'unit'>): ReactNode {
  return (
    <ThemedText variant="title">
      {value}
      <ThemedText variant="secondary" color="textMuted">{` ${unit}`}</ThemedText>
    </ThemedText>
  );
}
