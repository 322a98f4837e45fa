import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasTwoRowScale } from '@/hooks/ui/useHasTwoRowScale';
import { spacing } from '@/theme/metrics';

import { ThemedText } from '../ThemedText';
import { OneRowScale } from './OneRowScale';
import type { ScaleProps } from './scaleProps';
import { TwoRowScale } from './TwoRowScale';

interface ScoreScaleProps extends Omit<ScaleProps, 'valueText'> {
  minLabel: string;
  maxLabel: string;
}

/** Chooses a score from 0 to 10 with one tap. A screen reader has it as one adjustable control. */
export function ScoreScale({ minLabel, maxLabel, ...scaleProps }: ScoreScaleProps): ReactNode {
  const { t } = useTranslation();
  const hasTwoRows = useHasTwoRowScale();
  const score = scaleProps.value;
  const valueText = score === null ? t('scale.unset') : t('scale.value', { score });

  if (hasTwoRows) {
    return (
      <View style={styles.scale}>
        <ThemedText variant="caption" color="textMuted">
          {t('scale.anchor', { score: 0, label: minLabel })}
        </ThemedText>
        <TwoRowScale {...scaleProps} valueText={valueText} />
        <ThemedText variant="caption" color="textMuted" align="right">
          {t('scale.anchor', { score: 10, label: maxLabel })}
        </ThemedText>
      </View>
    );
  }
  return (
    <View style={styles.scale}>
      <OneRowScale {...scaleProps} valueText={valueText} />
      <View style={styles.anchors}>
        <ThemedText variant="caption" color="textMuted">
          {minLabel}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" align="right" style={styles.maxAnchor}>
          {maxLabel}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  anchors: { flexDirection: 'row', columnGap: spacing.md },
  maxAnchor: { flex: 1 },
});
