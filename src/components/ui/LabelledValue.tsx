import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelledText } from '@/lib/text/labelledText';

import { ThemedText } from './ThemedText';

interface LabelledValueProps extends LabelledText {
  /** `body` suits sentences, and the default suits figures. */
  variant?: 'body' | 'bodyStrong';
  numberOfLines?: number;
}

export function LabelledValue({
  label,
  value,
  variant = 'bodyStrong',
  numberOfLines,
}: LabelledValueProps): ReactNode {
  return (
    <View accessible style={styles.container}>
      <ThemedText variant="caption" color="textMuted">
        {label}
      </ThemedText>
      <ThemedText variant={variant} numberOfLines={numberOfLines}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
