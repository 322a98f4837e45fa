import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Undefined for a chip that performs an action instead of holding a state. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.controlBorder },
      ]}
    >
      {isSelected && <Icon name="checkmark" color="onPrimary" size={18} />}
      <ThemedText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

interface AddChipProps extends Omit<ChipProps, 'isSelected'> {
  /** Says what is added, because a screen can have several of these chips. */
  spokenLabel: string;
}

/** Ends a group of chips that the user can extend. */
export function AddChip({ label, spokenLabel, onPress }: AddChipProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, styles.dashed, { borderColor: colors.primary }]}
    >
      <Icon name="add" color="primary" size={18} />
      <ThemedText variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  dashed: { borderStyle: 'dashed' },
  label: { flexShrink: 1, minWidth: 0 },
});
