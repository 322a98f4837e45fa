import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { ColorName } from '@/theme/colors';
import { PINNED_MAX_FONT_SCALE, radius, spacing } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'filled' | 'floating' | 'pill' | 'outlined' | 'text';
  tone?: 'primary' | 'danger';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isFilled = variant !== 'outlined' && variant !== 'text';
  const isProminent = variant === 'filled' || variant === 'floating';
  // A pill is as wide as its label, so a spinner beside the label would move its neighbours.
  const isLabelCovered = isBusy && variant === 'pill';
  const contentColor: ColorName = isFilled ? 'onPrimary' : tone;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={touchableProps.disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isFilled ? { backgroundColor: colors[tone] } : { borderColor: colors[tone] },
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[contentColor]}
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {!isBusy && icon && <Icon name={icon} color={contentColor} size={20} />}
      <ThemedText
        variant={isProminent && !isLargeText ? 'heading' : 'bodyStrong'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        style={[styles.label, isLabelCovered && styles.covered]}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  filled: { minHeight: 56 },
  floating: {
    alignSelf: 'flex-end',
    minHeight: 60,
    paddingHorizontal: 20,
    borderRadius: radius.roundButton,
  },
  pill: { borderRadius: radius.roundButton },
  outlined: { borderWidth: 1, paddingHorizontal: spacing.md },
  text: { paddingHorizontal: 0, gap: spacing.xs },
  covered: { opacity: 0 },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1, minWidth: 0 },
});
