import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';

export function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.container}>
      <ThemedText variant="caption" color="textMuted">
        {label}
      </ThemedText>
      <ThemedText variant="bodyStrong">{value}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
