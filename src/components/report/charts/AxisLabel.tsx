import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

import { ThemedText } from '../../ui/ThemedText';

export function AxisLabel({ value, style }: { value: number; style: TextStyle }): ReactNode {
  return (
    <ThemedText
      aria-hidden
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={[{ position: 'absolute' }, style]}
    >
      {value}
    </ThemedText>
  );
}
