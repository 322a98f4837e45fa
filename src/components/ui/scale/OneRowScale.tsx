import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { radius } from '@/theme/metrics';

import { IndexSelector } from '../IndexSelector';
import { ThemedText } from '../ThemedText';
import { type ScaleProps, SCORES } from './scaleProps';

export function OneRowScale({ value, getColors, ...selectorProps }: ScaleProps): ReactNode {
  const colors = useColors();

  return (
    <IndexSelector {...selectorProps} count={SCORES.length} index={value} style={styles.track}>
      {SCORES.map((score) => (
        <View key={score} style={[styles.column, score === value && styles.raised]}>
          <View
            style={[
              styles.segment,
              { backgroundColor: getColors(score).background },
              score === value && [
                styles.selected,
                { borderColor: colors.surface, outlineColor: colors.text },
              ],
            ]}
          >
            <ThemedText
              variant={score === value ? 'heading' : 'secondaryStrong'}
              style={{ color: getColors(score).text }}
            >
              {score}
            </ThemedText>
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
