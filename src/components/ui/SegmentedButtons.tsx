import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radius, spacing } from '@/theme/metrics';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SegmentedButtonsProps<Value> {
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  /** Replaces the label for screen readers. */
  getSpokenLabel?: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedButtons<Value extends string | number>({
  label,
  options,
  getLabel,
  getSpokenLabel,
  value,
  onChange,
}: SegmentedButtonsProps<Value>): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceTinted }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          accessibilityRole="radio"
          aria-label={getSpokenLabel?.(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            !isLargeText && styles.equalWidth,
            option === value && {
              backgroundColor: colors.surface,
              borderColor: colors.controlBorder,
            },
          ]}
        >
          <ThemedText
            variant="bodyStrong"
            color={option === value ? 'text' : 'textMuted'}
            align="center"
          >
            {getLabel(option)}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.button },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.button - 3,
  },
  equalWidth: { flexBasis: 0 },
});
