import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { GRID_MAX_FONT_SCALE, radius } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

interface ScoreBadgeProps {
  /** Null draws the dashed outline of a day without a pain entry. */
  score: number | null;
  size?: 'small' | 'large';
}

export function ScoreBadge({ score, size = 'large' }: ScoreBadgeProps): ReactNode {
  const colors = useColors();

  if (score === null) {
    return <View style={[styles[size], styles.empty, { borderColor: colors.controlBorder }]} />;
  }
  return (
    <View style={[styles[size], styles.filled, { backgroundColor: colors.intensity[score] }]}>
      <ThemedText
        variant={size === 'large' ? 'title' : 'bodyStrong'}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={{ color: colors.onIntensity[score] }}
      >
        {score}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  small: { minWidth: 36, minHeight: 36, borderRadius: radius.smallBadge },
  large: { minWidth: 48, minHeight: 48, borderRadius: radius.badge },
  filled: { alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 1, borderStyle: 'dashed' },
});
