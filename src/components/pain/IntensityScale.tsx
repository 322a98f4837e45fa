import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radius } from '@/theme/metrics';

import { IndexSelector } from '../ui/IndexSelector';
import { ThemedText } from '../ui/ThemedText';

interface IntensityScaleProps {
  value: number | null;
  onChange: (value: number) => void;
}

/** With large text the segments lose their numbers, which the readout above them repeats. */
export function IntensityScale({ value, onChange }: IntensityScaleProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <IndexSelector
      testID="intensity-scale"
      label={t('pain.intensityLabel')}
      count={colors.intensity.length}
      index={value}
      valueText={
        value === null ? t('pain.intensityUnset') : t('pain.intensityValue', { score: value })
      }
      onChange={onChange}
      style={styles.track}
    >
      {colors.intensity.map((backgroundColor, score) => (
        <View key={score} style={[styles.column, score === value && styles.raised]}>
          <View
            style={[
              styles.segment,
              { backgroundColor },
              score === value && [
                styles.selected,
                { borderColor: colors.surface, outlineColor: colors.text },
              ],
            ]}
          >
            {!isLargeText && (
              <ThemedText
                variant={score === value ? 'heading' : 'secondaryStrong'}
                style={{ color: colors.onIntensity[score] }}
              >
                {score}
              </ThemedText>
            )}
          </View>
        </View>
      ))}
    </IndexSelector>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 68 },
  column: { flex: 1, justifyContent: 'center' },
  raised: { zIndex: 1 },
  segment: {
    height: 52,
    marginHorizontal: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.segment,
  },
  selected: {
    height: 64,
    marginHorizontal: -3,
    borderWidth: 2,
    borderRadius: radius.selectedSegment,
    outlineWidth: 2,
    outlineStyle: 'solid',
  },
});
